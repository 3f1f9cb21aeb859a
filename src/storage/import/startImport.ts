import { atom } from 'jotai';
import { groupBy } from '../../domain/collections/groupBy';
import { measureListedEvent, type ListedEvent, type ListedSourceEvent } from '../../domain/import/listing';
import type { ImportMode } from '../../domain/import/reimportRules';
import { isClipCopied, type Manifest } from '../../domain/recording/manifest';
import { getBaseId } from '../../domain/recording/sourceEventId';
import { getServices } from '../../services/services';
import { IMPORT_STAGING_DIRECTORY } from '../library/containerPaths';
import { getEventSummaryAtom } from '../library/eventSummaries';
import { readEventManifests } from '../library/manifests';
import { openEventAtom, type OpenedEventState } from '../library/openedEvent';
import { getScreenSignalAtom } from '../library/screenSignal';
import { getSource } from '../sources/getSource';
import type { StoreAccess } from '../storeAccess';
import type { ImportOptions } from './fileAcquirer';
import { runImportJob } from './importJob';
import { importListedEvent } from './importListedEvent';
import { pickDirectoryAtom } from './scan';

type SourcedEvent = { rootId: string; listedEvent: ListedEvent };

async function importEvents(
  store: StoreAccess,
  events: readonly SourcedEvent[],
  { mode, isLimitedToLibrary }: Pick<ImportOptions, 'mode' | 'isLimitedToLibrary'>,
): Promise<void> {
  const sources = [...new Set(events.map(({ rootId }) => getSource(store, rootId)))];
  if (!sources[0]) return;
  await runImportJob(store, {
    sourceKind: sources[0].kind,
    mode,
    async connect() {
      for (const source of sources) await source.connect();
    },
    tasks: events.map(({ rootId, listedEvent }) => ({
      sizeBytes: measureListedEvent(listedEvent).sizeBytes ?? 0,
      run: (options) =>
        importListedEvent(store, getSource(store, rootId), listedEvent, { ...options, isLimitedToLibrary }),
    })),
  });
}

/** Takes the events of a scan. Resolves when the job has ended; `importJobAtom` holds progress and result. */
export const importScannedEventsAtom = atom(
  null,
  (get, set, events: readonly SourcedEvent[], mode: ImportMode) =>
    importEvents({ get, set }, events, { mode }),
);

/** Links one event without a job, so that it can be played at once. Resolves to null if it has no clip to play. */
export const linkScannedEventAtom = atom(
  null,
  async (get, set, { rootId, listedEvent }: SourcedEvent): Promise<string | null> => {
    const { device, files } = getServices(get);
    const stagingDirectory = `${IMPORT_STAGING_DIRECTORY}/${device.createRandomId()}`;
    const { signal } = new AbortController();
    const options = { mode: 'link', stagingDirectory, signal, onBytes: () => undefined } as const;
    try {
      const outcome = await importListedEvent(
        { get, set },
        getSource({ get, set }, rootId),
        listedEvent,
        options,
      );
      return outcome.importedEventIds[0] ?? null;
    } finally {
      await files.deletePath(stagingDirectory);
    }
  },
);

/** Describes the linked clips of `manifest` as the listings that they came from, one per source. */
function groupLinkedClipsByRoot({
  id,
  kind,
  clips,
}: Manifest): { rootId: string; listed: ListedSourceEvent }[] {
  const linkedClips = clips.filter((clip) => !isClipCopied(clip));
  return [...groupBy(linkedClips, (clip) => clip.location.rootId)].map(([rootId, rootClips]) => ({
    rootId,
    listed: {
      id: getBaseId(id),
      category: kind === 'imported' ? null : kind,
      clips: rootClips.map(({ location, sizeBytes, segmentTimestamp, camera, estimatedDurationMs }) => ({
        filePath: location.filePath,
        sizeBytes,
        segmentTimestamp,
        camera,
        estimatedDurationMs,
      })),
      eventJson: null,
      thumbnail: null,
    },
  }));
}

/** Copies the linked clips of the events to the device, as an import job. */
export const copyLinkedEventsAtom = atom(null, (get, set, eventIds: readonly string[]) => {
  const events = eventIds.flatMap((eventId) => {
    const summary = get(getEventSummaryAtom(eventId));
    const listings = summary ? readEventManifests(get, summary).flatMap(groupLinkedClipsByRoot) : [];
    return [...groupBy(listings, ({ rootId }) => rootId)].map(([rootId, rootListings]) => ({
      rootId,
      listedEvent: rootListings.map(({ listed }) => listed),
    }));
  });
  return importEvents({ get, set }, events, { mode: 'copy', isLimitedToLibrary: true });
});

/** Lets the user pick the drive or cloud directory again, moves broken links to it, and opens the event. */
export const reconnectEventAtom = atom(null, async (get, set, eventId: string): Promise<OpenedEventState> => {
  const storageKind = get(getEventSummaryAtom(eventId))?.storageKind;
  const signal = get(getScreenSignalAtom(eventId));
  if (storageKind === 'drive' || storageKind === 'cloud') await set(pickDirectoryAtom, storageKind);
  return set(openEventAtom, eventId, signal);
});
