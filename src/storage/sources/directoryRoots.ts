import { z } from 'zod';
import { createRootId, getRootKind } from '../../domain/recording/sourceRootId';
import type { ExternalDirectory } from '../../services/externalStorage';
import { getServices } from '../../services/services';
import { createRecordCollection } from '../records/recordCollection';
import type { StoreAccess } from '../storeAccess';

const directoryRootSchema = z.object({
  /** The `rootId` of the files in this directory. */
  id: z.string(),
  name: z.string(),
  bookmark: z.string(),
  /** Recognizes the directory when it is picked again. It is never opened. */
  pickedUri: z.string(),
  /** Epoch milliseconds. */
  pickedAt: z.number(),
});

export type DirectoryRoot = z.infer<typeof directoryRootSchema>;
export type DirectoryKind = 'drive' | 'cloud';

/** The drives and cloud directories that the user has picked. */
export const directoryRoots = createRecordCollection({ name: 'directoryRoot', schema: directoryRootSchema });

export function saveDirectoryRoot(
  { get, set }: StoreAccess,
  kind: DirectoryKind,
  { name, bookmark, uri }: ExternalDirectory,
): DirectoryRoot {
  const { clock, device } = getServices(get);
  const knownRoot = get(directoryRoots.allRecordsAtom).find(
    (root) => root.pickedUri === uri && getRootKind(root.id) === kind,
  );
  const id = knownRoot?.id ?? createRootId(kind, device.createRandomId());
  const root = { id, name, bookmark, pickedUri: uri, pickedAt: clock.getEpochMs() };
  set(directoryRoots.saveRecordsAtom, [root]);
  return root;
}
