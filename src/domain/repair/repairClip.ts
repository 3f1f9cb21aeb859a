import { EncodedPacket, EncodedVideoPacketSource } from 'mediabunny';
import { writeMp4 } from '../export/mp4Output';
import type { ByteSink, ByteSource } from '../files/byteSource';
import type { TransferOptions } from '../files/fileLocation';
import { throwIfCancelled } from '../files/transfer';
import { estimateFrameGapMs, NOMINAL_TIMING, readFrameCounter } from './frameTiming';
import { createInBandConfig } from './inBandConfig';
import { NAL_SYNTAXES } from './nalSyntax';
import { readFrames, type FrameBatch } from './readFrames';
import type { NeighborFormat } from './readNeighborFormat';
import type { Frame } from './splitFrames';

export type ClipRepair = TransferOptions & {
  source: ByteSource;
  neighborFormat: NeighborFormat | null;
  /** Not called unless the clip can be repaired. */
  openOutput: () => Promise<ByteSink>;
};

export type UnrepairableReason = 'noFrames' | 'noParameterSets';

export type RepairResult =
  { status: 'repaired'; frameCount: number } | { status: 'unrepairable'; reason: UnrepairableReason };

/** Returns the rest of the first batch that has a key frame. Earlier frames cannot be decoded. */
async function skipToKeyFrame(
  batches: AsyncGenerator<FrameBatch>,
  signal: AbortSignal,
): Promise<FrameBatch | null> {
  for (let result = await batches.next(); !result.done; result = await batches.next()) {
    throwIfCancelled(signal);
    const { frames, endOffset } = result.value;
    const keyFrameIndex = frames.findIndex((frame) => frame.isKeyFrame);
    if (keyFrameIndex >= 0) return { frames: frames.slice(keyFrameIndex), endOffset };
  }
  return null;
}

/**
 * Copies the complete frames of a clip without `moov`, with their telemetry, into a new MP4 file with
 * estimated times. It reads `source` once and leaves it open. Rejects with a `StorageError`.
 */
export async function repairClip(repair: ClipRepair): Promise<RepairResult> {
  const { source, neighborFormat, signal, onProgress } = repair;
  const { codec, timing } = neighborFormat ?? { codec: 'avc', timing: NOMINAL_TIMING };
  const syntax = NAL_SYNTAXES[codec];
  const batches = readFrames(source, syntax);
  const firstBatch = await skipToKeyFrame(batches, signal);
  if (!firstBatch) return { status: 'unrepairable', reason: 'noFrames' };
  const decoderConfig = createInBandConfig(firstBatch.frames[0] as Frame) ?? neighborFormat?.decoderConfig;
  if (!decoderConfig) return { status: 'unrepairable', reason: 'noParameterSets' };

  const videoSource = new EncodedVideoPacketSource(codec);
  let frameCount = 0;
  let clipTimeMs = 0;
  let previousCounter: number | null = null;

  async function writeBatch({ frames, endOffset }: FrameBatch): Promise<void> {
    throwIfCancelled(signal);
    for (const frame of frames) {
      const counter = timing.counterStepMs === null ? null : readFrameCounter(frame, syntax);
      if (frameCount > 0) clipTimeMs += estimateFrameGapMs(timing, previousCounter, counter);
      const type = frame.isKeyFrame ? 'key' : 'delta';
      const packet = new EncodedPacket(frame.bytes, type, clipTimeMs / 1000, timing.frameDurationMs / 1000);
      await videoSource.add(packet, frameCount === 0 ? { decoderConfig } : undefined);
      previousCounter = counter;
      frameCount += 1;
    }
    onProgress(endOffset);
  }

  await writeMp4(await repair.openOutput(), async (output) => {
    output.addVideoTrack(videoSource);
    await output.start();
    await writeBatch(firstBatch);
    for await (const batch of batches) await writeBatch(batch);
  });
  return { status: 'repaired', frameCount };
}
