import type { SegmentPlan } from '../../domain/export/segmentPlan';
import { getParentPath } from '../../domain/files/filePath';
import { hasStorageErrorCode } from '../../domain/files/storageError';
import { throwIfCancelled } from '../../domain/files/transfer';
import { getServices } from '../../services/services';
import type { PreparationOptions } from '../library/probeStoredClips';
import type { StoreAccess } from '../storeAccess';
import { findUndecodableUris } from './findUndecodableUris';
import { renderPlanFile } from './renderPlanFile';

/** The system invalidates codec sessions when the phone locks or another app needs them. */
const MAX_ATTEMPT_COUNT = 3;

type SegmentRendering = PreparationOptions & {
  createPlan: (outputUri: string, undecodableUris: readonly string[]) => SegmentPlan;
  segmentPath: string;
};

/** Resolves to the error of the last attempt, or to null after a success. A full disk rejects. */
async function renderWithRetries(
  store: StoreAccess,
  plan: SegmentPlan,
  outputPath: string,
  options: PreparationOptions,
): Promise<Error | null> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    throwIfCancelled(options.signal);
    try {
      await renderPlanFile(store, plan, outputPath, options);
      return null;
    } catch (error) {
      if (hasStorageErrorCode(error, 'diskFull')) throw error;
      if (attemptCount === MAX_ATTEMPT_COUNT) return new Error((error as Error).message, { cause: error });
    }
  }
}

/**
 * The file gets its name only after it is validated, so its presence is the checkpoint. A source that cannot be
 * decoded shows "No video", and `decodeError` is then the error that it caused.
 */
export async function renderSegmentFile(
  store: StoreAccess,
  { createPlan, segmentPath, ...options }: SegmentRendering,
): Promise<{ sourceCount: number; decodeError: Error | null }> {
  const { files } = getServices(store.get);
  const partialPath = `${segmentPath}.partial.mp4`;
  let plan = createPlan(files.getUri(partialPath), []);
  const error = await renderWithRetries(store, plan, partialPath, options);
  if (error) {
    const undecodableUris = await findUndecodableUris(
      store,
      plan,
      getParentPath(segmentPath),
      options.signal,
    );
    if (undecodableUris.length === 0) throw error;
    plan = createPlan(plan.outputUri, undecodableUris);
    const remainingError = await renderWithRetries(store, plan, partialPath, options);
    if (remainingError) throw remainingError;
  }
  await files.moveFile(partialPath, segmentPath);
  return { sourceCount: plan.sources.length, decodeError: error };
}
