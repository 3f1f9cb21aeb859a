import type { Size } from '../../../src/domain/math/geometry';
import {
  AAC_FRAME_SAMPLE_COUNT,
  AUDIO_SAMPLE_RATE,
  AUDIO_SPECIFIC_CONFIG,
  encodeNoiseFrame,
} from './encodeAac';

/** How tools other than the car lay out a file. */
export type Mp4Layout = {
  isMoovFirst?: boolean;
  /** Chunks are separated by unused bytes. The default is one chunk. */
  samplesPerChunk?: number;
  /** Selects `co64` and a 64-bit `mdat` header. */
  hasLargeOffsets?: boolean;
  /** Writes a `ctts` box with this offset for each frame. */
  getCompositionOffsetMs?: (frameIndex: number) => number;
  /** teslausb serves `ctts` as `@@@@`. */
  cttsBoxType?: string;
  /** A null `mediaStartMs` is an empty edit. */
  edits?: { mediaStartMs: number | null; durationMs: number }[];
  hasUnknownBoxes?: boolean;
};

export type Mp4Options = Mp4Layout & {
  frames: { bytes: Uint8Array; durationMs: number; isKeyFrame: boolean }[];
  size: Size;
  parameterSets: { sps: number[]; pps: number[] };
  rotationDeg: number;
  hasAudio: boolean;
  creationEpochMs: number | null;
};

type BoxContent = Uint8Array | number[] | string;

const VIDEO_TIMESCALE = 10_000;
const TICKS_PER_MS = VIDEO_TIMESCALE / 1000;
const CHUNK_GAP = Buffer.alloc(5);

export function encodeUint32(...values: (number | number[])[]) {
  const flatValues = values.flat();
  const bytes = Buffer.alloc(flatValues.length * 4);
  flatValues.forEach((value, index) => bytes.writeUInt32BE(value >>> 0, index * 4));
  return bytes;
}

export function buildBox(type: string, ...contents: BoxContent[]) {
  const body = Buffer.concat(contents.map((content) => Buffer.from(content as number[])));
  return Buffer.concat([encodeUint32(body.length + 8), Buffer.from(type, 'latin1'), body]);
}

function buildTableBox(type: string, entries: (number | number[])[]) {
  return buildBox(type, encodeUint32(0, entries.length, entries.flat()));
}

function buildMatrix(rotationDeg: number) {
  const cosine = Math.round(Math.cos((rotationDeg * Math.PI) / 180)) << 16;
  const sine = Math.round(Math.sin((rotationDeg * Math.PI) / 180)) << 16;
  return [cosine, sine, 0, -sine, cosine, 0, 0, 0, 0x40000000];
}

function buildMediaBox(handler: 'vide' | 'soun', timescale: number, duration: number, tables: Buffer[]) {
  const isVideo = handler === 'vide';
  const mediaHeader = isVideo
    ? buildBox('vmhd', encodeUint32(1, 0, 0))
    : buildBox('smhd', encodeUint32(0, 0));
  const dinf = buildBox('dinf', buildBox('dref', encodeUint32(0, 1), buildBox('url ', encodeUint32(1))));
  return buildBox(
    'mdia',
    buildBox('mdhd', encodeUint32(0, 0, 0, timescale, duration, 0x55c40000)),
    buildBox('hdlr', encodeUint32(0, 0), handler, encodeUint32(0, 0, 0), [0]),
    buildBox('minf', mediaHeader, dinf, buildBox('stbl', ...tables)),
  );
}

function buildVideoSampleEntry({ size, parameterSets: { sps, pps } }: Mp4Options) {
  const avcC = buildBox(
    'avcC',
    [1, ...sps.slice(1, 4), 0xff, 0xe1, 0, sps.length],
    sps,
    [1, 0, pps.length],
    pps,
  );
  const fields = encodeUint32(0, 1, 0, 0, 0, 0, (size.width << 16) | size.height, 0x480000, 0x480000, 0);
  return buildBox('avc1', fields, [0, 1], Buffer.alloc(32), [0, 24, 0xff, 0xff], avcC);
}

function buildVideoTrack(options: Mp4Options, durationMs: number, chunkOffsets: number[]) {
  const { frames, size, edits, getCompositionOffsetMs, samplesPerChunk = frames.length } = options;
  const lastChunkSampleCount = frames.length % samplesPerChunk;
  const chunkRuns = frames.length >= samplesPerChunk ? [[1, samplesPerChunk, 1]] : [];
  if (lastChunkSampleCount > 0) chunkRuns.push([chunkOffsets.length, lastChunkSampleCount, 1]);
  const durationRuns = frames.map((frame) => [1, frame.durationMs * TICKS_PER_MS]);
  const keyFrameNumbers = frames.flatMap((frame, index) => (frame.isKeyFrame ? [index + 1] : []));
  const sampleSizes = frames.map((frame) => frame.bytes.length);
  const offsetEntries = chunkOffsets.map((offset) => (options.hasLargeOffsets ? [0, offset] : offset));
  const tables = [
    buildBox('stsd', encodeUint32(0, 1), buildVideoSampleEntry(options)),
    buildTableBox('stts', durationRuns),
    buildTableBox('stss', keyFrameNumbers),
    buildTableBox('stsc', chunkRuns),
    buildBox('stsz', encodeUint32(0, 0, frames.length, sampleSizes)),
    buildTableBox(options.hasLargeOffsets ? 'co64' : 'stco', offsetEntries),
  ];
  if (getCompositionOffsetMs) {
    const offsetRuns = frames.map((_, index) => [1, getCompositionOffsetMs(index) * TICKS_PER_MS]);
    tables.push(buildTableBox(options.cttsBoxType ?? 'ctts', offsetRuns));
  }
  if (options.hasUnknownBoxes) tables.unshift(buildBox('\xa9xyz', 'unknown'));

  const editEntries = edits?.map(({ mediaStartMs, durationMs: editDurationMs }) => {
    return [editDurationMs, mediaStartMs === null ? -1 : mediaStartMs * TICKS_PER_MS, 0x10000];
  });
  const geometry = [...buildMatrix(options.rotationDeg), size.width << 16, size.height << 16];
  return buildBox(
    'trak',
    buildBox('tkhd', encodeUint32(3, 0, 0, 1, 0, durationMs, 0, 0, 0, 0, geometry)),
    editEntries ? buildBox('edts', buildTableBox('elst', editEntries)) : [],
    buildMediaBox('vide', VIDEO_TIMESCALE, durationMs * TICKS_PER_MS, tables),
  );
}

function buildAudioTrack(frames: Uint8Array[], durationMs: number, offset: number) {
  const decoderConfig = [4, 17, 0x40, 0x15, ...Buffer.alloc(11), 5, 2, ...AUDIO_SPECIFIC_CONFIG];
  const esds = buildBox('esds', encodeUint32(0), [3, 25, 0, 2, 0], decoderConfig, [6, 1, 2]);
  const mp4a = buildBox('mp4a', encodeUint32(0, 1, 0, 0, 0x10010, 0, AUDIO_SAMPLE_RATE << 16), esds);
  return buildBox(
    'trak',
    buildBox('tkhd', encodeUint32(3, 0, 0, 2, 0, durationMs, 0, 0, 0, 0x1000000, buildMatrix(0), 0, 0)),
    buildMediaBox('soun', AUDIO_SAMPLE_RATE, frames.length * AAC_FRAME_SAMPLE_COUNT, [
      buildBox('stsd', encodeUint32(0, 1), mp4a),
      buildTableBox('stts', [[frames.length, AAC_FRAME_SAMPLE_COUNT]]),
      buildTableBox('stsc', [[1, frames.length, 1]]),
      buildBox('stsz', encodeUint32(0, frames[0]!.length, frames.length)),
      buildTableBox('stco', [offset]),
    ]),
  );
}

/** Returns the file and the offset of its `mdat` header. */
export function writeMp4(options: Mp4Options) {
  const { frames, samplesPerChunk = frames.length, creationEpochMs } = options;
  const durationMs = frames.reduce((sum, frame) => sum + frame.durationMs, 0);
  const audioFrameCount = Math.floor((durationMs * AUDIO_SAMPLE_RATE) / 1000 / AAC_FRAME_SAMPLE_COUNT);
  const audioFrames = Array(options.hasAudio ? audioFrameCount : 0).fill(Buffer.from(encodeNoiseFrame()));

  const mdatParts: Uint8Array[] = [];
  const chunkOffsets: number[] = [];
  let videoBytes = 0;
  frames.forEach(({ bytes }, index) => {
    const startsChunk = index % samplesPerChunk === 0;
    if (startsChunk && index > 0) {
      mdatParts.push(CHUNK_GAP);
      videoBytes += CHUNK_GAP.length;
    }
    if (startsChunk) chunkOffsets.push(videoBytes);
    mdatParts.push(bytes);
    videoBytes += bytes.length;
  });
  const mdatBody = Buffer.concat(mdatParts.concat(audioFrames));
  const mdatHeader = options.hasLargeOffsets
    ? Buffer.concat([encodeUint32(1), Buffer.from('mdat'), encodeUint32(0, mdatBody.length + 16)])
    : Buffer.concat([encodeUint32(mdatBody.length + 8), Buffer.from('mdat')]);

  function buildMoov(mdatOffset: number) {
    const bodyOffset = mdatOffset + mdatHeader.length;
    const creationTime = creationEpochMs === null ? 0 : Math.floor(creationEpochMs / 1000) + 2_082_844_800;
    const times = [creationTime, creationTime, 1000, durationMs];
    const fileOffsets = chunkOffsets.map((offset) => bodyOffset + offset);
    return buildBox(
      'moov',
      buildBox('mvhd', encodeUint32(0, times, 0x10000, 0x1000000, 0, 0, buildMatrix(0), Array(6).fill(0), 3)),
      buildVideoTrack(options, durationMs, fileOffsets),
      options.hasAudio ? buildAudioTrack(audioFrames, durationMs, bodyOffset + videoBytes) : [],
    );
  }

  const header = Buffer.concat([
    buildBox('ftyp', 'isom', encodeUint32(0x200), 'isomiso2avc1mp41'),
    options.hasUnknownBoxes ? buildBox('uuid', Buffer.alloc(40, 7)) : buildBox('free'),
  ]);
  const mdatOffset = header.length + (options.isMoovFirst ? buildMoov(0).length : 0);
  const moov = buildMoov(mdatOffset);
  const parts = options.isMoovFirst ? [moov, mdatHeader, mdatBody] : [mdatHeader, mdatBody, moov];
  return { bytes: Buffer.concat([header, ...parts]), mdatOffset };
}
