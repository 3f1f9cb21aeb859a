import { atom } from 'jotai';
import { estimateOutputBytes, getRequiredBytes, type ExportQuality } from '../../domain/export/exportQuality';
import type { ExportRequest } from '../../domain/export/exportRequest';
import { StorageError } from '../../domain/files/storageError';
import { getServices } from '../../services/services';
import { getEventSummaryAtom } from '../library/eventSummaries';
import { isProAtom } from '../pro/entitlement';
import { describeExportAtom } from './describeExport';
import { deleteUnneededFiles } from './exportCleanup';
import { exportJobRecords, getExportJobAtom, updateJobAtom } from './exportJobs';
import { getWorkDirectory } from './exportPaths';
import { cancelExportAtom, runExportQueueAtom } from './exportQueue';
import { renderExportAtom, type RenderOptions } from './renderExport';

/** What the Export route shows if it has no `eventId`. Set it, then navigate. */
export const pendingExportRequestAtom = atom<ExportRequest | null>(null);

/** Queues a job and returns its id. Rejects with `diskFull` if the free space is less than it requires. */
export const startExportAtom = atom(
  null,
  async (get, set, request: ExportRequest, quality: ExportQuality) => {
    const { clock, device, files } = getServices(get);
    const parts = request.parts.map((part) => ({
      ...part,
      sourceEventIds: get(getEventSummaryAtom(part.eventId))?.mergedFrom,
    }));
    const { outputDurationMs, linkedClipBytes } = await set(describeExportAtom, request);
    const requiredBytes = getRequiredBytes(estimateOutputBytes(quality, outputDurationMs), linkedClipBytes);
    const { availableBytes } = await files.getCapacity();
    if (availableBytes < requiredBytes) {
      throw new StorageError('diskFull', `availableBytes ${availableBytes} < requiredBytes ${requiredBytes}`);
    }

    const id = device.createRandomId();
    set(exportJobRecords.saveRecordsAtom, [
      {
        id,
        createdAt: clock.getEpochMs(),
        request: { ...request, parts },
        isPro: get(isProAtom),
        quality,
        outputDurationMs,
        progressFraction: 0,
        interruptionCount: 0,
        state: { status: 'queued' },
      },
    ]);
    void set(runExportQueueAtom);
    return id;
  },
);

/** Continues a paused job from its checkpoint, or starts a failed one again with the current entitlement. */
export const resumeExportAtom = atom(null, (get, set, jobId: string) => {
  const status = get(getExportJobAtom(jobId))?.state.status;
  if (status === 'failed') {
    set(updateJobAtom, jobId, { progressFraction: 0, interruptionCount: 0, isPro: get(isProAtom) });
  }
  if (status === 'failed' || status === 'paused') set(updateJobAtom, jobId, { state: { status: 'queued' } });
  void set(runExportQueueAtom);
});

export const deleteExportAtom = atom(null, async (get, set, jobId: string) => {
  await set(cancelExportAtom, jobId);
  set(exportJobRecords.deleteRecordsAtom, [jobId]);
  await deleteUnneededFiles({ get, set }, jobId);
});

type FileRenderOptions = Pick<RenderOptions, 'request' | 'quality' | 'outputPath' | 'signal' | 'onProgress'>;

/**
 * Renders a request to a container file, without a job, a background task or the watermark. It rejects with
 * a `StorageError` for `cancelled`, `diskFull` and `sourceUnavailable`, and then leaves no file.
 */
export const renderRequestToFileAtom = atom(null, async (get, set, options: FileRenderOptions) => {
  const { device, files } = getServices(get);
  const workDirectory = getWorkDirectory(device.createRandomId());
  try {
    await set(renderExportAtom, { ...options, isPro: true, workDirectory });
  } catch (error) {
    throw options.signal.aborted
      ? new StorageError('cancelled', 'signal is aborted', { cause: error })
      : error;
  } finally {
    await files.deletePath(workDirectory);
  }
});
