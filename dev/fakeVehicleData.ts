import { TRIAL_DAYS, type Account } from '../protocol/account';
import type { VehicleData } from '../src/services/vehicleData';
import { generateSnapshots } from './generateSnapshots';

/** Sends no mail, accepts any sign-in code, and has generated snapshots for every time. */
export function createFakeVehicleData(): VehicleData {
  let account: Account = {
    accessEndsAt: Date.now() + TRIAL_DAYS * 86_400_000,
    accessStatus: 'trial',
    uploadKeyCreatedAt: null,
    lastSnapshotReceivedAt: Date.now(),
  };

  return {
    uploadUrl: 'https://backend.example/v1/snapshots',
    requestSignInCode: async () => undefined,
    signIn: async () => account,
    signOut: async () => undefined,
    getAccount: async () => account,
    async createUploadKey() {
      account = { ...account, uploadKeyCreatedAt: Date.now() };
      return `fake-upload-key-${account.uploadKeyCreatedAt}`;
    },
    async revokeUploadKey() {
      account = { ...account, uploadKeyCreatedAt: null };
    },
    listSnapshots: async (range) => generateSnapshots(range),
  };
}
