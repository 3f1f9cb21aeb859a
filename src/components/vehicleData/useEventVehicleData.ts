import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { getEventId } from '../../domain/recording/timelineIds';
import { getRecordedRange } from '../../domain/vehicleData/eventSnapshots';
import {
  getEventVehicleDataAtom,
  refreshEventVehicleDataAtom,
  type EventVehicleData,
  type VehicleDataEvent,
} from '../../storage/vehicleData/eventVehicleData';
import { signedInEmailAtom } from '../../storage/vehicleData/vehicleDataSession';

/** Returns the cached snapshots at once, requests the current ones, and retries while mounted. */
export function useEventVehicleData({ timeline }: VehicleDataEvent): EventVehicleData {
  const refreshEventVehicleData = useSetAtom(refreshEventVehicleDataAtom);
  const signedInEmail = useAtomValue(signedInEmailAtom);
  const { startEpochMs, endEpochMs } = useMemo(() => getRecordedRange(timeline), [timeline]);
  // Probing a clip replaces `timeline`, but only a changed range needs another request.
  const refreshSnapshots = useEffectEvent(() => refreshEventVehicleData(timeline));
  const eventId = getEventId(timeline);

  useEffect(() => {
    let isActive = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function requestSnapshots(): Promise<void> {
      const retryDelayMs = await refreshSnapshots();
      if (isActive && retryDelayMs !== null) retryTimer = setTimeout(requestSnapshots, retryDelayMs);
    }

    void requestSnapshots();
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
    };
  }, [signedInEmail, eventId, startEpochMs, endEpochMs]);

  return useAtomValue(getEventVehicleDataAtom(timeline));
}
