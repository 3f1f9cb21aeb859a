import { z } from 'zod';
import { projectSchema, type Project } from './project';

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
 * Returns the project of the event that consists of `sourceEventIds`, whatever was merged or split
 * since the last edit, or null if none of them was edited. The newest record gives the style. Each
 * source event keeps the masks, speed ranges and trim of the newest record that contains it.
 */
export function combineSavedProjects(
  records: readonly SavedProject[],
  sourceEventIds: readonly string[],
): Project | null {
  const relatedRecords = findRelatedRecords(records, sourceEventIds);
  const findOwner = (id: string | undefined): SavedProject | undefined =>
    relatedRecords.find((record) => id !== undefined && record.sourceEventIds.includes(id));
  const ownerSet = new Set(sourceEventIds.map(findOwner));
  const owners = relatedRecords.filter((record) => ownerSet.has(record));
  const [newestRecord] = owners;
  if (!newestRecord) return null;
  if (owners.length === 1 && !ownerSet.has(undefined)) return newestRecord.project;

  function collectItems<Item extends { id: string; sourceEventId: string }>(
    getItems: (project: Project) => Item[],
  ): Item[] {
    const items = owners.flatMap((record) =>
      getItems(record.project).filter(
        ({ sourceEventId }) => !sourceEventIds.includes(sourceEventId) || findOwner(sourceEventId) === record,
      ),
    );
    // A range that spanned a split can have been edited in both parts, and both versions apply.
    return items.map((item, index) =>
      items.findIndex(({ id }) => id === item.id) === index ? item : { ...item, id: `${item.id}-${index}` },
    );
  }

  return {
    ...newestRecord.project,
    trimStart: findOwner(sourceEventIds[0])?.project.trimStart ?? null,
    trimEnd: findOwner(sourceEventIds.at(-1))?.project.trimEnd ?? null,
    speedRanges: collectItems((project) => project.speedRanges),
    masks: collectItems((project) => project.masks),
    isSpeedAndLocationHidden: owners.some(({ project }) => project.isSpeedAndLocationHidden),
  };
}
