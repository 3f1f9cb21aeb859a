import { useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import type { ScannedEvent } from '../../storage/import/scan';
import { loadScanPreviewAtom, type ScanPreview } from '../../storage/import/scanPreviews';

export type ScannedEventPreview = {
  thumbnailUri: string | null;
  city: string | null;
  street: string | null;
  reason: string | null;
};

/** Call it in the event's row: a cloud directory or hub is asked only for the rows that are mounted. */
export function useScannedEventPreview(event: ScannedEvent): ScannedEventPreview {
  const loadPreview = useSetAtom(loadScanPreviewAtom);
  const [loadedPreview, setLoadedPreview] = useState<(ScanPreview & { key: string }) | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    void loadPreview(event, controller.signal).then((preview) => {
      if (!controller.signal.aborted) setLoadedPreview({ ...preview, key: event.key });
    });
    return () => controller.abort();
  }, [event, loadPreview]);

  // A recycled list row keeps its state from the previous event.
  const { thumbnailUri, info } =
    loadedPreview?.key === event.key ? loadedPreview : { ...event, thumbnailUri: null };
  return {
    thumbnailUri,
    city: info?.city ?? null,
    street: info?.street ?? null,
    reason: info?.reason ?? null,
  };
}
