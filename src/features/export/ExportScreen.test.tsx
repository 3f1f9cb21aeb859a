import { act, fireEvent, screen } from '@testing-library/react-native';
import { createExportFixture, waitForJob } from '../../../test/support/exportFixture';
import { renderScreen } from '../../../test/support/renderScreen';
import { createOverlayItem } from '../../domain/edit/createProject';
import { toStoredRange } from '../../domain/recording/storedTime';
import { saveProjectAtom } from '../../storage/edit/projects';
import { pendingExportRequestAtom } from '../../storage/export/exportActions';
import { exportJobsAtom } from '../../storage/export/exportJobs';
import { settingsAtom } from '../../storage/preferences/settings';
import { entitlementAtom } from '../../storage/pro/entitlement';
import { ExportScreen } from './ExportScreen';

type Fixture = Awaited<ReturnType<typeof createExportFixture>>;

async function renderExportScreen({ store, eventId }: Fixture) {
  await renderScreen(ExportScreen, store, { eventId });
  return screen.findByRole('button', { name: 'Export video' });
}

test('updates the estimated size with the quality, and starts the job with it', async () => {
  const fixture = await createExportFixture();
  const exportButton = await renderExportScreen(fixture);
  expect(screen.getByText('0:03 · about 4.1 MB')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('radio', { name: '60 fps' }));
  expect(screen.getByText('0:03 · about 6.2 MB')).toBeOnTheScreen();
  const jobCreation = new Promise((resolve) => fixture.store.sub(exportJobsAtom, () => resolve(null)));
  await fireEvent.press(exportButton);
  await act(() => jobCreation);

  const [job] = fixture.store.get(exportJobsAtom);
  expect(job.quality).toEqual({ resolution: '1080p', frameRate: 60 });
  expect(await act(() => waitForJob(fixture.store, job.id))).toMatchObject({ status: 'done' });
});

test('offers 4K only where the encoder supports it, even if it is the stored preference', async () => {
  const fixture = await createExportFixture();
  fixture.store.set(settingsAtom, { exportResolution: '4k' });

  await renderExportScreen(fixture);

  expect(screen.queryByRole('radio', { name: '4K' })).toBeNull();
  expect(screen.getByRole('radio', { name: '1080p' })).toBeChecked();
});

test('blocks the start on low storage until a lower resolution fits', async () => {
  const fixture = await createExportFixture();
  fixture.services.files.getCapacity = async () => ({ availableBytes: 5e6, totalBytes: 1e9 });
  expect(await renderExportScreen(fixture)).toBeDisabled();
  expect(screen.getByText(/needs 8.3 MB while it runs, and 5.0 MB is free/)).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('radio', { name: '720p' }));

  expect(screen.getByRole('button', { name: 'Export video' })).toBeEnabled();
});

test('names what a free export leaves out, and nothing with Pro', async () => {
  const fixture = await createExportFixture();
  const overlays = (['vehicleData', 'infotainment'] as const).map((type) =>
    createOverlayItem(type, 'landscape'),
  );
  fixture.store.set(saveProjectAtom, fixture.timeline, { ...fixture.project, overlays });
  await renderExportScreen(fixture);
  expect(
    screen.getByText('Without Pro, the center-screen widget and vehicle data will be left out.'),
  ).toBeOnTheScreen();

  await act(async () => fixture.store.set(entitlementAtom, { source: 'purchase', verifiedAt: 0 }));

  expect(screen.queryByText('Exports with a watermark')).toBeNull();
});

test('says before the start that a hyperlapse loses the sound', async () => {
  const fixture = await createExportFixture({
    event: { cameras: ['front'], segmentDurationsMs: [3000], getClipOverrides: () => ({ hasAudio: true }) },
  });
  const speedRange = {
    id: 'range',
    speed: 2,
    ...toStoredRange(fixture.timeline, { startMs: 0, endMs: 2000 }),
  };
  fixture.store.set(saveProjectAtom, fixture.timeline, { ...fixture.project, speedRanges: [speedRange] });

  await renderExportScreen(fixture);

  expect(screen.getByText('This video will have no sound')).toBeOnTheScreen();
});

test('shows the pending request if the route has no event', async () => {
  const { store, request } = await createExportFixture();
  store.set(pendingExportRequestAtom, { title: 'Sentry recap', parts: [...request.parts, ...request.parts] });

  await renderScreen(ExportScreen, store, {});

  expect(await screen.findByText('0:06 · about 8.3 MB')).toBeOnTheScreen();
  expect(screen.getByText('Sentry recap')).toBeOnTheScreen();
});
