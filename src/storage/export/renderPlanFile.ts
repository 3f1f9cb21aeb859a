import { validateSegmentFile } from '../../domain/export/segmentFile';
import type { SegmentPlan } from '../../domain/export/segmentPlan';
import { throwIfCancelled } from '../../domain/files/transfer';
import { getServices } from '../../services/services';
import { keyedLockAtom } from '../library/libraryLock';
import type { PreparationOptions } from '../library/probeStoredClips';
import type { StoreAccess } from '../storeAccess';

/**
 * Renders `plan` once to the container file `outputPath` and validates it. A failure leaves no file. Plans are
 * rendered one at a time, because a job and an evidence package together could exhaust the decoders.
 */
export async function renderPlanFile(
  { get }: StoreAccess,
  plan: SegmentPlan,
  outputPath: string,
  { signal, onProgress }: PreparationOptions,
): Promise<void> {
  const { files, videoExporter } = getServices(get);
  const outputUri = files.getUri(outputPath);
  await files.deletePath(outputPath);
  try {
    await get(keyedLockAtom)('videoExporter', () => {
      throwIfCancelled(signal);
      return videoExporter.renderSegment({ ...plan, outputUri }, onProgress, signal);
    });
    await validateSegmentFile(() => files.openByteSource(outputUri), plan);
  } catch (error) {
    await files.deletePath(outputPath);
    throw error;
  }
}
