import { atom } from 'jotai';
import { createSilentTransfer } from '../../domain/files/transfer';
import type { ListedFile } from '../../domain/import/listing';
import { MAX_EVENT_JSON_BYTES, type EventInfo } from '../../domain/recording/eventInfo';
import { getServices } from '../../services/services';
import { keyedLockAtom } from '../library/libraryLock';
import { resolveUri } from '../library/mediaAccess';
import { extractTemporaryFrame } from '../library/stills';
import { getSource } from '../sources/getSource';
import type { StoreAccess } from '../storeAccess';
import type { FoundEvent } from './scanSource';
import { MAX_THUMBNAIL_BYTES, readEventJson } from './sidecarFiles';

/** The width of a row's picture on a phone with 3 pixels per point. */
const PREVIEW_WIDTH = 320;

export type ScanPreview = { thumbnailUri: string | null; info: EventInfo | null };

const previewsByKeyAtom = atom(() => new Map<string, ScanPreview>());

async function loadPreview(store: StoreAccess, event: FoundEvent, signal: AbortSignal): Promise<ScanPreview> {
  const { files } = getServices(store.get);
  const { rootId, listedEvent } = event;
  const { eventJson = null, thumbnail = null, clips = [] } = listedEvent[0] ?? {};
  const source = getSource(store, rootId);

  async function fetchSmallFile(file: ListedFile | null, maxBytes: number): Promise<string | null> {
    const sizeBytes = file && (file.sizeBytes ?? (await source.getFileSize(file.filePath)));
    if (!file || !sizeBytes || sizeBytes > maxBytes) return null;
    return resolveUri(store, { rootId, filePath: file.filePath }, sizeBytes, createSilentTransfer(signal));
  }

  const eventJsonUri = source.getLocalUri ? null : await fetchSmallFile(eventJson, MAX_EVENT_JSON_BYTES);
  const info = eventJsonUri ? (await readEventJson(files, eventJsonUri)).info : event.info;
  const thumbnailUri = await fetchSmallFile(thumbnail, MAX_THUMBNAIL_BYTES);
  const clip = clips.find(({ camera }) => camera === 'front') ?? clips[0];
  if (thumbnailUri || !clip) return { thumbnailUri, info };
  const file = { location: { rootId, filePath: clip.filePath }, sizeBytes: clip.sizeBytes ?? 0 };
  const framePath = await extractTemporaryFrame(
    store,
    { clip: file, clipTimeMs: 0, maxWidth: PREVIEW_WIDTH },
    signal,
  );
  return { thumbnailUri: framePath && files.getUri(framePath), info };
}

/**
 * Reads event.json and thumb.png of one event, or a frame of a local clip if it has no thumb.png. Requests
 * run one at a time, and one that is aborted while it waits costs nothing. Never rejects.
 */
export const loadScanPreviewAtom = atom(
  null,
  async (get, set, event: FoundEvent, signal: AbortSignal): Promise<ScanPreview> => {
    const previewsByKey = get(previewsByKeyAtom);
    const fallback = { thumbnailUri: null, info: event.info };
    const loadOnce = async (): Promise<ScanPreview> => {
      if (signal.aborted) return fallback;
      const preview = await loadPreview({ get, set }, event, signal);
      // The stream cache can evict a fetched file, so only a preview from a drive is cached.
      if (preview.thumbnailUri && getSource({ get, set }, event.rootId).getLocalUri)
        previewsByKey.set(event.key, preview);
      return preview;
    };
    return (
      previewsByKey.get(event.key) ??
      get(keyedLockAtom)(`preview/${event.rootId}`, loadOnce).catch(() => fallback)
    );
  },
);
