import { readBytes, type ByteSource } from '../files/byteSource';
import { createDataView, readFourCharacterCode } from '../mp4/boxes';
import type { NalSyntax } from './nalSyntax';
import { splitFrames, type Frame } from './splitFrames';

/** The car writes 48 bytes before the first frame. */
const MAX_HEADER_BYTES = 64 << 10;
const WINDOW_BYTES = 2 << 20;
const MAX_WINDOW_BYTES = 16 << 20;

const BOX_FIELD_BYTES = 4;
const SIZE_IN_LARGE_HEADER = 1;
const LARGE_SIZE_BYTES = 8;

/** Searches for the box type, because the car fills in the size only when it closes the file. */
async function findMediaDataOffset(source: ByteSource): Promise<number | null> {
  const header = await readBytes(source, 0, MAX_HEADER_BYTES);
  const findCandidate = (startOffset: number): number => header.indexOf('m'.charCodeAt(0), startOffset);
  for (let offset = findCandidate(BOX_FIELD_BYTES); offset >= 0; offset = findCandidate(offset + 1)) {
    if (readFourCharacterCode(header, offset) !== 'mdat') continue;
    const hasLargeSize = createDataView(header).getUint32(offset - BOX_FIELD_BYTES) === SIZE_IN_LARGE_HEADER;
    return offset + BOX_FIELD_BYTES + (hasLargeSize ? LARGE_SIZE_BYTES : 0);
  }
  return null;
}

export type FrameBatch = { frames: Frame[]; endOffset: number };

/** Yields the complete frames in `mdat`, one read at a time, up to the first bytes that are no NAL unit. */
export async function* readFrames(source: ByteSource, syntax: NalSyntax): AsyncGenerator<FrameBatch> {
  let offset = await findMediaDataOffset(source);
  if (offset === null) return;
  const sliceCounts = new Set<number>();
  let windowBytes = WINDOW_BYTES;
  for (;;) {
    const bytes = await readBytes(source, offset, windowBytes);
    const { frames, consumedBytes, lastFrame, isExhausted } = splitFrames(bytes, syntax);
    for (const frame of frames) sliceCounts.add(frame.sliceCount);
    offset += consumedBytes;
    if (consumedBytes === 0) windowBytes *= 2;

    const hasMoreBytes: boolean = offset - consumedBytes + bytes.length < source.sizeBytes;
    if (isExhausted && hasMoreBytes && windowBytes <= MAX_WINDOW_BYTES) {
      yield { frames, endOffset: offset };
      continue;
    }
    // No header says how many slices a frame has, so the last frame is compared with the others.
    const lacksSlice = sliceCounts.size === 1 && (lastFrame?.sliceCount ?? 0) < Math.max(...sliceCounts);
    yield { frames: lastFrame && !lacksSlice ? [...frames, lastFrame] : frames, endOffset: source.sizeBytes };
    return;
  }
}
