import { validateSegmentFile } from '../../domain/export/segmentFile';
import type { SegmentPlan } from '../../domain/export/segmentPlan';
import { hasStorageErrorCode } from '../../domain/files/storageError';
import { throwIfCancelled } from '../../domain/files/transfer';
import type { Services } from '../../services/services';

/** The system invalidates codec sessions when the phone locks or another app needs them. */
const MAX_ATTEMPT_COUNT = 3;

type SegmentRendering = {
  createPlan: (outputUri: string) => SegmentPlan;
  segmentPath: string;
  signal: AbortSignal;
  onProgress: (progressFraction: number) => void;
};

/** The file gets its name only after it is validated, so its presence is the checkpoint. */
export async function renderSegmentFile(
  { files, videoExporter }: Services,
  { createPlan, segmentPath, signal, onProgress }: SegmentRendering,
): Promise<void> {
  const partialPath = `${segmentPath}.partial.mp4`;
  const plan = createPlan(files.getUri(partialPath));
  for (let attemptCount = 1; ; attemptCount += 1) {
    throwIfCancelled(signal);
    await files.deletePath(partialPath);
    try {
      await videoExporter.renderSegment(plan, onProgress, signal);
      await validateSegmentFile(() => files.openByteSource(plan.outputUri), plan);
      break;
    } catch (error) {
      await files.deletePath(partialPath);
      if (hasStorageErrorCode(error, 'diskFull')) throw error;
      if (attemptCount === MAX_ATTEMPT_COUNT) throw new Error((error as Error).message, { cause: error });
    }
  }
  await files.moveFile(partialPath, segmentPath);
}
