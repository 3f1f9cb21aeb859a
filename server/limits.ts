export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Annotations and templates of all linked devices, tombstones included. */
export const MAX_RECORDS_PER_GROUP = 50_000;
export const MAX_SNAPSHOTS_PER_ACCOUNT = 10_000_000;
export const MAX_ATTEMPTS_PER_SIGN_IN_CODE = 5;
/** How far a record's `updatedAt` can be ahead of the server's clock. */
export const MAX_CLOCK_LEAD_MS = 5_000;

export type RateLimitScope = 'client' | 'device' | 'email' | 'account';

export type RateLimit = { scope: RateLimitScope; maxCount: number; windowMs: number };

// The limits of an action are counted in order, so a refused request consumes no other client's quota.
const CODE_ATTEMPT_LIMITS = [
  { scope: 'client', maxCount: 50, windowMs: HOUR_MS },
  { scope: 'device', maxCount: 10, windowMs: HOUR_MS },
] as const;

export const RATE_LIMITS = {
  registerDevice: [{ scope: 'client', maxCount: 100, windowMs: HOUR_MS }],
  redeemPairingCode: CODE_ATTEMPT_LIMITS,
  signIn: CODE_ATTEMPT_LIMITS,
  compareSignInCode: [{ scope: 'email', maxCount: 20, windowMs: DAY_MS }],
  requestSignInCode: [...CODE_ATTEMPT_LIMITS, { scope: 'email', maxCount: 5, windowMs: HOUR_MS }],
  sync: [{ scope: 'device', maxCount: 600, windowMs: MINUTE_MS }],
  manageDevices: [{ scope: 'device', maxCount: 120, windowMs: MINUTE_MS }],
  useAccount: [{ scope: 'device', maxCount: 120, windowMs: MINUTE_MS }],
  uploadSnapshots: [{ scope: 'account', maxCount: 120, windowMs: MINUTE_MS }],
} as const satisfies Record<string, readonly RateLimit[]>;
