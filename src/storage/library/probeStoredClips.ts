import { sumBy } from '../../domain/collections/sumBy';
import { getLocationKey, type FileLocation } from '../../domain/files/fileLocation';
import { throwIfCancelled } from '../../domain/files/transfer';
import type { ClipProbe } from '../../domain/mp4/probeClip';
import { getServices } from '../../services/services';
import { isSingleFileError } from '../sources/footageSource';
import { getSource } from '../sources/getSource';
import type { StoreAccess } from '../storeAccess';
import { summaryIndexAtom } from './eventSummaries';
import { runWithLibraryLock } from './libraryLock';
import { readEventManifests, writeManifest } from './manifests';
import { probeUri, resolveUri } from './mediaAccess';
import { refreshSummary } from './updateSummaries';

export type PreparationOptions = { signal: AbortSignal; onProgress: (progressFraction: number) => void };

export type LinkedClip = { location: FileLocation; sizeBytes: number; isProbed: boolean };

function saveProbes(store: StoreAccess, eventId: string, probesByKey: Map<string, ClipProbe>): Promise<void> {
  return runWithLibraryLock(store, async () => {
    const summary = store.get(summaryIndexAtom).findSummary(eventId);
    if (!summary) return;
    for (const manifest of readEventManifests(store.get, summary)) {
      if (!manifest.clips.some((clip) => probesByKey.has(getLocationKey(clip.location)))) continue;
      const clips = manifest.clips.map((clip) => ({
        ...clip,
        probe: probesByKey.get(getLocationKey(clip.location)) ?? clip.probe,
      }));
      writeManifest(store.get, { ...manifest, clips });
    }
    refreshSummary(store, summary);
  });
}

/**
 * Makes linked clips readable, which downloads those in a cloud directory or on a hub, and stores the missing
 * probes. Resolves to the location keys of the clips that are missing or that their drive cannot read.
 */
export async function prepareLinkedClips(
  store: StoreAccess,
  eventId: string,
  clips: readonly LinkedClip[],
  { signal, onProgress }: PreparationOptions,
): Promise<string[]> {
  const { files } = getServices(store.get);
  const totalBytes = Math.max(
    sumBy(clips, (clip) => clip.sizeBytes),
    1,
  );
  const probesByKey = new Map<string, ClipProbe>();
  const absentKeys: string[] = [];
  let finishedBytes = 0;
  for (const { location, sizeBytes, isProbed } of clips) {
    throwIfCancelled(signal);
    try {
      const uri = await resolveUri(store, location, sizeBytes, {
        signal,
        onProgress: (transferredBytes) => onProgress((finishedBytes + transferredBytes) / totalBytes),
      });
      if (!isProbed) probesByKey.set(getLocationKey(location), await probeUri(files, uri));
    } catch (error) {
      const source = getSource(store, location.rootId);
      if (!isSingleFileError(source, error)) throw error;
      await source.connect();
      absentKeys.push(getLocationKey(location));
    }
    finishedBytes += sizeBytes;
    onProgress(finishedBytes / totalBytes);
  }
  if (probesByKey.size > 0) await saveProbes(store, eventId, probesByKey);
  return absentKeys;
}
