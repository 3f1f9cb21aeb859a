import { FOUR_CAMERAS, writeDrive } from '../../../test/builders/writeDrive';
import { createExportFixture, QUALITY, readJobFrames, waitForJob } from '../../../test/support/exportFixture';
import { importDrive } from '../../../test/support/importDrive';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { mergeEventsAtom, splitEventAtom } from '../library/editLibrary';
import { resumeExportAtom, startExportAtom } from './exportActions';

/** A library with an event of 3 s and the event of 2 s that follows it. */
async function createAdjacentEvents() {
  const fixture = await createExportFixture();
  const nextEvent = {
    cameras: FOUR_CAMERAS,
    startLocalTime: '2026-11-15T09:00:03',
    segmentDurationsMs: [2000],
  };
  const summaries = await importDrive(fixture.store, writeDrive(createTemporaryDirectory(), [nextEvent]));
  return { ...fixture, eventIds: summaries.map(({ id }) => id) };
}

/** Pauses a job in its second segment, runs `changeLibrary`, and returns the frames after the resumption. */
async function exportAcrossChange(
  fixture: Awaited<ReturnType<typeof createAdjacentEvents>>,
  changeLibrary: () => Promise<unknown>,
) {
  const { store, services, backgroundTask, videoExporter, request } = fixture;
  videoExporter.beforeRender = () => videoExporter.plans.length === 2 && backgroundTask.stopTask('expired');
  const jobId = await store.set(startExportAtom, request, QUALITY);
  await waitForJob(store, jobId);
  await changeLibrary();
  store.set(resumeExportAtom, jobId);
  return readJobFrames(store, services, jobId);
}

test('a merge during a pause adds no footage to the export', async () => {
  const fixture = await createAdjacentEvents();

  const frames = await exportAcrossChange(fixture, () =>
    fixture.store.set(mergeEventsAtom, fixture.eventIds),
  );

  expect(frames).toHaveLength(90);
});

test('a split during a pause removes no footage from the export', async () => {
  const fixture = await createAdjacentEvents();
  const eventId = await fixture.store.set(mergeEventsAtom, fixture.eventIds);

  const frames = await exportAcrossChange(fixture, () => fixture.store.set(splitEventAtom, eventId));

  expect([frames.length, frames[120].sources[0]]).toEqual([150, 'front@1000']);
});
