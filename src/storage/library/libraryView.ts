import { atom } from 'jotai';
import { atomFamily } from 'jotai-family';
import { createEntryIndexer, type LibraryEntry } from '../../domain/library/libraryEntry';
import {
  createEntryPredicate,
  DEFAULT_LIBRARY_FILTER,
  sortEntries,
} from '../../domain/library/libraryFilter';
import { buildLibraryRows } from '../../domain/library/libraryRows';
import type { ReviewIndex } from '../../domain/library/review';
import type { EventKind } from '../../domain/recording/eventSummary';
import { currentLocalMsAtom } from '../currentTime';
import { eventSummariesAtom, getEventSummaryAtom } from './eventSummaries';
import { reviewIndexAtom } from './reviewState';

type EntriesByKind = Record<EventKind, LibraryEntry[]>;

/** The first of these that has events is shown until the user picks a tab. */
const TAB_PRIORITY: readonly EventKind[] = ['sentry', 'saved', 'recent', 'imported'];
const UNUSED_REVIEW_INDEX: ReviewIndex = { reviewedIds: new Set(), starredIds: new Set() };

const entryIndexerAtom = atom(() => createEntryIndexer());
const selectedTabAtom = atom<EventKind | null>(null);

export const libraryQueryAtom = atom('');
export const libraryFilterAtom = atom(DEFAULT_LIBRARY_FILTER);

/** Every event, newest first. */
export const libraryEntriesAtom = atom((get) => {
  const getEntry = get(entryIndexerAtom);
  const entriesByKind: EntriesByKind = { recent: [], saved: [], sentry: [], imported: [] };
  for (const summary of get(eventSummariesAtom)) entriesByKind[summary.kind].push(getEntry(summary));
  return entriesByKind;
});

export const libraryTabAtom = atom(
  (get) =>
    get(selectedTabAtom) ?? TAB_PRIORITY.find((kind) => get(libraryEntriesAtom)[kind].length > 0) ?? 'recent',
  (_get, set, tab: EventKind) => set(selectedTabAtom, tab),
);

// The clock and the review state are read only if the filter uses them, so their changes filter nothing again.
const entryPredicateAtom = atom((get) => {
  const filter = get(libraryFilterAtom);
  return createEntryPredicate(filter, {
    query: get(libraryQueryAtom),
    reviewIndex: filter.review === 'all' ? UNUSED_REVIEW_INDEX : get(reviewIndexAtom),
    currentLocalMs: filter.dates === 'allTime' ? 0 : get(currentLocalMsAtom),
  });
});

/** The events that pass the search and the filter, newest first. */
export const matchingEntriesAtom = atom((get): EntriesByKind => {
  const { recent, saved, sentry, imported } = get(libraryEntriesAtom);
  const isMatch = get(entryPredicateAtom);
  return {
    recent: recent.filter(isMatch),
    saved: saved.filter(isMatch),
    sentry: sentry.filter(isMatch),
    imported: imported.filter(isMatch),
  };
});

export const visibleEntriesAtom = atom((get) =>
  sortEntries(get(matchingEntriesAtom)[get(libraryTabAtom)], get(libraryFilterAtom).sortOrder),
);

export const libraryRowsAtom = atom((get) =>
  buildLibraryRows(get(visibleEntriesAtom), get(libraryFilterAtom).sortOrder, get(reviewIndexAtom)),
);

export type AdjacentEvents = {
  previousEventId: string | null;
  nextEventId: string | null;
  /** Counts from 1. */
  position: number;
  eventCount: number;
};

/**
 * The neighbors of an event in the library's current order; `next` is the card below. The event keeps its
 * position if it fails the filter, as it does under "To review" once it is opened.
 */
export const getAdjacentEventsAtom = atomFamily((eventId: string) =>
  atom((get): AdjacentEvents => {
    const summary = get(getEventSummaryAtom(eventId));
    const isMatch = get(entryPredicateAtom);
    const candidates = summary ? get(libraryEntriesAtom)[summary.kind] : [];
    const isCurrent = (entry: LibraryEntry): boolean => entry.summary.id === summary?.id;
    const entries = sortEntries(
      candidates.filter((entry) => isCurrent(entry) || isMatch(entry)),
      get(libraryFilterAtom).sortOrder,
    );
    const index = entries.findIndex(isCurrent);
    return {
      previousEventId: entries[index - 1]?.summary.id ?? null,
      nextEventId: entries[index + 1]?.summary.id ?? null,
      position: index + 1,
      eventCount: entries.length,
    };
  }),
);

export const resetLibraryFilterAtom = atom(null, (_get, set) => {
  set(libraryQueryAtom, '');
  set(libraryFilterAtom, DEFAULT_LIBRARY_FILTER);
});

/** Clears the search and the filter, and selects a tab that holds some of the events. */
export const revealEventsAtom = atom(null, (get, set, eventIds: readonly string[]) => {
  const kinds = new Set(eventIds.map((eventId) => get(getEventSummaryAtom(eventId))?.kind));
  set(resetLibraryFilterAtom);
  set(selectedTabAtom, TAB_PRIORITY.find((kind) => kinds.has(kind)) ?? null);
});
