import { Reader, ZipWriter } from '@zip.js/zip.js';
import { sumBy } from '../../../src/domain/collections/sumBy';
import { readBytes, type ByteSink, type ByteSource } from '../../../src/domain/files/byteSource';
import { joinPath } from '../../../src/domain/files/filePath';
import { throwIfCancelled } from '../../../src/domain/files/transfer';
import type { Archiver } from '../../../src/services/archiver';
import type { ContainerFiles } from '../../../src/services/containerFiles';
import { readFromUri } from '../../../src/storage/library/mediaAccess';

type ArchiveEntry = { name: string; sizeBytes: number };

class ByteSourceReader extends Reader<ByteSource> {
  constructor(private readonly source: ByteSource) {
    super(source);
    this.size = source.sizeBytes;
  }

  override readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    return readBytes(this.source, offset, length);
  }
}

async function listEntries(files: ContainerFiles, rootPath: string, directory = ''): Promise<ArchiveEntry[]> {
  const entries: ArchiveEntry[] = [];
  for (const { name, isDirectory, sizeBytes } of await files.listDirectory(`${rootPath}/${directory}`)) {
    const path = joinPath(directory, name);
    entries.push(...(isDirectory ? await listEntries(files, rootPath, path) : [{ name: path, sizeBytes }]));
  }
  return entries;
}

function createSinkStream(sink: ByteSink, onWrite: (writtenBytes: number) => void): WritableStream {
  let offset = 0;
  return new WritableStream<Uint8Array>({
    async write(bytes) {
      await sink.writeBytes(offset, bytes);
      offset += bytes.length;
      onWrite(offset);
    },
  });
}

export function createPreviewArchiver(files: ContainerFiles): Archiver {
  return {
    async createZip(directoryPath, outputPath, onProgress, signal) {
      const entries = await listEntries(files, directoryPath);
      const totalBytes = sumBy(entries, ({ sizeBytes }) => sizeBytes);
      const sink = await files.openByteSink(outputPath);
      const stream = createSinkStream(sink, (writtenBytes) =>
        onProgress(Math.min(writtenBytes / totalBytes, 1)),
      );
      const zipWriter = new ZipWriter(stream, { level: 0, useWebWorkers: false, signal });
      try {
        for (const { name } of entries) {
          await readFromUri(files, files.getUri(`${directoryPath}/${name}`), (source) =>
            zipWriter.add(name, new ByteSourceReader(source)),
          );
        }
        await zipWriter.close();
      } catch (error) {
        throwIfCancelled(signal);
        throw error;
      } finally {
        await sink.close();
      }
    },
  };
}
