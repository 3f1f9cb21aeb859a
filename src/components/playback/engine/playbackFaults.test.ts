import { buildTimeline } from '../../../../test/builders/buildTimeline';
import { SimulatedPlayback } from '../../../../test/support/simulatedPlayback';
import { CAMERAS } from '../../../domain/recording/camera';

const timeline = buildTimeline({ segmentDurationsMs: [60_000, 60_000] });

function listStatuses({ snapshot }: SimulatedPlayback) {
  return CAMERAS.map((camera) => snapshot.cameraStates[camera]?.status);
}

test('shows stills for the cameras that get no decoder', async () => {
  const simulation = new SimulatedPlayback({ timeline, decoderCount: 3 });
  simulation.controller.play();

  await simulation.run(5_000);

  expect(listStatuses(simulation)).toEqual(['live', 'live', 'live', 'still', 'still', 'still']);
  expect(simulation.snapshot.state).toMatchObject({ status: 'ready', hasStillCameras: true });
});

test('gives a decoder to a still camera that becomes primary', async () => {
  const simulation = new SimulatedPlayback({ timeline: { ...timeline, cameras: [] }, decoderCount: 2 });
  for (const camera of CAMERAS) simulation.controller.attachCamera(camera, false);
  simulation.controller.play();
  await simulation.run(5_000);

  simulation.controller.attachCamera('rightRepeater', true);
  await simulation.run(2_000);

  expect(listStatuses(simulation)).toEqual(['live', 'still', 'still', 'still', 'still', 'live']);
});

test('keeps six cameras live across a boundary when no decoder is left for preloading', async () => {
  const simulation = new SimulatedPlayback({ timeline, eventTimeMs: 54_000, decoderCount: 6 });
  simulation.controller.play();

  await simulation.run(11_000);

  expect(listStatuses(simulation)).toEqual(Array(6).fill('live'));
  expect(simulation.snapshot.eventTimeMs).toBeGreaterThan(62_000);
  expect(simulation.getSpreadMs()).toBeLessThan(50);
});

test('reduces the live cameras step by step while decoding is silently slow', async () => {
  const simulation = new SimulatedPlayback({ timeline });
  simulation.controller.play();

  await simulation.run(30_000, () => {
    for (const player of simulation.players)
      player.speedFactor = Math.min(2.5 / simulation.players.length, 1);
  });

  expect(listStatuses(simulation)).toEqual(['live', 'live', 'still', 'still', 'still', 'still']);
});

test('reduces the live cameras when one player keeps falling behind', async () => {
  const simulation = new SimulatedPlayback({ timeline });
  simulation.controller.play();

  await simulation.run(20_000, () => {
    const player = simulation.getVisiblePlayer('front');
    if (player) player.speedFactor = simulation.players.length > 4 ? 0.5 : 1;
  });

  expect(listStatuses(simulation)).toEqual(['live', 'live', 'live', 'live', 'still', 'still']);
});

test('keeps every camera live when decoding is only too slow for 8x', async () => {
  const simulation = new SimulatedPlayback({ timeline });
  simulation.controller.setRate(8);
  simulation.controller.play();

  await simulation.run(14_000, () => simulation.players.forEach((player) => (player.speedFactor = 0.4)));

  expect(simulation.snapshot.state.hasStillCameras).toBe(false);
});

test.each(['other', 'decoderUnavailable'] as const)(
  'shows no video for one clip that always fails with the cause %s',
  async (cause) => {
    const simulation = new SimulatedPlayback({ timeline });
    simulation.loadErrors.set('0-back.mp4', cause);
    simulation.controller.play();

    await simulation.run(8_000);

    expect(listStatuses(simulation)).toEqual(['live', 'noVideo', 'live', 'live', 'live', 'live']);
  },
);

test('stops when the source is unplugged and continues there after a retry', async () => {
  const simulation = new SimulatedPlayback({ timeline });
  simulation.controller.play();
  await simulation.run(3_000);

  simulation.isSourceAbsent = true;
  simulation.getVisiblePlayer('back')!.listener.onError('other');
  await simulation.run(3_000);
  expect(simulation.snapshot.state).toMatchObject({ status: 'sourceUnavailable', isPlaying: false });
  expect(simulation.players).toEqual([]);
  const { eventTimeMs } = simulation.snapshot;

  simulation.isSourceAbsent = false;
  simulation.controller.retry();
  await simulation.run(1_000);
  expect(listStatuses(simulation)).toEqual(Array(6).fill('live'));
  expect(simulation.getPictureTimeMs('back')).toBe(eventTimeMs);
});
