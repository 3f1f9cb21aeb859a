import { atom, type Getter } from 'jotai';
import type { ExportJob, JobState } from '../../domain/export/exportJob';
import { hasStorageErrorCode } from '../../domain/files/storageError';
import { estimateRemainingMs, measureRate } from '../../domain/import/transferRate';
import { getServices } from '../../services/services';
import { getEventSummaryAtom } from '../library/eventSummaries';
import { deleteUnneededFiles } from './exportCleanup';
import {
  getExportJobAtom,
  isInForegroundAtom,
  renderingProgressAtom,
  updateJobAtom,
  type JobProgress,
} from './exportJobs';
import { getOutputPath, getWorkDirectory } from './exportPaths';
import { renderExportAtom } from './renderExport';

const MAX_REPORT_INTERVAL_MS = 1000;

/** Reports each whole percent, and at least once a second: iOS ends a task whose progress stands still. */
function createProgressReporter(
  initialFraction: number,
  getMonotonicMs: () => number,
  onProgress: (progress: JobProgress) => void,
): (progressFraction: number) => void {
  const startMs = getMonotonicMs();
  let lastReport = { progressFraction: initialFraction, timeMs: startMs };
  return (progressFraction) => {
    const timeMs = getMonotonicMs();
    const isSamePercent =
      Math.floor(progressFraction * 100) === Math.floor(lastReport.progressFraction * 100);
    if (progressFraction <= lastReport.progressFraction) return;
    if (isSamePercent && timeMs - lastReport.timeMs < MAX_REPORT_INTERVAL_MS) return;
    lastReport = { progressFraction, timeMs };
    const rate = measureRate(progressFraction - initialFraction, timeMs - startMs);
    onProgress({ progressFraction, remainingMs: estimateRemainingMs(1 - progressFraction, rate) });
  };
}

function getStateAfterError(get: Getter, job: ExportJob, error: unknown): JobState {
  const detail = error instanceof Error ? error.message : String(error);
  if (hasStorageErrorCode(error, 'diskFull')) return { status: 'paused', reason: 'diskFull' };
  if (hasStorageErrorCode(error, 'sourceUnavailable')) return { status: 'paused', reason: 'sourceAbsent' };
  const isEventDeleted = job.request.parts.some(({ eventId }) => !get(getEventSummaryAtom(eventId)));
  if (isEventDeleted || hasStorageErrorCode(error, 'notFound')) {
    return { status: 'failed', reason: 'eventUnavailable', detail };
  }
  // iOS can refuse codec sessions to an app in the background.
  return get(isInForegroundAtom)
    ? { status: 'failed', reason: 'rendering', detail }
    : { status: 'paused', reason: 'background' };
}

type RunOptions = { signal: AbortSignal; onProgress: (progress: JobProgress) => void };

/**
 * Renders a job from its last checkpoint and stores the outcome. It never rejects. Whoever aborts `signal`
 * has already stored the job's new state.
 */
export const runExportJobAtom = atom(
  null,
  async (get, set, job: ExportJob, { signal, onProgress }: RunOptions) => {
    const { clock } = getServices(get);
    const workDirectory = getWorkDirectory(job.id);
    const outputPath = getOutputPath(job);
    set(updateJobAtom, job.id, { state: { status: 'rendering' } });

    let finalState: JobState;
    try {
      const sizeBytes = await set(renderExportAtom, {
        ...job,
        workDirectory,
        outputPath,
        signal,
        onProgress: createProgressReporter(
          job.progressFraction,
          () => clock.getMonotonicMs(),
          (progress) => {
            if (signal.aborted) return;
            set(renderingProgressAtom, { jobId: job.id, ...progress });
            onProgress(progress);
          },
        ),
        onCheckpoint: (progressFraction) =>
          set(updateJobAtom, job.id, { progressFraction, interruptionCount: 0 }),
      });
      finalState = { status: 'done', outputPath, sizeBytes };
    } catch (error) {
      finalState = getStateAfterError(get, job, error);
    }

    // A pause that comes after the file is complete does not discard it.
    const isCancelled = (get(getExportJobAtom(job.id))?.state.status ?? 'cancelled') === 'cancelled';
    if (!isCancelled && (!signal.aborted || finalState.status === 'done')) {
      set(updateJobAtom, job.id, { state: finalState });
    }
    set(renderingProgressAtom, null);
    // The next launch deletes what a failure here leaves.
    await deleteUnneededFiles({ get, set }, job.id).catch(() => undefined);
  },
);
