import { cancel, zip } from 'react-native-zip-archive';
import { createZipArchiver } from './zipArchiver';

jest.mock('react-native-zip-archive', () => ({
  NO_COMPRESSION: 0,
  zip: jest.fn(),
  cancel: jest.fn(),
  subscribe: () => ({ remove() {} }),
}));

function createFixture() {
  const steps = [];
  const files = {
    getUri: (path) => `file:///root/${encodeURI(path)}`,
    createDirectory: async (path) => void steps.push(`create ${path}`),
    deletePath: async (path) => void steps.push(`delete ${path}`),
  };
  return { steps, archiver: createZipArchiver(files) };
}

test('passes decoded paths and replaces an existing archive', async () => {
  const { steps, archiver } = createFixture();
  zip.mockImplementation(async (...parameters) => steps.push(`zip ${parameters.join('|')}`));

  await archiver.createZip('My event', 'shared/My event.zip', jest.fn(), new AbortController().signal);

  expect(steps).toEqual([
    'delete shared/My event.zip',
    'create shared',
    'zip /root/My event|/root/shared/My event.zip|0',
  ]);
});

test('deletes the output of a cancelled archive after the native side has stopped', async () => {
  const { steps, archiver } = createFixture();
  const controller = new AbortController();
  cancel.mockImplementation(() => steps.push('cancel'));
  zip.mockImplementation(async () => {
    controller.abort();
    await new Promise(setImmediate);
    steps.push('stop');
    throw new Error('Operation cancelled');
  });

  const archiving = archiver.createZip('event', 'shared/a.zip', jest.fn(), controller.signal);

  await expect(archiving).rejects.toMatchObject({ code: 'cancelled' });
  expect(steps.slice(2)).toEqual(['cancel', 'stop', 'delete shared/a.zip']);
});
