import { isJobUnfinished, recoverInterruptedJob } from '../../domain/export/exportJob';
import type { Unsubscribe } from '../../services/device';
import { getServices } from '../../services/services';
import type { AppStore } from '../appStore';
import { exportJobRecords, exportJobsAtom, getExportJobAtom, updateJobAtom } from './exportJobs';
import { OUTPUT_ROOT, WORK_ROOT } from './exportPaths';
import { runExportQueueAtom } from './exportQueue';
import { isInForegroundAtom } from './runExportJob';

/** Deletes what an ended process left. The video of an unreadable record is kept. */
export async function deleteOrphanedFiles(store: AppStore): Promise<void> {
  const { files } = getServices(store.get);
  const workEntries = await files.listDirectory(WORK_ROOT);
  const outputEntries = await files.listDirectory(OUTPUT_ROOT);
  for (const { name } of workEntries) {
    const job = store.get(getExportJobAtom(name));
    if (!job || !isJobUnfinished(job)) await files.deletePath(`${WORK_ROOT}/${name}`);
  }
  for (const { name } of outputEntries) {
    const job = store.get(getExportJobAtom(name));
    const isNeeded = job
      ? isJobUnfinished(job) || job.state.status === 'done'
      : store.get(exportJobRecords.corruptIdsAtom).includes(name);
    if (!isNeeded) await files.deletePath(`${OUTPUT_ROOT}/${name}`);
  }
  const cancelledJobs = store.get(exportJobsAtom).filter(({ state }) => state.status === 'cancelled');
  store.set(
    exportJobRecords.deleteRecordsAtom,
    cancelledJobs.map(({ id }) => id),
  );
}

/** Resumes the jobs that the previous process did not finish, and those that pause in the background. */
export function startExportQueue(store: AppStore): Unsubscribe {
  for (const job of store.get(exportJobsAtom)) {
    if (job.state.status === 'rendering') store.set(updateJobAtom, job.id, recoverInterruptedJob(job));
  }
  // A failed deletion is repeated at the next launch.
  void deleteOrphanedFiles(store)
    .catch(() => undefined)
    .then(() => store.set(runExportQueueAtom));

  return getServices(store.get).device.subscribeToForeground((isInForeground) => {
    store.set(isInForegroundAtom, isInForeground);
    if (isInForeground) void store.set(runExportQueueAtom);
  });
}
