import type { PlanSource, SegmentPlan } from '../../domain/export/segmentPlan';
import { hasStorageErrorCode } from '../../domain/files/storageError';
import { createSilentTransfer, throwIfCancelled } from '../../domain/files/transfer';
import { UNIT_RECT } from '../../domain/math/rect';
import { getServices } from '../../services/services';
import { probeUri } from '../library/mediaAccess';
import type { StoreAccess } from '../storeAccess';
import { isInForegroundAtom } from './exportJobs';
import { renderPlanFile } from './renderPlanFile';

const TRIAL_CONFIG = { width: 640, height: 360, bitRate: 1e6 };
const TRIAL_RECT = { x: 0, y: 0, width: TRIAL_CONFIG.width, height: TRIAL_CONFIG.height };
const CONTROL_FRAME_COUNT = 5;
const CONFIRMATION_COUNT = 2;

/** Media services reset, decoder temporarily unavailable and operation interrupted; no free decoder on Android. */
const TEMPORARY_ERROR_PATTERN = /AVFoundationErrorDomain -(11819|11839|11847):|DECODER_INIT_FAILED/;

/**
 * Returns the uris of the sources that make `plan` fail. Such a source fails twice on its own, and after each
 * failure a control file is encoded and decoded. The result is empty if the control fails or the app is in the
 * background, where a locked iPhone refuses codec sessions. Trial files are written to `directory`.
 */
export async function findUndecodableUris(
  store: StoreAccess,
  plan: SegmentPlan,
  directory: string,
  signal: AbortSignal,
): Promise<string[]> {
  const { files } = getServices(store.get);
  const [trialPath, controlPath] = [`${directory}/trial.mp4`, `${directory}/control.mp4`];
  const controlSource = {
    uri: files.getUri(controlPath),
    startTimeUs: 0,
    endTimeUs: 1e6,
    cropRect: UNIT_RECT,
    destinationRect: TRIAL_RECT,
    isMirrored: false,
  };

  async function renderTrial(
    sources: PlanSource[],
    frameCount: number,
    outputPath: string,
  ): Promise<'rendered' | 'failed' | 'inconclusive'> {
    if (!store.get(isInForegroundAtom)) return 'inconclusive';
    const trialPlan = { ...plan, ...TRIAL_CONFIG, frameCount, sources, layers: [] };
    try {
      await renderPlanFile(store, trialPlan, outputPath, createSilentTransfer(signal));
      return 'rendered';
    } catch (error) {
      throwIfCancelled(signal);
      if (hasStorageErrorCode(error, 'diskFull')) throw error;
      return TEMPORARY_ERROR_PATTERN.test(String(error)) ? 'inconclusive' : 'failed';
    }
  }

  async function areCodecsWorking(): Promise<boolean> {
    return (
      (await renderTrial([], CONTROL_FRAME_COUNT, controlPath)) === 'rendered' &&
      (await renderTrial([controlSource], CONTROL_FRAME_COUNT, trialPath)) === 'rendered'
    );
  }

  async function diagnoseSource(source: PlanSource): Promise<'decodable' | 'undecodable' | 'inconclusive'> {
    for (let trialIndex = 0; trialIndex < CONFIRMATION_COUNT; trialIndex += 1) {
      const result = await renderTrial(
        [{ ...source, destinationRect: TRIAL_RECT }],
        plan.frameCount,
        trialPath,
      );
      if (result === 'rendered') return 'decodable';
      if (result === 'inconclusive' || !(await areCodecsWorking())) return 'inconclusive';
    }
    // Rejects if the file was deleted or cannot be read, which is not damage.
    await probeUri(files, source.uri);
    return 'undecodable';
  }

  const uris: string[] = [];
  for (const source of plan.sources) {
    const diagnosis = await diagnoseSource(source);
    if (diagnosis === 'inconclusive') return [];
    if (diagnosis === 'undecodable') uris.push(source.uri);
  }
  return uris;
}
