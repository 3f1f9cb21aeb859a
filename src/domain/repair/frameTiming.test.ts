import { buildDamagedClip } from '../../../test/builders/buildDamagedClip';
import { createNeighborFormat, createSamples, repairBytes } from '../../../test/support/repairFixture';
import { readMovie } from '../mp4/readMovie';

async function readFrameTimesMs({ source }: Awaited<ReturnType<typeof repairBytes>>) {
  return (await readMovie(source)).presentation.clipTimesMs.map(Math.round);
}

async function createClipWithDroppedFrames(droppedCount: number) {
  const samples = await createSamples({ durationMs: 3000 });
  return buildDamagedClip([...samples.slice(0, 2), ...samples.slice(2 + droppedCount, 4 + droppedCount)]);
}

test('assumes 36 frames a second without a neighbor', async () => {
  const repair = await repairBytes(await createClipWithDroppedFrames(0));

  expect(await readFrameTimesMs(repair)).toEqual([0, 28, 56, 83]);
});

test("follows the neighbor's frame rate", async () => {
  const neighborFormat = await createNeighborFormat({ frameRate: 25 });

  const repair = await repairBytes(await createClipWithDroppedFrames(0), { neighborFormat });

  expect(await readFrameTimesMs(repair)).toEqual([0, 40, 80, 120]);
});

test.each([
  [49, [0, 40, 2040, 2080]],
  [50, [0, 40, 80, 120]],
])(
  'treats a counter jump as dropped frames up to 2 s (%i dropped)',
  async (droppedCount, expectedTimesMs) => {
    const neighborFormat = await createNeighborFormat({ frameRate: 25, telemetry: () => ({}) });

    const repair = await repairBytes(await createClipWithDroppedFrames(droppedCount), { neighborFormat });

    expect(await readFrameTimesMs(repair)).toEqual(expectedTimesMs);
  },
);
