import { findLastIndexAtOrBefore } from '../math/findLastIndexAtOrBefore';
import { findSampleAt, MAX_SAMPLE_AGE_MS, type TelemetryTrack } from '../telemetry/telemetrySample';
import type { TimeRange } from '../time/timeRange';

const FLASH_ON_MS = 400;
const FLASH_CYCLE_MS = 800;

/** A lamp signal is false for up to this long between two flashes. */
const MAX_LAMP_OFF_MS = 600;

export type TurnSignalSide = 'blinkerL' | 'blinkerR';

/** `dark` is the pause between two flashes of a signal that is switched on. */
export type TurnSignalState = 'off' | 'lit' | 'dark';

type SignalRuns = Record<TurnSignalSide, TimeRange[]>;

const runsByTrack = new WeakMap<TelemetryTrack, SignalRuns>();

/** Returns the times of the first and last sample of each run of true values. */
function findRuns(track: TelemetryTrack, side: TurnSignalSide): TimeRange[] {
  const runs: TimeRange[] = [];
  let currentRun: TimeRange | null = null;
  for (const sample of track) {
    const { eventTimeMs } = sample;
    if (!sample[side]) currentRun = null;
    else if (currentRun && eventTimeMs - currentRun.endMs <= MAX_SAMPLE_AGE_MS)
      currentRun.endMs = eventTimeMs;
    else {
      currentRun = { startMs: eventTimeMs, endMs: eventTimeMs };
      runs.push(currentRun);
    }
  }
  return runs;
}

/**
 * The recorded value follows either the stalk (true throughout) or the lamp (true for each flash).
 * The flash cycle starts at each rising edge, so a stalk signal flashes and a lamp signal is kept.
 */
export function getTurnSignalState(
  track: TelemetryTrack,
  side: TurnSignalSide,
  eventTimeMs: number,
): TurnSignalState {
  const sample = findSampleAt(track, eventTimeMs);
  if (!sample) return 'off';
  let runs = runsByTrack.get(track);
  if (!runs) {
    runs = { blinkerL: findRuns(track, 'blinkerL'), blinkerR: findRuns(track, 'blinkerR') };
    runsByTrack.set(track, runs);
  }
  const runIndex = findLastIndexAtOrBefore(runs[side], eventTimeMs, ({ startMs }) => startMs);
  const run = runs[side][runIndex];
  if (!run) return 'off';
  if (sample[side]) return (eventTimeMs - run.startMs) % FLASH_CYCLE_MS < FLASH_ON_MS ? 'lit' : 'dark';
  const nextRun = runs[side][runIndex + 1];
  return nextRun && nextRun.startMs - run.endMs <= MAX_LAMP_OFF_MS ? 'dark' : 'off';
}
