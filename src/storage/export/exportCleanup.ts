import { isJobUnfinished } from '../../domain/export/exportJob';
import { getServices } from '../../services/services';
import type { StoreAccess } from '../storeAccess';
import { exportJobRecords, getExportJobAtom } from './exportJobs';
import { getOutputDirectory, getWorkDirectory, OUTPUT_ROOT, WORK_ROOT } from './exportPaths';

/** Deletes the files that the job's state does not need. The video of an unreadable record is kept. */
export async function deleteUnneededFiles({ get }: StoreAccess, jobId: string): Promise<void> {
  const { files } = getServices(get);
  const job = get(getExportJobAtom(jobId));
  if (job && isJobUnfinished(job)) return;
  const isVideoKept = job?.state.status === 'done' || get(exportJobRecords.corruptIdsAtom).includes(jobId);
  if (!isVideoKept) await files.deletePath(getOutputDirectory(jobId));
  await files.deletePath(getWorkDirectory(jobId));
}

/** Deletes what an ended process or a failed deletion left. */
export async function deleteOrphanedFiles(store: StoreAccess): Promise<void> {
  const { files } = getServices(store.get);
  const workEntries = await files.listDirectory(WORK_ROOT);
  const outputEntries = await files.listDirectory(OUTPUT_ROOT);
  const unlistedOutputs = outputEntries.filter(
    ({ name }) => store.get(getExportJobAtom(name))?.state.status !== 'done',
  );
  for (const { name } of [...workEntries, ...unlistedOutputs]) await deleteUnneededFiles(store, name);
}
