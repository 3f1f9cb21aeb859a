import { toLocalMs, toLocalTimestamp, type LocalTimestamp } from '../time/localTimestamp';
import type { Camera } from './camera';

export const EVENT_JSON_FILE_NAME = 'event.json';
export const THUMBNAIL_FILE_NAME = 'thumb.png';

export type Category = 'recent' | 'saved' | 'sentry';

export type ClipName = { timestamp: LocalTimestamp; camera: Camera };

const CAMERAS_BY_SUFFIX = new Map<string, Camera>([
  ['front', 'front'],
  ['back', 'back'],
  ['rear_view', 'back'],
  ['left_pillar', 'leftPillar'],
  ['right_pillar', 'rightPillar'],
  ['left_repeater', 'leftRepeater'],
  ['right_repeater', 'rightRepeater'],
]);

const CATEGORIES_BY_DIRECTORY_NAME = new Map<string, Category>([
  ['recentclips', 'recent'],
  ['savedclips', 'saved'],
  ['sentryclips', 'sentry'],
]);

const IGNORED_DIRECTORY_NAMES = new Set([
  'teslatrackmode',
  'photobooth',
  '$recycle.bin',
  'system volume information',
  '__macosx',
  '@eadir',
  '#recycle',
]);

// Names from before mid-2019 have no seconds.
const TIMESTAMP_PATTERN = String.raw`(\d{4}-\d{2}-\d{2})_(\d{2})-(\d{2})(?:-(\d{2}))?`;
const CLIP_NAME_PATTERN = new RegExp(String.raw`^${TIMESTAMP_PATTERN}-([a-z_]+)\.mp4$`, 'i');
const DIRECTORY_NAME_PATTERN = new RegExp(TIMESTAMP_PATTERN);

/** Returns null for a date or time that does not exist, such as February 30. */
export function createLocalTimestamp(
  date: string,
  hours: string,
  minutes: string,
  seconds = '00',
): LocalTimestamp | null {
  const timestamp = `${date}T${hours}:${minutes}:${seconds}`;
  const localMs = toLocalMs(timestamp);
  return !Number.isNaN(localMs) && toLocalTimestamp(localMs) === timestamp ? timestamp : null;
}

function readMatchedTimestamp([
  ,
  date = '',
  hours = '',
  minutes = '',
  seconds,
]: string[]): LocalTimestamp | null {
  return createLocalTimestamp(date, hours, minutes, seconds);
}

export function parseClipName(fileName: string): ClipName | null {
  const match = CLIP_NAME_PATTERN.exec(fileName);
  const camera = CAMERAS_BY_SUFFIX.get(match?.[5]?.toLowerCase() ?? '');
  const timestamp = match && readMatchedTimestamp(match);
  return camera && timestamp ? { timestamp, camera } : null;
}

/** Accepts text around the timestamp, because owners label the directories that they keep. */
export function parseDirectoryTimestamp(directoryName: string): LocalTimestamp | null {
  const match = DIRECTORY_NAME_PATTERN.exec(directoryName);
  return match && readMatchedTimestamp(match);
}

/** Returns `timestamp` as the car writes it in a name. */
export function formatFileTimestamp(timestamp: LocalTimestamp): string {
  return timestamp.replace('T', '_').replace(/:/g, '-');
}

export function parseCategory(directoryName: string): Category | null {
  return CATEGORIES_BY_DIRECTORY_NAME.get(directoryName.toLowerCase()) ?? null;
}

export function isDateDirectory(directoryName: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(directoryName);
}

export function isEncryptedDirectory(directoryName: string): boolean {
  return directoryName.toLowerCase() === 'encryptedclips';
}

export function isIgnoredDirectory(directoryName: string): boolean {
  return (
    directoryName.startsWith('.') ||
    directoryName.includes('~') ||
    IGNORED_DIRECTORY_NAMES.has(directoryName.toLowerCase())
  );
}
