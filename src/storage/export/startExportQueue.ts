import { recoverInterruptedJob } from '../../domain/export/exportJob';
import type { Unsubscribe } from '../../services/device';
import { getServices } from '../../services/services';
import type { AppStore } from '../appStore';
import { deleteOrphanedFiles } from './exportCleanup';
import { exportJobRecords, exportJobsAtom, isInForegroundAtom, updateJobAtom } from './exportJobs';
import { runExportQueueAtom } from './exportQueue';

async function cleanUpAndRunQueue(store: AppStore): Promise<void> {
  const cancelledJobs = store.get(exportJobsAtom).filter(({ state }) => state.status === 'cancelled');
  try {
    await deleteOrphanedFiles(store);
    store.set(
      exportJobRecords.deleteRecordsAtom,
      cancelledJobs.map(({ id }) => id),
    );
  } catch {
    // The next launch repeats the deletion.
  }
  await store.set(runExportQueueAtom);
}

/** Resumes the jobs that the previous process did not finish, and those that pause in the background. */
export function startExportQueue(store: AppStore): Unsubscribe {
  for (const job of store.get(exportJobsAtom)) {
    if (job.state.status === 'rendering') store.set(updateJobAtom, job.id, recoverInterruptedJob(job));
  }
  void cleanUpAndRunQueue(store);

  return getServices(store.get).device.subscribeToForeground((isInForeground) => {
    store.set(isInForegroundAtom, isInForeground);
    if (isInForeground) void store.set(runExportQueueAtom);
  });
}
