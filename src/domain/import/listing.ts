import { z } from 'zod';
import { sumBy } from '../collections/sumBy';
import { cameraSchema } from '../recording/camera';
import type { EventInfo } from '../recording/eventInfo';
import type { Category } from '../recording/fileNames';
import { localTimestampSchema } from '../time/localTimestamp';

/** The files of one directory, as every kind of source reports them. */
export type ListedDirectory = {
  directoryPath: string;
  /** The names that classify the directory: its ancestors from the picked directory on, then its own. */
  lineage: readonly string[];
  files: readonly { name: string; sizeBytes: number | null }[];
};

/** `filePath` is relative to the source's root. `sizeBytes` is null where a listing has no sizes. */
const listedFileSchema = z.object({ filePath: z.string(), sizeBytes: z.number().nullable() });

const listedClipSchema = listedFileSchema.extend({
  segmentTimestamp: localTimestampSchema,
  camera: cameraSchema,
  estimatedDurationMs: z.number(),
});

export const listedSourceEventSchema = z.object({
  /** The id that the names give. A different recording with the same names is stored under a variant. */
  id: z.string(),
  /** Null for an event directory outside a category directory: its event.json decides. */
  category: z.enum(['recent', 'saved', 'sentry']).nullable(),
  /** Ordered by `segmentTimestamp`. */
  clips: z.array(listedClipSchema).min(1),
  eventJson: listedFileSchema.nullable(),
  thumbnail: listedFileSchema.nullable(),
});

export type ListedFile = z.infer<typeof listedFileSchema>;
export type ListedClip = z.infer<typeof listedClipSchema>;
export type ListedSourceEvent = z.infer<typeof listedSourceEventSchema>;

/** One event directory, or the Recent segments that appear to be one drive, in order. Never empty. */
export type ListedEvent = readonly ListedSourceEvent[];

export function getListedKind(category: Category | null, info: EventInfo | null): Category {
  return category ?? (info?.reason?.startsWith('sentry_') ? 'sentry' : 'saved');
}

export function measureListedEvent(listedEvent: ListedEvent): {
  startLocalTime: string;
  durationMs: number;
  sizeBytes: number | null;
} {
  const clips = listedEvent.flatMap((sourceEvent) => sourceEvent.clips);
  const durationsByTimestamp = new Map(
    clips.map((clip) => [clip.segmentTimestamp, clip.estimatedDurationMs]),
  );
  const hasSizes = clips.every((clip) => clip.sizeBytes !== null);
  return {
    startLocalTime: (clips[0] as ListedClip).segmentTimestamp,
    durationMs: sumBy([...durationsByTimestamp.values()], (durationMs) => durationMs),
    sizeBytes: hasSizes ? sumBy(clips, (clip) => clip.sizeBytes ?? 0) : null,
  };
}
