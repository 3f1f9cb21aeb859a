import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const TRIAL_DAYS = 14;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const signInCodeSchema = z
  .string()
  .max(32)
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));

export const signInCodeRequestSchema = z.object({ email: emailSchema });

export const signInRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

/** Times are epoch milliseconds. */
export const accountSchema = z.object({
  accessEndsAt: z.int(),
  /** Decided by the server's clock. */
  accessStatus: z.enum(['trial', 'extended', 'ended']),
  uploadKeyCreatedAt: z.int().nullable(),
  lastSnapshotReceivedAt: z.int().nullable(),
});

export type Account = z.infer<typeof accountSchema>;

export const uploadKeyResponseSchema = z.object({ uploadKey: z.string() });
