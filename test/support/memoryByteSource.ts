import type { ByteRange } from '../../src/domain/files/byteSource';

/** A `ByteSource` over `bytes`. `readByteCount` is the total that it has returned. */
export function createMemoryByteSource(bytes: Uint8Array) {
  const source = {
    sizeBytes: bytes.length,
    readByteCount: 0,
    async readRanges(ranges: readonly ByteRange[]) {
      const results = ranges.map(({ offset, length }) => bytes.subarray(offset, offset + length));
      source.readByteCount += results.reduce((sum, result) => sum + result.length, 0);
      return results;
    },
    async close() {},
  };
  return source;
}
