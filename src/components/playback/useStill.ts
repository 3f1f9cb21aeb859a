import { useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { getClipTimeMs } from '../../domain/playback/clipSchedule';
import { findSegmentAt, type EventTimeline, type PlayableClip } from '../../domain/recording/eventTimeline';
import { loadStillAtom } from '../../storage/library/stills';

/** Returns the URI of the frame at `eventTimeMs`, and the previous one until that is extracted. */
export function useStill(
  timeline: EventTimeline,
  clip: PlayableClip | null,
  eventTimeMs: number,
  maxWidth: number,
): string | null {
  const loadStill = useSetAtom(loadStillAtom);
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    if (!clip) return;
    const abortController = new AbortController();
    const { sourceEventId } = findSegmentAt(timeline, clip.startMs);
    const clipTimeMs = clip.firstFrameTimeMs + getClipTimeMs(clip, eventTimeMs);
    const request = { sourceEventId, clip, clipTimeMs, maxWidth };
    void loadStill(request, abortController.signal).then((stillUri) => {
      if (stillUri && !abortController.signal.aborted) setUri(stillUri);
    });
    return () => abortController.abort();
  }, [loadStill, timeline, clip, eventTimeMs, maxWidth]);
  return uri;
}
