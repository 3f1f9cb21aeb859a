import storedFiles from '../../../test/fixtures/storedFormats/telemetryCache.v1.json';
import { buildSample } from '../../../test/builders/buildTelemetry';
import { buildTimeline } from '../../../test/builders/buildTimeline';
import { decodeTelemetryCache, encodeTelemetryCache } from './telemetryCacheFormat';

const SAMPLES = [
  buildSample({
    eventTimeMs: 28,
    speedKph: 12.3,
    isReversing: true,
    gear: 'R',
    brake: true,
    blinkerR: true,
    ax: -0.1,
  }),
  buildSample({
    eventTimeMs: 56,
    steeringDeg: -3.5,
    accelPct: 20.25,
    blinkerL: true,
    headingDeg: 359.9,
    ay: 4.2,
  }),
  buildSample({ eventTimeMs: 84, assistState: 'cruiseControl', lat: null, lon: null, az: 0.3 }),
];

const buildSegment = () => buildTimeline().segments[0];

test('restores every field', () => {
  expect(decodeTelemetryCache(buildSegment(), encodeTelemetryCache(buildSegment(), SAMPLES))).toEqual(
    SAMPLES,
  );
});

test('opens a stored file of version 1', () => {
  const bytes = Buffer.from(storedFiles['telemetry/source-event/2026-11-15_09-00-00.bin'], 'base64');

  expect(decodeTelemetryCache(buildSegment(), bytes)).toEqual(SAMPLES);
});

test('moves the samples with their segment, as after a merge', () => {
  const movedSegment = { ...buildSegment(), startMs: 60_000 };

  expect(
    decodeTelemetryCache(movedSegment, encodeTelemetryCache(buildSegment(), SAMPLES))?.[0].eventTimeMs,
  ).toBe(60_028);
});

test('is stale once a clip of the segment is replaced', () => {
  const changedSegment = buildSegment();
  changedSegment.clips.back!.sizeBytes += 1;

  expect(decodeTelemetryCache(changedSegment, encodeTelemetryCache(buildSegment(), SAMPLES))).toBeNull();
});

test('refuses a file of another version', () => {
  const bytes = encodeTelemetryCache(buildSegment(), SAMPLES);
  bytes[3] = 99;

  expect(decodeTelemetryCache(buildSegment(), bytes)).toBeNull();
});

test('refuses a file that was interrupted at any byte', () => {
  const bytes = encodeTelemetryCache(buildSegment(), SAMPLES);

  expect(
    [...bytes.keys()].filter((length) => decodeTelemetryCache(buildSegment(), bytes.subarray(0, length))),
  ).toEqual([]);
});
