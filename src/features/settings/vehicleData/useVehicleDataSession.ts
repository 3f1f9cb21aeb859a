import { useAtomValue, useSetAtom } from 'jotai';
import {
  refreshAccountAtom,
  vehicleDataSessionAtom,
  type VehicleDataSession,
} from '../../../storage/vehicleData/vehicleDataSession';
import { useFocusedRefresh } from '../useFocusedRefresh';

const REFRESH_INTERVAL_MS = 10_000;

/** Returns the stored session, and keeps its account current. `isStale` means that the last request failed. */
export function useVehicleDataSession(): { session: VehicleDataSession; isStale: boolean } {
  const isStale = useFocusedRefresh(useSetAtom(refreshAccountAtom), REFRESH_INTERVAL_MS);
  return { session: useAtomValue(vehicleDataSessionAtom), isStale };
}
