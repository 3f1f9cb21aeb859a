import { createDataView } from '../mp4/boxes';
import { NAL_LENGTH_BYTES, type NalKind, type NalSyntax } from './nalSyntax';

/** `bytes` start at the NAL header. */
type NalUnit = { kind: NalKind; bytes: Uint8Array };

export type Frame = {
  /** The frame's NAL units with their length fields, as an MP4 sample holds them. */
  bytes: Uint8Array;
  isKeyFrame: boolean;
  sliceCount: number;
  /** The parameter sets and SEI units that precede the first slice. */
  leadingUnits: NalUnit[];
};

export type FrameSplit = {
  /** Each is followed by the start of another frame, which proves that it is complete. */
  frames: Frame[];
  /** The total size of `frames`. */
  consumedBytes: number;
  /** The complete slices after `frames`. Null if there are none, or if one of their frame is incomplete. */
  lastFrame: Frame | null;
  /** False if the split stopped at bytes that are no NAL unit, and true if it ran out of bytes. */
  isExhausted: boolean;
};

/** The car's largest frames are below 1 MB. */
const MAX_NAL_BYTES = 8 << 20;
/** The first bit of a slice header is set in the first slice of a frame, in H.264 and in HEVC. */
const FIRST_SLICE_BIT = 0x80;
const SLICE_PEEK_BYTES = 2;

/** Groups the length-prefixed NAL units of `bytes` into frames. It reads only the first bytes of each unit. */
export function splitFrames(bytes: Uint8Array, { headerBytes, kindsByHeader }: NalSyntax): FrameSplit {
  const view = createDataView(bytes);
  const frames: Frame[] = [];
  let frameOffset = 0;
  let sliceEndOffset = 0;
  let sliceCount = 0;
  let isKeyFrame = false;
  let leadingUnits: NalUnit[] = [];

  function createFrame(endOffset: number): Frame {
    return { bytes: bytes.subarray(frameOffset, endOffset), isKeyFrame, sliceCount, leadingUnits };
  }

  function finishSplit(isExhausted: boolean, hasIncompleteSlice = false): FrameSplit {
    // A slice ends with a stop bit, so a final zero is a block that was allocated but never written.
    const isComplete = sliceCount > 0 && !hasIncompleteSlice && bytes[sliceEndOffset - 1] !== 0;
    const lastFrame = isComplete ? createFrame(sliceEndOffset) : null;
    return { frames, consumedBytes: frameOffset, lastFrame, isExhausted };
  }

  for (let offset = 0; ;) {
    const headerOffset = offset + NAL_LENGTH_BYTES;
    const bodyOffset = headerOffset + headerBytes;
    if (bodyOffset + SLICE_PEEK_BYTES > bytes.length) return finishSplit(true);
    const nalBytes = view.getUint32(offset);
    const kind = kindsByHeader[bytes[headerOffset] as number];
    const isSlice = kind === 'slice' || kind === 'keySlice';
    const isValid = kind !== undefined && nalBytes >= headerBytes && nalBytes <= MAX_NAL_BYTES;
    if (!isValid || (isSlice && view.getUint16(bodyOffset) === 0)) return finishSplit(false);

    const startsFrame = isSlice ? (bytes[bodyOffset] as number) >= FIRST_SLICE_BIT : kind !== 'suffix';
    if (startsFrame && sliceCount > 0) {
      frames.push(createFrame(offset));
      frameOffset = offset;
      sliceCount = 0;
      leadingUnits = [];
    }

    offset = headerOffset + nalBytes;
    if (offset > bytes.length) return finishSplit(true, isSlice);
    if (isSlice) {
      if (sliceCount === 0) isKeyFrame = kind === 'keySlice';
      sliceCount += 1;
      sliceEndOffset = offset;
    } else if (kind !== 'suffix') {
      leadingUnits.push({ kind, bytes: bytes.subarray(headerOffset, offset) });
    }
  }
}
