import type { Unsubscribe } from '../../services/device';
import { getServices } from '../../services/services';
import type { AppStore } from '../appStore';
import { confirmSignOutAtom } from './vehicleDataSession';

/** Repeats an unconfirmed sign-out at launch and on each reconnection. */
export function startSignOutRetry(store: AppStore): Unsubscribe {
  return getServices(store.get).device.subscribeToConnectivity((isConnected) => {
    if (isConnected) store.set(confirmSignOutAtom).catch(() => undefined);
  });
}
