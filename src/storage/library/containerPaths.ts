export const STREAM_CACHE_DIRECTORY = 'temporary/stream';
export const IMPORT_STAGING_DIRECTORY = 'temporary/import';
export const SHARED_FILES_DIRECTORY = 'temporary/shared';

export function getEventDirectory(sourceEventId: string): string {
  return `events/${sourceEventId}`;
}

export function getThumbnailDirectory(sourceEventId: string): string {
  return `thumbnails/${sourceEventId}`;
}

/** Returns the directories whose content is derived from the clips and can be computed again. */
export function listCacheDirectories(sourceEventId: string): string[] {
  return [getThumbnailDirectory(sourceEventId), `telemetry/${sourceEventId}`];
}
