import { findSignInCode } from '../../dev/backend/mailSink';
import { createKeyValueSecureStorage } from '../../dev/keyValueSecureStorage';
import { createMemoryKeyValueStore } from '../../dev/node/memoryKeyValueStore';
import { createUniqueEmail, setUpTestBackend } from '../../server/test/testBackend';
import { createBackendVehicleData } from '../../src/adapters/backend/backendVehicleData';
import { createHttpBackend } from '../../src/adapters/backend/httpBackend';
import { deleteServerDataAtom } from '../../src/storage/sync/linkedDevices';
import {
  createUploadKeyAtom,
  requestSignInCodeAtom,
  signInAtom,
  vehicleDataSessionAtom,
} from '../../src/storage/vehicleData/vehicleDataSession';
import { createTestStore } from '../support/testServices';

const server = setUpTestBackend();

const createKeychain = () => createKeyValueSecureStorage(createMemoryKeyValueStore());

function launchApp(secureStorage, keyValueStore = createMemoryKeyValueStore()) {
  const backend = createHttpBackend({ baseUrl: server.servers[0].url, secureStorage, deviceName: 'Phone' });
  return createTestStore({ backend, vehicleData: createBackendVehicleData(backend), keyValueStore }).store;
}

async function signInOwner() {
  const [keychain, keyValueStore, email] = [
    createKeychain(),
    createMemoryKeyValueStore(),
    createUniqueEmail(),
  ];
  const store = launchApp(keychain, keyValueStore);
  await store.set(requestSignInCodeAtom, email);
  await store.set(signInAtom, email, findSignInCode(server.mailSink.receivedMails, email));
  const token = await store.set(createUploadKeyAtom);
  const body = { snapshots: [{ at: '2026-09-14T23:42:00Z' }] };
  const uploadSnapshot = () => server.send('POST', '/v1/snapshots', { token, body });
  return { store, keychain, keyValueStore, uploadSnapshot };
}

test('a signed-in app deletes the vehicle data and signs out', async () => {
  const { store, uploadSnapshot } = await signInOwner();

  await store.set(deleteServerDataAtom);

  expect((await uploadSnapshot()).status).toBe(401);
  expect(store.get(vehicleDataSessionAtom).status).toBe('signedOut');
});

test('a reinstalled app that kept its token but is signed out deletes no vehicle data', async () => {
  const { keychain, uploadSnapshot } = await signInOwner();

  await launchApp(keychain).set(deleteServerDataAtom);

  expect((await uploadSnapshot()).status).toBe(200);
});

test('an app restored without its token asks for a sign-in instead of reporting a deletion', async () => {
  const store = launchApp(createKeychain(), (await signInOwner()).keyValueStore);

  await expect(store.set(deleteServerDataAtom)).rejects.toThrow('sign_in_required');

  expect(store.get(vehicleDataSessionAtom).status).toBe('expired');
});
