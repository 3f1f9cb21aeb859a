import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';
import type { Billing, OwnershipResult } from '../../services/billing';
import { requestProPurchase } from './requestProPurchase';
import {
  isCompletedPurchase,
  PRO_PRODUCT_ID,
  queryEntitlementSource,
  type LegacySettings,
} from './storeOwnership';

const UNREACHABLE = { status: 'unreachable' } as const;

async function fetchPriceText(): Promise<string | null> {
  const products = await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' });
  return products?.[0]?.displayPrice ?? null;
}

/** Play refunds a purchase that is not acknowledged within three days. */
async function finishCompletedPurchases(): Promise<void> {
  for (const purchase of await getAvailablePurchases()) {
    const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
    if (isCompletedPurchase(purchase, PRO_PRODUCT_ID) && !isAcknowledged) {
      await finishTransaction({ purchase, isConsumable: false });
    }
  }
}

export function createExpoIapBilling(settings: LegacySettings): Billing {
  let connection: Promise<boolean> | null = null;
  let isPurchaseInProgress = false;

  /** Returns `failureResult` on any error. The next call then connects again. */
  async function callStore<Result>(operation: () => Promise<Result>, failureResult: Result): Promise<Result> {
    try {
      connection ??= initConnection();
      if (await connection) return await operation();
    } catch {
      // `Billing` reports a failure as a result.
    }
    connection = null;
    return failureResult;
  }

  const verifyOwnership = async (): Promise<OwnershipResult> => ({
    status: 'verified',
    source: await queryEntitlementSource(settings),
  });

  return {
    getPriceText: () => callStore(fetchPriceText, null),
    queryOwnership: () => callStore(verifyOwnership, UNREACHABLE),
    restorePurchases: () => callStore(() => restorePurchases().then(verifyOwnership), UNREACHABLE),
    async purchasePro() {
      isPurchaseInProgress = true;
      // Play starts a purchase only for a product that has been fetched.
      const result = await callStore(() => fetchPriceText().then(requestProPurchase), UNREACHABLE);
      isPurchaseInProgress = false;
      return result;
    },
    finishTransactions: () => callStore(finishCompletedPurchases, undefined),
    subscribeToPurchases(listener) {
      const subscription = purchaseUpdatedListener((purchase) => {
        if (!isPurchaseInProgress && isCompletedPurchase(purchase, PRO_PRODUCT_ID)) listener();
      });
      return () => subscription.remove();
    },
  };
}
