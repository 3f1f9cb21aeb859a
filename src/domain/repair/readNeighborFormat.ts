import { EncodedPacketSink, type EncodedPacket } from 'mediabunny';
import { getVideoTrack, runWithMediaInput, type OpenByteSource } from '../export/mediaInput';
import { readFrameCounter, type FrameTiming } from './frameTiming';
import { NAL_SYNTAXES, type NalSyntax, type VideoCodec } from './nalSyntax';
import { splitFrames } from './splitFrames';

/** What a readable clip of the same camera says about a damaged one. */
export type NeighborFormat = { codec: VideoCodec; decoderConfig: VideoDecoderConfig; timing: FrameTiming };

/** The rate of the counter is not published. One that is further from the frame rate has restarted. */
const MAX_COUNTER_RATE_RATIO = 4;

function readPacketCounter(packet: EncodedPacket, syntax: NalSyntax): number | null {
  const { lastFrame } = splitFrames(packet.data, syntax);
  return lastFrame && readFrameCounter(lastFrame, syntax);
}

async function measureCounterStepMs(
  packetSink: EncodedPacketSink,
  syntax: NalSyntax,
  frameDurationMs: number,
): Promise<number | null> {
  const firstPacket = await packetSink.getFirstPacket();
  const lastPacket = await packetSink.getPacket(Infinity);
  if (!firstPacket || !lastPacket) return null;
  const firstCounter = readPacketCounter(firstPacket, syntax);
  const lastCounter = readPacketCounter(lastPacket, syntax);
  if (firstCounter === null || lastCounter === null) return null;
  const stepMs = ((lastPacket.timestamp - firstPacket.timestamp) * 1000) / (lastCounter - firstCounter);
  const rateRatio = frameDurationMs / stepMs;
  return rateRatio >= 1 / MAX_COUNTER_RATE_RATIO && rateRatio <= MAX_COUNTER_RATE_RATIO ? stepMs : null;
}

/** `frameRate` is the clip's mean. Returns null for a codec other than H.264 and HEVC. */
export function readNeighborFormat(
  openByteSource: OpenByteSource,
  frameRate: number,
): Promise<NeighborFormat | null> {
  return runWithMediaInput(openByteSource, async (input) => {
    const track = await getVideoTrack(input);
    const codec = await track.getCodec();
    const decoderConfig = await track.getDecoderConfig();
    if ((codec !== 'avc' && codec !== 'hevc') || !decoderConfig?.description) return null;
    const frameDurationMs = 1000 / frameRate;
    const packetSink = new EncodedPacketSink(track);
    const counterStepMs = await measureCounterStepMs(packetSink, NAL_SYNTAXES[codec], frameDurationMs);
    return { codec, decoderConfig, timing: { frameDurationMs, counterStepMs } };
  });
}
