import type { Unsubscribe } from '../../services/device';
import { getServices } from '../../services/services';
import type { AppStore } from '../appStore';
import { refreshEntitlementAtom } from './proActions';

/** A refund emits no event, so the store is queried at launch and on every return to the foreground. */
export function startEntitlementRefresh(store: AppStore): Unsubscribe {
  const { billing, device } = getServices(store.get);

  function refreshEntitlement(): void {
    store
      .set(refreshEntitlementAtom)
      .catch((error: unknown) => console.warn('Storing the entitlement failed', error));
  }

  refreshEntitlement();
  const unsubscribeFromPurchases = billing.subscribeToPurchases(refreshEntitlement);
  const unsubscribeFromForeground = device.subscribeToForeground((isInForeground) => {
    if (isInForeground) refreshEntitlement();
  });
  return () => {
    unsubscribeFromPurchases();
    unsubscribeFromForeground();
  };
}
