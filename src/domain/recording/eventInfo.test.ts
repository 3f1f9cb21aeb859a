import * as fc from 'fast-check';
import { eventInfoSchema, parseEventJson } from './eventInfo';

const FIELDS = {
  timestamp: '2026-11-15T09:00:30',
  city: 'San José',
  street: 'Main St',
  est_lat: '37.3382',
  est_lon: '-121.886',
  reason: 'sentry_aware_accel_0.53',
  camera: '5',
};
const EXPECTED_INFO = {
  triggerLocalTime: '2026-11-15T09:00:30',
  city: 'San José',
  street: 'Main St',
  lat: 37.3382,
  lon: -121.886,
  reason: 'sentry_aware_accel_0.53',
  camera: 'leftRepeater',
};

const parseText = (text: string) => parseEventJson(new TextEncoder().encode(text));
const parseFields = (overrides: object) => parseText(JSON.stringify({ ...FIELDS, ...overrides }));

test('reads the file as the car writes it', () => {
  expect(parseFields({})).toEqual(EXPECTED_INFO);
});

test('reads a file that was rewritten with a byte order mark, CRLF and numbers', () => {
  const text = JSON.stringify({ ...FIELDS, est_lat: 37.3382, est_lon: -121.886, camera: 5 }, null, 2);

  expect(parseText(`\uFEFF${text.replaceAll('\n', '\r\n')}`)).toEqual(EXPECTED_INFO);
});

test.each([
  [{ timestamp: '' }, { triggerLocalTime: null }],
  [{ timestamp: '2026-13-01T09:00:30' }, { triggerLocalTime: null }],
  [{ timestamp: '2026-11-15 09:00:30.250Z' }, {}],
  [{ city: '  ' }, { city: null }],
  [{ city: 'San\u00a0José\n\0' }, {}],
  [{ street: undefined }, { street: null }],
  [{ reason: { code: 1 } }, { reason: null }],
  [{ est_lat: '37,3382' }, {}],
  [{ est_lat: '' }, { lat: null, lon: null }],
  [{ est_lat: '91' }, { lat: null, lon: null }],
  [
    { est_lat: '0', est_lon: '0' },
    { lat: null, lon: null },
  ],
  [{ est_lon: '0' }, { lon: 0 }],
  [{ camera: '' }, { camera: null }],
  [{ camera: '8' }, { camera: null }],
])('keeps the other fields beside %j', (overrides, expectedChanges) => {
  expect(parseFields(overrides)).toEqual({ ...EXPECTED_INFO, ...expectedChanges });
});

test('maps every camera number', () => {
  const cameras = [0, 1, 2, 3, 4, 5, 6, 7].map((camera) => parseFields({ camera })?.camera);

  expect(cameras).toEqual([
    'front',
    'front',
    'front',
    'leftPillar',
    'rightPillar',
    'leftRepeater',
    'rightRepeater',
    'back',
  ]);
});

test.each(['', '{"timestamp":"2026-02-01T11:0', '[]', 'null'])('counts the text %j as missing', (text) => {
  expect(parseText(text)).toBeNull();
});

test('gives a storable result for any field values', () => {
  const fields = fc.dictionary(
    fc.constantFrom(...Object.keys(FIELDS)),
    fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })),
  );
  fc.assert(
    fc.property(fields, (overrides) => eventInfoSchema.safeParse(parseFields(overrides)).success),
    { seed: 1, numRuns: 1000 },
  );
});

test('gives no result or a storable one for a file with corrupted bytes', () => {
  const bytes = new TextEncoder().encode(JSON.stringify(FIELDS));
  fc.assert(
    fc.property(
      fc.nat(bytes.length - 1),
      fc.nat(255),
      (offset, byte) =>
        eventInfoSchema.nullable().safeParse(parseEventJson(bytes.with(offset, byte))).success,
    ),
    { seed: 1, numRuns: 1000 },
  );
});
