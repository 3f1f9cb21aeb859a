import { atom, useStore } from 'jotai';
import { useEffect } from 'react';
import { findSegmentAt } from '../../domain/recording/eventTimeline';
import { getEventId } from '../../domain/recording/timelineIds';
import { prepareSegmentsAtom } from '../../storage/library/segmentPreparation';
import type { Playback } from './playback';

/** Has the library fetch and probe the watched segment and the next one of a cloud or hub link. */
export function useSegmentPreparation(playback: Playback): void {
  const store = useStore();
  useEffect(() => {
    // Null during a drag, which would start a download for every segment that it crosses.
    const watchedSegmentKeyAtom = atom((get) => {
      const { isActive, isScrubbing } = get(playback.stateAtom);
      const { sourceEventId, timestamp } = findSegmentAt(playback.getTimeline(), get(playback.eventTimeAtom));
      return isActive && !isScrubbing ? `${sourceEventId}/${timestamp}` : null;
    });
    let abortController = new AbortController();

    function prepareWatchedSegment(): void {
      abortController.abort();
      abortController = new AbortController();
      if (store.get(watchedSegmentKeyAtom) === null) return;
      const eventId = getEventId(playback.getTimeline());
      void store.set(prepareSegmentsAtom, eventId, playback.getEventTimeMs(), abortController.signal);
    }

    prepareWatchedSegment();
    const unsubscribe = store.sub(watchedSegmentKeyAtom, prepareWatchedSegment);
    return () => {
      unsubscribe();
      abortController.abort();
    };
  }, [store, playback]);
}
