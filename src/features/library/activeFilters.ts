import { formatDateFilter } from '../../domain/library/dateFilter';
import { CAR_SIDE_LABELS } from '../../domain/library/libraryEntry';
import { REVIEW_FILTER_LABELS, type LibraryFilter } from '../../domain/library/libraryFilter';
import { REASON_LABELS } from '../../domain/recording/reason';

export type ActiveFilter = { label: string; filterWithout: LibraryFilter };

const SORT_ORDER_LABELS = { oldest: 'Oldest first', impact: 'Strongest impact first' } as const;

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Lists each setting that differs from the default, with the filter that results from removing it. */
export function listActiveFilters(filter: LibraryFilter): ActiveFilter[] {
  const { sortOrder, review, dates, reasonTypes, sides } = filter;
  const activeFilters: ActiveFilter[] = [];
  const addFilter = (label: string, removal: Partial<LibraryFilter>): void =>
    void activeFilters.push({ label, filterWithout: { ...filter, ...removal } });

  if (sortOrder !== 'newest') addFilter(SORT_ORDER_LABELS[sortOrder], { sortOrder: 'newest' });
  if (review !== 'all') addFilter(REVIEW_FILTER_LABELS[review], { review: 'all' });
  if (dates !== 'allTime') addFilter(formatDateFilter(dates), { dates: 'allTime' });
  for (const type of reasonTypes)
    addFilter(REASON_LABELS[type], { reasonTypes: toggleValue(reasonTypes, type) });
  for (const side of sides) addFilter(CAR_SIDE_LABELS[side], { sides: toggleValue(sides, side) });
  return activeFilters;
}
