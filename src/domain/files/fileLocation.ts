/** `rootId` of the app's private storage. Every other `rootId` names a linked source. */
export const CONTAINER_ROOT_ID = 'container';

/** `filePath` is relative to the root and uses `/`, because absolute paths change between app versions. */
export type FileLocation = { rootId: string; filePath: string };

export type DirectoryEntry = { name: string; isDirectory: boolean; sizeBytes: number };

/** A file that a video player or frame extractor can open during this process. It is never stored. */
export type MediaReference = { uri: string; headers?: Record<string, string> };

export type TransferOptions = {
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
};

export function getLocationKey({ rootId, filePath }: FileLocation): string {
  return `${rootId}/${filePath}`;
}
