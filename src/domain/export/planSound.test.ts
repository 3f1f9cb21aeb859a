import { buildPart, setSpeed } from '../../../test/builders/buildExportPart';
import { buildPlayableClip, buildTimeline } from '../../../test/builders/buildTimeline';
import { setTrimRange } from '../edit/projectTimes';
import { planSound } from './planSound';

function buildVideoPart(trimRange = { startMs: 0, endMs: 60_000 }) {
  const timeline = buildTimeline({ cameras: ['front'] });
  timeline.segments[0].clips.front = buildPlayableClip({ hasAudio: true, firstFrameTimeMs: 40 });
  const part = buildPart({ timeline });
  return { ...part, project: setTrimRange(part.project, timeline, trimRange) };
}

test('has nothing to say about silent footage, even with a hyperlapse', () => {
  expect(planSound([setSpeed(buildPart(), 0, 1000, 8)])).toEqual({ status: 'none' });
});

test('copies sound from the start of the trim', () => {
  expect(planSound([buildVideoPart({ startMs: 2000, endMs: 5000 })])).toMatchObject({
    status: 'copied',
    startTimeMs: 2040,
  });
});

test('omits sound if the speed changes inside the trim, but not outside it', () => {
  const part = buildVideoPart({ startMs: 2000, endMs: 5000 });

  expect(planSound([setSpeed(part, 0, 2001, 2)])).toEqual({ status: 'omitted', reason: 'speedChange' });
  expect(planSound([setSpeed(part, 0, 2000, 2)])).toMatchObject({ status: 'copied' });
});

test('omits sound if another clip follows', () => {
  expect(planSound([buildVideoPart(), buildPart()])).toEqual({ status: 'omitted', reason: 'severalClips' });
});
