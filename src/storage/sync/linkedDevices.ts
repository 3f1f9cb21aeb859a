import { atom } from 'jotai';
import type { LinkedDevice } from '../../../protocol/devices';
import {
  forgetVehicleDataSessionAtom,
  sendSignedInRequest,
  signedInEmailAtom,
} from '../vehicleData/vehicleDataSession';
import { runSyncAtom } from './runSync';
import { enqueueLinkedOperation, enqueueOperation } from './syncRequests';
import { INITIAL_SYNC_STATE, isSyncEnabledAtom, syncStateAtom } from './syncState';

export const linkedDevicesAtom = atom((get) => get(syncStateAtom).linkedDevices);

/** It sends nothing while sync is off. */
export const refreshLinkedDevicesAtom = atom(null, (get, set) =>
  enqueueLinkedOperation(get, set, async (backend) => {
    if (get(isSyncEnabledAtom)) set(syncStateAtom, { linkedDevices: await backend.listLinkedDevices() });
  }),
);

/** Also refreshes the device list, against which the caller detects that the code was used. */
export const createPairingCodeAtom = atom(null, (get, set) =>
  enqueueLinkedOperation(get, set, async (backend) => {
    set(syncStateAtom, { linkedDevices: await backend.listLinkedDevices() });
    return backend.createPairingCode();
  }),
);

export const redeemPairingCodeAtom = atom(null, async (get, set, code: string) => {
  await enqueueLinkedOperation(get, set, (backend) => backend.redeemPairingCode(code));
  // The devices are linked even if these fail, and both are repeated periodically.
  await set(refreshLinkedDevicesAtom).catch(() => undefined);
  set(runSyncAtom).catch(() => undefined);
});

export const unlinkDeviceAtom = atom(null, (get, set, device: LinkedDevice) =>
  enqueueLinkedOperation(get, set, async (backend) => {
    await backend.unlinkDevice(device.id);
    const linkedDevices = get(linkedDevicesAtom).filter(({ id }) => id !== device.id);
    set(syncStateAtom, device.isCurrent ? INITIAL_SYNC_STATE : { linkedDevices });
  }),
);

/** Turns sync off and signs out. The annotations and templates on this device stay. */
export const deleteServerDataAtom = atom(null, (get, set) => {
  const isSignedIn = get(signedInEmailAtom) !== null;
  return enqueueOperation(get, set, async (backend) => {
    if (isSignedIn) await sendSignedInRequest(get, set, () => backend.deleteServerData('all'));
    else await backend.deleteServerData('sync');
    set(syncStateAtom, INITIAL_SYNC_STATE);
    if (isSignedIn) set(forgetVehicleDataSessionAtom);
  });
});
