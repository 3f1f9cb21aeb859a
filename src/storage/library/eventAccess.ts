import { atom, type Atom, type PrimitiveAtom } from 'jotai';
import { atomFamily } from 'jotai-family';
import { getLocationKey, CONTAINER_ROOT_ID } from '../../domain/files/fileLocation';
import { createTimeline } from '../../domain/recording/createTimeline';
import type { EventSummary } from '../../domain/recording/eventSummary';
import type { EventTimeline, TimelineSegment } from '../../domain/recording/eventTimeline';
import { getPlayedFile, type StoredClip } from '../../domain/recording/manifest';
import type { StoreAccess } from '../storeAccess';
import { getEventSummaryAtom } from './eventSummaries';
import { readEventManifests } from './manifests';
import { prepareLinkedClips, type LinkedClip, type PreparationOptions } from './probeStoredClips';

export type OpenedEvent = { summary: EventSummary; timeline: EventTimeline };

/** The location keys of an event's files that are missing now. They can return, so this is never stored. */
const getAbsentKeysAtom: (eventId: string) => PrimitiveAtom<readonly string[]> = atomFamily(() =>
  atom<readonly string[]>([]),
);

function hideAbsentFiles(clip: StoredClip, absentKeys: readonly string[]): StoredClip {
  if (!absentKeys.includes(getLocationKey(getPlayedFile(clip).location))) return clip;
  return { ...clip, probe: { status: 'damaged' }, repairedCopy: null };
}

/** The event as its records describe it now. Null if it is absent or none of its manifests is readable. */
export const getCurrentEventAtom: (eventId: string) => Atom<OpenedEvent | null> = atomFamily(
  (eventId: string) =>
    atom((get) => {
      const summary = get(getEventSummaryAtom(eventId));
      if (!summary) return null;
      const absentKeys = get(getAbsentKeysAtom(summary.id));
      const manifests = readEventManifests(get, summary).map((manifest) => ({
        ...manifest,
        clips: manifest.clips.map((clip) => hideAbsentFiles(clip, absentKeys)),
      }));
      return manifests.length > 0 ? { summary, timeline: createTimeline(manifests) } : null;
    }),
);

/** Keeps the current `OpenedEvent` object if nothing changed, so that playback is not restarted. */
export function setAbsentKeys(
  { get, set }: StoreAccess,
  summaryId: string,
  absentKeys: readonly string[],
): void {
  const absentKeysAtom = getAbsentKeysAtom(summaryId);
  if (absentKeys.join('\n') !== get(absentKeysAtom).join('\n')) set(absentKeysAtom, absentKeys);
}

export function listLinkedClips(segments: readonly TimelineSegment[]): LinkedClip[] {
  return segments
    .flatMap((segment) => Object.values(segment.clips))
    .filter(
      ({ location, status }) => location.rootId !== CONTAINER_ROOT_ID && ['ok', 'unprobed'].includes(status),
    )
    .map(({ location, sizeBytes, status }) => ({ location, sizeBytes, isProbed: status === 'ok' }));
}

/** Like `prepareLinkedClips`, and a clip that is missing shows as damaged from then on. */
export async function prepareEventClips(
  store: StoreAccess,
  summaryId: string,
  clips: readonly LinkedClip[],
  options: PreparationOptions,
): Promise<void> {
  const missingKeys = await prepareLinkedClips(store, summaryId, clips, options);
  setAbsentKeys(store, summaryId, [...store.get(getAbsentKeysAtom(summaryId)), ...missingKeys]);
}
