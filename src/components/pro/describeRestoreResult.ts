import type { OwnershipResult } from '../../services/billing';

export const STORE_UNREACHABLE_TEXT = "The store can't be reached. Try again later.";

const RESTORE_TEXTS = {
  purchase: 'Your purchase is restored.',
  legacy: 'You bought the earlier version, so Pro is yours.',
  none: 'No purchase was found for this store account.',
};

export function describeRestoreResult(result: OwnershipResult): string {
  return result.status === 'verified' ? RESTORE_TEXTS[result.source] : STORE_UNREACHABLE_TEXT;
}
