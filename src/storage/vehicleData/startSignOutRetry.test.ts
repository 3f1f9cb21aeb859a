import { createFakeDevice } from '../../../test/fakeDevice';
import { createTestVehicleData, signInToVehicleData } from '../../../test/fakeVehicleData';
import { createTestStore } from '../../../test/support/testServices';
import { waitUntil } from '../../../test/support/waitUntil';
import { createAppStore } from '../appStore';
import { startSignOutRetry } from './startSignOutRetry';
import { signedInEmailAtom, signOutAtom, vehicleDataSessionAtom } from './vehicleDataSession';

async function signOutOffline() {
  const [vehicleData, device] = [createTestVehicleData(), createFakeDevice()];
  const { store, services } = createTestStore({ vehicleData, device });
  await signInToVehicleData(store);
  vehicleData.failRequests('unreachable');
  await store.set(signOutAtom);
  vehicleData.stopFailingRequests();
  vehicleData.signOut.mockClear();
  return { store, services, vehicleData, device };
}

test('signs out while the backend is unreachable', async () => {
  const { store } = await signOutOffline();

  expect(store.get(signedInEmailAtom)).toBeNull();
});

test('repeats the sign-out after a relaunch, and not again once it is confirmed', async () => {
  const { services, vehicleData, device } = await signOutOffline();
  const store = createAppStore(services);

  startSignOutRetry(store);
  await waitUntil(() => !store.get(vehicleDataSessionAtom).isUnconfirmed);
  device.setConnected(true);

  expect(vehicleData.signOut).toHaveBeenCalledTimes(1);
});

test('does not repeat the sign-out after a sign-in with another address', async () => {
  const { store, vehicleData } = await signOutOffline();
  await signInToVehicleData(store, 'other@example.com');

  startSignOutRetry(store);

  expect(vehicleData.signOut).not.toHaveBeenCalled();
});
