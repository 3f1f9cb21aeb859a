import type { Account } from '../../../../protocol/account';
import { formatCount } from '../../../domain/format/formatMeasurement';
import { getRemainingDayCount } from '../../../domain/vehicleData/remainingAccess';

export function describeAccess(
  account: Account,
  currentEpochMs: number,
): { hasEnded: boolean; title: string } {
  const dayCount = getRemainingDayCount(account.accessEndsAt, currentEpochMs);
  const hasEnded = account.accessStatus === 'ended' || dayCount === 0;
  return { hasEnded, title: hasEnded ? 'Trial ended' : `${formatCount(dayCount, 'day')} left` };
}
