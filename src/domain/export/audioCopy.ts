import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Mp4OutputFormat,
  type AudioCodec,
  type Input,
  type InputAudioTrack,
  type Output,
} from 'mediabunny';

type CopyableAudioTrack = { track: InputAudioTrack; codec: AudioCodec; decoderConfig: AudioDecoderConfig };

/** Copies the packets that start before `outputTimeSeconds`. */
export type CopyAudioUntil = (outputTimeSeconds: number) => Promise<void>;

/** Returns the first track that an MP4 file can hold. Spatial recordings have a stereo track beside their own. */
export async function findCopyableAudioTrack(input: Input): Promise<CopyableAudioTrack | null> {
  const supportedCodecs = new Mp4OutputFormat().getSupportedAudioCodecs();
  for (const track of await input.getAudioTracks()) {
    const codec = await track.getCodec();
    const decoderConfig = await track.getDecoderConfig();
    if (codec && decoderConfig && supportedCodecs.includes(codec)) return { track, codec, decoderConfig };
  }
  return null;
}

/**
 * Adds the audio of `input` from the position `startTimeMs` to `output`, which is not started yet. The packets
 * that the decoder needs before that time get negative timestamps, which the file's edit list hides.
 * Returns null if there is no packet to copy.
 */
export async function addAudioCopy(
  output: Output,
  input: Input,
  { startTimeMs, durationMs }: { startTimeMs: number; durationMs: number },
): Promise<CopyAudioUntil | null> {
  const audio = await findCopyableAudioTrack(input);
  if (!audio) return null;
  const { track, codec, decoderConfig } = audio;
  const startSeconds = startTimeMs / 1000;
  const endSeconds = startSeconds + durationMs / 1000;
  const packetSink = new EncodedPacketSink(track);
  const preRollSeconds = (await track.getPreRollDuration()) ?? 0;
  let packet =
    (await packetSink.getPacket(startSeconds - preRollSeconds)) ?? (await packetSink.getFirstPacket());
  if (!packet || packet.timestamp >= endSeconds || (await track.computeDuration()) <= startSeconds)
    return null;

  const packetSource = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(packetSource);

  return async (outputTimeSeconds) => {
    while (packet && packet.timestamp - startSeconds < outputTimeSeconds) {
      const duration = Math.min(packet.duration, endSeconds - packet.timestamp);
      await packetSource.add(packet.clone({ timestamp: packet.timestamp - startSeconds, duration }), {
        decoderConfig,
      });
      const nextPacket = await packetSink.getNextPacket(packet);
      packet = nextPacket && nextPacket.timestamp < endSeconds ? nextPacket : null;
      // The muxer buffers video packets for as long as an open audio track is behind them.
      if (!packet) packetSource.close();
    }
  };
}
