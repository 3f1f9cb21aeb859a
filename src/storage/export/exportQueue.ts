import { atom } from 'jotai';
import type { ExportJob } from '../../domain/export/exportJob';
import { formatRemainingTime } from '../../domain/format/formatTime';
import type { TaskStopReason } from '../../services/backgroundTask';
import { getServices } from '../../services/services';
import { deleteUnneededFiles } from './exportCleanup';
import { exportJobsAtom, getExportJobAtom, isInForegroundAtom, updateJobAtom } from './exportJobs';
import { runExportJobAtom } from './runExportJob';

/** How long the system lets the queue run in the background. Null while it is idle. */
export const backgroundModeAtom = atom<'unlimited' | 'timeLimited' | null>(null);

export const isQueueRunningAtom = atom(false);

const currentRunAtom = atom<{ jobId: string; controller: AbortController; completion: Promise<void> } | null>(
  null,
);

/** Oldest first. */
const queuedJobsAtom = atom((get) =>
  get(exportJobsAtom)
    .filter(({ state }) => state.status === 'queued')
    .reverse(),
);

const TASK_RESULT_TITLES = { failed: 'Export failed', paused: 'Export paused', done: 'Done' } as const;

/** Stops the job if it is rendering and deletes its files. A finished job is left as it is. */
export const cancelExportAtom = atom(null, async (get, set, jobId: string) => {
  if (get(getExportJobAtom(jobId))?.state.status === 'done') return;
  set(updateJobAtom, jobId, { state: { status: 'cancelled' } });
  const currentRun = get(currentRunAtom);
  if (currentRun?.jobId !== jobId) return deleteUnneededFiles({ get, set }, jobId);
  currentRun.controller.abort();
  await currentRun.completion;
});

const handleTaskStopAtom = atom(null, (get, set, stopReason: TaskStopReason) => {
  const currentRun = get(currentRunAtom);
  // On iOS 26 a stop by the user also arrives as `expired`, so only the short task resumes by itself.
  const reason = get(backgroundModeAtom) === 'timeLimited' ? 'background' : 'stopped';
  for (const { id, state } of get(exportJobsAtom)) {
    if (state.status !== 'queued' && state.status !== 'rendering') continue;
    set(updateJobAtom, id, { state: { status: 'paused', reason } });
  }
  if (currentRun && stopReason === 'cancelled') void set(cancelExportAtom, currentRun.jobId);
  currentRun?.controller.abort();
});

/** One system task covers every job, because a new one can start only in the foreground. */
const runQueuedJobsAtom = atom(null, async (get, set, firstJob: ExportJob) => {
  const { backgroundTask, device } = getServices(get);
  const allowScreenSleep = device.keepScreenAwake();
  const taskText = { title: 'Exporting video', subtitle: firstJob.request.title };
  // Without a task the export still runs for as long as the app is open.
  const mode = await backgroundTask
    .startTask(taskText, (reason) => set(handleTaskStopAtom, reason))
    .catch(() => 'timeLimited' as const);
  set(backgroundModeAtom, mode);
  if (mode === 'unlimited') allowScreenSleep();

  const finishedJobIds: string[] = [];
  for (let job = get(queuedJobsAtom)[0]; job; job = get(queuedJobsAtom)[0]) {
    const { title } = job.request;
    const controller = new AbortController();
    const completion = set(runExportJobAtom, job, {
      signal: controller.signal,
      onProgress({ progressFraction, remainingMs }) {
        const jobCount = finishedJobIds.length + 1 + get(queuedJobsAtom).length;
        const subtitle = remainingMs === null ? title : `${title} · ${formatRemainingTime(remainingMs)}`;
        backgroundTask.updateProgress((finishedJobIds.length + progressFraction) / jobCount, subtitle);
      },
    });
    set(currentRunAtom, { jobId: job.id, controller, completion });
    await completion;
    set(currentRunAtom, null);
    finishedJobIds.push(job.id);
  }

  const statuses = finishedJobIds.map((jobId) => get(getExportJobAtom(jobId))?.state.status);
  const status = (['failed', 'paused', 'done'] as const).find((candidate) => statuses.includes(candidate));
  if (mode === 'timeLimited') allowScreenSleep();
  set(backgroundModeAtom, null);
  const resultTitle = status ? TASK_RESULT_TITLES[status] : 'Export cancelled';
  await backgroundTask.finishTask(status === 'done', resultTitle).catch(() => undefined);
});

/** Runs the queued jobs one at a time, unless that is under way. It never rejects. */
export const runExportQueueAtom = atom(null, async (get, set) => {
  if (get(isQueueRunningAtom)) return;
  set(isQueueRunningAtom, true);
  for (;;) {
    // The app can return to the foreground before a suspended job has noticed its interruption.
    for (const { id, state } of get(isInForegroundAtom) ? get(exportJobsAtom) : []) {
      if (state.status === 'paused' && state.reason === 'background') {
        set(updateJobAtom, id, { state: { status: 'queued' } });
      }
    }
    const [firstJob] = get(queuedJobsAtom);
    if (!firstJob) break;
    await set(runQueuedJobsAtom, firstJob);
  }
  set(isQueueRunningAtom, false);
});
