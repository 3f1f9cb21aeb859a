import type { ExportJob, FailureReason, PauseReason } from '../../domain/export/exportJob';
import { formatRemainingTime } from '../../domain/format/formatTime';
import type { JobProgress } from '../../storage/export/exportJobs';

export type JobDescription = { title: string; message: string };

export const PAUSE_DESCRIPTIONS: Record<PauseReason, JobDescription> = {
  background: {
    title: 'Paused in the background',
    message: 'The export continues while the app is open.',
  },
  stopped: {
    title: 'Stopped in the background',
    message: 'Nothing is lost. Resume to continue from here.',
  },
  diskFull: {
    title: 'This phone is out of storage',
    message: 'Free up some space, then resume. The export continues from here.',
  },
  sourceAbsent: {
    title: "Can't reach the footage",
    message: 'Connect the drive, hub or cloud folder that holds it, then resume.',
  },
};

export const FAILURE_MESSAGES: Record<FailureReason, string> = {
  eventUnavailable: 'The footage was deleted or is no longer readable. Import it again, then try again.',
  interrupted:
    'The app closed several times at the same point. A lower resolution or fewer cameras needs less memory.',
  rendering:
    "This phone couldn't render the video. Try again, or export at a lower resolution or with fewer cameras.",
};

export function formatPercent(progressFraction: number): string {
  return String(Math.floor(progressFraction * 100));
}

/** Returns one short line about the state of `job`. */
export function describeJobStatus({ state }: ExportJob, { remainingMs }: JobProgress): string {
  switch (state.status) {
    case 'queued':
      return 'Waiting to start';
    case 'rendering':
      return remainingMs === null ? 'Estimating time left' : formatRemainingTime(remainingMs);
    case 'paused':
      return PAUSE_DESCRIPTIONS[state.reason].title;
    case 'failed':
      return 'Export failed';
    case 'cancelled':
      return 'Export cancelled';
    case 'done':
      return 'Ready to share';
  }
}
