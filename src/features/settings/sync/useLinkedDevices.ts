import { useAtomValue, useSetAtom } from 'jotai';
import { useCallback } from 'react';
import type { LinkedDevice } from '../../../../protocol/devices';
import { linkedDevicesAtom, refreshLinkedDevicesAtom } from '../../../storage/sync/linkedDevices';
import { isSyncEnabledAtom } from '../../../storage/sync/syncState';
import { useFocusedRefresh } from '../useFocusedRefresh';

/** Returns the last known devices, and keeps them current while sync is on. */
export function useLinkedDevices(refreshIntervalMs = 15_000): LinkedDevice[] {
  const isEnabled = useAtomValue(isSyncEnabledAtom);
  const refreshLinkedDevices = useSetAtom(refreshLinkedDevicesAtom);
  const refreshIfEnabled = useCallback(async () => {
    if (isEnabled) await refreshLinkedDevices();
  }, [isEnabled, refreshLinkedDevices]);
  useFocusedRefresh(refreshIfEnabled, refreshIntervalMs);
  return useAtomValue(linkedDevicesAtom);
}
