import { z } from 'zod';
import { CONTAINER_ROOT_ID, type FileLocation } from '../files/fileLocation';
import { clipProbeSchema, type ClipProbe } from '../mp4/probeClip';
import { localTimestampSchema } from '../time/localTimestamp';
import { cameraSchema } from './camera';
import { eventInfoSchema } from './eventInfo';
import { EVENT_KINDS, SOURCE_KINDS } from './eventSummary';

const repairedCopySchema = z.object({ filePath: z.string(), sizeBytes: z.number(), probe: clipProbeSchema });

const storedClipSchema = z.object({
  segmentTimestamp: localTimestampSchema,
  camera: cameraSchema,
  location: z.object({ rootId: z.string(), filePath: z.string() }),
  sizeBytes: z.number(),
  /** Null until a linked clip is first read. */
  probe: clipProbeSchema.nullable(),
  /** The listing's estimate for the clip's segment, which applies while `probe` is null. */
  estimatedDurationMs: z.number(),
  /** A container file that plays instead of this damaged clip. */
  repairedCopy: repairedCopySchema.nullable(),
});

/** Everything that is stored about one source event. */
export const manifestSchema = z.object({
  id: z.string(),
  kind: z.enum(EVENT_KINDS),
  /** Where the event was first imported from. */
  origin: z.object({ kind: z.enum([...SOURCE_KINDS, 'photos']), name: z.string() }),
  info: eventInfoSchema.nullable(),
  /** Container paths: these two small files are copied for a linked event too. */
  eventJsonPath: z.string().nullable(),
  thumbnailPath: z.string().nullable(),
  /** At most one per segment and camera, in no particular order. */
  clips: z.array(storedClipSchema).min(1),
});

export type StoredClip = z.infer<typeof storedClipSchema>;
export type Manifest = z.infer<typeof manifestSchema>;
export type ReadableProbe = Extract<ClipProbe, { status: 'ok' }>;

export function isClipCopied(clip: Pick<StoredClip, 'location'>): boolean {
  return clip.location.rootId === CONTAINER_ROOT_ID;
}

/** Identifies a clip within its source event, whichever name form the file has. */
export function getClipKey(clip: Pick<StoredClip, 'segmentTimestamp' | 'camera'>): string {
  return `${clip.segmentTimestamp} ${clip.camera}`;
}

/** Returns the probe of the file that plays for `clip`, or null if none is known to be readable. */
export function getReadableProbe(clip: StoredClip): ReadableProbe | null {
  const probe = clip.repairedCopy?.probe ?? clip.probe;
  return probe?.status === 'ok' ? probe : null;
}

/** Returns the file that plays for `clip`: its repaired copy if it has one. */
export function getPlayedFile({ location, sizeBytes, repairedCopy }: StoredClip): {
  location: FileLocation;
  sizeBytes: number;
} {
  if (!repairedCopy) return { location, sizeBytes };
  return {
    location: { rootId: CONTAINER_ROOT_ID, filePath: repairedCopy.filePath },
    sizeBytes: repairedCopy.sizeBytes,
  };
}

export function listContainerPaths(manifest: Manifest): string[] {
  const clipPaths = manifest.clips.flatMap((clip) => [
    isClipCopied(clip) ? clip.location.filePath : null,
    clip.repairedCopy?.filePath ?? null,
  ]);
  return [manifest.eventJsonPath, manifest.thumbnailPath, ...clipPaths].filter((path) => path !== null);
}
