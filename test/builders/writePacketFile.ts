import {
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  type Rotation,
} from 'mediabunny';
import { getVideoTrack, runWithMediaInput, type OpenByteSource } from '../../src/domain/export/mediaInput';
import { writeMp4 } from '../../src/domain/export/mp4Output';
import type { ByteSink } from '../../src/domain/files/byteSource';

export const SEQUENCE_SET = [0x67, 0x42, 0xc0, 0x1f, 0xda, 0x01, 0x40, 0x16, 0xe4];
export const PICTURE_SET = [0x68, 0xce, 0x0f, 0xc8];
const AUDIO_PACKET_SECONDS = 1024 / 48_000;

type PacketFileOptions = {
  /** One frame each. The file's structure is valid, but a frame holds this text in place of a picture. */
  payloads: readonly string[];
  width?: number;
  height?: number;
  frameRate?: number;
  rotation?: Rotation;
  pictureSet?: number[];
  /** Each AAC packet holds its own index as text. */
  audioPacketCount?: number;
};

const AUDIO_CONFIG = {
  codec: 'mp4a.40.2',
  sampleRate: 48_000,
  numberOfChannels: 2,
  description: Uint8Array.of(0x11, 0x90),
};

function buildSample(payload: string, isKeyFrame: boolean): Uint8Array {
  const sample = Buffer.from(`\0\0\0\0\0${payload}`);
  sample.writeUInt32BE(sample.length - 4);
  sample[4] = isKeyFrame ? 0x65 : 0x41;
  return sample;
}

/** Writes an MP4 file for code that copies packets and never decodes them. Every 30th frame is a key frame. */
export function writePacketFile(sink: ByteSink, options: PacketFileOptions): Promise<void> {
  const {
    payloads,
    width = 1280,
    height = 720,
    frameRate = 30,
    rotation,
    pictureSet = PICTURE_SET,
  } = options;
  const description = Uint8Array.from(
    [
      [1, 0x42, 0xc0, 0x1f, 0xff, 0xe1, 0, SEQUENCE_SET.length],
      SEQUENCE_SET,
      [1, 0, pictureSet.length],
      pictureSet,
    ].flat(),
  );
  const decoderConfig = { codec: 'avc1.42c01f', codedWidth: width, codedHeight: height, description };

  return writeMp4(sink, async (output) => {
    const videoSource = new EncodedVideoPacketSource('avc');
    const audioSource = new EncodedAudioPacketSource('aac');
    output.addVideoTrack(videoSource, { frameRate, rotation });
    if (options.audioPacketCount) output.addAudioTrack(audioSource);
    await output.start();
    for (const [index, payload] of payloads.entries()) {
      const type = index % 30 === 0 ? 'key' : 'delta';
      const packet = new EncodedPacket(
        buildSample(payload, type === 'key'),
        type,
        index / frameRate,
        1 / frameRate,
      );
      await videoSource.add(packet, { decoderConfig });
    }
    for (let index = 0; index < (options.audioPacketCount ?? 0); index += 1) {
      const packet = new EncodedPacket(
        Buffer.from(String(index)),
        'key',
        index * AUDIO_PACKET_SECONDS,
        AUDIO_PACKET_SECONDS,
      );
      await audioSource.add(packet, { decoderConfig: AUDIO_CONFIG });
    }
  });
}

type PacketFileContent = { videoPackets: EncodedPacket[]; payloads: string[]; audioPackets: EncodedPacket[] };

export function readPacketFile(openFile: OpenByteSource): Promise<PacketFileContent> {
  return runWithMediaInput(openFile, async (input) => {
    const audioTrack = await input.getPrimaryAudioTrack();
    const videoPackets = await Array.fromAsync(new EncodedPacketSink(await getVideoTrack(input)).packets());
    return {
      videoPackets,
      payloads: videoPackets.map(({ data }) => Buffer.from(data).toString('utf8', 5)),
      audioPackets: audioTrack ? await Array.fromAsync(new EncodedPacketSink(audioTrack).packets()) : [],
    };
  });
}
