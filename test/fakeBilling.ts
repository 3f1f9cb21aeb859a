import { createFakeBilling } from '../dev/fakeBilling';
import type { EntitlementSource, PurchaseResult } from '../src/services/billing';

type BillingFaults = { isUnreachable?: boolean; purchaseResult?: PurchaseResult };

/** The development fake with failure controls. Assign to `faults` at any time. */
export function createFaultyBilling(initialSource: EntitlementSource = 'none') {
  const billing = createFakeBilling({ initialSource });
  const faults: BillingFaults = {};
  const unreachableResult = { status: 'unreachable' } as const;

  return {
    ...billing,
    faults,
    finishTransactions: jest.fn(billing.finishTransactions),
    getPriceText: async () => (faults.isUnreachable ? null : billing.getPriceText()),
    queryOwnership: async () => (faults.isUnreachable ? unreachableResult : billing.queryOwnership()),
    restorePurchases: async () => (faults.isUnreachable ? unreachableResult : billing.restorePurchases()),
    purchasePro: async () =>
      faults.isUnreachable ? unreachableResult : (faults.purchaseResult ?? billing.purchasePro()),
  };
}
