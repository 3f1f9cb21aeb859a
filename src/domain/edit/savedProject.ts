import { z } from 'zod';
import type { EventTimeline } from '../recording/eventTimeline';
import { getSourceEventIds } from '../recording/timelineIds';
import { doRangesOverlap, type TimeRange } from '../time/timeRange';
import { projectSchema, type Project } from './project';
import { locateMaskRange, locateRange } from './projectTimes';

/** A project as it was last edited, with the source events that its event then consisted of. */
export const savedProjectSchema = z.object({
  id: z.string(),
  sourceEventIds: z.array(z.string()).min(1),
  /** Epoch milliseconds. Greater than that of every older record that shares a source event. */
  updatedAt: z.number(),
  project: projectSchema,
});

export type SavedProject = z.infer<typeof savedProjectSchema>;

/** Newest first. */
function findRelatedRecords(
  records: readonly SavedProject[],
  sourceEventIds: readonly string[],
): SavedProject[] {
  const idSet = new Set(sourceEventIds);
  return records
    .filter((record) => record.sourceEventIds.some((id) => idSet.has(id)))
    .sort((first, second) => second.updatedAt - first.updatedAt);
}

export function createSavedProject(
  records: readonly SavedProject[],
  sourceEventIds: readonly string[],
  project: Project,
  epochMs: number,
): SavedProject {
  const previousUpdatedAt = findRelatedRecords(records, sourceEventIds)[0]?.updatedAt ?? 0;
  return {
    id: `${sourceEventIds[0]}/${sourceEventIds.at(-1)}`,
    sourceEventIds: [...sourceEventIds],
    updatedAt: Math.max(epochMs, previousUpdatedAt + 1),
    project,
  };
}

/**
 * Returns the project of `timeline`, whatever was merged or split since the last edit, or null if none
 * of its source events was edited. The newest record gives the style. Each source event keeps the
 * masks, speed ranges and trim of its owner, which is the newest record that contains it.
 */
export function combineSavedProjects(
  records: readonly SavedProject[],
  timeline: EventTimeline,
): Project | null {
  const sourceEventIds = getSourceEventIds(timeline);
  const relatedRecords = findRelatedRecords(records, sourceEventIds);
  const ownersByIndex = sourceEventIds.map((id) =>
    relatedRecords.find((record) => record.sourceEventIds.includes(id)),
  );
  const owners = relatedRecords.filter((record) => ownersByIndex.includes(record));
  const [newestRecord] = owners;
  if (!newestRecord) return null;

  function overlapsOwnedSegment(record: SavedProject, range: TimeRange | null): boolean {
    return timeline.segments.some(
      ({ sourceEventId, startMs, durationMs }) =>
        range !== null &&
        ownersByIndex[sourceEventIds.indexOf(sourceEventId)] === record &&
        doRangesOverlap(range, { startMs, endMs: startMs + durationMs }),
    );
  }

  function collectItems<Item extends { id: string }>(
    getItems: (project: Project) => Item[],
    locateItem: (timeline: EventTimeline, item: NoInfer<Item>) => TimeRange | null,
  ): Item[] {
    const items = owners.flatMap((record) =>
      getItems(record.project).filter((item) => overlapsOwnedSegment(record, locateItem(timeline, item))),
    );
    const distinctItems = [...new Map(items.map((item) => [JSON.stringify(item), item])).values()];
    // An item that spans a split can have been edited in both parts, and both versions apply.
    return distinctItems.map((item, index) =>
      distinctItems.findIndex(({ id }) => id === item.id) === index
        ? item
        : { ...item, id: `${item.id}-${index}` },
    );
  }

  return {
    ...newestRecord.project,
    trimStart: ownersByIndex[0]?.project.trimStart ?? null,
    trimEnd: ownersByIndex.at(-1)?.project.trimEnd ?? null,
    speedRanges: collectItems((project) => project.speedRanges, locateRange),
    masks: collectItems((project) => project.masks, locateMaskRange),
    isSpeedAndLocationHidden: owners.some(({ project }) => project.isSpeedAndLocationHidden),
  };
}
