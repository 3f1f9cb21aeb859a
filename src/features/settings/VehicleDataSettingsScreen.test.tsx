import { screen, userEvent } from '@testing-library/react-native';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createTestVehicleData, signInToVehicleData } from '../../../test/fakeVehicleData';
import { pressButton } from '../../../test/support/pressControl';
import { renderScreen } from '../../../test/support/renderScreen';
import { createTestStore } from '../../../test/support/testServices';
import { VehicleDataSettingsScreen } from './VehicleDataSettingsScreen';

async function renderVehicleData({
  isSignedIn = false,
  vehicleData = createTestVehicleData(),
  errorCode = null,
} = {}) {
  const device = createFakeDevice();
  const { store } = createTestStore({ vehicleData, device, supportUrl: 'https://support.example' });
  if (isSignedIn) await signInToVehicleData(store);
  if (errorCode) vehicleData.failRequests(errorCode, 120_000);
  await renderScreen(VehicleDataSettingsScreen, store);
  return { vehicleData, device };
}

async function submitEmail(text: string) {
  await userEvent.paste(screen.getByLabelText('Email address'), text);
  await pressButton('Email me a code');
}

test('signs in when the sixth digit is entered', async () => {
  const { vehicleData } = await renderVehicleData();
  await submitEmail(' Owner@Example.com ');

  await userEvent.paste(await screen.findByLabelText('6-digit code'), '123 456');

  expect(await screen.findByText('14 days left')).toBeOnTheScreen();
  expect(vehicleData.signIn.mock.calls).toEqual([['owner@example.com', '123456']]);
});

test.each([
  ['owner@', null, /Enter an email address/],
  ['owner@example.com', 'unreachable', /Can't reach the server/],
  ['owner@example.com', 'rate_limited', 'Too many tries. Try again in 2 minutes.'],
])('keeps the address %s and explains the failure %s', async (email, errorCode, expectedText) => {
  await renderVehicleData({ errorCode });

  await submitEmail(email);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(email)).toBeOnTheScreen();
});

test('explains a wrong code', async () => {
  const { vehicleData } = await renderVehicleData();
  await submitEmail('owner@example.com');
  vehicleData.failRequests('invalid_code');

  await userEvent.paste(await screen.findByLabelText('6-digit code'), '000000');

  expect(await screen.findByText(/That code didn't work/)).toBeOnTheScreen();
});

test('asks for a new sign-in after a 401, with the address filled in', async () => {
  await renderVehicleData({ isSignedIn: true, errorCode: 'sign_in_required' });

  expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('owner@example.com')).toBeOnTheScreen();
});

test('shows the last known status while the backend is unreachable', async () => {
  await renderVehicleData({ isSignedIn: true, errorCode: 'unreachable' });

  expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
  expect(screen.getByText('14 days left')).toBeOnTheScreen();
});

test('offers the support link after the trial', async () => {
  const vehicleData = createTestVehicleData();
  vehicleData.getAccount.mockResolvedValue({ ...(await vehicleData.getAccount()), accessStatus: 'ended' });
  const { device } = await renderVehicleData({ isSignedIn: true, vehicleData });

  await pressButton('Ask support for more time');

  expect(device.openUrl).toHaveBeenCalledWith('https://support.example');
});

test('creates, copies and revokes an upload key', async () => {
  const { vehicleData, device } = await renderVehicleData({ isSignedIn: true });

  await pressButton('Create upload key');
  await pressButton('Copy upload key');
  await pressButton('Revoke upload key');
  await pressButton('Revoke');

  expect(device.copyText).toHaveBeenCalledWith(expect.stringContaining('fake-upload-key'));
  expect(await screen.findByRole('button', { name: 'Create upload key' })).toBeOnTheScreen();
  expect(vehicleData.revokeUploadKey).toHaveBeenCalledTimes(1);
});
