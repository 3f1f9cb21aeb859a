import { atom } from 'jotai';
import type { Unsubscribe } from '../services/device';
import { getServices } from '../services/services';

const lastReportAtom = atom(true);

/** Follows the device's network connection while it has a subscriber. */
export const isConnectedAtom = atom(
  (get) => get(lastReportAtom),
  (get, set): Unsubscribe =>
    getServices(get).device.subscribeToConnectivity((isConnected) => set(lastReportAtom, isConnected)),
);
isConnectedAtom.onMount = (subscribe) => subscribe();
