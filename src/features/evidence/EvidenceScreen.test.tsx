import { screen, userEvent } from '@testing-library/react-native';
import { createFakeVideoPlayers } from '../../../test/fakeVideoPlayers';
import { importDrive } from '../../../test/support/importDrive';
import { createDrive } from '../../../test/support/libraryFixture';
import { renderScreen } from '../../../test/support/renderScreen';
import { createTestStore } from '../../../test/support/testServices';
import { StorageError } from '../../domain/files/storageError';
import { EvidenceScreen } from './EvidenceScreen';

const WAIT_OPTIONS = { timeout: 30_000 };

async function renderEvidenceScreen() {
  const createZip = jest.fn((_directoryPath, outputPath) => services.files.writeText(outputPath, 'archive'));
  const shareFile = jest.fn();
  const { services, store } = createTestStore({
    archiver: { createZip },
    sharing: { shareFile },
    videoPlayers: createFakeVideoPlayers(),
  });
  const [{ id }] = await importDrive(
    store,
    createDrive({ segmentDurationsMs: [1000], telemetry: () => ({}) }),
  );
  await renderScreen(EvidenceScreen, store, { eventId: id });
  return { createZip, shareFile };
}

async function pressControl(name: string | RegExp, role: 'button' | 'checkbox' = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }, WAIT_OPTIONS));
}

test('hands the ZIP file to the share sheet', async () => {
  const { shareFile } = await renderEvidenceScreen();

  await pressControl(/^Create ZIP file/);
  await pressControl('Share ZIP file');

  expect(shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/evidence_2026-11-15_09-00-00\.zip$/),
    'application/zip',
  );
});

test('explains a full disk and can try again', async () => {
  const { createZip } = await renderEvidenceScreen();
  createZip.mockRejectedValueOnce(new StorageError('diskFull', 'no space is left'));

  await pressControl(/^Create ZIP file/);

  expect(await screen.findByText('This phone is out of storage', {}, WAIT_OPTIONS)).toBeOnTheScreen();
  await pressControl('Try again');
  expect(await screen.findByText('Ready to share', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

test('asks for a camera if none is selected', async () => {
  await renderEvidenceScreen();

  await pressControl(/^Cameras/);
  await pressControl('Front', 'checkbox');
  await pressControl('Back', 'checkbox');
  await pressControl('Done');

  expect(await screen.findByText('Choose a camera that recorded at this time.')).toBeOnTheScreen();
});
