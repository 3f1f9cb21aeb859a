import { buildTrack } from '../../../test/builders/buildTelemetry';
import { getGForceTrail } from './gForceMeter';

const TRACK = buildTrack(10_000, (timeMs) => (timeMs > 5000 && timeMs < 6000 ? null : {}));
const getTrailTimes = (eventTimeMs: number) =>
  getGForceTrail(TRACK, eventTimeMs).map((sample) => sample.eventTimeMs);

test('the trail covers the last 2 s with few points', () => {
  const timesMs = getTrailTimes(4010);

  expect([timesMs.length, timesMs[0], timesMs.at(-1)]).toEqual([17, 4000, 2100]);
});

test('the trail does not reach across a gap', () => {
  expect(getTrailTimes(6300)).toEqual([6300, 6225, 6100]);
});

test('there is no trail inside a gap', () => {
  expect(getTrailTimes(5600)).toEqual([]);
});
