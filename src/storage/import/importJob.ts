import { atom, type Atom } from 'jotai';
import { sumBy } from '../../domain/collections/sumBy';
import type { StorageErrorCode } from '../../domain/files/storageError';
import { getStorageErrorCode, throwIfCancelled } from '../../domain/files/transfer';
import type { ImportMode } from '../../domain/import/reimportRules';
import { estimateRemainingMs, measureRate } from '../../domain/import/transferRate';
import type { SourceKind } from '../../domain/recording/eventSummary';
import { getServices } from '../../services/services';
import { IMPORT_STAGING_DIRECTORY } from '../library/containerPaths';
import { throttleListUpdates } from '../library/eventSummaries';
import type { StoreAccess } from '../storeAccess';
import type { ImportOptions } from './fileAcquirer';
import { combineOutcomes, type ImportOutcome } from './importListedEvent';

export const PROGRESS_INTERVAL_MS = 200;

export type ImportJob = ImportOutcome & {
  sourceKind: SourceKind | 'photos';
  mode: ImportMode;
  status: 'running' | 'completed' | 'cancelled' | 'failed';
  /** Set if the status is `failed`. */
  errorCode: StorageErrorCode | null;
  eventCount: number;
  finishedEventCount: number;
  /** 0 if nothing is copied or the sizes are unknown: show `finishedEventCount` of `eventCount` then. */
  totalBytes: number;
  transferredBytes: number;
  remainingMs: number | null;
};

export type ImportTask = { sizeBytes: number; run: (options: ImportOptions) => Promise<ImportOutcome> };

export type ImportPlan = {
  sourceKind: ImportJob['sourceKind'];
  mode: ImportMode;
  tasks: readonly ImportTask[];
  /** Runs before the first task, and again on a retry. */
  connect?: () => Promise<void>;
  /** Runs once no task can run again. What it fails to delete is deleted at the next launch. */
  dispose?: () => Promise<void>;
};

type ImportRun = { plan: ImportPlan; job: ImportJob; controller: AbortController };

const importRunAtom = atom<ImportRun | null>(null);

/** The running or latest import. It stays until it is dismissed or another import starts. */
export const importJobAtom: Atom<ImportJob | null> = atom((get) => get(importRunAtom)?.job ?? null);

async function disposePlan(plan: ImportPlan | undefined): Promise<void> {
  await plan?.dispose?.().catch(() => undefined);
}

/** Runs the tasks that `initialJob` has not finished. Never rejects: the job holds the result. */
async function runRemainingTasks(
  { get, set }: StoreAccess,
  plan: ImportPlan,
  initialJob: ImportJob,
): Promise<void> {
  const { clock, device, files } = getServices(get);
  const controller = new AbortController();
  const startMs = clock.getMonotonicMs();
  let job = initialJob;
  let measuredBytes = 0;
  let publishedMs = -Infinity;

  function updateJob(changes: Partial<ImportJob>, isProgressOnly = false): void {
    job = { ...job, ...changes };
    const currentMs = clock.getMonotonicMs();
    if (isProgressOnly && currentMs - publishedMs < PROGRESS_INTERVAL_MS) return;
    publishedMs = currentMs;
    const [finishedAmount, remainingAmount] =
      job.totalBytes > 0
        ? [measuredBytes, job.totalBytes - job.transferredBytes]
        : [job.finishedEventCount - initialJob.finishedEventCount, job.eventCount - job.finishedEventCount];
    const remainingMs = estimateRemainingMs(
      remainingAmount,
      measureRate(finishedAmount, currentMs - startMs),
    );
    set(importRunAtom, {
      plan,
      controller,
      job: { ...job, remainingMs: job.status === 'running' ? remainingMs : null },
    });
  }

  async function runTask(task: ImportTask): Promise<void> {
    const stagingDirectory = `${IMPORT_STAGING_DIRECTORY}/${device.createRandomId()}`;
    const startBytes = job.transferredBytes;
    const endBytes = Math.min(startBytes + task.sizeBytes, job.totalBytes);
    const onBytes = (byteCount: number, isTransferred: boolean): void => {
      if (isTransferred) measuredBytes += byteCount;
      updateJob({ transferredBytes: Math.min(job.transferredBytes + byteCount, endBytes) }, true);
    };
    try {
      const outcome = await task.run({
        mode: plan.mode,
        stagingDirectory,
        signal: controller.signal,
        onBytes,
      });
      const finishedEventCount = job.finishedEventCount + 1;
      updateJob({ ...combineOutcomes([job, outcome]), finishedEventCount, transferredBytes: endBytes }, true);
    } catch (error) {
      job = { ...job, transferredBytes: startBytes };
      throw error;
    } finally {
      await files.deletePath(stagingDirectory);
    }
  }

  updateJob({ status: 'running', errorCode: null });
  const releaseScreen = device.keepScreenAwake();
  try {
    await plan.connect?.();
    await throttleListUpdates({ get, set }, async () => {
      for (const task of plan.tasks.slice(job.finishedEventCount)) {
        throwIfCancelled(controller.signal);
        await runTask(task);
      }
    });
    await disposePlan(plan);
    updateJob({ status: 'completed' });
  } catch (error) {
    updateJob(
      controller.signal.aborted
        ? { status: 'cancelled' }
        : { status: 'failed', errorCode: getStorageErrorCode(error) },
    );
  } finally {
    releaseScreen();
  }
}

/** Resolves when the job has ended. Rejects, and changes nothing, while another import is running. */
export async function runImportJob(store: StoreAccess, plan: ImportPlan): Promise<void> {
  const { sourceKind, mode, tasks } = plan;
  if (store.get(importJobAtom)?.status === 'running') {
    throw new Error(`an import from sourceKind ${sourceKind} cannot start while another one is running`);
  }
  store.set(dismissImportAtom);
  await runRemainingTasks(store, plan, {
    ...combineOutcomes([]),
    sourceKind,
    mode,
    status: 'running',
    errorCode: null,
    eventCount: tasks.length,
    finishedEventCount: 0,
    totalBytes: mode === 'copy' ? sumBy(tasks, (task) => task.sizeBytes) : 0,
    transferredBytes: 0,
    remainingMs: null,
  });
}

export const cancelImportAtom = atom(null, (get) => get(importRunAtom)?.controller.abort());

/** Continues a failed or cancelled import with the first unfinished event. */
export const retryImportAtom = atom(null, async (get, set): Promise<void> => {
  const run = get(importRunAtom);
  if (run && ['failed', 'cancelled'].includes(run.job.status))
    await runRemainingTasks({ get, set }, run.plan, run.job);
});

export const dismissImportAtom = atom(null, (get, set) => {
  const run = get(importRunAtom);
  if (run?.job.status === 'running') return;
  set(importRunAtom, null);
  void disposePlan(run?.plan);
});
