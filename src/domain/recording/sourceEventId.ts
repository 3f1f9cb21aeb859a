import type { LocalTimestamp } from '../time/localTimestamp';
import { formatFileTimestamp } from './fileNames';

// An id is also a directory name, and the key under which devices exchange annotations.
const VARIANT_SEPARATOR = '.';
const VIDEO_ID_PREFIX = 'video-';
const CONTENT_HASH_LENGTH = 32;

export function createDirectoryEventId(directoryTimestamp: LocalTimestamp): string {
  return `event-${formatFileTimestamp(directoryTimestamp)}`;
}

export function createRecentEventId(segmentTimestamp: LocalTimestamp): string {
  return `recent-${formatFileTimestamp(segmentTimestamp)}`;
}

export function createVideoEventId(sha256: string): string {
  return `${VIDEO_ID_PREFIX}${sha256.slice(0, CONTENT_HASH_LENGTH)}`;
}

export function isVideoEventId(id: string): boolean {
  return id.startsWith(VIDEO_ID_PREFIX);
}

/** Returns the id of a different recording whose names collide with those of `id`. */
export function createVariantId(id: string, distinguishingSizeBytes: number): string {
  return `${id}${VARIANT_SEPARATOR}${distinguishingSizeBytes}`;
}

export function isVariantId(id: string): boolean {
  return id.includes(VARIANT_SEPARATOR);
}

/** Returns the id that the names alone give. */
export function getBaseId(id: string): string {
  return id.split(VARIANT_SEPARATOR)[0] as string;
}
