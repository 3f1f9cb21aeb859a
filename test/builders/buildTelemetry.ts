import type { TelemetrySample } from '../../src/domain/telemetry/telemetrySample';

export function buildSample(overrides: Partial<TelemetrySample> = {}): TelemetrySample {
  return {
    eventTimeMs: 0,
    speedKph: 50,
    isReversing: false,
    steeringDeg: 0,
    brake: false,
    accelPct: 0,
    gear: 'D',
    blinkerL: false,
    blinkerR: false,
    assistState: 'off',
    lat: 37.8,
    lon: -122.27,
    headingDeg: 0,
    ax: 0,
    ay: 0,
    az: 0,
    ...overrides,
  };
}

/** Returns a sample every 25 ms. `getFields` returns null for a time inside a gap. */
export function buildTrack(
  durationMs: number,
  getFields: (eventTimeMs: number) => Partial<TelemetrySample> | null = () => ({}),
) {
  const track: TelemetrySample[] = [];
  for (let eventTimeMs = 0; eventTimeMs < durationMs; eventTimeMs += 25) {
    const fields = getFields(eventTimeMs);
    if (fields) track.push(buildSample({ ...fields, eventTimeMs }));
  }
  return track;
}

/** A drive in which every value changes with every sample, with one hard braking a minute. */
export function getWindingDriveFields(eventTimeMs: number): Partial<TelemetrySample> {
  const seconds = eventTimeMs / 1000;
  const isBraking = seconds % 60 >= 40 && seconds % 60 < 42;
  return {
    speedKph: 50 + 20 * Math.sin(seconds / 7),
    steeringDeg: 40 * Math.cos(seconds / 11),
    accelPct: isBraking ? 0 : 15 + 10 * Math.sin(seconds),
    brake: isBraking,
    assistState: seconds % 120 < 30 ? 'selfDriving' : 'off',
    lat: 37.8 + seconds * 0.0001,
    lon: -122.27 + 0.001 * Math.sin(seconds / 11),
    headingDeg: (360 + 40 * Math.cos(seconds / 11)) % 360,
    ax: Math.sin(seconds / 3 + 1),
    ay: isBraking ? 5 : 0.5 * Math.cos(seconds / 5),
    az: 0.1 * Math.cos(seconds * 13),
  };
}
