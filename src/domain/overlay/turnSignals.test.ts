import { buildTrack } from '../../../test/builders/buildTelemetry';
import { getTurnSignalState } from './turnSignals';

const stalkTrack = buildTrack(10_000, (timeMs) => ({ blinkerL: timeMs >= 1_100 && timeMs < 5_000 }));
const lampTrack = buildTrack(10_000, (timeMs) => ({ blinkerL: timeMs < 2_000 && timeMs % 700 < 350 }));

test.each([
  [1_099, 'off'],
  [1_100, 'lit'],
  [1_499, 'lit'],
  [1_500, 'dark'],
  [1_899, 'dark'],
  [1_900, 'lit'],
  [5_000, 'off'],
])('a stalk signal from 1.1 s is at %i ms %s', (eventTimeMs, expectedState) => {
  expect(getTurnSignalState(stalkTrack, 'blinkerL', eventTimeMs)).toBe(expectedState);
});

test('a lamp signal keeps its own rhythm', () => {
  const litValues = lampTrack.map(
    ({ eventTimeMs }) => getTurnSignalState(lampTrack, 'blinkerL', eventTimeMs) === 'lit',
  );

  expect(litValues).toEqual(lampTrack.map(({ blinkerL }) => blinkerL));
});

test('a lamp signal counts as on between two flashes, and as off after the last', () => {
  expect([500, 1_900].map((timeMs) => getTurnSignalState(lampTrack, 'blinkerL', timeMs))).toEqual([
    'dark',
    'off',
  ]);
});

test('the other side stays off', () => {
  expect(getTurnSignalState(stalkTrack, 'blinkerR', 1_100)).toBe('off');
});

test('a signal is off in a gap of the telemetry', () => {
  const track = buildTrack(1_000, () => ({ blinkerL: true }));

  expect(getTurnSignalState(track, 'blinkerL', 1_600)).toBe('off');
});
