import { atom, type Getter, type Setter } from 'jotai';
import type { Backend } from '../../services/backend';
import { hasBackendErrorCode } from '../../services/backendError';
import { getServices } from '../../services/services';
import { INITIAL_SYNC_STATE, syncStateAtom } from './syncState';

type Operation<Result> = (backend: Backend) => Promise<Result>;

const operationQueueAtom = atom({ lastOperation: Promise.resolve<unknown>(null) });

/** Runs operations one at a time, so that no sync overlaps another one, a pairing or a deletion. */
export function enqueueOperation<Result>(
  get: Getter,
  set: Setter,
  operation: Operation<Result>,
): Promise<Result> {
  const { backend } = getServices(get);
  if (!backend) throw new Error('services.backend is null: the build has no backend address');
  const result = get(operationQueueAtom).lastOperation.then(() => operation(backend));
  set(operationQueueAtom, { lastOperation: result.catch(() => null) });
  return result;
}

/** Tells the backend first that sync is on, and turns sync off if the device has been unlinked. */
export function enqueueLinkedOperation<Result>(
  get: Getter,
  set: Setter,
  operation: Operation<Result>,
): Promise<Result> {
  const getMode = (): string => get(syncStateAtom).mode;
  return enqueueOperation(get, set, async (backend) => {
    try {
      if (getMode() === 'enabling') {
        await backend.enableSync();
        if (getMode() === 'enabling') set(syncStateAtom, { mode: 'on' });
      }
      return await operation(backend);
    } catch (error) {
      if (hasBackendErrorCode(error, 'not_linked') && getMode() === 'on') {
        set(syncStateAtom, { ...INITIAL_SYNC_STATE, mode: 'unlinked' });
      }
      throw error;
    }
  });
}
