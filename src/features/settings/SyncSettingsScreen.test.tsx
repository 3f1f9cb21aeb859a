import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../test/support/pressControl';
import { renderScreen } from '../../../test/support/renderScreen';
import { createTestStore } from '../../../test/support/testServices';
import { BackendError } from '../../services/backendError';
import { isSyncEnabledAtom } from '../../storage/sync/syncState';
import { SyncSettingsScreen } from './SyncSettingsScreen';

const PHONE = { id: '0b9d7a52-6c0e-4f0b-8a57-2f4f7f0c9e21', name: 'iPhone', linkedAt: 0, isCurrent: true };
const TABLET = { id: '7c1f0e0a-3f5b-4b53-9d43-0d6f1c1f6a10', name: 'iPad', linkedAt: 0, isCurrent: false };

async function renderSync(backendOverrides = {}) {
  const backend = {
    enableSync: async () => undefined,
    listLinkedDevices: async () => [PHONE, TABLET],
    unlinkDevice: jest.fn(async () => undefined),
    deleteServerData: async () => undefined,
    ...backendOverrides,
  };
  const { store } = createTestStore({ backend });
  store.set(isSyncEnabledAtom, true);
  await renderScreen(SyncSettingsScreen, store);
  return backend;
}

const rejectWith = (code) => () => Promise.reject(new BackendError(code, 'simulated failure'));

test('explains a build without a backend', async () => {
  await renderScreen(SyncSettingsScreen, createTestStore().store);

  expect(screen.getByText('Cloud sync is not available')).toBeOnTheScreen();
});

test('shows the pairing code after a failed request is retried', async () => {
  await renderSync({
    createPairingCode: jest
      .fn()
      .mockImplementationOnce(rejectWith('unreachable'))
      .mockResolvedValue('ABCD1234'),
  });

  await pressButton('Show a code');
  await pressButton('Try again');

  expect(await screen.findByText('ABCD 1234')).toBeOnTheScreen();
});

test.each([
  ['ABC', /Enter the 8 letters and digits/],
  ['abcd 1234', /That code is from this device/],
])('explains why the code %s does not link', async (text, expectedText) => {
  await renderSync({ redeemPairingCode: rejectWith('own_pairing_code') });
  await pressButton('Enter a code');
  await userEvent.paste(screen.getByLabelText('Pairing code'), text);

  await pressButton('Link devices');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('unlinks a device after a confirmation', async () => {
  const backend = await renderSync();
  await pressButton(/^iPad/);
  expect(backend.unlinkDevice).not.toHaveBeenCalled();

  await pressButton('Unlink');

  expect(backend.unlinkDevice).toHaveBeenCalledWith(TABLET.id);
});

test.each([
  ['succeeds', {}, /is deleted from the server/, false],
  ['fails', { deleteServerData: rejectWith('unreachable') }, /Can't reach the server/, true],
])('reports when deleting the server data %s', async (_title, backendOverrides, expectedText, isSyncOn) => {
  await renderSync(backendOverrides);

  await pressButton('Delete my server data');
  await pressButton('Delete');

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  expect(await screen.findByRole('switch', { name: 'Cloud sync', checked: isSyncOn })).toBeOnTheScreen();
});
