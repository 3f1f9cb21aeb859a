import { buildTrack } from '../../../test/builders/buildTelemetry';
import type { TelemetrySample } from '../telemetry/telemetrySample';
import { analyzeDrive } from './analyzeDrive';

type Phase = [startMs: number, endMs: number, fields: Partial<TelemetrySample> | null];

/** Analyzes 10 s of driving. Each phase sets fields during its range, or is a gap. */
function findMarkers(...phases: Phase[]) {
  const track = buildTrack(10_000, (timeMs) => {
    const activeFields = phases
      .filter(([startMs, endMs]) => timeMs >= startMs && timeMs < endMs)
      .map((phase) => phase[2]);
    return activeFields.includes(null) ? null : Object.assign({}, ...activeFields);
  });
  return analyzeDrive(track)!.hardBrakingMarkers;
}

const HARD = { ay: 5 };
const BRAKE = { brake: true };
const ACCELERATOR = { accelPct: 0.8 };

describe('markers', () => {
  test('describe the braking', () => {
    expect(
      findMarkers([1000, 2000, HARD], [1500, 1525, { ay: 9.81 }], [2000, 9000, { speedKph: 30 }]),
    ).toEqual([
      {
        startMs: 1000,
        endMs: 2000,
        peakDecelerationG: 1,
        startSpeedKph: 50,
        endSpeedKph: 30,
        reactionTimeMs: null,
      },
    ]);
  });

  test.each<[string, Phase, number]>([
    ['4 m/s² for 300 ms', [1000, 1300, { ay: 4 }], 1],
    ['3.99 m/s²', [1000, 2000, { ay: 3.99 }], 0],
    ['275 ms', [1000, 1275, HARD], 0],
    ['hard cornering', [1000, 2000, { ax: 6 }], 0],
    ['hard acceleration', [1000, 2000, { ay: -6 }], 0],
    ['hard braking in reverse', [1000, 2000, { ay: -5, isReversing: true }], 1],
    ['hard acceleration in reverse', [1000, 2000, { ay: 5, isReversing: true }], 0],
    ['braking until the last sample', [9000, 10_000, HARD], 1],
  ])('%s gives the expected count', (_, phase, markerCount) => {
    expect(findMarkers(phase)).toHaveLength(markerCount);
  });

  test('less than 1 s apart are one', () => {
    expect(findMarkers([1000, 2000, HARD], [2975, 4000, HARD])).toMatchObject([
      { startMs: 1000, endMs: 4000 },
    ]);
  });

  test('1 s apart are two', () => {
    expect(findMarkers([1000, 2000, HARD], [3000, 4000, HARD])).toHaveLength(2);
  });

  test('do not count the time of a gap', () => {
    expect(findMarkers([1000, 3200, HARD], [1200, 3000, null])).toEqual([]);
  });
});

describe('the reaction time', () => {
  const getReactionTimeMs = (...phases: Phase[]) =>
    findMarkers([5200, 6000, HARD], ...phases)[0].reactionTimeMs;

  test('runs from the last accelerator release to the brake press', () => {
    expect(getReactionTimeMs([0, 3000, ACCELERATOR], [3500, 4100, ACCELERATOR], [5000, 6000, BRAKE])).toBe(
      900,
    );
  });

  test('ends at a press that follows the start of the deceleration', () => {
    expect(getReactionTimeMs([0, 5000, ACCELERATOR], [5400, 6000, BRAKE])).toBe(400);
  });

  test.each([
    [2000, 3000],
    [1975, null],
  ])('with a release at %i ms is %s', (releaseMs, expectedMs) => {
    expect(getReactionTimeMs([0, releaseMs, ACCELERATOR], [5000, 6000, BRAKE])).toBe(expectedMs);
  });

  test.each<[string, Phase[]]>([
    [
      'the brake is pressed only before and after the marker',
      [
        [4500, 4800, BRAKE],
        [6000, 7000, BRAKE],
      ],
    ],
    [
      'both pedals are down',
      [
        [4000, 5500, ACCELERATOR],
        [5000, 6000, BRAKE],
      ],
    ],
    [
      'an assist drove until the press',
      [
        [0, 5000, { assistState: 'autosteer' }],
        [5000, 6000, BRAKE],
      ],
    ],
    [
      'the release lies before a gap',
      [
        [4200, 4900, null],
        [5000, 6000, BRAKE],
      ],
    ],
  ])('is absent if %s', (_, phases) => {
    expect(getReactionTimeMs([0, 4000, ACCELERATOR], ...phases)).toBeNull();
  });
});
