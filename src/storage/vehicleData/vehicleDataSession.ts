import { atom, type Getter, type Setter } from 'jotai';
import { z } from 'zod';
import { accountSchema } from '../../../protocol/account';
import { hasBackendErrorCode } from '../../services/backendError';
import { getServices } from '../../services/services';
import type { VehicleData } from '../../services/vehicleData';
import { createRecordAtom } from '../records/singleRecord';
import { clearSnapshotCacheAtom } from './snapshotCache';

const sessionSchema = z.discriminatedUnion('status', [
  // `isUnconfirmed`: the backend has not yet acknowledged the sign-out.
  z.object({ status: z.literal('signedOut'), isUnconfirmed: z.boolean().optional() }),
  // The backend answered 401. The cached snapshots of `email` stay usable.
  z.object({ status: z.literal('expired'), email: z.string() }),
  z.object({ status: z.literal('signedIn'), email: z.string(), account: accountSchema }),
]);

export type VehicleDataSession = z.infer<typeof sessionSchema>;

export const vehicleDataSessionAtom = createRecordAtom<VehicleDataSession>(
  { name: 'vehicleDataSession', schema: sessionSchema },
  { status: 'signedOut' },
);

/** Null unless the user is signed in. */
export const signedInEmailAtom = atom((get) => {
  const session = get(vehicleDataSessionAtom);
  return session.status === 'signedIn' ? session.email : null;
});

function getVehicleData(get: Getter): VehicleData {
  const { vehicleData } = getServices(get);
  if (!vehicleData) throw new Error('services.vehicleData is null: the build has no backend address');
  return vehicleData;
}

/** Runs `sendRequest` and marks the session as expired if the backend answers 401. */
export async function sendSignedInRequest<Result>(
  get: Getter,
  set: Setter,
  sendRequest: (vehicleData: VehicleData) => Promise<Result>,
): Promise<Result> {
  const email = get(signedInEmailAtom);
  try {
    return await sendRequest(getVehicleData(get));
  } catch (error) {
    const isUnauthorized = hasBackendErrorCode(error, 'sign_in_required', 'invalid_token');
    if (isUnauthorized && email !== null && email === get(signedInEmailAtom)) {
      set(vehicleDataSessionAtom, { status: 'expired', email });
    }
    throw error;
  }
}

export const requestSignInCodeAtom = atom(null, (get, _set, email: string) =>
  getVehicleData(get).requestSignInCode(email),
);

export const signInAtom = atom(null, async (get, set, email: string, code: string) => {
  const account = await getVehicleData(get).signIn(email, code);
  const previousSession = get(vehicleDataSessionAtom);
  if (previousSession.status === 'signedOut' || previousSession.email !== email) set(clearSnapshotCacheAtom);
  set(vehicleDataSessionAtom, { status: 'signedIn', email, account });
});

export const forgetVehicleDataSessionAtom = atom(null, (_get, set) => {
  set(vehicleDataSessionAtom, { status: 'signedOut' });
  set(clearSnapshotCacheAtom);
});

/** Tells the backend of a sign-out that it has not acknowledged. A failure leaves it unconfirmed. */
export const confirmSignOutAtom = atom(null, async (get, set) => {
  const session = get(vehicleDataSessionAtom);
  if (session.status !== 'signedOut' || !session.isUnconfirmed) return;
  await getVehicleData(get).signOut();
  if (get(vehicleDataSessionAtom) === session) set(vehicleDataSessionAtom, { status: 'signedOut' });
});

/** Takes effect on this device at once, also while the backend is unreachable. */
export const signOutAtom = atom(null, async (_get, set) => {
  set(vehicleDataSessionAtom, { status: 'signedOut', isUnconfirmed: true });
  set(clearSnapshotCacheAtom);
  await set(confirmSignOutAtom).catch(() => undefined);
});

export const refreshAccountAtom = atom(null, async (get, set) => {
  const email = get(signedInEmailAtom);
  if (email === null) return;
  const account = await sendSignedInRequest(get, set, (vehicleData) => vehicleData.getAccount());
  if (email === get(signedInEmailAtom)) set(vehicleDataSessionAtom, { status: 'signedIn', email, account });
});

function setUploadKeyCreatedAt(get: Getter, set: Setter, uploadKeyCreatedAt: number | null): void {
  const session = get(vehicleDataSessionAtom);
  if (session.status !== 'signedIn') return;
  set(vehicleDataSessionAtom, { ...session, account: { ...session.account, uploadKeyCreatedAt } });
}

export const createUploadKeyAtom = atom(null, async (get, set) => {
  const uploadKey = await sendSignedInRequest(get, set, (vehicleData) => vehicleData.createUploadKey());
  setUploadKeyCreatedAt(get, set, getServices(get).clock.getEpochMs());
  return uploadKey;
});

export const revokeUploadKeyAtom = atom(null, async (get, set) => {
  await sendSignedInRequest(get, set, (vehicleData) => vehicleData.revokeUploadKey());
  setUploadKeyCreatedAt(get, set, null);
});
