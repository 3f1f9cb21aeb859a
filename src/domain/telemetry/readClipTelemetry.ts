import { readBytes, type ByteRange, type ByteSource } from '../files/byteSource';
import { throwIfCancelled } from '../files/transfer';
import { MalformedMp4Error } from '../mp4/boxes';
import { readMovie, type Movie, type NalFormat } from '../mp4/readMovie';
import { MAX_SEI_BYTES, parseTelemetrySei } from './parseSei';
import { MAX_SAMPLE_AGE_MS, type TelemetrySample } from './telemetrySample';

type ClipReader = {
  source: ByteSource;
  movie: Movie;
  nalFormat: NalFormat;
  startEventTimeMs: number;
  signal: AbortSignal | undefined;
};

/** The scan reached the end of the bytes: it continues `offset` bytes into them and needs `length` bytes. */
type Continuation = ByteRange;

/** Holds the parameter sets and the telemetry that precede the slice of a frame. */
const FRAME_HEAD_BYTES = 256;
/** A phone reads a batch synchronously, at up to a millisecond a frame on a USB drive. */
const FRAMES_PER_BATCH = 32;
const MAX_READS_PER_FRAME = 8;

const NAL_HEADERS = {
  avc: { headerBytes: 1, typeShift: 0, typeMask: 0x1f, lastSliceType: 5, seiType: 6 },
  hevc: { headerBytes: 2, typeShift: 1, typeMask: 0x3f, lastSliceType: 31, seiType: 39 },
};

/**
 * Returns the samples of a clip whose first frame is at `startEventTimeMs`, ordered by time. It reads only
 * the first bytes of each frame. A damaged clip has none; a failure of `source` rejects.
 */
export async function readClipTelemetry(
  source: ByteSource,
  startEventTimeMs: number,
  signal?: AbortSignal,
): Promise<TelemetrySample[]> {
  const movie = await readMovie(source).catch((error: unknown) => {
    if (error instanceof MalformedMp4Error) return null;
    throw error;
  });
  if (!movie?.nalFormat) return [];
  const reader = { source, movie, nalFormat: movie.nalFormat, startEventTimeMs, signal };
  if (!(await hasTelemetry(reader))) return [];

  const { clipTimesMs } = movie.presentation;
  const frameIndexes = clipTimesMs.map((_, frameIndex) => frameIndex);
  const samples: TelemetrySample[] = [];
  for (let index = 0; index < frameIndexes.length; index += FRAMES_PER_BATCH) {
    samples.push(...(await readFrames(reader, frameIndexes.slice(index, index + FRAMES_PER_BATCH))));
  }
  // Only B-frames are stored out of order.
  const isOrdered = clipTimesMs.every((timeMs, index) => timeMs >= (clipTimesMs[index - 1] ?? 0));
  return isOrdered ? samples : samples.sort((first, second) => first.eventTimeMs - second.eventTimeMs);
}

/** Tests the first and last frame and two frames a second, so that a parked car's clips cost few reads. */
async function hasTelemetry(reader: ClipReader): Promise<boolean> {
  if ((await readFrames(reader, [0])).length > 0) return true;
  const { clipTimesMs, durationMs } = reader.movie.presentation;
  const stride = Math.max(1, Math.floor((clipTimesMs.length * MAX_SAMPLE_AGE_MS) / durationMs));
  const frameIndexes: number[] = [];
  for (let frameIndex = clipTimesMs.length - 1; frameIndex > 0; frameIndex -= stride)
    frameIndexes.push(frameIndex);
  while (frameIndexes.length > 0) {
    if ((await readFrames(reader, frameIndexes.splice(0, FRAMES_PER_BATCH))).length > 0) return true;
  }
  return false;
}

async function readFrames(reader: ClipReader, frameIndexes: number[]): Promise<TelemetrySample[]> {
  const { source, nalFormat, startEventTimeMs, signal } = reader;
  const { offsets, sizes } = reader.movie.samples;
  const { sampleIndexes, clipTimesMs } = reader.movie.presentation;
  if (signal) throwIfCancelled(signal);
  const heads = await source.readRanges(
    frameIndexes.map((frameIndex) => {
      const sampleIndex = sampleIndexes[frameIndex] as number;
      const sizeBytes = sizes[sampleIndex] as number;
      const length = sizeBytes < FRAME_HEAD_BYTES ? sizeBytes : FRAME_HEAD_BYTES;
      return { offset: offsets[sampleIndex] as number, length };
    }),
  );

  const samples: TelemetrySample[] = [];
  for (let index = 0; index < heads.length; index += 1) {
    const frameIndex = frameIndexes[index] as number;
    const eventTimeMs = startEventTimeMs + Math.round(clipTimesMs[frameIndex] as number);
    let result = scanNalUnits(heads[index] as Uint8Array, nalFormat, eventTimeMs);
    if (result && 'offset' in result) result = await continueScan(reader, frameIndex, result, eventTimeMs);
    if (result) samples.push(result);
  }
  return samples;
}

/** Reads on in a frame whose telemetry follows long NAL units, such as an encoder's settings. */
async function continueScan(
  { source, movie, nalFormat }: ClipReader,
  frameIndex: number,
  firstContinuation: Continuation,
  eventTimeMs: number,
): Promise<TelemetrySample | null> {
  const sampleIndex = movie.presentation.sampleIndexes[frameIndex] as number;
  let offset = movie.samples.offsets[sampleIndex] as number;
  const endOffset = offset + (movie.samples.sizes[sampleIndex] as number);
  let continuation = firstContinuation;
  for (let readCount = 1; readCount < MAX_READS_PER_FRAME; readCount += 1) {
    offset += continuation.offset;
    if (offset + continuation.length > endOffset) return null;
    const length = Math.min(continuation.length + FRAME_HEAD_BYTES, endOffset - offset);
    const result = scanNalUnits(await readBytes(source, offset, length), nalFormat, eventTimeMs);
    if (!result || !('offset' in result)) return result;
    continuation = result;
  }
  return null;
}

/** `bytes` start at a NAL length field. Returns null if a slice comes before any telemetry. */
function scanNalUnits(
  bytes: Uint8Array,
  { codec, lengthBytes }: NalFormat,
  eventTimeMs: number,
): TelemetrySample | Continuation | null {
  const { headerBytes, typeShift, typeMask, lastSliceType, seiType } = NAL_HEADERS[codec];
  let offset = 0;
  while (offset + lengthBytes < bytes.length) {
    const headerOffset = offset + lengthBytes;
    let nalBytes = 0;
    for (let index = offset; index < headerOffset; index += 1)
      nalBytes = nalBytes * 256 + (bytes[index] as number);
    const nalType = ((bytes[headerOffset] as number) >> typeShift) & typeMask;
    if (nalType <= lastSliceType) return null;
    const endOffset = headerOffset + nalBytes;
    if (nalType === seiType && nalBytes <= MAX_SEI_BYTES) {
      if (endOffset > bytes.length) return { offset, length: endOffset - offset };
      const sample = parseTelemetrySei(bytes.subarray(headerOffset + headerBytes, endOffset), eventTimeMs);
      if (sample) return sample;
    }
    offset = endOffset;
  }
  return { offset, length: lengthBytes + 1 };
}
