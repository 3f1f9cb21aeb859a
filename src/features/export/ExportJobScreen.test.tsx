import { act, fireEvent, screen } from '@testing-library/react-native';
import { createExportFixture, QUALITY, waitForJob } from '../../../test/support/exportFixture';
import { renderScreen } from '../../../test/support/renderScreen';
import { StorageError } from '../../domain/files/storageError';
import type { PhotoPermission } from '../../services/photoLibrary';
import { startExportAtom } from '../../storage/export/exportActions';
import { ExportJobScreen } from './ExportJobScreen';

type JobOptions = { answer?: PhotoPermission; beforeRender?: () => unknown };

/** Shows a job that has ended or paused. `answer` is the user's to the Photos prompt. */
async function renderJob({ answer = 'granted', beforeRender = () => undefined }: JobOptions = {}) {
  const photoLibrary = {
    getPermission: async () => 'undetermined' as const,
    requestPermission: async () => answer,
    pickVideos: async () => [],
    saveFile: jest.fn(async () => undefined),
  };
  const fixture = await createExportFixture({ overrides: { photoLibrary } });
  fixture.videoExporter.beforeRender = beforeRender;
  const jobId = await fixture.store.set(startExportAtom, fixture.request, QUALITY);
  await waitForJob(fixture.store, jobId);
  await renderScreen(ExportJobScreen, fixture.store, { jobId });
  return { ...fixture, jobId, photoLibrary };
}

test('saves a finished video to Photos', async () => {
  const { photoLibrary } = await renderJob();

  await fireEvent.press(screen.getByRole('button', { name: 'Save to Photos' }));

  expect(await screen.findByRole('button', { name: 'Saved to Photos' })).toBeDisabled();
  expect(photoLibrary.saveFile).toHaveBeenCalledWith(
    expect.stringMatching(/^exports\/.+\/Dashcam_[\d_-]+\.mp4$/),
  );
});

test('replaces the save action with a Settings link if the permission is denied', async () => {
  const { device } = await renderJob({ answer: 'denied' });

  await fireEvent.press(screen.getByRole('button', { name: 'Save to Photos' }));
  await fireEvent.press(await screen.findByRole('link', { name: /Open Settings/ }));

  expect(screen.queryByRole('button', { name: 'Save to Photos' })).toBeNull();
  expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
});

test.each([
  [new StorageError('diskFull', 'no space'), 'This phone is out of storage', 'Resume'],
  [new Error('Decoder init failed'), 'Decoder init failed', 'Try again'],
])('after %s shows "%s", and "%s" finishes the job', async (error, text, buttonName) => {
  const { store, jobId, videoExporter } = await renderJob({ beforeRender: () => Promise.reject(error) });
  expect(screen.getByText(text)).toBeOnTheScreen();
  videoExporter.beforeRender = () => undefined;

  await fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await act(() => waitForJob(store, jobId));

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});
