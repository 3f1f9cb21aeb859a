import { atom } from 'jotai';
import { atomFamily } from 'jotai-family';
import { sumBy } from '../../domain/collections/sumBy';
import { exportJobSchema, isJobUnfinished, type ExportJob } from '../../domain/export/exportJob';
import { createRecordCollection } from '../records/recordCollection';

export const exportJobRecords = createRecordCollection({ name: 'exportJob', schema: exportJobSchema });

export const isInForegroundAtom = atom(true);

/** Changes that the store refused. On a full disk the queue still has to pause, and say why. */
const unsavedJobsAtom = atom<Partial<Record<string, ExportJob>>>({});

/** Newest first. */
export const exportJobsAtom = atom((get) =>
  get(exportJobRecords.allRecordsAtom)
    .map((job) => get(unsavedJobsAtom)[job.id] ?? job)
    .sort((first, second) => second.createdAt - first.createdAt),
);

export const getExportJobAtom = atomFamily((jobId: string) =>
  atom((get) => get(exportJobsAtom).find(({ id }) => id === jobId) ?? null),
);

/** Never throws. If the write fails, the next launch continues from the job's last stored state. */
export const updateJobAtom = atom(null, (get, set, jobId: string, changes: Partial<ExportJob>) => {
  const job = get(getExportJobAtom(jobId));
  if (!job) return;
  const updatedJob = { ...job, ...changes };
  let unsavedJob: ExportJob | undefined;
  try {
    set(exportJobRecords.saveRecordsAtom, [updatedJob]);
  } catch {
    unsavedJob = updatedJob;
  }
  set(unsavedJobsAtom, (jobs) => ({ ...jobs, [jobId]: unsavedJob }));
});

/** `remainingMs` is null until there is enough progress for an estimate. */
export type JobProgress = { progressFraction: number; remainingMs: number | null };

export const renderingProgressAtom = atom<(JobProgress & { jobId: string }) | null>(null);

export const getJobProgressAtom = atomFamily((jobId: string) =>
  atom((get): JobProgress => {
    const progress = get(renderingProgressAtom);
    if (progress?.jobId === jobId) return progress;
    const job = get(getExportJobAtom(jobId));
    return { progressFraction: job && isJobUnfinished(job) ? job.progressFraction : 0, remainingMs: null };
  }),
);

/** The job that is rendering, else the oldest one that is queued or paused. */
export const activeExportJobAtom = atom((get) => {
  const jobs = get(exportJobsAtom).filter(isJobUnfinished);
  return jobs.find(({ state }) => state.status === 'rendering') ?? jobs.at(-1) ?? null;
});

/** The source events that a queued, rendering or paused job still reads. */
export const exportingSourceIdsAtom = atom((get): ReadonlySet<string> => {
  const parts = get(exportJobsAtom)
    .filter(isJobUnfinished)
    .flatMap(({ request }) => request.parts);
  return new Set(parts.flatMap(({ eventId, sourceEventIds }) => sourceEventIds ?? eventId));
});

export const exportedBytesAtom = atom((get) =>
  sumBy(get(exportJobsAtom), ({ state }) => (state.status === 'done' ? state.sizeBytes : 0)),
);
