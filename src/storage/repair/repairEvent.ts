import { atom, type Atom, type PrimitiveAtom } from 'jotai';
import { atomFamily } from 'jotai-family';
import { sumBy } from '../../domain/collections/sumBy';
import type { TransferOptions } from '../../domain/files/fileLocation';
import { StorageError, type StorageErrorCode } from '../../domain/files/storageError';
import { createSilentTransfer, getStorageErrorCode, throwIfCancelled } from '../../domain/files/transfer';
import type { EventSummary } from '../../domain/recording/eventSummary';
import { isClipCopied, type StoredClip } from '../../domain/recording/manifest';
import { repairClip, type RepairResult, type UnrepairableReason } from '../../domain/repair/repairClip';
import { getServices } from '../../services/services';
import { REPAIR_STAGING_DIRECTORY } from '../library/containerPaths';
import { getEventSummaryAtom } from '../library/eventSummaries';
import { readEventManifests } from '../library/manifests';
import { readFromUri, resolveUri } from '../library/mediaAccess';
import { attachRepairedClipAtom } from '../library/repairedClips';
import { getSource } from '../sources/getSource';
import type { StoreAccess } from '../storeAccess';
import { findNeighborFormat } from './findNeighborFormat';

export type DamagedClip = StoredClip & { sourceEventId: string };

export type RepairState =
  | { status: 'idle' | 'dismissed' }
  | { status: 'running'; progressFraction: number; controller: AbortController }
  | { status: 'finished'; repairedCount: number; unrepairableReasons: UnrepairableReason[] }
  | { status: 'failed'; errorCode: StorageErrorCode };

/** The event's damaged clips that hold data and have no repaired copy. */
export const getDamagedClipsAtom: (eventId: string) => Atom<DamagedClip[]> = atomFamily((eventId: string) =>
  atom((get) => {
    const summary = get(getEventSummaryAtom(eventId));
    return (summary ? readEventManifests(get, summary) : []).flatMap(({ id, clips }) =>
      clips
        .filter((clip) => clip.probe?.status === 'damaged' && clip.sizeBytes > 0 && !clip.repairedCopy)
        .map((clip) => ({ ...clip, sourceEventId: id })),
    );
  }),
);

/** A repair outlives the screen that started it, but not the process. */
export const getRepairStateAtom: (eventId: string) => PrimitiveAtom<RepairState> = atomFamily(() =>
  atom<RepairState>({ status: 'idle' }),
);

async function repairAndAttachClip(
  store: StoreAccess,
  summary: EventSummary,
  clip: DamagedClip,
  options: TransferOptions,
): Promise<RepairResult> {
  const { device, files } = getServices(store.get);
  const { availableBytes } = await files.getCapacity();
  if (availableBytes < clip.sizeBytes) {
    throw new StorageError('diskFull', `availableBytes ${availableBytes} < sizeBytes ${clip.sizeBytes}`);
  }
  if (!isClipCopied(clip)) await getSource(store, clip.location.rootId).connect();
  const downloadOptions = createSilentTransfer(options.signal);
  const neighborFormat = await findNeighborFormat(store, summary, clip, downloadOptions);
  const uri = await resolveUri(store, clip.location, clip.sizeBytes, downloadOptions);
  const stagingPath = `${REPAIR_STAGING_DIRECTORY}/${device.createRandomId()}.mp4`;
  try {
    const result = await readFromUri(files, uri, (source) =>
      repairClip({ ...options, source, neighborFormat, openOutput: () => files.openByteSink(stagingPath) }),
    );
    throwIfCancelled(options.signal);
    if (result.status === 'repaired') await store.set(attachRepairedClipAtom, clip, stagingPath);
    return result;
  } finally {
    await files.deletePath(stagingPath);
  }
}

/** Repairs every damaged clip of the event. A stop keeps the clips that are finished. It never rejects. */
export const repairEventAtom = atom(null, async (get, set, eventId: string): Promise<void> => {
  const stateAtom = getRepairStateAtom(eventId);
  const summary = get(getEventSummaryAtom(eventId));
  if (!summary || get(stateAtom).status === 'running') return;
  const clips = get(getDamagedClipsAtom(eventId));
  const totalBytes = sumBy(clips, (clip) => clip.sizeBytes);
  const controller = new AbortController();
  const allowScreenSleep = getServices(get).device.keepScreenAwake();
  set(stateAtom, { status: 'running', progressFraction: 0, controller });

  const unrepairableReasons: UnrepairableReason[] = [];
  let finishedBytes = 0;
  const onProgress = (clipBytes: number): void =>
    set(stateAtom, {
      status: 'running',
      progressFraction: (finishedBytes + clipBytes) / totalBytes,
      controller,
    });
  try {
    for (const clip of clips) {
      const result = await repairAndAttachClip({ get, set }, summary, clip, {
        signal: controller.signal,
        onProgress,
      });
      if (result.status === 'unrepairable') unrepairableReasons.push(result.reason);
      finishedBytes += clip.sizeBytes;
    }
    const repairedCount = clips.length - unrepairableReasons.length;
    set(stateAtom, { status: 'finished', repairedCount, unrepairableReasons });
  } catch (error) {
    const errorCode = getStorageErrorCode(error);
    set(stateAtom, controller.signal.aborted ? { status: 'idle' } : { status: 'failed', errorCode });
  } finally {
    allowScreenSleep();
  }
});
