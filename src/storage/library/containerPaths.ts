export const STREAM_CACHE_DIRECTORY = 'temporary/stream';
export const IMPORT_STAGING_DIRECTORY = 'temporary/import';
export const SHARED_FILES_DIRECTORY = 'temporary/shared';
export const REPAIR_STAGING_DIRECTORY = 'temporary/repair';
export const EVIDENCE_STAGING_DIRECTORY = 'temporary/evidence';

/** Nothing in these directories is needed after the process ends. */
export const DIRECTORIES_DELETED_AT_LAUNCH = [
  STREAM_CACHE_DIRECTORY,
  IMPORT_STAGING_DIRECTORY,
  SHARED_FILES_DIRECTORY,
  REPAIR_STAGING_DIRECTORY,
  EVIDENCE_STAGING_DIRECTORY,
];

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
