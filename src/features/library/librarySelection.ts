import { atom } from 'jotai';
import { visibleEntriesAtom } from '../../storage/library/libraryView';

/** Null while the library is not selecting. */
export const selectedEventIdsAtom = atom<ReadonlySet<string> | null>(null);

export const isSelectingAtom = atom((get) => get(selectedEventIdsAtom) !== null);

/** Only the events on screen: an action never affects one that a tab, search or filter hides. */
export const selectedEventsAtom = atom((get) => {
  const selectedIds = get(selectedEventIdsAtom);
  return selectedIds
    ? get(visibleEntriesAtom)
        .map((entry) => entry.summary)
        .filter(({ id }) => selectedIds.has(id))
    : [];
});

/** Starts selecting if necessary. */
export const toggleEventSelectionAtom = atom(null, (get, set, eventId: string) => {
  const selectedIds = new Set(get(selectedEventIdsAtom));
  if (!selectedIds.delete(eventId)) selectedIds.add(eventId);
  set(selectedEventIdsAtom, selectedIds);
});

export const areAllEventsSelectedAtom = atom(
  (get) => get(selectedEventsAtom).length === get(visibleEntriesAtom).length,
  (get, set, shouldSelect: boolean) =>
    set(
      selectedEventIdsAtom,
      new Set(shouldSelect ? get(visibleEntriesAtom).map((entry) => entry.summary.id) : []),
    ),
);
