import { EncodedPacketSink } from 'mediabunny';
import { getVideoTrack, runWithMediaInput, type OpenByteSource } from './mediaInput';
import type { SegmentPlan } from './segmentPlan';

type ExpectedSegment = Pick<SegmentPlan, 'width' | 'height' | 'frameCount'>;

/** Rejects unless the file is H.264 of the expected size and length that starts with a key frame. */
export function validateSegmentFile(openSegment: OpenByteSource, expected: ExpectedSegment): Promise<void> {
  return runWithMediaInput(openSegment, async (input) => {
    const track = await getVideoTrack(input);
    const packetSink = new EncodedPacketSink(track);
    const firstPacket = await packetSink.getFirstPacket({ metadataOnly: true });
    const { packetCount } = await track.computePacketStats();
    const properties = [
      ['codec', await track.getCodec(), 'avc'],
      ['width', await track.getDisplayWidth(), expected.width],
      ['height', await track.getDisplayHeight(), expected.height],
      ['first packet type', firstPacket?.type, 'key'],
      ['frameCount', packetCount, expected.frameCount],
      ['readable last packet', (await packetSink.getPacket(Infinity)) !== null, true],
    ] as const;
    for (const [name, actualValue, expectedValue] of properties) {
      if (actualValue !== expectedValue) {
        throw new Error(`segment has ${name} ${actualValue}, expected ${expectedValue}`);
      }
    }
  });
}
