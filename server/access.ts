import { TRIAL_DAYS, type Account } from '../protocol/account';
import { DAY_MS } from './limits';

export type AccessDates = { trialStartedAt: Date | null; accessExtendedUntil: Date | null };

/** A trial that has not started counts from `now`. */
export function getAccess(
  { trialStartedAt, accessExtendedUntil }: AccessDates,
  now: Date,
): Pick<Account, 'accessEndsAt' | 'accessStatus'> {
  const trialEndsAt = (trialStartedAt ?? now).getTime() + TRIAL_DAYS * DAY_MS;
  const accessEndsAt = Math.max(trialEndsAt, accessExtendedUntil?.getTime() ?? 0);
  if (now.getTime() >= accessEndsAt) return { accessEndsAt, accessStatus: 'ended' };
  return { accessEndsAt, accessStatus: accessEndsAt > trialEndsAt ? 'extended' : 'trial' };
}
