import { readBytes, type ByteRange, type ByteSource } from './byteSource';

/** Each read of `source` takes at least `blockBytes`, and answers the later ranges that lie inside it. */
export function addReadAhead(source: ByteSource, blockBytes: number): ByteSource {
  let blockOffset = 0;
  let block: Uint8Array = new Uint8Array();

  async function readRange({ offset, length }: ByteRange): Promise<Uint8Array> {
    const endOffset = Math.min(offset + length, source.sizeBytes);
    if (offset < blockOffset || endOffset > blockOffset + block.length) {
      block = await readBytes(source, offset, Math.max(length, blockBytes));
      blockOffset = offset;
    }
    return block.subarray(offset - blockOffset, offset - blockOffset + length);
  }

  return {
    sizeBytes: source.sizeBytes,
    async readRanges(ranges) {
      const results: Uint8Array[] = [];
      for (const range of ranges) results.push(await readRange(range));
      return results;
    },
    close: () => source.close(),
  };
}
