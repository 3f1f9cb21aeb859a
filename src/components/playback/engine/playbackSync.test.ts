import * as fc from 'fast-check';
import { buildTimeline } from '../../../../test/builders/buildTimeline';
import { SimulatedPlayback } from '../../../../test/support/simulatedPlayback';
import { CAMERAS } from '../../../domain/recording/camera';
import type { EventTimeline } from '../../../domain/recording/eventTimeline';

async function startPlaying(timeline: EventTimeline, eventTimeMs = 0) {
  const simulation = new SimulatedPlayback({ timeline, eventTimeMs });
  simulation.controller.play();
  await simulation.run(2_000);
  return simulation;
}

test('crosses a segment boundary without holding the clock or losing a picture', async () => {
  const simulation = await startPlaying(buildTimeline({ segmentDurationsMs: [60_000, 60_000] }), 55_000);
  const statuses = new Set<string | undefined>();

  await simulation.run(6_000, () => {
    statuses.add(simulation.snapshot.state.status);
    for (const camera of CAMERAS) statuses.add(simulation.snapshot.cameraStates[camera]?.status);
  });

  expect([...statuses]).toEqual(['ready', 'live']);
  expect(simulation.players.map((player) => player.media.uri)).toEqual(
    CAMERAS.map((camera) => `1-${camera}.mp4`),
  );
  expect(simulation.getSpreadMs()).toBeLessThan(28);
});

test('shows the first frame of a late clip until its start', async () => {
  const timeline = buildTimeline();
  Object.assign(timeline.segments[0]!.clips.back!, { startMs: 700, durationMs: 59_300 });
  const simulation = new SimulatedPlayback({ timeline });
  await simulation.run(1_000);
  simulation.controller.play();

  await simulation.run(600);
  expect(simulation.getVisiblePlayer('back')).toMatchObject({ clipTimeMs: 0, isPlaying: false });

  await simulation.run(2_000);
  expect(simulation.getVisiblePlayer('back')).toMatchObject({ isPlaying: true, seekCount: 0 });
  expect(simulation.getSpreadMs()).toBeLessThan(28);
});

test('shows no video after a truncated primary clip and plays the next segment', async () => {
  const timeline = buildTimeline({ segmentDurationsMs: [10_000, 10_000] });
  Object.assign(timeline.segments[0]!.clips.front!, { durationMs: 4_000 });
  const simulation = await startPlaying(timeline);

  await simulation.run(4_000);
  expect(simulation.snapshot.cameraStates.front?.status).toBe('noVideo');

  await simulation.run(6_000);
  expect(simulation.getVisiblePlayer('front')?.media.uri).toBe('1-front.mp4');
});

test('holds the clock in a segment that is not probed', async () => {
  const timeline = buildTimeline({ segmentDurationsMs: [3_000, 60_000] });
  for (const clip of Object.values(timeline.segments[1]!.clips)) Object.assign(clip, { status: 'unprobed' });
  const simulation = await startPlaying(timeline);

  await simulation.run(5_000);
  expect(simulation.snapshot.state).toMatchObject({ status: 'loading', isPlaying: true });
  expect(simulation.snapshot.eventTimeMs).toBeLessThan(3_050);

  simulation.controller.setTimeline(buildTimeline({ segmentDurationsMs: [3_000, 60_000] }));
  await simulation.run(2_000);
  expect(simulation.snapshot.eventTimeMs).toBeGreaterThan(4_000);
});

test('seeks only the stalled player', async () => {
  const simulation = await startPlaying(buildTimeline());
  await simulation.run(1_000);

  simulation.getVisiblePlayer('back')!.stall(300);
  await simulation.run(1_300);

  expect(simulation.getSpreadMs()).toBeLessThan(50);
  expect(
    simulation.players.filter((player) => player.seekCount > 0).map((player) => player.media.uri),
  ).toEqual(['0-back.mp4']);
});

test('does not take a blocked JavaScript thread for drift', async () => {
  const simulation = await startPlaying(buildTimeline());

  simulation.blockJavaScript(800);
  await simulation.run(2_000);

  expect(simulation.players.map((player) => player.seekCount)).toEqual([0, 0, 0, 0, 0, 0]);
  expect(simulation.getSpreadMs()).toBeLessThan(28);
});

test('pauses every camera while the primary one buffers', async () => {
  const simulation = await startPlaying(buildTimeline());
  const { listener } = simulation.getVisiblePlayer('front')!;

  listener.onReadyChange(false);
  await simulation.run(3_000);
  expect(simulation.players.filter((player) => player.isPlaying)).toEqual([]);

  listener.onReadyChange(true);
  await simulation.run(1_000);
  expect(simulation.players.filter((player) => player.isPlaying)).toHaveLength(6);
  expect(simulation.getSpreadMs()).toBeLessThan(50);
});

test('joins a camera that is attached during playback without holding the clock', async () => {
  const timeline = buildTimeline();
  const simulation = await startPlaying({ ...timeline, cameras: ['front'] });
  const statuses = new Set<string>();

  simulation.controller.attachCamera('back', false);
  await simulation.run(2_000, () => statuses.add(simulation.snapshot.state.status));

  expect([...statuses]).toEqual(['ready']);
  expect(Math.abs(simulation.getPictureTimeMs('back')! - simulation.getPictureTimeMs('front')!)).toBeLessThan(
    28,
  );
});

test('never changes the rate of a single video, and plays its sound', async () => {
  const timeline = buildTimeline({ cameras: ['front'] });
  Object.assign(timeline.segments[0]!.clips.front!, { hasAudio: true });
  const simulation = await startPlaying(timeline);
  const rates = new Set<number>();

  await simulation.run(30_000, () => rates.add(simulation.players[0]!.rate));

  expect([...rates]).toEqual([1]);
  expect(simulation.players[0]).toMatchObject({ hasAudio: true, seekCount: 0 });
});

test('ends an event whose file is shorter than its probed duration', async () => {
  const simulation = await startPlaying(buildTimeline({ cameras: ['front'], segmentDurationsMs: [4_000] }));

  simulation.players[0]!.stall(Infinity);
  simulation.players[0]!.listener.onEnded();
  await simulation.run(3_000);

  expect(simulation.endCount).toBe(1);
});

test('is in sync with six players three seconds after any sequence of commands', async () => {
  const timeline = buildTimeline({ segmentDurationsMs: [20_000, 20_000, 20_000, 600_000] });
  const command = fc.record({
    name: fc.constantFrom('seek', 'scrub', 'endScrub', 'togglePlaying', 'stepFrames', 'setRate', 'setActive'),
    eventTimeMs: fc.integer({ min: 0, max: 70_000 }),
    rate: fc.constantFrom(0.25, 1, 8, 32),
    delayMs: fc.integer({ min: 0, max: 700 }),
  });
  const property = fc.asyncProperty(
    fc.array(command),
    fc.nat(),
    fc.boolean(),
    async (commands, seed, isSeekReported) => {
      const simulation = new SimulatedPlayback({ timeline, seed, profile: { isSeekReported } });
      const { controller } = simulation;
      for (const { name, eventTimeMs, rate, delayMs } of commands) {
        if (name === 'setActive') controller.setActive(rate > 1);
        else if (name === 'setRate' || name === 'stepFrames') controller[name](rate);
        else controller[name](eventTimeMs);
        await simulation.run(delayMs);
      }
      controller.endScrub();
      controller.setRate(1);
      controller.setActive(true);
      controller.play();
      await simulation.run(3_000);

      for (const camera of CAMERAS) {
        expect(Math.abs(simulation.getPictureTimeMs(camera)! - simulation.snapshot.eventTimeMs)).toBeLessThan(
          50,
        );
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 150 });
});
