import {
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  type Input,
  type Rotation,
} from 'mediabunny';
import type { ByteSink } from '../files/byteSource';
import { addAudioCopy } from './audioCopy';
import { getVideoTrack, runWithMediaInput, type OpenByteSource } from './mediaInput';
import { writeMp4 } from './mp4Output';
import { extractParameterSets, insertParameterSets } from './parameterSets';

export type Concatenation = {
  segments: readonly OpenByteSource[];
  frameRate: number;
  frameCount: number;
  /** `startTimeMs` is the clip's position at the first output frame. */
  audio: { openClip: OpenByteSource; startTimeMs: number } | null;
  openOutput: () => Promise<ByteSink>;
  signal: AbortSignal;
  onProgress: (progressFraction: number) => void;
};

type SegmentFormat = { decoderConfig: VideoDecoderConfig; rotation: Rotation; parameterSets: Uint8Array };

async function readSegmentFormat(input: Input): Promise<SegmentFormat> {
  const track = await getVideoTrack(input);
  const decoderConfig = await track.getDecoderConfig();
  if (!decoderConfig?.description) throw new Error('segment has no avcC record');
  const parameterSets = extractParameterSets(decoderConfig.description);
  return { decoderConfig, rotation: await track.getRotation(), parameterSets };
}

/** Returns the format of the first segment, which becomes the output's only sample description. */
async function readOutputFormat(
  segments: readonly OpenByteSource[],
): Promise<SegmentFormat & { hasUniformParameterSets: boolean }> {
  let firstFormat: SegmentFormat | undefined;
  let hasUniformParameterSets = true;
  for (const openSegment of segments) {
    const format = await runWithMediaInput(openSegment, readSegmentFormat);
    firstFormat ??= format;
    if (format.rotation !== firstFormat.rotation) {
      throw new Error(`segment has rotation ${format.rotation}, expected ${firstFormat.rotation}`);
    }
    hasUniformParameterSets &&= format.parameterSets.join() === firstFormat.parameterSets.join();
  }
  if (!firstFormat) throw new RangeError('segments is empty');
  return { ...firstFormat, hasUniformParameterSets };
}

async function writeOutput(concatenation: Concatenation, audioInput: Input | null): Promise<void> {
  const { segments, frameRate, frameCount, audio, signal, onProgress } = concatenation;
  const { decoderConfig, rotation, hasUniformParameterSets } = await readOutputFormat(segments);

  await writeMp4(await concatenation.openOutput(), async (output) => {
    const videoSource = new EncodedVideoPacketSource('avc');
    output.addVideoTrack(videoSource, { frameRate, rotation });
    const audioRange = { startTimeMs: audio?.startTimeMs ?? 0, durationMs: (frameCount / frameRate) * 1000 };
    const copyAudioUntil = audioInput && (await addAudioCopy(output, audioInput, audioRange));
    await output.start();

    let frameIndex = 0;
    async function copySegment(input: Input): Promise<void> {
      const { parameterSets } = await readSegmentFormat(input);
      for await (const { data, type } of new EncodedPacketSink(await getVideoTrack(input)).packets()) {
        signal.throwIfAborted();
        // A decoder keeps the last sets that it read, also across a seek, so every key frame needs its own.
        const needsParameterSets = type === 'key' && !hasUniformParameterSets;
        const sample = needsParameterSets ? insertParameterSets(data, parameterSets) : data;
        const packet = new EncodedPacket(sample, type, frameIndex / frameRate, 1 / frameRate);
        await videoSource.add(packet, frameIndex === 0 ? { decoderConfig } : undefined);
        frameIndex += 1;
        if (copyAudioUntil) await copyAudioUntil(frameIndex / frameRate);
      }
    }

    for (const openSegment of segments) {
      await runWithMediaInput(openSegment, copySegment);
      onProgress(frameIndex / frameCount);
    }
    if (frameIndex !== frameCount)
      throw new Error(`segments have ${frameIndex} frames, expected ${frameCount}`);
  });
}

/** Copies the packets of `segments` onto one frame grid in one MP4 file, holding a few seconds in memory. */
export function concatenateSegments(concatenation: Concatenation): Promise<void> {
  return concatenation.audio
    ? runWithMediaInput(concatenation.audio.openClip, (audioInput) => writeOutput(concatenation, audioInput))
    : writeOutput(concatenation, null);
}
