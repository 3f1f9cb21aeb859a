import { atom, type Atom, type Getter } from 'jotai';
import {
  annotationInputSchema,
  annotationSchema,
  resolveAnnotations,
  type AnnotationInput,
  type TimelineAnnotation,
} from '../domain/edit/annotation';
import type { EventTimeline } from '../domain/recording/eventTimeline';
import { toStoredRange } from '../domain/recording/storedTime';
import { getServices } from '../services/services';
import { createRecordCollection } from './records/recordCollection';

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

/** An edit has to win over the version that it replaces, even if that came from a clock that is ahead. */
function getNextUpdatedAt(get: Getter, id: string): number {
  const previousUpdatedAt = get(annotationRecords.getRecordAtom(id))?.updatedAt ?? 0;
  return Math.max(Math.floor(getServices(get).clock.getEpochMs()), previousUpdatedAt + 1);
}

/** Adds an annotation if `annotationId` is null. Invalid `input` and a failed write throw. */
export const saveAnnotationAtom = atom(
  null,
  (get, set, timeline: EventTimeline, annotationId: string | null, input: AnnotationInput): void => {
    const { name, color, ...range } = annotationInputSchema.parse(input);
    const id = annotationId ?? getServices(get).device.createRandomId();
    const updatedAt = getNextUpdatedAt(get, id);
    set(annotationRecords.saveRecordsAtom, [
      { id, name, color, ...toStoredRange(timeline, range), updatedAt, deleted: false },
    ]);
  },
);

/** Stores a tombstone, or removes it again. A failed write throws. */
export const setAnnotationDeletedAtom = atom(null, (get, set, id: string, deleted: boolean): void => {
  const annotation = get(annotationRecords.getRecordAtom(id));
  if (!annotation) return;
  set(annotationRecords.saveRecordsAtom, [{ ...annotation, deleted, updatedAt: getNextUpdatedAt(get, id) }]);
});
