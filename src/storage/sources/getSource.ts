import { atom, type Getter } from 'jotai';
import { StorageError } from '../../domain/files/storageError';
import { getRootKind } from '../../domain/recording/sourceRootId';
import { hubRecords } from '../hub/savedHubs';
import type { StoreAccess } from '../storeAccess';
import { directoryRoots } from './directoryRoots';
import { createDirectorySource } from './directorySource';
import type { FootageSource } from './footageSource';
import { createHubSource } from './hubSource';

const sourcesByRootIdAtom = atom(() => new Map<string, FootageSource>());

function createSource(store: StoreAccess, rootId: string): FootageSource {
  const kind = getRootKind(rootId);
  if (kind === null) throw new StorageError('notFound', `rootId ${rootId} names no source`);
  return kind === 'hub' ? createHubSource(store, rootId) : createDirectorySource(store, rootId, kind);
}

export function getSource(store: StoreAccess, rootId: string): FootageSource {
  const sourcesByRootId = store.get(sourcesByRootIdAtom);
  const source = sourcesByRootId.get(rootId) ?? createSource(store, rootId);
  sourcesByRootId.set(rootId, source);
  return source;
}

/** Returns an empty string for a source that was removed. */
export function getSourceName(get: Getter, rootId: string): string {
  return (get(directoryRoots.getRecordAtom(rootId)) ?? get(hubRecords.getRecordAtom(rootId)))?.name ?? '';
}
