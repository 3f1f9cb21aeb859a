export type ByteRange = { offset: number; length: number };

/** Random access to one open file. Calls on one instance must not overlap. */
export interface ByteSource {
  readonly sizeBytes: number;
  /** Reads a short batch of ranges, in order. A range that passes `sizeBytes` returns fewer bytes. */
  readRanges(ranges: readonly ByteRange[]): Promise<Uint8Array[]>;
  close(): Promise<void>;
}

export interface ByteSink {
  writeBytes(offset: number, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export async function readBytes(source: ByteSource, offset: number, length: number): Promise<Uint8Array> {
  const [bytes] = await source.readRanges([{ offset, length }]);
  return bytes as Uint8Array;
}
