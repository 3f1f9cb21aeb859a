import { sumBy } from '../collections/sumBy';
import { getParentPath, joinPath } from '../files/filePath';
import {
  EVENT_JSON_FILE_NAME,
  isDateDirectory,
  isEncryptedDirectory,
  parseCategory,
  parseDirectoryTimestamp,
  THUMBNAIL_FILE_NAME,
  type Category,
} from '../recording/fileNames';
import { createDirectoryEventId, createRecentEventId } from '../recording/sourceEventId';
import type { LocalTimestamp } from '../time/localTimestamp';
import {
  estimateDurations,
  listSegments,
  sortSegments,
  splitIntoRuns,
  type ListedSegment,
} from './listedSegments';
import type { ListedDirectory, ListedEvent, ListedFile } from './listing';

type Findings = {
  events: ListedEvent[];
  encryptedClipCount: number;
  /** Event directories that hold no clip. */
  emptyDirectoryCount: number;
};

export type EventFinder = {
  /** Takes directories with descending names, each after its descendants. */
  addDirectory(directory: ListedDirectory): Findings;
  /** Returns the drive that was held back because it could have continued in another directory. */
  finish(): ListedEvent[];
};

function findFile({ directoryPath, files }: ListedDirectory, lowerCaseName: string): ListedFile | null {
  const file = files.find(({ name }) => name.toLowerCase() === lowerCaseName);
  return file ? { filePath: joinPath(directoryPath, file.name), sizeBytes: file.sizeBytes } : null;
}

function createDirectoryEvent(
  directory: ListedDirectory,
  segments: readonly ListedSegment[],
  category: Category | null,
  saveLocalTime: LocalTimestamp | null,
): ListedEvent {
  const id = createDirectoryEventId(saveLocalTime ?? (segments[0] as ListedSegment).timestamp);
  const clips = estimateDurations(segments, saveLocalTime).flat();
  const eventJson = findFile(directory, EVENT_JSON_FILE_NAME);
  return [{ id, category, clips, eventJson, thumbnail: findFile(directory, THUMBNAIL_FILE_NAME) }];
}

function createRecentEvent(run: readonly ListedSegment[]): ListedEvent {
  return estimateDurations(run, null).map((clips, index) => ({
    id: createRecentEventId((run[index] as ListedSegment).timestamp),
    category: 'recent',
    clips,
    eventJson: null,
    thumbnail: null,
  }));
}

/** Turns directory listings into events as they arrive. It looks at names and sizes only. */
export function createEventFinder(): EventFinder {
  let heldRun: { parentPath: string; segments: ListedSegment[] } | null = null;

  function finish(): ListedEvent[] {
    const events = heldRun ? [createRecentEvent(heldRun.segments)] : [];
    heldRun = null;
    return events;
  }

  /** A drive can cross midnight, so the earliest one of a date directory waits for the preceding date. */
  function findRecentEvents(
    { directoryPath, lineage }: ListedDirectory,
    segments: ListedSegment[],
  ): ListedEvent[] {
    const isDated = isDateDirectory(lineage.at(-1) ?? '');
    const parentPath = isDated ? getParentPath(directoryPath) : directoryPath;
    const unrelatedEvents = heldRun?.parentPath === parentPath ? [] : finish();
    const runs = splitIntoRuns(sortSegments([...segments, ...(heldRun?.segments ?? [])]));
    const earliestRun = isDated ? runs.shift() : undefined;
    heldRun = earliestRun ? { parentPath, segments: earliestRun } : null;
    return [...unrelatedEvents, ...runs.reverse().map(createRecentEvent)];
  }

  function addDirectory(directory: ListedDirectory): Findings {
    const { lineage } = directory;
    const segments = listSegments(directory);
    const findings: Findings = { events: [], encryptedClipCount: 0, emptyDirectoryCount: 0 };
    if (lineage.some(isEncryptedDirectory)) {
      return { ...findings, encryptedClipCount: sumBy(segments, (segment) => segment.clips.length) };
    }
    const hasEventJson = findFile(directory, EVENT_JSON_FILE_NAME) !== null;
    if (segments.length === 0) return { ...findings, emptyDirectoryCount: hasEventJson ? 1 : 0 };

    const category = lineage.map(parseCategory).filter(Boolean).at(-1) ?? null;
    const saveLocalTime = parseDirectoryTimestamp(lineage.at(-1) ?? '');
    const isEventDirectory = saveLocalTime !== null || hasEventJson;
    if (category === 'recent' || (category === null && !isEventDirectory)) {
      return { ...findings, events: findRecentEvents(directory, segments) };
    }
    // Clips that lie directly in SavedClips or SentryClips form one event per continuous run.
    const runs = isEventDirectory ? [segments] : splitIntoRuns(segments);
    return {
      ...findings,
      events: runs.map((run) => createDirectoryEvent(directory, run, category, saveLocalTime)),
    };
  }

  return { addDirectory, finish };
}
