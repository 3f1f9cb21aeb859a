import { atom } from 'jotai';
import { concatenateSegments } from '../../domain/export/concatenateSegments';
import { getEncoderConfig, type ExportQuality } from '../../domain/export/exportQuality';
import { getRequestOrientation, type ExportRequest } from '../../domain/export/exportRequest';
import { listClipsToCopy, planSegments } from '../../domain/export/planSegments';
import { planSound } from '../../domain/export/planSound';
import { validateSegmentFile } from '../../domain/export/segmentFile';
import { getOutputFrameCount, type ResolvedPart } from '../../domain/export/splitOutput';
import type { ByteSource } from '../../domain/files/byteSource';
import { throwIfCancelled } from '../../domain/files/transfer';
import { getServices, type Services } from '../../services/services';
import type { StoreAccess } from '../storeAccess';
import { copyLinkedClips } from './copyLinkedClips';
import { renderSegmentFile } from './renderSegmentFile';
import { resolvePart } from './resolvePart';

export type RenderOptions = {
  request: ExportRequest;
  quality: ExportQuality;
  isPro: boolean;
  /** Holds the checkpoints. A later call with the same directory continues from them. The caller deletes it. */
  workDirectory: string;
  /** The file appears only when it is complete. */
  outputPath: string;
  signal: AbortSignal;
  onProgress: (progressFraction: number) => void;
  onCheckpoint?: (progressFraction: number) => void;
};

// The progress at the end of each phase. Only linked events have the first two.
const PROBING_END_FRACTION = 0.05;
const COPYING_END_FRACTION = 0.15;
const RENDERING_END_FRACTION = 0.97;

function interpolateProgress(startFraction: number, endFraction: number, phaseFraction: number): number {
  return startFraction + (endFraction - startFraction) * phaseFraction;
}

async function resolveParts(store: StoreAccess, options: RenderOptions): Promise<ResolvedPart[]> {
  const { request, isPro, signal, onProgress } = options;
  const parts: ResolvedPart[] = [];
  for (const [index, part] of request.parts.entries()) {
    throwIfCancelled(signal);
    const reportProgress = (fraction: number): void =>
      onProgress((PROBING_END_FRACTION * (index + fraction)) / request.parts.length);
    parts.push(await resolvePart(store, part, isPro, { signal, onProgress: reportProgress }));
  }
  return parts;
}

/**
 * Returns the directory of the checkpoints that were rendered from the same inputs, and deletes any others:
 * cuts, annotations, settings or the footage can change while a job is paused.
 */
async function openCheckpointDirectory(
  { device, files }: Services,
  workDirectory: string,
  parts: readonly ResolvedPart[],
): Promise<string> {
  const inputsPath = `${workDirectory}/inputs.json`;
  const inputs = parts.map(({ eventData }) => ({ ...eventData, track: eventData.track.length }));
  await files.writeText(inputsPath, JSON.stringify([device.appVersion, inputs]));
  const digest = await files.computeSha256(inputsPath);
  for (const { name } of await files.listDirectory(workDirectory)) {
    if (name !== digest) await files.deletePath(`${workDirectory}/${name}`);
  }
  await files.createDirectory(`${workDirectory}/${digest}`);
  return `${workDirectory}/${digest}`;
}

/** Renders the request to `outputPath` and returns the file's size. It uses no timer. */
export const renderExportAtom = atom(null, async (get, set, options: RenderOptions): Promise<number> => {
  const { request, quality, workDirectory, outputPath, signal, onProgress, onCheckpoint } = options;
  const store = { get, set };
  const services = getServices(get);
  const { files, videoExporter } = services;
  const openFile = (path: string) => (): Promise<ByteSource> => files.openByteSource(files.getUri(path));

  const config = getEncoderConfig(quality, getRequestOrientation(request));
  const parts = await resolveParts(store, options);
  const segments = planSegments(parts, config);
  const totalFrameCount = getOutputFrameCount(parts, config.frameRate);
  const directory = await openCheckpointDirectory(services, workDirectory, parts);

  const linkedClips = listClipsToCopy(segments);
  const getClipUri = await copyLinkedClips(store, linkedClips, {
    directory,
    signal,
    onProgress: (fraction) =>
      onProgress(interpolateProgress(PROBING_END_FRACTION, COPYING_END_FRACTION, fraction)),
  });

  const fontUris = await videoExporter.getFontUris();
  const getSegmentPath = (startFrameIndex: number): string => `${directory}/segment-${startFrameIndex}.mp4`;
  const getFraction = (frameIndex: number): number =>
    interpolateProgress(
      linkedClips.length > 0 ? COPYING_END_FRACTION : 0,
      RENDERING_END_FRACTION,
      frameIndex / totalFrameCount,
    );
  let hasPicture = false;
  let decodeError: Error | null = null;
  for (const { startFrameIndex, frameCount, createPlan } of segments) {
    const segmentPath = getSegmentPath(startFrameIndex);
    const isRendered = await validateSegmentFile(openFile(segmentPath), { ...config, frameCount }).then(
      () => true,
      () => false,
    );
    hasPicture ||= isRendered;
    if (isRendered) continue;
    const result = await renderSegmentFile(store, {
      createPlan: (outputUri, undecodableUris) =>
        createPlan({ outputUri, fontUris, getClipUri, undecodableUris }),
      segmentPath,
      signal,
      onProgress: (fraction) => onProgress(getFraction(startFrameIndex + fraction * frameCount)),
    });
    hasPicture ||= result.sourceCount > 0;
    decodeError ??= result.decodeError;
    onCheckpoint?.(getFraction(startFrameIndex + frameCount));
  }
  // A file that says "No video" throughout is no result.
  if (decodeError && !hasPicture) throw decodeError;

  const sound = planSound(parts);
  const partialPath = `${directory}/output.mp4`;
  try {
    await concatenateSegments({
      segments: segments.map(({ startFrameIndex }) => openFile(getSegmentPath(startFrameIndex))),
      frameRate: config.frameRate,
      frameCount: totalFrameCount,
      audio:
        sound.status === 'copied'
          ? {
              openClip: () => files.openByteSource(getClipUri(sound.location)),
              startTimeMs: sound.startTimeMs,
            }
          : null,
      openOutput: () => files.openByteSink(partialPath),
      signal,
      onProgress: (fraction) => onProgress(interpolateProgress(RENDERING_END_FRACTION, 1, fraction)),
    });
  } catch (error) {
    await files.deletePath(partialPath);
    throw error;
  }
  const sizeBytes = (await files.getFileSize(partialPath)) ?? 0;
  await files.moveFile(partialPath, outputPath);
  return sizeBytes;
});
