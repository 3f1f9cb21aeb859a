import { readBytes, type ByteSource } from '../files/byteSource';

/** The bytes are not a readable MP4 file. I/O failures are never reported with this type. */
export class MalformedMp4Error extends Error {
  override readonly name = 'MalformedMp4Error';
}

/** `bodyOffset` follows the header. `endOffset` is exclusive, and passes the parent's end if it is truncated. */
export type BoxLocation = { type: string; offset: number; bodyOffset: number; endOffset: number };

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const SIZE_UNTIL_END = 0;
const SIZE_IN_LARGE_HEADER = 1;

/** A fragmented video has two boxes a second at most; each one costs a read. */
const MAX_TOP_LEVEL_BOX_COUNT = 50_000;
const MAX_BOX_BODY_BYTES = 32 * 1024 * 1024;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function readFourCharacterCode(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

/** `header` holds the bytes from `offset` on. Returns null if they are no box header. */
function parseBoxHeader(header: Uint8Array, offset: number, parentEndOffset: number): BoxLocation | null {
  if (header.length < HEADER_BYTES) return null;
  const view = createDataView(header);
  let sizeBytes = view.getUint32(0);
  let headerBytes = HEADER_BYTES;
  if (sizeBytes === SIZE_UNTIL_END) {
    sizeBytes = parentEndOffset - offset;
  } else if (sizeBytes === SIZE_IN_LARGE_HEADER) {
    if (header.length < LARGE_HEADER_BYTES) return null;
    sizeBytes = view.getUint32(8) * 2 ** 32 + view.getUint32(12);
    headerBytes = LARGE_HEADER_BYTES;
  }
  if (sizeBytes < headerBytes) return null;
  const type = readFourCharacterCode(header, 4);
  return { type, offset, bodyOffset: offset + headerBytes, endOffset: offset + sizeBytes };
}

/** Returns the first top-level box of `type` from `startOffset` on. It reads box headers only. */
export async function locateBox(
  source: ByteSource,
  type: string,
  startOffset = 0,
): Promise<BoxLocation | null> {
  let offset = startOffset;
  for (let count = 0; count < MAX_TOP_LEVEL_BOX_COUNT && offset < source.sizeBytes; count += 1) {
    const box = parseBoxHeader(await readBytes(source, offset, LARGE_HEADER_BYTES), offset, source.sizeBytes);
    if (!box || box.type === type) return box;
    offset = box.endOffset;
  }
  return null;
}

export async function readBoxBody(source: ByteSource, box: BoxLocation): Promise<Uint8Array> {
  const length = box.endOffset - box.bodyOffset;
  if (length > MAX_BOX_BODY_BYTES || box.endOffset > source.sizeBytes) {
    throw new MalformedMp4Error(
      `${box.type} body of ${length} bytes exceeds ${MAX_BOX_BODY_BYTES} or sizeBytes ${source.sizeBytes}`,
    );
  }
  return readBytes(source, box.bodyOffset, length);
}

/** Returns the bodies of the complete children of `type`. Other children are skipped unparsed. */
export function findBoxes(parentBody: Uint8Array, type: string): Uint8Array[] {
  const bodies: Uint8Array[] = [];
  for (let offset = 0; ;) {
    const box = parseBoxHeader(parentBody.subarray(offset), offset, parentBody.length);
    if (!box || box.endOffset > parentBody.length) return bodies;
    if (box.type === type) bodies.push(parentBody.subarray(box.bodyOffset, box.endOffset));
    offset = box.endOffset;
  }
}

/** Returns the body of the first descendant at `path`, such as `mdia/minf/stbl`. */
export function findBox(parentBody: Uint8Array, path: string): Uint8Array | undefined {
  return path
    .split('/')
    .reduce<Uint8Array | undefined>((body, type) => body && findBoxes(body, type)[0], parentBody);
}

export function requireBox(parentBody: Uint8Array, path: string): Uint8Array {
  const body = findBox(parentBody, path);
  if (!body) throw new MalformedMp4Error(`box ${path} is absent`);
  return body;
}
