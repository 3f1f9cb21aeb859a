import { atom, type Atom, type PrimitiveAtom } from 'jotai';
import { atomFamily } from 'jotai-family';
import { StorageError, type StorageErrorCode } from '../../domain/files/storageError';
import { getStorageErrorCode } from '../../domain/files/transfer';
import { getOpeningTimeMs } from '../../domain/playback/openingPosition';
import type { SourceKind } from '../../domain/recording/eventSummary';
import { findSegmentAt, type EventTimeline } from '../../domain/recording/eventTimeline';
import { isClipCopied, type StoredClip } from '../../domain/recording/manifest';
import { getRootKind } from '../../domain/recording/sourceRootId';
import { getSource, getSourceName } from '../sources/getSource';
import type { StoreAccess } from '../storeAccess';
import {
  getCurrentEventAtom,
  listLinkedClips,
  prepareEventClips,
  setAbsentKeys,
  type OpenedEvent,
} from './eventAccess';
import { getEventSummaryAtom } from './eventSummaries';
import { findAbsentFiles } from './findAbsentFiles';
import { keyedLockAtom } from './libraryLock';
import { readEventManifests } from './manifests';
import type { LinkedClip, PreparationOptions } from './probeStoredClips';

export type { OpenedEvent };

type OpenFailureReason =
  | 'notFound'
  | 'corruptRecord'
  /** The records were restored from a backup, which holds no footage. */
  | 'footageMissing'
  | 'noReadableClip'
  | 'encrypted'
  | 'diskFull'
  | 'unreadable';

type UnavailableState =
  | { status: 'loading'; progressFraction: number | null }
  /** The `errorCode` `notFound` means that the source is connected but no longer holds the event. */
  | { status: 'sourceAbsent'; sourceKind: SourceKind; sourceName: string; errorCode: StorageErrorCode }
  | { status: 'failed'; reason: OpenFailureReason };

export type OpenedEventState = UnavailableState | { status: 'ready'; event: OpenedEvent };

type AccessState = UnavailableState | { status: 'accessible' };

/** An hour's drive reports progress for each of its 360 clips, and each new state renders the screen. */
const MIN_PROGRESS_STEP = 0.02;

const getAccessStateAtom: (eventId: string) => PrimitiveAtom<AccessState> = atomFamily(() =>
  atom<AccessState>({ status: 'loading', progressFraction: null }),
);

function hasEncryptedClip(timeline: EventTimeline): boolean {
  return timeline.segments.some(({ clips }) =>
    Object.values(clips).some((clip) => clip.status === 'encrypted'),
  );
}

/** A ready state follows the library: a merge, repair, copy or probe replaces its `event`. */
export const getOpenedEventStateAtom: (eventId: string) => Atom<OpenedEventState> = atomFamily(
  (eventId: string) =>
    atom((get): OpenedEventState => {
      if (!get(getEventSummaryAtom(eventId))) return { status: 'failed', reason: 'notFound' };
      const accessState = get(getAccessStateAtom(eventId));
      if (accessState.status !== 'accessible') return accessState;
      const event = get(getCurrentEventAtom(eventId));
      if (!event) return { status: 'failed', reason: 'corruptRecord' };
      if (event.timeline.durationMs > 0) return { status: 'ready', event };
      return { status: 'failed', reason: hasEncryptedClip(event.timeline) ? 'encrypted' : 'noReadableClip' };
    }),
);

/** Returns every unprobed clip on a drive, and the remote clips of the segment that the player opens on. */
function listClipsToPrepare(timeline: EventTimeline): LinkedClip[] {
  const isOnDrive = (clip: LinkedClip): boolean => getRootKind(clip.location.rootId) === 'drive';
  const firstSegment = findSegmentAt(timeline, getOpeningTimeMs(timeline));
  return [
    ...listLinkedClips(timeline.segments).filter((clip) => isOnDrive(clip) && !clip.isProbed),
    ...listLinkedClips([firstSegment]).filter((clip) => !isOnDrive(clip)),
  ];
}

function describeFailure(
  { get }: StoreAccess,
  rootId: string | undefined,
  errorCode: StorageErrorCode,
): AccessState {
  const sourceKind = getRootKind(rootId ?? '');
  if (errorCode === 'diskFull') return { status: 'failed', reason: 'diskFull' };
  if (rootId && sourceKind) {
    return { status: 'sourceAbsent', sourceKind, sourceName: getSourceName(get, rootId), errorCode };
  }
  return { status: 'failed', reason: errorCode === 'notFound' ? 'footageMissing' : 'unreadable' };
}

function listRootIds(clips: readonly StoredClip[]): string[] {
  return [...new Set(clips.filter((clip) => !isClipCopied(clip)).map((clip) => clip.location.rootId))];
}

async function checkAccess(
  store: StoreAccess,
  eventId: string,
  options: PreparationOptions,
): Promise<AccessState> {
  const summary = store.get(getEventSummaryAtom(eventId));
  if (!summary) return { status: 'loading', progressFraction: null };
  const clips = readEventManifests(store.get, summary).flatMap((manifest) => manifest.clips);
  const rootIds = listRootIds(clips);
  let currentRootId = rootIds[0];
  try {
    for (currentRootId of rootIds) await getSource(store, currentRootId).connect();
    setAbsentKeys(store, summary.id, await findAbsentFiles(store, clips));
    const event = store.get(getCurrentEventAtom(eventId));
    if (!event) return { status: 'accessible' };

    await prepareEventClips(store, summary.id, listClipsToPrepare(event.timeline), options);
  } catch (error) {
    return describeFailure(store, currentRootId, getStorageErrorCode(error));
  }
  const event = store.get(getCurrentEventAtom(eventId));
  const hasLostEveryClip = event !== null && event.summary.durationMs > 0 && event.timeline.durationMs === 0;
  return hasLostEveryClip ? describeFailure(store, currentRootId, 'notFound') : { status: 'accessible' };
}

/**
 * Checks that the event's files are reachable, probes linked clips, and resolves to the resulting state.
 * It accepts the id of any source event of a merged event, and never rejects. After an abort of `signal`,
 * which stops a download, the state stays as it was.
 */
export const openEventAtom = atom(
  null,
  (
    get,
    set,
    eventId: string,
    signal: AbortSignal = new AbortController().signal,
  ): Promise<OpenedEventState> => {
    const accessStateAtom = getAccessStateAtom(eventId);
    const reportProgress = (progressFraction: number | null): void => {
      const state = get(accessStateAtom);
      const shownFraction = state.status === 'loading' ? state.progressFraction : null;
      const isSmallStep =
        progressFraction !== null &&
        shownFraction !== null &&
        Math.abs(progressFraction - shownFraction) < MIN_PROGRESS_STEP;
      if (state.status !== 'accessible' && !isSmallStep)
        set(accessStateAtom, { status: 'loading', progressFraction });
    };
    reportProgress(null);
    return get(keyedLockAtom)(`open/${eventId}`, async () => {
      const accessState = await checkAccess({ get, set }, eventId, { signal, onProgress: reportProgress });
      // Writing an equal state would hand the screens a new state object.
      const isUnchanged = accessState.status === 'accessible' && get(accessStateAtom).status === 'accessible';
      if (!isUnchanged && !signal.aborted) set(accessStateAtom, accessState);
      return get(getOpenedEventStateAtom(eventId));
    });
  },
);

/** Like `openEventAtom`, for work without a screen. Rejects with a `StorageError`. */
export const requireOpenedEventAtom = atom(null, async (_get, set, eventId: string): Promise<OpenedEvent> => {
  const state = await set(openEventAtom, eventId);
  if (state.status === 'ready') return state.event;
  const message = `eventId ${eventId} cannot be opened: ${JSON.stringify(state)}`;
  if (state.status === 'sourceAbsent') throw new StorageError('sourceUnavailable', message);
  throw new StorageError(
    state.status === 'failed' && state.reason === 'diskFull' ? 'diskFull' : 'notFound',
    message,
  );
});
