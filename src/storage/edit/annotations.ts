import { atom, type Atom } from 'jotai';
import {
  annotationInputSchema,
  annotationSchema,
  findReferenceClip,
  resolveAnnotations,
  type AnnotationInput,
  type TimelineAnnotation,
} from '../../domain/edit/annotation';
import { findSegmentAt, type EventTimeline } from '../../domain/recording/eventTimeline';
import { toStoredRange } from '../../domain/recording/storedTime';
import { getServices } from '../../services/services';
import { createRecordCollection } from '../records/recordCollection';
import { getNextUpdatedAt } from '../sync/editClock';

export const annotationRecords = createRecordCollection({ name: 'annotations', schema: annotationSchema });

const annotationsAtomsByTimeline = new WeakMap<EventTimeline, Atom<TimelineAnnotation[]>>();

/** The event's annotations in event time. The same `timeline` object gives the same atom. */
export function getAnnotationsAtom(timeline: EventTimeline): Atom<TimelineAnnotation[]> {
  const annotationsAtom =
    annotationsAtomsByTimeline.get(timeline) ??
    atom((get) => resolveAnnotations(timeline, get(annotationRecords.allRecordsAtom)));
  annotationsAtomsByTimeline.set(timeline, annotationsAtom);
  return annotationsAtom;
}

/** Adds an annotation if `annotationId` is null. Invalid `input` and a failed write throw. */
export const saveAnnotationAtom = atom(
  null,
  (get, set, timeline: EventTimeline, annotationId: string | null, input: AnnotationInput): void => {
    const { name, color, ...range } = annotationInputSchema.parse(input);
    const id = annotationId ?? getServices(get).device.createRandomId();
    const updatedAt = getNextUpdatedAt(get, get(annotationRecords.getRecordAtom(id))?.updatedAt ?? 0);
    const referenceClip = findReferenceClip(findSegmentAt(timeline, range.startMs));
    set(annotationRecords.saveRecordsAtom, [
      { id, name, color, ...toStoredRange(timeline, range), referenceClip, updatedAt, deleted: false },
    ]);
  },
);

/** Stores a tombstone, or removes it again. A failed write throws. */
export const setAnnotationDeletedAtom = atom(null, (get, set, id: string, deleted: boolean): void => {
  const annotation = get(annotationRecords.getRecordAtom(id));
  if (!annotation) return;
  set(annotationRecords.saveRecordsAtom, [
    { ...annotation, deleted, updatedAt: getNextUpdatedAt(get, annotation.updatedAt) },
  ]);
});
