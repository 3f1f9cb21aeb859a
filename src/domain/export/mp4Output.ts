import { Mp4OutputFormat, Output, StreamTarget, type StreamTargetChunk } from 'mediabunny';
import type { ByteSink } from '../files/byteSource';

/**
 * Writes an MP4 file without metadata tags or a creation time, and closes `sink`. `writeTracks` adds the
 * tracks, starts `output` and adds the packets.
 */
export async function writeMp4(
  sink: ByteSink,
  writeTracks: (output: Output) => Promise<void>,
): Promise<void> {
  let writeError: unknown;
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ position, data }) =>
      sink.writeBytes(position, data).catch((error: unknown) => {
        writeError = error;
        throw error;
      }),
  });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new StreamTarget(stream),
  });
  output.setMetadataTags({ creationTime: null });
  try {
    await writeTracks(output);
    await output.finalize();
  } catch (error) {
    // `cancel` waits for the pending writes, which must end before `sink` is closed.
    await output.cancel().catch(() => undefined);
    // A stream that has failed reports its own `TypeError` in place of the sink's `StorageError`.
    throw writeError ?? error;
  } finally {
    await sink.close();
  }
}
