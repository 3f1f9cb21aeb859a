import * as fc from 'fast-check';
import { buildSample } from '../../../test/builders/buildTelemetry';
import { buildNalUnit } from '../../../test/builders/clip/encodeH264';
import { buildTelemetryNalUnit, encodeTelemetryMessage } from '../../../test/builders/clip/encodeTelemetry';
import { parseFrameCounterSei, parseTelemetrySei } from './parseSei';
import type { TelemetrySample } from './telemetrySample';

const parseNalUnit = (nalUnit: number[]) => parseTelemetrySei(Uint8Array.from(nalUnit.slice(1)), 7);
const parseMessage = (message: number[]) => parseNalUnit(buildTelemetryNalUnit(message));
const parseFields = (fields: Partial<TelemetrySample>) =>
  parseMessage(encodeTelemetryMessage(buildSample(fields)));

test('decodes literal bytes in the layout of the published schema', () => {
  const hexFields = [
    '05 57 42424269', // User data, size, marker
    '0801 1002 18b960', // Version 1, reverse gear, frame counter
    '25 000020c0', // -2.5 m/s
    '2d 0000003f', // Accelerator 0.5
    '35 0000b4c2', // Steering -90°
    '3801 4801 5001', // Left signal, brake, self-driving
    '59 0000030000 03 00c04240', // Latitude 37.5, with emulation prevention bytes
    '61 0000030000 03 00905ec0', // Longitude -122.25
    '69 0000030000 03 008056c0', // Heading -90°
    '71 0000030000 030000f03f', // x 1
    '79 0000030000 0300001440', // y 5
    '80',
  ];

  expect(parseTelemetrySei(Buffer.from(hexFields.join('').replaceAll(' ', ''), 'hex'), 7)).toEqual({
    eventTimeMs: 7,
    speedKph: 9,
    isReversing: true,
    steeringDeg: -90,
    brake: true,
    accelPct: 0.5,
    gear: 'R',
    blinkerL: true,
    blinkerR: false,
    assistState: 'selfDriving',
    lat: 37.5,
    lon: -122.25,
    headingDeg: 270,
    ax: 1,
    ay: 5,
    az: 0,
  });
});

test('reads a frame counter above 32 bits', () => {
  const nalUnit = buildTelemetryNalUnit(encodeTelemetryMessage(buildSample(), 5_000_000_000));

  expect(parseFrameCounterSei(Uint8Array.from(nalUnit.slice(1)))).toBe(5_000_000_000);
});

test('gives omitted fields their zero values', () => {
  expect(parseMessage([0x08, 0x01])).toEqual(
    buildSample({ eventTimeMs: 7, speedKph: 0, gear: 'P', lat: null, lon: null }),
  );
});

test.each([
  [0, 'P'],
  [1, 'D'],
  [2, 'R'],
  [3, 'N'],
])('gear %i is %s', (value, gear) => {
  expect(parseMessage([0x10, value])?.gear).toBe(gear);
});

test.each([
  [1, 'selfDriving'],
  [2, 'autosteer'],
  [3, 'cruiseControl'],
  [9, 'off'],
])('assist state %i is %s', (value, assistState) => {
  expect(parseMessage([0x50, value])?.assistState).toBe(assistState);
});

test.each([
  [-10, 350],
  [360, 0],
  [725, 5],
  [-1e-20, 0],
  [Infinity, 0],
])('a heading of %d° becomes %d°', (headingDeg, expectedDeg) => {
  expect(parseFields({ headingDeg })?.headingDeg).toBe(expectedDeg);
});

test('keeps a position on the equator, but none outside the globe', () => {
  expect(parseFields({ lat: 0, lon: 32 })).toMatchObject({ lat: 0, lon: 32 });
  expect(parseFields({ lat: 91, lon: 32 })).toMatchObject({ lat: null, lon: null });
});

test.each([1, 3, 12])('accepts a marker with %i repeated bytes', (count) => {
  expect(parseNalUnit(buildTelemetryNalUnit([0x48, 1], [...Array(count).fill(0x42), 0x69]))?.brake).toBe(
    true,
  );
});

test('ignores user data without the marker', () => {
  expect(parseNalUnit(buildTelemetryNalUnit([0x48, 1], [0x69]))).toBeNull();
});

test('skips unknown fields, also in a payload of more than 255 bytes', () => {
  const unknownFields = [0xa0, 0x01, 0x05, 0xaa, 0x01, 0x80, 0x02, ...Array(256).fill(0x10)];

  expect(parseMessage([...unknownFields, 0x48, 1])).toMatchObject({ brake: true, gear: 'P' });
});

test('skips a known field that has another wire type', () => {
  expect(parseMessage([0x20, 0x05, 0x48, 1])).toMatchObject({ speedKph: 0, brake: true });
});

test('finds the telemetry after another message of the same unit', () => {
  const payload = [0x01, 2, 0xaa, 0xbb, 0x05, 4, 0x42, 0x69, 0x48, 1, 0x80];

  expect(parseNalUnit(buildNalUnit(0x06, payload))?.brake).toBe(true);
});

test('does not complete a truncated field with the bytes of an earlier unit', () => {
  const message = encodeTelemetryMessage(buildSample({ az: 1.5 }));
  parseMessage(message);

  expect(parseMessage(message.slice(0, -3))).toBeNull();
});

test.each([{ speedKph: 1e9 }, { ay: Infinity }, { steeringDeg: -5000 }])(
  'discards the corrupt value %o',
  (fields) => {
    expect(parseFields(fields)).toBeNull();
  },
);

test('returns null or finite values for any bytes after the marker', () => {
  const tag = fc.constantFrom(0x10, 0x25, 0x2d, 0x35, 0x50, 0x59, 0x61, 0x69, 0x71, 0x79, 0xaa);
  const field = fc.tuple(
    tag,
    fc.oneof(...[1, 4, 8].map((length) => fc.uint8Array({ minLength: length, maxLength: length }))),
  );
  fc.assert(
    fc.property(fc.array(field, { maxLength: 3 }), (fields) => {
      const sample = parseMessage(fields.flatMap(([fieldTag, bytes]) => [fieldTag, ...bytes]));

      expect(
        Object.values(sample ?? {}).filter((value) => typeof value === 'number' && !Number.isFinite(value)),
      ).toEqual([]);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
