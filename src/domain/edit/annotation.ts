import { z } from 'zod';
import { CAMERAS, cameraSchema } from '../recording/camera';
import { getBaseId } from '../recording/sourceEventId';
import { toEventRange, storedRangeSchema } from '../recording/storedTime';
import type { EventTimeline, TimelineClip, TimelineSegment } from '../recording/eventTimeline';
import type { TimeRange } from '../time/timeRange';

export const annotationSchema = storedRangeSchema.extend({
  id: z.string(),
  name: z.string(),
  /** Distinguishes two cars' recordings with the same names, whose ids depend on the order of import. */
  referenceClip: z.object({ camera: cameraSchema, sizeBytes: z.number() }).optional(),
  /** `#RRGGBB`. */
  color: z.string(),
  /** Epoch milliseconds. */
  updatedAt: z.number(),
  // A deleted record is kept as a tombstone. Otherwise sync would accept an older version of it as new.
  deleted: z.boolean(),
});

export type Annotation = z.infer<typeof annotationSchema>;

/** Counted in Unicode code points, as the backend does. */
export const MAX_ANNOTATION_NAME_LENGTH = 40;

/** What the user enters, in event time. A name is one line without surrounding spaces. */
export const annotationInputSchema = z
  .object({
    name: z
      .string()
      .overwrite((name) =>
        name
          .normalize()
          .replace(/[\s\p{Cc}]+/gu, ' ')
          .trim(),
      )
      .min(1)
      .max(MAX_ANNOTATION_NAME_LENGTH),
    color: z.string().regex(/^#[0-9A-F]{6}$/i),
    startMs: z.number().min(0),
    endMs: z.number(),
  })
  .refine(({ startMs, endMs }) => endMs > startMs, { path: ['endMs'], error: 'endMs must be above startMs' });

export type AnnotationInput = z.infer<typeof annotationInputSchema>;

/** An annotation in event time. */
export type TimelineAnnotation = TimeRange & Pick<Annotation, 'id' | 'name' | 'color'>;

function isIntactClip(clip: TimelineClip | undefined): clip is TimelineClip {
  return clip?.status === 'ok' && clip.repairedFrom === null;
}

export function findReferenceClip(segment: TimelineSegment): Annotation['referenceClip'] {
  const clip = CAMERAS.map((camera) => segment.clips[camera]).find(isIntactClip);
  return clip && { camera: clip.camera, sizeBytes: clip.sizeBytes };
}

/** The size of the reference clip identifies the recording. Without an intact clip to compare, the id does. */
function resolveRange(timeline: EventTimeline, annotation: Annotation): TimeRange | null {
  const { referenceClip, segmentTimestamp, sourceEventId } = annotation;
  const segment = timeline.segments.find(
    (candidate) =>
      candidate.timestamp === segmentTimestamp &&
      getBaseId(candidate.sourceEventId) === getBaseId(sourceEventId),
  );
  const clip = referenceClip && segment?.clips[referenceClip.camera];
  if (!segment || !isIntactClip(clip)) return toEventRange(timeline, annotation);
  if (clip.sizeBytes !== referenceClip?.sizeBytes) return null;
  return toEventRange(timeline, { ...annotation, sourceEventId: segment.sourceEventId });
}

/** Returns the annotations that belong to `timeline` and are not deleted, ordered by `startMs`. */
export function resolveAnnotations(
  timeline: EventTimeline,
  annotations: readonly Annotation[],
): TimelineAnnotation[] {
  return annotations
    .flatMap((annotation) => {
      const { id, name, color, deleted } = annotation;
      const range = deleted ? null : resolveRange(timeline, annotation);
      return range ? [{ id, name, color, ...range }] : [];
    })
    .sort((first, second) => first.startMs - second.startMs);
}
