import type { EventInfo } from '../../src/domain/recording/eventInfo';
import type { Manifest, ReadableProbe, StoredClip } from '../../src/domain/recording/manifest';

export function buildProbe(overrides: Partial<ReadableProbe> = {}): ReadableProbe {
  return {
    status: 'ok',
    durationMs: 60_000,
    firstFrameTimeMs: 0,
    width: 1448,
    height: 938,
    frameRate: 36,
    hasAudio: false,
    creationEpochMs: null,
    ...overrides,
  };
}

/** `durationMs` is that of the default probe. */
export function buildStoredClip({
  durationMs = 60_000,
  ...overrides
}: Partial<StoredClip> & { durationMs?: number } = {}): StoredClip {
  return {
    segmentTimestamp: '2026-11-15T09:00:00',
    camera: 'front',
    location: { rootId: 'container', filePath: 'clip.mp4' },
    sizeBytes: 1000,
    probe: buildProbe({ durationMs }),
    estimatedDurationMs: 60_000,
    repairedCopy: null,
    ...overrides,
  };
}

export function buildManifest(clips: StoredClip[], info?: Partial<EventInfo>, id = 'source-event'): Manifest {
  const emptyInfo = {
    triggerLocalTime: null,
    city: null,
    street: null,
    lat: null,
    lon: null,
    reason: null,
    camera: null,
  };
  return {
    id,
    kind: 'saved',
    origin: { kind: 'drive', name: 'TESLADRIVE' },
    info: info ? { ...emptyInfo, ...info } : null,
    eventJsonPath: null,
    thumbnailPath: null,
    clips,
  };
}
