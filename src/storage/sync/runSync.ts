import { atom, type Getter, type Setter } from 'jotai';
import { MAX_BODY_BYTES, MAX_RECORDS_PER_PUSH } from '../../../protocol/sync';
import type { Backend } from '../../services/backend';
import { BackendError } from '../../services/backendError';
import { getServices } from '../../services/services';
import { readEditClock } from './editClock';
import { enqueueLinkedOperation } from './syncRequests';
import { isSyncEnabledAtom, syncProblemAtom, syncStateAtom } from './syncState';
import {
  applyPulledRecordsAtom,
  markVersionsPendingAtom,
  pendingVersionsAtom,
  rejectedVersionsAtom,
  restoreCorruptRecordsAtom,
  stageEditsAtom,
  trackedVersions,
  type TrackedVersion,
} from './trackedVersions';

// A UTF-16 code unit takes at most 3 bytes; the fourth is room for the envelope.
const MAX_BATCH_TEXT_LENGTH = MAX_BODY_BYTES / 4;

async function pullChanges(get: Getter, set: Setter, backend: Backend): Promise<void> {
  const { clock, device } = getServices(get);
  let hasMore = true;
  while (hasMore && get(isSyncEnabledAtom)) {
    const { cursor } = get(syncStateAtom);
    const deviceEpochMs = readEditClock(get);
    const page = await backend.pullRecords(cursor?.appVersion === device.appVersion ? cursor.value : null);
    // The device's clock is read after the response, so that latency never overstates its lag.
    const clockLagMs = Math.max(page.serverTime - clock.getEpochMs(), 0);
    if (page.isRestarted) set(markVersionsPendingAtom, get(trackedVersions.allRecordsAtom));
    set(stageEditsAtom, { deviceEpochMs, serverEpochMs: page.serverTime });
    set(applyPulledRecordsAtom, page.records);
    set(syncStateAtom, { cursor: { value: page.cursor, appVersion: device.appVersion }, clockLagMs });
    hasMore = page.hasMore;
  }
}

function takeBatch(versions: readonly TrackedVersion[]): TrackedVersion[] {
  let textLength = 0;
  return versions.slice(0, MAX_RECORDS_PER_PUSH).filter(({ text }, index) => {
    textLength += text.length;
    return index === 0 || textLength <= MAX_BATCH_TEXT_LENGTH;
  });
}

async function pushChanges(get: Getter, set: Setter, backend: Backend): Promise<void> {
  while (get(isSyncEnabledAtom) && get(pendingVersionsAtom).length > 0) {
    const batch = takeBatch(get(pendingVersionsAtom));
    const results = await backend.pushRecords(batch.map(({ text }): unknown => JSON.parse(text)));
    set(
      trackedVersions.saveRecordsAtom,
      batch.map((version, index) => ({ ...version, status: results[index]?.status ?? 'rejected' })),
    );
  }
}

/** Pulls, then pushes. It sends nothing while sync is off, and rejects if it does not complete. */
export const runSyncAtom = atom(null, async (get, set) => {
  try {
    await enqueueLinkedOperation(get, set, async (backend) => {
      set(restoreCorruptRecordsAtom);
      await pullChanges(get, set, backend);
      await pushChanges(get, set, backend);
      if (get(isSyncEnabledAtom)) set(syncStateAtom, { lastSyncedAt: getServices(get).clock.getEpochMs() });
    });
    set(syncProblemAtom, null);
  } catch (error) {
    set(syncProblemAtom, error instanceof BackendError ? 'backend' : 'storage');
    throw error;
  }
});

/** Also offers the rejected records again, which a periodic sync does not. */
export const syncNowAtom = atom(null, async (get, set) => {
  set(markVersionsPendingAtom, get(rejectedVersionsAtom));
  await set(runSyncAtom);
});
