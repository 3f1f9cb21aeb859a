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
