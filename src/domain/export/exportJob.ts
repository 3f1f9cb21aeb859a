import { z } from 'zod';
import { exportQualitySchema } from './exportQuality';
import { exportRequestSchema } from './exportRequest';

const jobStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['queued', 'rendering', 'cancelled']) }),
  z.object({
    status: z.literal('paused'),
    /** `background` resumes when the app returns to the foreground, and the others when the user asks. */
    reason: z.enum(['background', 'stopped', 'diskFull', 'sourceAbsent']),
  }),
  z.object({
    status: z.literal('failed'),
    reason: z.enum(['eventUnavailable', 'interrupted', 'rendering']),
    /** Technical text for a support case. */
    detail: z.string(),
  }),
  z.object({ status: z.literal('done'), outputPath: z.string(), sizeBytes: z.number() }),
]);

export const exportJobSchema = z.object({
  id: z.string(),
  /** Epoch milliseconds. */
  createdAt: z.number(),
  /** Copies, so that a later edit or refund does not change a job that has started. */
  request: exportRequestSchema,
  isPro: z.boolean(),
  quality: exportQualitySchema,
  outputDurationMs: z.number(),
  /** At the last checkpoint, 0 to 1. */
  progressFraction: z.number(),
  /** How often the process has ended during this job since its last checkpoint. */
  interruptionCount: z.number(),
  state: jobStateSchema,
});

export type ExportJob = z.infer<typeof exportJobSchema>;
export type JobState = ExportJob['state'];
export type PauseReason = Extract<JobState, { status: 'paused' }>['reason'];
export type FailureReason = Extract<JobState, { status: 'failed' }>['reason'];

const MAX_INTERRUPTION_COUNT = 3;

export function isJobUnfinished({ state }: ExportJob): boolean {
  return state.status === 'queued' || state.status === 'rendering' || state.status === 'paused';
}

/** A job that keeps ending the process fails, so that it cannot crash every launch. */
export function recoverInterruptedJob(job: ExportJob): ExportJob {
  const interruptionCount = job.interruptionCount + 1;
  const detail = `process ended ${interruptionCount} times at progressFraction ${job.progressFraction}`;
  const state: JobState =
    interruptionCount < MAX_INTERRUPTION_COUNT
      ? { status: 'queued' }
      : { status: 'failed', reason: 'interrupted', detail };
  return { ...job, interruptionCount, state };
}
