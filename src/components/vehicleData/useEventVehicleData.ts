import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useMemo } from 'react';
import { getRecordedRange } from '../../domain/vehicleData/eventSnapshots';
import {
  getEventVehicleDataAtom,
  refreshEventVehicleDataAtom,
  type EventVehicleData,
  type VehicleDataEvent,
} from '../../storage/vehicleData/eventVehicleData';
import { signedInEmailAtom } from '../../storage/vehicleData/vehicleDataSession';

/** Returns the cached snapshots at once, requests the current ones, and retries while mounted. */
export function useEventVehicleData({ summary, timeline }: VehicleDataEvent): EventVehicleData {
  const refreshEventVehicleData = useSetAtom(refreshEventVehicleDataAtom);
  const signedInEmail = useAtomValue(signedInEmailAtom);
  const { startEpochMs, endEpochMs } = useMemo(() => getRecordedRange(timeline), [timeline]);

  useEffect(() => {
    let isActive = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function requestSnapshots(): Promise<void> {
      const retryDelayMs = await refreshEventVehicleData(summary.id, { startEpochMs, endEpochMs });
      if (isActive && retryDelayMs !== null) retryTimer = setTimeout(requestSnapshots, retryDelayMs);
    }

    void requestSnapshots();
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
    };
  }, [refreshEventVehicleData, signedInEmail, summary.id, startEpochMs, endEpochMs]);

  return useAtomValue(getEventVehicleDataAtom(summary.id));
}
