import { CAMERAS } from '../../src/domain/recording/camera';
import type { EventSummary } from '../../src/domain/recording/eventSummary';
import { toLocalMs, toLocalTimestamp } from '../../src/domain/time/localTimestamp';
import { buildEventSummary } from './buildEventSummary';

const CITIES = ['Oakland', 'San José', 'Berkeley', 'San Francisco', 'Sausalito', 'Alameda', 'Montréal'];
const STREET_COUNT = 100;
const EVENT_INTERVAL_MS = 97 * 60_000;

/** Sentry events at 700 places, newest first. Every third one is an impact with its own strength. */
export function buildLargeLibrary(eventCount: number): EventSummary[] {
  return Array.from({ length: eventCount }, (_, index) =>
    buildEventSummary({
      id: `e${index}`,
      kind: 'sentry',
      startLocalTime: toLocalTimestamp(toLocalMs('2026-09-14T12:00:00') - index * EVENT_INTERVAL_MS),
      city: CITIES[index % CITIES.length],
      street: `Street ${index % STREET_COUNT}`,
      reason:
        index % 3 === 0
          ? `sentry_aware_accel_${((index * 7919) % 10_007) / 10_000}`
          : 'sentry_aware_object_detection',
      triggerCamera: CAMERAS[index % CAMERAS.length],
    }),
  );
}
