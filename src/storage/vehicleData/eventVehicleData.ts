import { atom, type Atom } from 'jotai';
import { atomFamily } from 'jotai-family';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import { getEventId } from '../../domain/recording/timelineIds';
import { getRetryDelayMs } from '../../domain/sync/syncSchedule';
import { getMatchableRange, getRecordedRange } from '../../domain/vehicleData/eventSnapshots';
import type { VehicleDataSnapshot } from '../../domain/vehicleData/vehicleDataSnapshot';
import { getRetryAfterMs, hasBackendErrorCode } from '../../services/backendError';
import { getServices } from '../../services/services';
import { cacheSnapshotsAtom, readCachedSnapshots } from './snapshotCache';
import { sendSignedInRequest, signedInEmailAtom, vehicleDataSessionAtom } from './vehicleDataSession';

/** An `OpenedEvent` satisfies this type. */
export type VehicleDataEvent = { timeline: EventTimeline };

type RequestStatus = 'loading' | 'ready' | 'retrying' | 'trialEnded';

export type EventVehicleData = {
  status: RequestStatus | 'notConfigured' | 'signedOut' | 'expired';
  /** Ordered by `epochMs`. The cached snapshots are present in every status. */
  snapshots: readonly VehicleDataSnapshot[];
};

const getRequestStatusAtom = atomFamily<string, ReturnType<typeof atom<RequestStatus>>>(() =>
  atom<RequestStatus>('loading'),
);

/** Shared by all events, because the backend's rate limit applies to the device. */
const backoffAtom = atom({ failureCount: 0, earliestRequestMonotonicMs: 0 });

const vehicleDataAtomsByTimeline = new WeakMap<EventTimeline, Atom<EventVehicleData>>();

function createEventVehicleDataAtom(timeline: EventTimeline): Atom<EventVehicleData> {
  const snapshotsAtom = atom((get) => readCachedSnapshots(get, timeline));
  const requestStatusAtom = getRequestStatusAtom(getEventId(timeline));
  return atom((get): EventVehicleData => {
    const snapshots = get(snapshotsAtom);
    if (!getServices(get).vehicleData) return { status: 'notConfigured', snapshots };
    const { status } = get(vehicleDataSessionAtom);
    return { status: status === 'signedIn' ? get(requestStatusAtom) : status, snapshots };
  });
}

/** The same `timeline` object gives the same atom. */
export function getEventVehicleDataAtom(timeline: EventTimeline): Atom<EventVehicleData> {
  const vehicleDataAtom = vehicleDataAtomsByTimeline.get(timeline) ?? createEventVehicleDataAtom(timeline);
  vehicleDataAtomsByTimeline.set(timeline, vehicleDataAtom);
  return vehicleDataAtom;
}

/** Updates the event's cache. Resolves to the delay before a retry, or null if none is needed. */
export const refreshEventVehicleDataAtom = atom(
  null,
  async (get, set, timeline: EventTimeline): Promise<number | null> => {
    const { clock, vehicleData } = getServices(get);
    const email = get(signedInEmailAtom);
    if (!vehicleData || email === null) return null;

    const statusAtom = getRequestStatusAtom(getEventId(timeline));
    const remainingDelayMs = get(backoffAtom).earliestRequestMonotonicMs - clock.getMonotonicMs();
    if (remainingDelayMs > 0) {
      set(statusAtom, 'retrying');
      return remainingDelayMs;
    }

    try {
      const range = getMatchableRange(getRecordedRange(timeline));
      const snapshots = await sendSignedInRequest(get, set, () => vehicleData.listSnapshots(range));
      if (email !== get(signedInEmailAtom)) return null;
      set(cacheSnapshotsAtom, timeline, snapshots);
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
export const loadEventSnapshotsAtom = atom(null, async (get, set, { timeline }: VehicleDataEvent) => {
  await set(refreshEventVehicleDataAtom, timeline);
  return get(getEventVehicleDataAtom(timeline)).snapshots;
});
