import { atom } from 'jotai';
import { z } from 'zod';
import { linkedDeviceSchema } from '../../../protocol/devices';
import { getServices } from '../../services/services';
import { createRecordAtom } from '../records/singleRecord';

const syncStateSchema = z.object({
  /** `enabling`: turned on, but not yet known to the backend. `unlinked`: turned off by the backend. */
  mode: z.enum(['off', 'enabling', 'on', 'unlinked']),
  /** Another `appVersion` pulls everything again, because it can read records that were skipped. */
  cursor: z.object({ value: z.string(), appVersion: z.string() }).nullable(),
  /** Epoch milliseconds. */
  lastSyncedAt: z.number().nullable(),
  /** How far the device's clock was behind the server's at the last pull. */
  clockLagMs: z.number().min(0),
  /** The backend's last answer, shown while it is unreachable. */
  linkedDevices: z.array(linkedDeviceSchema),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  mode: 'off',
  cursor: null,
  lastSyncedAt: null,
  clockLagMs: 0,
  linkedDevices: [],
};

const storedSyncStateAtom = createRecordAtom(
  { name: 'syncState', schema: syncStateSchema },
  INITIAL_SYNC_STATE,
);

export const syncStateAtom = atom(
  (get) => get(storedSyncStateAtom),
  (get, set, changes: Partial<SyncState>) =>
    set(storedSyncStateAtom, { ...get(storedSyncStateAtom), ...changes }),
);

export const isSyncEnabledAtom = atom(
  (get) => getServices(get).backend !== null && ['enabling', 'on'].includes(get(syncStateAtom).mode),
  (_get, set, isEnabled: boolean) => set(syncStateAtom, { mode: isEnabled ? 'enabling' : 'off' }),
);

/** Why the last attempt did not complete. `storage` is a failed write on this device. */
export const syncProblemAtom = atom<'offline' | 'backend' | 'storage' | null>(null);
