import { atom, type Atom } from 'jotai';
import { z } from 'zod';
import { resolveDirectorCuts, storedCutSchema, type DirectorCut } from '../../domain/edit/directorCuts';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import { toEventTimeMs, toStoredTime } from '../../domain/recording/storedTime';
import { getSourceEventIds } from '../../domain/recording/timelineIds';
import { createRecordCollection } from '../records/recordCollection';

// `id` is the source event's id, so a merge or a split changes no record.
const cutRecords = createRecordCollection({
  name: 'directorCuts',
  schema: z.object({ id: z.string(), cuts: z.array(storedCutSchema) }),
});

const cutsAtomsByTimeline = new WeakMap<EventTimeline, Atom<DirectorCut[]>>();

/** The event's cuts in event time. The same `timeline` object gives the same atom. */
export function getDirectorCutsAtom(timeline: EventTimeline): Atom<DirectorCut[]> {
  const cutsAtom =
    cutsAtomsByTimeline.get(timeline) ??
    atom((get) => {
      const records = getSourceEventIds(timeline).map((id) => get(cutRecords.getRecordAtom(id)));
      return resolveDirectorCuts(
        timeline,
        records.flatMap((record) => record?.cuts ?? []),
      );
    });
  cutsAtomsByTimeline.set(timeline, cutsAtom);
  return cutsAtom;
}

/** Replaces the event's cuts, and keeps stored cuts whose segment is absent. A failed write throws. */
export const saveDirectorCutsAtom = atom(
  null,
  (get, set, timeline: EventTimeline, cuts: readonly DirectorCut[]) => {
    const storedCuts = cuts.map(({ atMs, camera }) => ({ ...toStoredTime(timeline, atMs), camera }));
    const changedRecords = getSourceEventIds(timeline).flatMap((id) => {
      const previousCuts = get(cutRecords.getRecordAtom(id))?.cuts ?? [];
      const nextCuts = [
        ...previousCuts.filter((cut) => toEventTimeMs(timeline, cut) === null),
        ...storedCuts.filter((cut) => cut.sourceEventId === id),
      ];
      return previousCuts.length + nextCuts.length > 0 ? [{ id, cuts: nextCuts }] : [];
    });
    set(cutRecords.saveRecordsAtom, changedRecords);
  },
);
