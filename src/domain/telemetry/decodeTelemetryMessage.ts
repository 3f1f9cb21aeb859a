import type { PbfReader } from 'pbf';
import type { AssistState, Gear, TelemetrySample } from './telemetrySample';

const GEARS: readonly Gear[] = ['P', 'D', 'R', 'N'];
const ASSIST_STATES: readonly AssistState[] = ['off', 'selfDriving', 'autosteer', 'cruiseControl'];

// Other projects measured the next five conventions; none is confirmed with bytes that a car wrote.
const REVERSE_SPEED_SIGN = -1;
const PERCENT_PER_ACCELERATOR_UNIT = 1;
const RIGHT_STEERING_SIGN = 1;
const RIGHT_TURN_X_SIGN = 1;
const BRAKING_Y_SIGN = 1;

const KPH_PER_METER_PER_SECOND = 3.6;

// A value beyond these limits comes from corrupt bytes. A collision stays below the acceleration limit.
const MAX_SPEED_KPH = 500;
const MAX_STEERING_DEG = 1080;
const MAX_ACCELERATION = 2000;

const WIRE_VARINT = 0;
const WIRE_DOUBLE = 1;
const WIRE_FLOAT = 5;

/** The wire type of each field number of the published schema. */
const WIRE_TYPES = [
  undefined,
  ...Array<number>(3).fill(WIRE_VARINT),
  ...Array<number>(3).fill(WIRE_FLOAT),
  ...Array<number>(4).fill(WIRE_VARINT),
  ...Array<number>(6).fill(WIRE_DOUBLE),
];
const DEFAULT_VALUES = WIRE_TYPES.map(() => 0);

type FieldValues = [
  unused: number,
  schemaVersion: number,
  gear: number,
  frameCounter: number,
  speedMps: number,
  accelerator: number,
  steeringDeg: number,
  blinkerL: number,
  blinkerR: number,
  brake: number,
  assistState: number,
  lat: number,
  lon: number,
  headingDeg: number,
  x: number,
  y: number,
  z: number,
];

/** Returns the values by field number, or null if the message is malformed. Unknown fields are skipped. */
function readFieldValues(reader: PbfReader, endOffset: number): FieldValues | null {
  const values = DEFAULT_VALUES.slice();
  try {
    for (let field = reader.nextField(endOffset); field > 0; field = reader.nextField(endOffset)) {
      const wireType = reader.type;
      if (wireType !== WIRE_TYPES[field]) continue;
      if (wireType === WIRE_DOUBLE) values[field] = reader.readDouble();
      else values[field] = wireType === WIRE_FLOAT ? reader.readFloat() : reader.readVarint();
    }
  } catch {
    return null;
  }
  return reader.pos === endOffset ? (values as FieldValues) : null;
}

export function decodeFrameCounter(reader: PbfReader, endOffset: number): number | null {
  return readFieldValues(reader, endOffset)?.[3] ?? null;
}

/** Decodes the protobuf message from `reader.pos` to `endOffset`. Returns null if it is corrupt. */
export function decodeTelemetryMessage(
  reader: PbfReader,
  endOffset: number,
  eventTimeMs: number,
): TelemetrySample | null {
  const values = readFieldValues(reader, endOffset);
  if (!values) return null;
  // Indexing is several times faster than destructuring on an engine without a JIT.
  const speedMps = values[4];
  const accelPct = values[5] * PERCENT_PER_ACCELERATOR_UNIT;
  const lat = values[11];
  const lon = values[12];
  const hasPosition = (lat !== 0 || lon !== 0) && lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
  const sample: TelemetrySample = {
    eventTimeMs,
    speedKph: (speedMps < 0 ? -speedMps : speedMps) * KPH_PER_METER_PER_SECOND,
    isReversing: speedMps * REVERSE_SPEED_SIGN > 0,
    steeringDeg: values[6] * RIGHT_STEERING_SIGN,
    brake: values[9] !== 0,
    accelPct: accelPct > 100 ? 100 : accelPct > 0 ? accelPct : 0,
    gear: GEARS[values[2]] ?? 'P',
    blinkerL: values[7] !== 0,
    blinkerR: values[8] !== 0,
    assistState: ASSIST_STATES[values[10]] ?? 'off',
    lat: hasPosition ? lat : null,
    lon: hasPosition ? lon : null,
    // A car without a position fix can have no heading either, which gives NaN.
    headingDeg: ((values[13] % 360) + 360) % 360 || 0,
    ax: values[14] * RIGHT_TURN_X_SIGN,
    ay: values[15] * BRAKING_Y_SIGN,
    az: values[16],
  };
  return isPlausible(sample) ? sample : null;
}

/** Every comparison is false for NaN. */
function isPlausible({ speedKph, steeringDeg, ax, ay, az }: TelemetrySample): boolean {
  return (
    speedKph <= MAX_SPEED_KPH &&
    steeringDeg <= MAX_STEERING_DEG &&
    steeringDeg >= -MAX_STEERING_DEG &&
    ax * ax + ay * ay + az * az <= MAX_ACCELERATION * MAX_ACCELERATION
  );
}
