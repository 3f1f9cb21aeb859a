import { atom } from 'jotai';
import { atomFamily } from 'jotai-family';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import { getRetryDelayMs } from '../../domain/sync/syncSchedule';
import { getMatchableRange, getRecordedRange, trimSnapshots } from '../../domain/vehicleData/eventSnapshots';
import type { EpochRange, VehicleDataSnapshot } from '../../domain/vehicleData/vehicleDataSnapshot';
import { getRetryAfterMs, hasBackendErrorCode } from '../../services/backendError';
import { getServices } from '../../services/services';
import { snapshotCache } from './snapshotCache';
import { sendSignedInRequest, signedInEmailAtom, vehicleDataSessionAtom } from './vehicleDataSession';

/** An `OpenedEvent` satisfies this type. */
export type VehicleDataEvent = { summary: { id: string }; timeline: EventTimeline };

type RequestStatus = 'loading' | 'ready' | 'retrying' | 'trialEnded';

export type EventVehicleData = {
  status: RequestStatus | 'notConfigured' | 'signedOut' | 'expired';
  /** Ordered by `epochMs`. The cached snapshots are present in every status. */
  snapshots: readonly VehicleDataSnapshot[];
};

const NO_SNAPSHOTS: readonly VehicleDataSnapshot[] = [];

const getRequestStatusAtom = atomFamily<string, ReturnType<typeof atom<RequestStatus>>>(() =>
  atom<RequestStatus>('loading'),
);

/** Shared by all events, because the backend's rate limit applies to the device. */
const backoffAtom = atom({ failureCount: 0, earliestRequestMonotonicMs: 0 });

export const getEventVehicleDataAtom = atomFamily((eventId: string) =>
  atom((get): EventVehicleData => {
    const snapshots = get(snapshotCache.getRecordAtom(eventId))?.snapshots ?? NO_SNAPSHOTS;
    if (!getServices(get).vehicleData) return { status: 'notConfigured', snapshots };
    const { status } = get(vehicleDataSessionAtom);
    return { status: status === 'signedIn' ? get(getRequestStatusAtom(eventId)) : status, snapshots };
  }),
);

/** Updates the event's cache. Resolves to the delay before a retry, or null if none is needed. */
export const refreshEventVehicleDataAtom = atom(
  null,
  async (get, set, eventId: string, recordedRange: EpochRange): Promise<number | null> => {
    const { clock, vehicleData } = getServices(get);
    const email = get(signedInEmailAtom);
    if (!vehicleData || email === null) return null;

    const statusAtom = getRequestStatusAtom(eventId);
    const remainingDelayMs = get(backoffAtom).earliestRequestMonotonicMs - clock.getMonotonicMs();
    if (remainingDelayMs > 0) {
      set(statusAtom, 'retrying');
      return remainingDelayMs;
    }

    try {
      const range = getMatchableRange(recordedRange);
      const snapshots = await sendSignedInRequest(get, set, () => vehicleData.listSnapshots(range));
      if (email !== get(signedInEmailAtom)) return null;
      set(snapshotCache.saveRecordsAtom, [
        { id: eventId, snapshots: trimSnapshots(snapshots, recordedRange) },
      ]);
      set(backoffAtom, { failureCount: 0, earliestRequestMonotonicMs: 0 });
      set(statusAtom, 'ready');
      return null;
    } catch (error) {
      if (email !== get(signedInEmailAtom)) return null;
      if (hasBackendErrorCode(error, 'trial_ended')) {
        set(statusAtom, 'trialEnded');
        return null;
      }
      const failureCount = get(backoffAtom).failureCount + 1;
      const retryAfterMs = getRetryAfterMs(error);
      set(backoffAtom, { failureCount, earliestRequestMonotonicMs: clock.getMonotonicMs() + retryAfterMs });
      set(statusAtom, 'retrying');
      return getRetryDelayMs(failureCount, retryAfterMs, Math.random());
    }
  },
);

/** Requests the event's snapshots once. If the request fails, it resolves to the cached ones. */
export const loadEventSnapshotsAtom = atom(
  null,
  async (get, set, { summary, timeline }: VehicleDataEvent) => {
    await set(refreshEventVehicleDataAtom, summary.id, getRecordedRange(timeline));
    return get(getEventVehicleDataAtom(summary.id)).snapshots;
  },
);
