import { EDIT_DELAY_MS, getRetryDelayMs, POLL_INTERVAL_MS } from '../../domain/sync/syncSchedule';
import { getRetryAfterMs } from '../../services/backendError';
import type { Unsubscribe } from '../../services/device';
import { getServices } from '../../services/services';
import type { AppStore } from '../appStore';
import { runSyncAtom } from './runSync';
import { isSyncEnabledAtom, syncProblemAtom } from './syncState';
import { editedRecordsAtom } from './trackedVersions';

/** Runs the scheduler while sync is on. While it is off, no record is read and no request is sent. */
export function startSync(store: AppStore): Unsubscribe {
  let stopScheduler: Unsubscribe | null = null;

  function updateScheduler(): void {
    stopScheduler?.();
    stopScheduler = store.get(isSyncEnabledAtom) ? startScheduler(store) : null;
  }

  const unsubscribe = store.sub(isSyncEnabledAtom, updateScheduler);
  updateScheduler();
  return () => {
    unsubscribe();
    stopScheduler?.();
  };
}

/** Syncs after an edit, on reconnection, on each foreground change, and periodically in the foreground. */
function startScheduler(store: AppStore): Unsubscribe {
  const { clock, device } = getServices(store.get);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let isRunning = false;
  let isRerunRequested = false;
  let isConnected = true;
  let isInForeground = true;
  let failureCount = 0;
  let earliestRunMonotonicMs = 0;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (isStopped) return;
    if (!isConnected) store.set(syncProblemAtom, 'offline');
    else if (isRunning) isRerunRequested = true;
    else timer = setTimeout(runSync, Math.max(delayMs, earliestRunMonotonicMs - clock.getMonotonicMs()));
  }

  async function runSync(): Promise<void> {
    isRunning = true;
    isRerunRequested = false;
    let nextDelayMs = POLL_INTERVAL_MS;
    try {
      await store.set(runSyncAtom);
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      earliestRunMonotonicMs = clock.getMonotonicMs() + getRetryAfterMs(error);
      nextDelayMs = getRetryDelayMs(failureCount, getRetryAfterMs(error), Math.random());
    }
    isRunning = false;
    if (isRerunRequested && failureCount === 0) scheduleSync(EDIT_DELAY_MS);
    else if (isInForeground) scheduleSync(nextDelayMs);
  }

  store.set(syncProblemAtom, null);
  const subscriptions = [
    store.sub(editedRecordsAtom, () => {
      if (store.get(editedRecordsAtom).length > 0) scheduleSync(EDIT_DELAY_MS);
    }),
    device.subscribeToForeground((isNowInForeground) => {
      isInForeground = isNowInForeground;
      scheduleSync(0);
    }),
    device.subscribeToConnectivity((isNowConnected) => {
      isConnected = isNowConnected;
      failureCount = 0;
      scheduleSync(0);
    }),
  ];
  scheduleSync(0);

  return () => {
    isStopped = true;
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
