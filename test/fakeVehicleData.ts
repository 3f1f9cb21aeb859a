import { createFakeVehicleData } from '../dev/fakeVehicleData';
import { BackendError, type BackendErrorCode } from '../src/services/backendError';
import type { AppStore } from '../src/storage/appStore';
import { signInAtom } from '../src/storage/vehicleData/vehicleDataSession';

/** The development fake, with Jest mock functions and a failure that the test switches on and off. */
export function createTestVehicleData() {
  const fake = createFakeVehicleData();
  let failure: BackendError | null = null;

  const wrapRequest = <Args extends unknown[], Result>(sendRequest: (...args: Args) => Promise<Result>) =>
    jest.fn((...args: Args) => (failure ? Promise.reject(failure) : sendRequest(...args)));

  return {
    uploadUrl: fake.uploadUrl,
    requestSignInCode: wrapRequest(fake.requestSignInCode),
    signIn: wrapRequest(fake.signIn),
    signOut: wrapRequest(fake.signOut),
    getAccount: wrapRequest(fake.getAccount),
    createUploadKey: wrapRequest(fake.createUploadKey),
    revokeUploadKey: wrapRequest(fake.revokeUploadKey),
    listSnapshots: wrapRequest(fake.listSnapshots),
    failRequests(code: BackendErrorCode, retryAfterMs = 0) {
      failure = new BackendError(code, 'simulated failure', retryAfterMs);
    },
    stopFailingRequests() {
      failure = null;
    },
  };
}

export function signInToVehicleData(store: AppStore, email = 'owner@example.com') {
  return store.set(signInAtom, email, '123456');
}
