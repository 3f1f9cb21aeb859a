import { analyzeDrive } from '../../src/domain/analysis/analyzeDrive';
import type { EventTimeline } from '../../src/domain/recording/eventTimeline';
import { readEventTelemetry } from '../../src/domain/telemetry/readEventTelemetry';
import { findSampleAt } from '../../src/domain/telemetry/telemetrySample';
import { createAppStore, type AppStore } from '../../src/storage/appStore';
import {
  combineOutcomes,
  importListedEvent,
  type ImportOutcome,
} from '../../src/storage/import/importListedEvent';
import { scanSource } from '../../src/storage/import/scanSource';
import { IMPORT_STAGING_DIRECTORY } from '../../src/storage/library/containerPaths';
import { eventSummariesAtom } from '../../src/storage/library/eventSummaries';
import { openByteSourceAtom } from '../../src/storage/library/mediaAccess';
import { requireOpenedEventAtom } from '../../src/storage/library/openedEvent';
import { saveDirectoryRoot } from '../../src/storage/sources/directoryRoots';
import { getSource } from '../../src/storage/sources/getSource';
import { createNodeServices } from './nodeServices';

function describeClips({ segments }: EventTimeline): object[] {
  return segments
    .flatMap((segment) => Object.values(segment.clips))
    .map(({ location, ...clip }) => ({ path: location.filePath, ...clip }));
}

async function describeEvent(store: AppStore, eventId: string): Promise<object> {
  const { summary, timeline } = await store.set(requireOpenedEventAtom, eventId);
  const { id, kind, mergedFrom, startLocalTime, city, street, lat, lon, reason } = summary;
  const { durationMs, utcOffsetMinutes, triggerCamera, triggerEventTimeMs } = timeline;
  const track = await readEventTelemetry(timeline, (location) => store.set(openByteSourceAtom, location));
  const secondCount = Math.ceil(durationMs / 1000);
  return {
    ...{ id, kind, mergedFrom, startLocalTime, utcOffsetMinutes, durationMs },
    ...{ city, street, lat, lon, reason, triggerCamera, triggerEventTimeMs },
    clips: describeClips(timeline),
    telemetryPerSecond:
      track.length === 0
        ? null
        : Array.from({ length: secondCount }, (_, second) => findSampleAt(track, second * 1000)),
    analysis: analyzeDrive(track),
  };
}

/** Links and probes every event of `driveDirectory` in a library of its own, and describes the result. */
export async function createDriveReport(driveDirectory: string, containerDirectory: string): Promise<object> {
  const services = createNodeServices(containerDirectory);
  const store = createAppStore(services);
  const root = saveDirectoryRoot(
    store,
    'drive',
    await services.externalStorage.resolveDirectory(driveDirectory),
  );
  const source = getSource(store, root.id);
  const { signal } = new AbortController();
  const { events: foundEvents, ...scanCounts } = await scanSource(store, source, signal, () => undefined);

  const outcomes: ImportOutcome[] = [];
  for (const [index, { listedEvent }] of foundEvents.entries()) {
    const stagingDirectory = `${IMPORT_STAGING_DIRECTORY}/${index}`;
    const options = {
      mode: 'link',
      shouldProbeLinks: true,
      stagingDirectory,
      signal,
      onBytes: () => undefined,
    } as const;
    outcomes.push(await importListedEvent(store, source, listedEvent, options));
  }
  const { skippedEvents, encryptedClipCount, unreadableClipCount } = combineOutcomes(outcomes);

  const events: object[] = [];
  for (const { id } of store.get(eventSummariesAtom)) events.push(await describeEvent(store, id));
  return {
    ...scanCounts,
    encryptedClipCount: scanCounts.encryptedClipCount + encryptedClipCount,
    unreadableClipCount,
    skippedEvents,
    events,
  };
}
