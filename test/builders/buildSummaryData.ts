import type { SummaryData } from '../../src/domain/evidence/summary/summaryData';
import { buildTrack, getWindingDriveFields } from './buildTelemetry';
import { buildTimeline } from './buildTimeline';

/** One minute with a hard braking at 0:40 and the trigger at 0:45. */
export function buildSummaryData(overrides: Partial<SummaryData> = {}): SummaryData {
  const location = { rootId: 'container', filePath: 'front.mp4' };
  return {
    timeline: buildTimeline({ utcOffsetMinutes: -480 }),
    range: { startMs: 0, endMs: 60_000 },
    track: buildTrack(60_000, getWindingDriveFields),
    annotations: [],
    origins: [{ kind: 'drive', name: 'TESLADRIVE' }],
    info: {
      triggerLocalTime: '2026-11-15T09:00:45',
      city: 'Oakland',
      street: 'Broadway',
      lat: 37.8,
      lon: -122.27,
      reason: 'user_interaction_honk',
      camera: 'front',
    },
    kind: 'saved',
    cameras: ['front'],
    files: [{ role: 'original', archivePath: 'originals/front.mp4', location, sizeBytes: 1000 }],
    missingFileCount: 0,
    hasViewingCopy: false,
    picture: null,
    format: { distanceUnit: 'kilometer', temperatureUnit: 'celsius', hourCycle: '24' },
    createdLocalMs: Date.UTC(2026, 10, 16, 12),
    appVersion: '2.0.0',
    ...overrides,
  };
}
