import { atom } from 'jotai';
import { createKeyedLock } from '../../domain/concurrency/keyedLock';
import type { StoreAccess } from '../storeAccess';

/** One lock table per store. A key starts with the name of what it protects. */
export const keyedLockAtom = atom(createKeyedLock);

/** Serializes the changes to manifests, summaries and event directories. `task` copies no footage. */
export function runWithLibraryLock<Result>(
  { get }: StoreAccess,
  task: () => Promise<Result>,
): Promise<Result> {
  return get(keyedLockAtom)('library', task);
}
