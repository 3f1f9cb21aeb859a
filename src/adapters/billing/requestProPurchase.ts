import {
  ErrorCode,
  getAvailablePurchases,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'expo-iap';
import type { PurchaseResult } from '../../services/billing';
import { isCompletedPurchase, PRO_PRODUCT_ID } from './storeOwnership';

type StoreError = { code?: ErrorCode; message: string };

const UNREACHABLE_ERROR_CODES = [
  ErrorCode.ConnectionClosed,
  ErrorCode.InitConnection,
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.RemoteError,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
];

function findProResult(purchases: Purchase[]): PurchaseResult | undefined {
  if (purchases.some((purchase) => isCompletedPurchase(purchase, PRO_PRODUCT_ID)))
    return { status: 'purchased' };
  const isPending = purchases.some(
    ({ productId, purchaseState }) => productId === PRO_PRODUCT_ID && purchaseState === 'pending',
  );
  return isPending ? { status: 'pending' } : undefined;
}

async function classifyError({ code, message }: StoreError): Promise<PurchaseResult> {
  const refusal: PurchaseResult = { status: 'refused', storeMessage: message };
  if (code === ErrorCode.UserCancelled) return { status: 'cancelled' };
  if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return { status: 'pending' };
  // Play also reports a purchase whose payment is pending as already owned.
  if (code === ErrorCode.AlreadyOwned) return findProResult(await getAvailablePurchases()) ?? refusal;
  return code && UNREACHABLE_ERROR_CODES.includes(code) ? { status: 'unreachable' } : refusal;
}

/** The outcome arrives through a listener or through the request's own promise, whichever is first. */
export function requestProPurchase(): Promise<PurchaseResult> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<PurchaseResult>((resolve, reject) => {
    function handlePurchases(purchases: Purchase | Purchase[] | null): void {
      const result = findProResult([purchases ?? []].flat());
      if (result) resolve(result);
    }
    const handleError = (error: StoreError): void => void classifyError(error).then(resolve, reject);

    subscriptions.push(purchaseUpdatedListener(handlePurchases), purchaseErrorListener(handleError));
    requestPurchase({
      type: 'in-app',
      request: { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } },
    }).then(handlePurchases, handleError);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}
