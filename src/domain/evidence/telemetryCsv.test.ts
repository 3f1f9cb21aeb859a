import Papa from 'papaparse';
import { buildSample, buildTrack } from '../../../test/builders/buildTelemetry';
import { buildTimeline } from '../../../test/builders/buildTimeline';
import { generateTelemetryCsv, type TelemetryTable } from './telemetryCsv';

function createCsv(overrides: Partial<TelemetryTable> = {}) {
  const table = {
    timeline: buildTimeline(),
    range: { startMs: 1000, endMs: 60_000 },
    track: [buildSample({ eventTimeMs: 1250, speedKph: 80.4672, steeringDeg: -12.5, lat: null, lon: null })],
    annotations: [],
    ...overrides,
  };
  return [...generateTelemetryCsv(table)].join('');
}

const parseRows = (csv: string) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
const createAnnotation = (name: string) => ({ id: name, name, color: '#FFFFFF', startMs: 0, endMs: 2000 });

test('writes values under headers with units', () => {
  expect(parseRows(createCsv())[0]).toMatchObject({
    'Time (car clock)': '2026-11-15T09:00:01.250',
    'Elapsed (s)': '0.25',
    'Speed (km/h)': '80.47',
    'Speed (mph)': '50',
    'Steering wheel (deg right)': '-12.5',
    'Latitude (deg)': '',
    Timing: 'recorded',
  });
});

test('writes one row for each sample of a long track', () => {
  expect(parseRows(createCsv({ track: buildTrack(30_000) }))).toHaveLength(1200);
});

test('marks the samples of a repaired clip as estimated', () => {
  const timeline = buildTimeline();
  timeline.segments[0].clips.front.repairedFrom = { rootId: 'container', filePath: 'damaged.mp4' };

  expect(parseRows(createCsv({ timeline }))[0].Timing).toBe('estimated');
});

test.each([
  ['=1+1', "'=1+1"],
  ['+1 car', "'+1 car"],
  ['-2\n=3', "'-2\n=3"],
  ['@driver', "'@driver"],
  ['red;=1+1', "red;'=1+1"],
  ['Van, "white" 🚐', 'Van, "white" 🚐'],
])('keeps the annotation %j as text', (name, expectedCell) => {
  expect(parseRows(createCsv({ annotations: [createAnnotation(name)] }))[0].Annotations).toBe(expectedCell);
});
