import { atom } from 'jotai';
import type { EntitlementSource, OwnershipResult, PurchaseResult } from '../../services/billing';
import { getServices } from '../../services/services';
import { entitlementAtom } from './entitlement';

/** Counts stored answers, so that a slow query cannot revoke a purchase that completed meanwhile. */
const entitlementRevisionAtom = atom(0);

const storeEntitlementAtom = atom(null, async (get, set, source: EntitlementSource) => {
  const { billing, clock } = getServices(get);
  set(entitlementAtom, { source, verifiedAt: clock.getEpochMs() });
  set(entitlementRevisionAtom, (revision) => revision + 1);
  // The store delivers an unfinished purchase again, so a kill before this line loses nothing.
  if (source !== 'none') await billing.finishTransactions();
});

/** An unreachable store keeps the cached entitlement; only a verified answer revokes it. */
const applyOwnershipAtom = atom(null, async (get, set, pendingResult: Promise<OwnershipResult>) => {
  const revisionAtStart = get(entitlementRevisionAtom);
  const result = await pendingResult;
  if (result.status === 'unreachable') return result;
  const isOutdatedRevocation = result.source === 'none' && get(entitlementRevisionAtom) !== revisionAtStart;
  if (!isOutdatedRevocation) await set(storeEntitlementAtom, result.source);
  return result;
});

export const refreshEntitlementAtom = atom(null, (get, set): Promise<OwnershipResult> =>
  set(applyOwnershipAtom, getServices(get).billing.queryOwnership()),
);

/** Can prompt for the store's password, so only a button calls it. */
export const restorePurchaseAtom = atom(null, (get, set): Promise<OwnershipResult> =>
  set(applyOwnershipAtom, getServices(get).billing.restorePurchases()),
);

export const purchaseProAtom = atom(null, async (get, set): Promise<PurchaseResult> => {
  const result = await getServices(get).billing.purchasePro();
  if (result.status === 'purchased') await set(storeEntitlementAtom, 'purchase');
  return result;
});
