import { act, screen, userEvent } from '@testing-library/react-native';
import { createFakeDevice } from '../../../test/fakeDevice';
import { pressButton } from '../../../test/support/pressControl';
import { renderScreen } from '../../../test/support/renderScreen';
import { createTestStore } from '../../../test/support/testServices';
import type { HubNetwork } from '../../services/hubNetwork';
import type { PhotoLibrary } from '../../services/photoLibrary';
import { hubRecords } from '../../storage/hub/savedHubs';
import { HubImportScreen } from './HubImportScreen';

/** No request leaves the process: every one gets `status`. */
async function renderHubScreen({ status = 401, isSaved = false, isPermitted = true }) {
  const device = createFakeDevice();
  const requestPermission = jest.fn(async () => isPermitted);
  const hubNetwork = {
    requestPermission,
    discoverCandidates: async () => undefined,
    sendRequest: async () => ({ status, contentLength: null, text: '' }),
  } as unknown as HubNetwork;
  const photoLibrary = { getPermission: async () => 'granted' } as PhotoLibrary;
  const { store } = createTestStore({ device, hubNetwork, photoLibrary });
  const hub = {
    id: 'hub-1',
    name: 'Garage',
    url: 'http://127.0.0.1',
    protocol: 'teslausb',
    lastSeenAt: 0,
  } as const;
  store.set(hubRecords.saveRecordsAtom, isSaved ? [hub] : []);
  await renderScreen(HubImportScreen, store);
  return { device, requestPermission };
}

test('searches again when the user returns from Settings with the permission', async () => {
  const { device, requestPermission } = await renderHubScreen({ isPermitted: false });

  await pressButton('Open Settings');
  requestPermission.mockResolvedValue(true);
  await act(async () => device.setForeground(true));

  expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
  expect(await screen.findByText('No hub found')).toBeOnTheScreen();
});

test('asks for the password again when a saved hub refuses it', async () => {
  await renderHubScreen({ isSaved: true });

  await pressButton(/^Garage/);
  await pressButton('Enter password');

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

test('says that a device is no hub, and asks before it discards the typed address', async () => {
  await renderHubScreen({ status: 404 });
  await screen.findByText('No hub found');
  await pressButton('Enter address');
  await userEvent.type(screen.getByLabelText('Address'), 'localhost');

  await pressButton('Connect');
  expect(await screen.findByText(/isn't a dashcam hub/)).toBeOnTheScreen();

  await pressButton('Close Connect to a hub');
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});
