import { atom, type Atom, type PrimitiveAtom } from 'jotai';
import { atomFamily } from 'jotai-family';
import type { StorageErrorCode } from '../../domain/files/storageError';
import { getStorageErrorCode } from '../../domain/files/transfer';
import { findSegmentAt } from '../../domain/recording/eventTimeline';
import type { LocalTimestamp } from '../../domain/time/localTimestamp';
import { getCurrentEventAtom, listLinkedClips, prepareEventClips } from './eventAccess';
import { requiresDownload } from './mediaAccess';

export type SegmentFetch =
  | { status: 'fetching'; segmentTimestamp: LocalTimestamp; progressFraction: number }
  | { status: 'failed'; errorCode: StorageErrorCode };

const getWritableFetchAtom: (eventId: string) => PrimitiveAtom<SegmentFetch | null> = atomFamily(() =>
  atom<SegmentFetch | null>(null),
);

/** Null while no segment of the event is being fetched. */
export const getSegmentFetchAtom: (eventId: string) => Atom<SegmentFetch | null> = getWritableFetchAtom;

/**
 * Fetches and probes the segment at `eventTimeMs`, then the next one. It has no effect on segments that are
 * local and probed, and never rejects: `getSegmentFetchAtom` reports progress and failure.
 */
export const prepareSegmentsAtom = atom(
  null,
  async (get, set, eventId: string, eventTimeMs: number, signal: AbortSignal): Promise<void> => {
    const event = get(getCurrentEventAtom(eventId));
    if (!event) return;
    const { segments } = event.timeline;
    const segmentIndex = segments.indexOf(findSegmentAt(event.timeline, eventTimeMs));
    const fetchAtom = getWritableFetchAtom(eventId);
    let reportedFetch: SegmentFetch | null = null;
    set(fetchAtom, null);
    try {
      for (const segment of segments.slice(segmentIndex, segmentIndex + 2)) {
        const clips = listLinkedClips([segment]);
        if (clips.every((clip) => clip.isProbed && !requiresDownload({ get, set }, clip.location))) continue;
        const onProgress = (progressFraction: number): void => {
          if (signal.aborted) return;
          reportedFetch = { status: 'fetching', segmentTimestamp: segment.timestamp, progressFraction };
          set(fetchAtom, reportedFetch);
        };
        onProgress(0);
        await prepareEventClips({ get, set }, event.summary.id, clips, { signal, onProgress });
      }
    } catch (error) {
      if (!signal.aborted) set(fetchAtom, { status: 'failed', errorCode: getStorageErrorCode(error) });
    }
    // A later call may have taken over the state.
    if (get(fetchAtom) === reportedFetch) set(fetchAtom, null);
  },
);
