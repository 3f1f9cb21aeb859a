import { useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import type { EventSummary } from '../../domain/recording/eventSummary';
import { loadThumbnailAtom } from '../../storage/library/thumbnails';

/** Returns the uri of the best picture available so far. It downloads no clip. */
export function useEventThumbnail(summary: EventSummary): string | null {
  const loadThumbnail = useSetAtom(loadThumbnailAtom);
  const [thumbnail, setThumbnail] = useState<{ eventId: string; uri: string } | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const showUri = (uri: string): void => {
      if (!controller.signal.aborted) setThumbnail({ eventId: summary.id, uri });
    };
    void loadThumbnail(summary, showUri, controller.signal);
    return () => controller.abort();
  }, [loadThumbnail, summary]);

  // A recycled list row keeps its state from the previous event.
  return thumbnail?.eventId === summary.id ? thumbnail.uri : null;
}
