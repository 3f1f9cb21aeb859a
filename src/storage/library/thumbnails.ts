import { atom } from 'jotai';
import { clamp } from '../../domain/math/clamp';
import { createTimeline } from '../../domain/recording/createTimeline';
import type { EventSummary } from '../../domain/recording/eventSummary';
import { findSegmentAt } from '../../domain/recording/eventTimeline';
import type { Manifest } from '../../domain/recording/manifest';
import type { StoreAccess } from '../storeAccess';
import { getThumbnailDirectory } from './containerPaths';
import { readEventManifests } from './manifests';
import { loadStillAt, findExistingUri, type StillRequest } from './stills';

/** The width of a large card on a phone with 3 pixels per point. */
const THUMBNAIL_WIDTH = 1080;
/** Keeps the frame inside a clip whose duration is an estimate or ends at the trigger. */
const END_MARGIN_MS = 1_500;

/** Chooses the trigger camera's frame at the trigger, else the first frame of the first playable camera. */
function chooseThumbnailFrame(manifests: readonly Manifest[]): StillRequest | null {
  const timeline = createTimeline(manifests);
  const eventTimeMs = timeline.triggerEventTimeMs ?? 0;
  const segment = findSegmentAt(timeline, eventTimeMs);
  const clip = [timeline.triggerCamera ?? 'front', ...timeline.cameras]
    .map((camera) => segment.clips[camera])
    .find((candidate) => candidate?.status === 'ok' || candidate?.status === 'unprobed');
  if (!clip) return null;
  const { startMs, durationMs } = clip.status === 'ok' ? clip : segment;
  const clipTimeMs = clamp(eventTimeMs - startMs, 0, Math.max(durationMs - END_MARGIN_MS, 0));
  return { sourceEventId: segment.sourceEventId, clip, clipTimeMs, maxWidth: THUMBNAIL_WIDTH };
}

async function loadThumbnail(
  store: StoreAccess,
  summary: EventSummary,
  onUri: (uri: string) => void,
  signal: AbortSignal,
): Promise<void> {
  // The trigger is part of the name because a merge or split can change it.
  const triggerDigits = (summary.triggerLocalTime ?? '').replace(/\D/g, '');
  const outputPath = `${getThumbnailDirectory(summary.id)}/cover${triggerDigits}.jpg`;
  const cachedUri = await findExistingUri(store, outputPath);
  if (cachedUri) return onUri(cachedUri);
  if (signal.aborted) return;

  const manifests = readEventManifests(store.get, summary);
  const placeholderPath = manifests.find((manifest) => manifest.thumbnailPath)?.thumbnailPath;
  const placeholderUri = placeholderPath ? await findExistingUri(store, placeholderPath) : null;
  if (placeholderUri) onUri(placeholderUri);
  const request = manifests.length > 0 ? chooseThumbnailFrame(manifests) : null;
  const frameUri = request && (await loadStillAt(store, request, outputPath, signal));
  if (frameUri) onUri(frameUri);
}

/** Reports the car's thumb.png first, if there is no extracted frame yet, and then that frame. Never rejects. */
export const loadThumbnailAtom = atom(
  null,
  (get, set, summary: EventSummary, onUri: (uri: string) => void, signal: AbortSignal): Promise<void> =>
    loadThumbnail({ get, set }, summary, onUri, signal).catch(() => undefined),
);
