import { z } from 'zod';
import { listContainerPaths, type Manifest } from '../../domain/recording/manifest';
import { getServices } from '../../services/services';
import { createRecordCollection } from '../records/recordCollection';
import type { StoreAccess } from '../storeAccess';
import { snapshotCache } from '../vehicleData/snapshotCache';
import { getEventDirectory, listCacheDirectories } from './containerPaths';
import { summaryRecords } from './eventSummaries';
import { readManifest, readManifestResult, removeManifest, writeManifest } from './manifests';
import { updateSummaryFor } from './updateSummaries';

const pendingChangeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('store'),
    id: z.string(),
    sourceEventId: z.string(),
    /** The files that the change adds or replaces. Those that the manifest lacks afterwards are deleted. */
    filePaths: z.array(z.string()),
  }),
  z.object({ type: z.literal('delete'), id: z.string(), sourceEventIds: z.array(z.string()) }),
]);

type PendingChange = z.infer<typeof pendingChangeSchema>;

export type FileMove = { sourcePath: string; destinationPath: string };

/**
 * A journal of the changes that span records and files. Launch completes what a kill interrupted, so no scan
 * for orphans is needed, and the footage of a corrupt record is never taken for one.
 */
const pendingChanges = createRecordCollection({ name: 'pendingChange', schema: pendingChangeSchema });

async function completeStore(
  store: StoreAccess,
  { sourceEventId, filePaths }: Extract<PendingChange, { type: 'store' }>,
  precedingSourceId: string | null,
): Promise<void> {
  const { files } = getServices(store.get);
  const result = readManifestResult(store.get, sourceEventId);
  if (result.status === 'corrupt') return;
  if (result.status === 'ok') updateSummaryFor(store, result.value, precedingSourceId);
  const referencedPaths = result.status === 'ok' ? listContainerPaths(result.value) : [];
  for (const filePath of filePaths) {
    if (!referencedPaths.includes(filePath)) await files.deletePath(filePath);
  }
  const eventDirectory = getEventDirectory(sourceEventId);
  if (referencedPaths.length === 0 && (await files.listDirectory(eventDirectory)).length === 0) {
    await files.deletePath(eventDirectory);
  }
}

async function completeDelete({ get, set }: StoreAccess, sourceEventIds: readonly string[]): Promise<void> {
  const { files } = getServices(get);
  set(summaryRecords.deleteRecordsAtom, sourceEventIds);
  set(snapshotCache.deleteRecordsAtom, sourceEventIds);
  for (const sourceEventId of sourceEventIds) {
    removeManifest(get, sourceEventId);
    for (const directory of [getEventDirectory(sourceEventId), ...listCacheDirectories(sourceEventId)]) {
      await files.deletePath(directory);
    }
  }
}

async function completeChange(
  store: StoreAccess,
  change: PendingChange,
  precedingSourceId: string | null = null,
): Promise<void> {
  if (change.type === 'store') await completeStore(store, change, precedingSourceId);
  else await completeDelete(store, change.sourceEventIds);
  store.set(pendingChanges.deleteRecordsAtom, [change.id]);
}

// The caller of each function below holds the library lock.

export async function completePendingChanges(store: StoreAccess): Promise<void> {
  for (const change of store.get(pendingChanges.allRecordsAtom)) await completeChange(store, change);
}

/** Moves the files into place and stores `manifest`. Writing the manifest is the commit. */
export async function storeSourceEvent(
  store: StoreAccess,
  manifest: Manifest,
  moves: readonly FileMove[],
  precedingSourceId: string | null = null,
): Promise<void> {
  const { device, files } = getServices(store.get);
  // An unfinished deletion of the same source event would otherwise remove it at the next launch.
  await completePendingChanges(store);
  const previousManifest = readManifest(store.get, manifest.id);
  const previousPaths = previousManifest ? listContainerPaths(previousManifest) : [];
  const filePaths = [...previousPaths, ...moves.map((move) => move.destinationPath)];
  const change = {
    type: 'store',
    id: device.createRandomId(),
    sourceEventId: manifest.id,
    filePaths,
  } as const;
  store.set(pendingChanges.saveRecordsAtom, [change]);
  try {
    for (const { sourcePath, destinationPath } of moves) await files.moveFile(sourcePath, destinationPath);
    writeManifest(store.get, manifest);
  } finally {
    await completeChange(store, change, precedingSourceId);
  }
}

export async function deleteSourceEvents(store: StoreAccess, sourceEventIds: string[]): Promise<void> {
  const id = getServices(store.get).device.createRandomId();
  const change = { type: 'delete', id, sourceEventIds } as const;
  store.set(pendingChanges.saveRecordsAtom, [change]);
  await completeChange(store, change);
}
