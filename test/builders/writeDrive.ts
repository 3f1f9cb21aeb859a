import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import { CAMERAS, type Camera } from '../../src/domain/recording/camera';
import { formatFileTimestamp } from '../../src/domain/recording/fileNames';
import { toLocalMs, toLocalTimestamp } from '../../src/domain/time/localTimestamp';
import { buildClip, type ClipOptions, type TelemetryScript } from './buildClip';
import { CAMERA_FILL_COLORS } from './clip/pictureLayout';

/** `lateStartMs` shortens the clip at its start, so that it still ends with its segment. */
type ClipOverrides = ClipOptions & { lateStartMs?: number };

export type EventOptions = {
  kind?: 'sentry' | 'saved' | 'recent';
  startLocalTime?: string;
  /** Each segment is named after the end of the previous one, rounded to a second. */
  segmentDurationsMs?: number[];
  cameras?: readonly Camera[];
  /** Null leaves the clips without a creation time. */
  utcOffsetMinutes?: number | null;
  /** Written into the clips of every camera. */
  telemetry?: TelemetryScript;
  /** The event time of the `timestamp` in event.json. The default is the middle of the event. */
  triggerEventTimeMs?: number;
  /** Keys that replace the defaults, the literal text of the file, or null for no event.json. */
  eventJson?: Record<string, unknown> | string | null;
  /** The time that the first picture shows: set it for an event that continues another one. */
  startEventTimeMs?: number;
  /** Returns null for a clip that is absent. */
  getClipOverrides?: (camera: Camera, segmentIndex: number) => ClipOverrides | null | undefined;
};

export const FOUR_CAMERAS = ['front', 'back', 'leftRepeater', 'rightRepeater'] as const;

const CATEGORY_DIRECTORIES = { sentry: 'SentryClips', saved: 'SavedClips', recent: 'RecentClips' };
const DEFAULT_REASONS = { sentry: 'sentry_aware_object_detection', saved: 'user_interaction_honk' };

function formatFileTime(localMs: number) {
  return formatFileTimestamp(toLocalTimestamp(localMs));
}

function buildThumbnail() {
  const image = new PNG({ width: 128, height: 83 });
  image.data.fill(Buffer.of(...CAMERA_FILL_COLORS.front, 255));
  return PNG.sync.write(image);
}

/** Writes one event below `<driveDirectory>/TeslaCam`, and returns the absolute paths. */
export function writeEvent(driveDirectory: string, options: EventOptions = {}) {
  const { kind = 'sentry', startLocalTime = '2026-11-15T09:00:00', segmentDurationsMs = [4000] } = options;
  const {
    cameras = CAMERAS,
    utcOffsetMinutes = 0,
    startEventTimeMs = 0,
    telemetry,
    eventJson = {},
  } = options;
  const startLocalMs = toLocalMs(startLocalTime);
  const eventDurationMs = segmentDurationsMs.reduce((sum, durationMs) => sum + durationMs, 0);
  const directory = path.join(
    driveDirectory,
    'TeslaCam',
    CATEGORY_DIRECTORIES[kind],
    kind === 'recent' ? '' : formatFileTime(startLocalMs + eventDurationMs + 1000),
  );
  mkdirSync(directory, { recursive: true });

  const clipPaths: string[] = [];
  let segmentStartMs = 0;
  segmentDurationsMs.forEach((segmentDurationMs, segmentIndex) => {
    const segmentLocalMs = startLocalMs + Math.round(segmentStartMs / 1000) * 1000;
    for (const camera of cameras) {
      const overrides = options.getClipOverrides?.(camera, segmentIndex);
      if (overrides === null) continue;
      const lateStartMs = overrides?.lateStartMs ?? 0;
      const clip = buildClip({
        camera,
        telemetry,
        durationMs: segmentDurationMs - lateStartMs,
        startEventTimeMs: startEventTimeMs + segmentStartMs + lateStartMs,
        creationEpochMs: utcOffsetMinutes === null ? null : segmentLocalMs - utcOffsetMinutes * 60_000,
        ...overrides,
      });
      const cameraName = camera.replace(/[A-Z]/, (letter) => `_${letter.toLowerCase()}`);
      const clipPath = path.join(directory, `${formatFileTime(segmentLocalMs)}-${cameraName}.mp4`);
      writeFileSync(clipPath, clip);
      clipPaths.push(clipPath);
    }
    segmentStartMs += segmentDurationMs;
  });

  if (kind !== 'recent') writeFileSync(path.join(directory, 'thumb.png'), buildThumbnail());
  if (kind !== 'recent' && eventJson !== null) {
    const defaultFields = {
      timestamp: toLocalTimestamp(startLocalMs + (options.triggerEventTimeMs ?? eventDurationMs / 2)),
      city: 'Oakland',
      street: 'Broadway',
      est_lat: '37.8',
      est_lon: '-122.27',
      reason: DEFAULT_REASONS[kind],
      camera: '0',
    };
    const text =
      typeof eventJson === 'string' ? eventJson : JSON.stringify({ ...defaultFields, ...eventJson });
    writeFileSync(path.join(directory, 'event.json'), text);
  }
  return { directory, clipPaths };
}

/** Writes a drive as the car would, and returns `driveDirectory`. */
export function writeDrive(driveDirectory: string, events: EventOptions[]) {
  for (const event of events) writeEvent(driveDirectory, event);
  return driveDirectory;
}
