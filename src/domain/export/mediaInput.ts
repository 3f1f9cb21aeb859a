import { CustomSource, Input, MP4, QTFF, type InputVideoTrack } from 'mediabunny';
import { readBytes, type ByteSource } from '../files/byteSource';

export type OpenByteSource = () => Promise<ByteSource>;

const MAX_CACHE_BYTES = 4 << 20;

/** Opens an MP4 or QuickTime file for the duration of `readInput`. */
export async function runWithMediaInput<Result>(
  openByteSource: OpenByteSource,
  readInput: (input: Input) => Promise<Result>,
): Promise<Result> {
  const byteSource = await openByteSource();
  // mediabunny reads with two workers, and the reads of a `ByteSource` must not overlap.
  let lastRead: Promise<unknown> = Promise.resolve();
  const source = new CustomSource({
    getSize: () => byteSource.sizeBytes,
    read(startOffset, endOffset) {
      const currentRead = lastRead.then(() => readBytes(byteSource, startOffset, endOffset - startOffset));
      lastRead = currentRead.catch(() => undefined);
      return currentRead;
    },
    maxCacheSize: MAX_CACHE_BYTES,
    // Each read is a native call, so sequential access uses few large ones.
    prefetchProfile: 'network',
    // A failed prefetch is repeated, and then reported, when its bytes are needed.
    handleUnhandledError: () => undefined,
  });
  const input = new Input({ source, formats: [MP4, QTFF] });
  try {
    return await readInput(input);
  } finally {
    input.dispose();
    await lastRead;
    await byteSource.close();
  }
}

export async function getVideoTrack(input: Input): Promise<InputVideoTrack> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error('input has no video track');
  return track;
}
