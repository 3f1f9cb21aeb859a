import { atom } from 'jotai';
import { isSyncEnabledAtom, syncProblemAtom, syncStateAtom } from './syncState';
import { rejectedVersionsAtom, unsentRecordCountAtom } from './trackedVersions';

export type SyncStatus =
  | { type: 'off' | 'unlinked' | 'syncing' | 'storageFailed' }
  | { type: 'offline' | 'backendFailed'; unsentCount: number }
  | { type: 'rejected'; rejectedCount: number }
  | { type: 'upToDate'; lastSyncedAt: number };

export const syncStatusAtom = atom((get): SyncStatus => {
  const { mode, lastSyncedAt } = get(syncStateAtom);
  if (!get(isSyncEnabledAtom)) return { type: mode === 'unlinked' ? 'unlinked' : 'off' };

  const problem = get(syncProblemAtom);
  const unsentCount = get(unsentRecordCountAtom);
  if (problem === 'storage') return { type: 'storageFailed' };
  if (problem !== null) return { type: problem === 'offline' ? 'offline' : 'backendFailed', unsentCount };
  if (unsentCount > 0 || mode === 'enabling' || lastSyncedAt === null) return { type: 'syncing' };

  const rejectedCount = get(rejectedVersionsAtom).length;
  return rejectedCount > 0 ? { type: 'rejected', rejectedCount } : { type: 'upToDate', lastSyncedAt };
});
