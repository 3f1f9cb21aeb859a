import type { Billing, EntitlementSource, OwnershipResult } from '../src/services/billing';
import type { KeyValueStore } from '../src/services/keyValueStore';
import { createMemoryKeyValueStore } from './node/memoryKeyValueStore';

const OWNED_SOURCE_KEY = 'fakeBilling/ownedSource';

export type FakeBilling = Billing & {
  /** Changes the store's account as a refund or an approved pending purchase does. */
  setOwnedSource(source: EntitlementSource): void;
};

type FakeBillingOptions = {
  /** Holds the store's account, so that a purchase survives a relaunch. */
  accountStore?: KeyValueStore;
  initialSource?: EntitlementSource;
};

/** A store that accepts every purchase at once and charges nothing. */
export function createFakeBilling({
  accountStore = createMemoryKeyValueStore(),
  initialSource = 'none',
}: FakeBillingOptions = {}): FakeBilling {
  const purchaseListeners = new Set<() => void>();

  async function queryOwnership(): Promise<OwnershipResult> {
    const storedSource = accountStore.getString(OWNED_SOURCE_KEY) as EntitlementSource | undefined;
    return { status: 'verified', source: storedSource ?? initialSource };
  }

  return {
    getPriceText: async () => '$14.99',
    queryOwnership,
    restorePurchases: queryOwnership,
    async purchasePro() {
      accountStore.setString(OWNED_SOURCE_KEY, 'purchase');
      return { status: 'purchased' };
    },
    finishTransactions: async () => undefined,
    subscribeToPurchases(listener) {
      purchaseListeners.add(listener);
      return () => void purchaseListeners.delete(listener);
    },
    setOwnedSource(source) {
      accountStore.setString(OWNED_SOURCE_KEY, source);
      // A store emits no event for a refund.
      if (source === 'purchase') purchaseListeners.forEach((listener) => listener());
    },
  };
}
