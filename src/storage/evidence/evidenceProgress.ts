import { sumBy } from '../../domain/collections/sumBy';
import { throwIfCancelled } from '../../domain/files/transfer';
import type { PreparationOptions } from '../library/probeStoredClips';

/** Each step's share of the progress, in their order. */
const STEP_WEIGHTS = { downloading: 12, copying: 3, rendering: 12, hashing: 2, archiving: 3 };

export type EvidenceStep = keyof typeof STEP_WEIGHTS;

export type EvidenceProgress = { step: EvidenceStep; progressFraction: number };

/** Returns a function that reports the start of a step, and gives the options for that step's own progress. */
export function createStepStarter(
  { signal, onProgress }: { signal: AbortSignal; onProgress: (progress: EvidenceProgress) => void },
  isStepNeeded: Partial<Record<EvidenceStep, boolean>>,
): (step: EvidenceStep) => PreparationOptions {
  const steps = (Object.keys(STEP_WEIGHTS) as EvidenceStep[]).filter((step) => isStepNeeded[step] ?? true);
  const totalWeight = sumBy(steps, (step) => STEP_WEIGHTS[step]);
  return (step) => {
    throwIfCancelled(signal);
    const finishedWeight = sumBy(steps.slice(0, steps.indexOf(step)), (finished) => STEP_WEIGHTS[finished]);
    const reportProgress = (stepFraction: number): void =>
      onProgress({
        step,
        progressFraction: (finishedWeight + STEP_WEIGHTS[step] * stepFraction) / totalWeight,
      });
    reportProgress(0);
    return { signal, onProgress: reportProgress };
  };
}
