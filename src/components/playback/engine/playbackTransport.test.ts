import { buildTimeline } from '../../../../test/builders/buildTimeline';
import { SimulatedPlayback } from '../../../../test/support/simulatedPlayback';

const timeline = buildTimeline({ segmentDurationsMs: [60_000, 60_000] });

async function startPlaying(options: Partial<ConstructorParameters<typeof SimulatedPlayback>[0]> = {}) {
  const simulation = new SimulatedPlayback({ timeline, ...options });
  simulation.controller.play();
  await simulation.run(2_000);
  return simulation;
}

async function measureAdvanceMs(simulation: SimulatedPlayback, durationMs: number) {
  const startMs = simulation.snapshot.eventTimeMs;
  await simulation.run(durationMs);
  return simulation.snapshot.eventTimeMs - startMs;
}

test('holds the clock until every player is loaded', async () => {
  const simulation = new SimulatedPlayback({ timeline, profile: { loadLatencyMs: [400, 1_200] } });
  simulation.controller.play();

  await simulation.run(400);

  expect(simulation.snapshot).toMatchObject({
    eventTimeMs: 0,
    state: { status: 'loading', isPlaying: true },
  });
  expect(simulation.players.filter((player) => player.isPlaying)).toEqual([]);
});

test('shows the same instant in every camera after a pause', async () => {
  const simulation = await startPlaying();

  simulation.controller.pause();
  await simulation.run(500);

  expect(simulation.getSpreadMs()).toBe(0);
  expect(simulation.getPictureTimeMs('back')).toBe(simulation.snapshot.eventTimeMs);
});

test('stops requesting ticks while paused', async () => {
  const simulation = new SimulatedPlayback({ timeline });
  await simulation.run(2_000);
  const { tickCount } = simulation;

  await simulation.run(2_000);

  expect(simulation.tickCount).toBe(tickCount);
});

test('seeks into another segment and keeps playing', async () => {
  const simulation = await startPlaying();

  simulation.controller.seek(90_000);
  await simulation.run(2_400);

  expect(simulation.getVisiblePlayer('back')).toMatchObject({
    media: { uri: '1-back.mp4' },
    isPlaying: true,
  });
  expect(simulation.getSpreadMs()).toBeLessThan(50);
  expect(simulation.players).toHaveLength(6);
});

test('replaces the pictures after a paused seek into another segment', async () => {
  const simulation = new SimulatedPlayback({ timeline });
  await simulation.run(1_000);

  simulation.controller.seek(90_000);
  await simulation.run(100);
  expect(simulation.getPictureTimeMs('back')).toBe(0);

  await simulation.run(1_000);
  expect(timeline.cameras.map((camera) => simulation.getPictureTimeMs(camera))).toEqual(
    Array(6).fill(90_000),
  );
  expect(simulation.players).toHaveLength(6);
});

test.each([0.25, 0.5, 2, 8, 16])('advances and stays in sync at rate %d', async (rate) => {
  const simulation = await startPlaying();
  simulation.controller.setRate(rate);
  await simulation.run(1_008);

  const advanceMs = await measureAdvanceMs(simulation, 2_000);

  expect(advanceMs / 2_000 / rate).toBeCloseTo(1, 1);
  expect(simulation.getSpreadMs()).toBeLessThan(50 * Math.max(rate, 1));
});

test('shows a 32x range by seeks and plays again after it', async () => {
  const rateRanges = [{ startMs: 3_000, endMs: 99_000, rate: 32 }];
  const simulation = await startPlaying({ program: { rateRanges } });
  await simulation.run(2_000);

  expect(await measureAdvanceMs(simulation, 496)).toBe(15_872);
  expect(simulation.getVisiblePlayer('front')?.isPlaying).toBe(false);
  expect(simulation.getPictureTimeMs('front')).toBeGreaterThan(simulation.snapshot.eventTimeMs - 5_000);

  await simulation.run(4_000);
  expect(simulation.getVisiblePlayer('front')).toMatchObject({ isPlaying: true, isScrubbing: false });
  expect(simulation.getSpreadMs()).toBeLessThan(50);
});

test('limits the seeks of a drag and ends it with an exact seek', async () => {
  const simulation = new SimulatedPlayback({ timeline });
  await simulation.run(1_000);
  let eventTimeMs = 0;

  await simulation.run(1_008, () => simulation.controller.scrub((eventTimeMs += 100)));
  const player = simulation.getVisiblePlayer('front')!;
  expect(player.isScrubbing).toBe(true);
  expect(player.seekCount).toBeLessThanOrEqual(9);

  simulation.controller.endScrub();
  await simulation.run(500);
  expect(player).toMatchObject({ isScrubbing: false, clipTimeMs: 6_300, isPlaying: false });
});

test('resumes after a drag that began while playing', async () => {
  const simulation = await startPlaying();
  simulation.controller.scrub(70_000);
  await simulation.run(1_000);
  expect(simulation.snapshot.eventTimeMs).toBe(70_000);

  simulation.controller.endScrub();
  await simulation.run(2_000);

  expect(simulation.snapshot.eventTimeMs).toBeGreaterThan(71_000);
});

test('pauses on a frame step', async () => {
  const simulation = await startPlaying();
  simulation.controller.seek(1_000);

  simulation.controller.stepFrames(1);
  await simulation.run(500);

  expect(simulation.snapshot.state.isPlaying).toBe(false);
  expect(simulation.getPictureTimeMs('leftRepeater')).toBeCloseTo(1_041.7, 1);
});

test('stops at the end of the range and restarts from its start', async () => {
  const program = { range: { startMs: 5_000, endMs: 6_000 } };
  const simulation = await startPlaying({ program });
  await simulation.run(1_000);
  expect(simulation.snapshot).toMatchObject({ eventTimeMs: 6_000, state: { isPlaying: false } });
  expect(simulation.endCount).toBe(1);

  simulation.controller.play();

  expect(simulation.controller.getEventTimeMs()).toBe(5_000);
});

test('repeats a looping range', async () => {
  const simulation = await startPlaying({
    program: { range: { startMs: 5_000, endMs: 6_000 }, isLooping: true },
  });

  await simulation.run(5_000);

  expect(simulation.snapshot.state.isPlaying).toBe(true);
  expect(simulation.snapshot.eventTimeMs).toBeLessThan(6_000);
  expect(simulation.endCount).toBe(0);
});

test('releases every player while inactive and continues at the same time', async () => {
  const simulation = await startPlaying();
  const { eventTimeMs } = simulation.snapshot;

  simulation.controller.setActive(false);
  await simulation.run(30_000);
  expect(simulation.players).toEqual([]);
  expect(simulation.snapshot.eventTimeMs).toBe(eventTimeMs);

  simulation.controller.setActive(true);
  await simulation.run(2_400);
  expect(simulation.snapshot.eventTimeMs - eventTimeMs).toBeGreaterThan(1_000);
  expect(simulation.snapshot.eventTimeMs - eventTimeMs).toBeLessThan(2_400);
  expect(simulation.getSpreadMs()).toBeLessThan(50);
});

test('keeps the picture and the player when probing shortens an earlier segment', async () => {
  const simulation = new SimulatedPlayback({ timeline, eventTimeMs: 70_000 });
  await simulation.run(1_000);
  const player = simulation.getVisiblePlayer('front');
  const probedTimeline = buildTimeline({ segmentDurationsMs: [55_000, 60_000] });
  probedTimeline.segments[1]!.timestamp = timeline.segments[1]!.timestamp;

  simulation.controller.setTimeline(probedTimeline);
  await simulation.run(500);

  expect(simulation.snapshot.eventTimeMs).toBe(65_000);
  expect(simulation.getVisiblePlayer('front')).toBe(player);
  expect(player?.clipTimeMs).toBe(10_000);
});
