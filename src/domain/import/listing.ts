import type { Camera } from '../recording/camera';
import type { EventInfo } from '../recording/eventInfo';
import type { Category } from '../recording/fileNames';
import type { LocalTimestamp } from '../time/localTimestamp';

/** `filePath` is relative to the source's root. `sizeBytes` is null where a listing has no sizes. */
export type ListedFile = { filePath: string; sizeBytes: number | null };

/** The files of one directory, as every kind of source reports them. */
export type ListedDirectory = {
  directoryPath: string;
  /** The names that classify the directory: its ancestors from the picked directory on, then its own. */
  lineage: readonly string[];
  files: readonly { name: string; sizeBytes: number | null }[];
};

export type ListedClip = ListedFile & {
  segmentTimestamp: LocalTimestamp;
  camera: Camera;
  estimatedDurationMs: number;
};

export type ListedSourceEvent = {
  /** The id that the names give. A different recording with the same names is stored under a variant. */
  id: string;
  /** Null for an event directory outside a category directory: its event.json decides. */
  category: Category | null;
  /** Ordered by `segmentTimestamp`. */
  clips: ListedClip[];
  eventJson: ListedFile | null;
  thumbnail: ListedFile | null;
};

export function getListedKind(category: Category | null, info: EventInfo | null): Category {
  return category ?? (info?.reason?.startsWith('sentry_') ? 'sentry' : 'saved');
}
