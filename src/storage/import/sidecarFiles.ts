import { readBytes } from '../../domain/files/byteSource';
import { ENCRYPTION_HEADER_BYTES, hasEncryptionHeader } from '../../domain/mp4/encryption';
import { MAX_EVENT_JSON_BYTES, parseEventJson, type EventInfo } from '../../domain/recording/eventInfo';
import type { ContainerFiles } from '../../services/containerFiles';
import { readFromUri } from '../library/mediaAccess';

/** The car's thumb.png has about 25 KB. A larger one is ignored. */
export const MAX_THUMBNAIL_BYTES = 2e6;

export type EventJsonContent = { isEncrypted: boolean; info: EventInfo | null };

export async function readEventJson(files: ContainerFiles, uri: string): Promise<EventJsonContent> {
  const bytes = await readFromUri(files, uri, (source) =>
    readBytes(source, 0, Math.min(source.sizeBytes, MAX_EVENT_JSON_BYTES)),
  );
  return { isEncrypted: hasEncryptionHeader(bytes), info: parseEventJson(bytes) };
}

export async function isFileEncrypted(files: ContainerFiles, uri: string): Promise<boolean> {
  return hasEncryptionHeader(
    await readFromUri(files, uri, (source) => readBytes(source, 0, ENCRYPTION_HEADER_BYTES)),
  );
}
