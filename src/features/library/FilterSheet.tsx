import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useMemo, type ReactNode } from 'react';
import { DateFilterPicker } from '../../components/dateFilter/DateFilterPicker';
import { REASON_ICONS } from '../../components/event/ReasonLabel';
import { formatCount } from '../../domain/format/formatMeasurement';
import { CAR_SIDE_LABELS, CAR_SIDES } from '../../domain/library/libraryEntry';
import {
  DEFAULT_LIBRARY_FILTER,
  getReasonType,
  REVIEW_FILTER_LABELS,
  type LibraryFilter,
} from '../../domain/library/libraryFilter';
import { REASON_LABELS, REASON_TYPES } from '../../domain/recording/reason';
import {
  libraryEntriesAtom,
  libraryFilterAtom,
  libraryTabAtom,
  visibleEntriesAtom,
} from '../../storage/library/libraryView';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { toggleValue } from './activeFilters';

const SORT_OPTIONS = [
  { value: 'newest', label: 'Newest' },
  { value: 'oldest', label: 'Oldest' },
  { value: 'impact', label: 'Strongest impact' },
] as const;

const REVIEW_FILTERS = ['all', 'unreviewed', 'starred'] as const;

export function FilterSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }): ReactNode {
  const setFilter = useSetAtom(libraryFilterAtom);
  const eventCount = useAtomValue(visibleEntriesAtom).length;
  const footer = (
    <ButtonRow>
      <Button variant="onSheet" label="Reset" onPress={() => setFilter(DEFAULT_LIBRARY_FILTER)} />
      <Button label={`Show ${formatCount(eventCount, 'event')}`} onPress={onClose} />
    </ButtonRow>
  );
  return (
    <Sheet isVisible={isVisible} title="Filter and sort" onClose={onClose} footer={footer}>
      <FilterControls />
    </Sheet>
  );
}

function FilterControls(): ReactNode {
  const [filter, setFilter] = useAtom(libraryFilterAtom);
  const entries = useAtomValue(libraryEntriesAtom)[useAtomValue(libraryTabAtom)];
  const eventLocalTimesMs = useMemo(() => entries.map((entry) => entry.startLocalMs), [entries]);
  const presentReasonTypes = useMemo(() => new Set(entries.map(getReasonType)), [entries]);
  const reasonTypes = REASON_TYPES.filter(
    (type) => presentReasonTypes.has(type) || filter.reasonTypes.includes(type),
  );
  const changeFilter = (changes: Partial<LibraryFilter>): void => setFilter({ ...filter, ...changes });

  return (
    <>
      <SegmentedControl
        isOnSurface
        accessibilityLabel="Sort by"
        options={SORT_OPTIONS}
        value={filter.sortOrder}
        onChange={(sortOrder) => changeFilter({ sortOrder })}
      />
      <DateFilterPicker
        value={filter.dates}
        eventLocalTimesMs={eventLocalTimesMs}
        onChange={(dates) => changeFilter({ dates })}
      />
      {reasonTypes.length > 0 && (
        <ChipGroup title="Reason">
          {reasonTypes.map((type) => (
            <Chip
              key={type}
              icon={REASON_ICONS[type]}
              label={REASON_LABELS[type]}
              isSelected={filter.reasonTypes.includes(type)}
              onPress={() => changeFilter({ reasonTypes: toggleValue(filter.reasonTypes, type) })}
            />
          ))}
        </ChipGroup>
      )}
      <ChipGroup title="Side of the car">
        {CAR_SIDES.map((side) => (
          <Chip
            key={side}
            label={CAR_SIDE_LABELS[side]}
            isSelected={filter.sides.includes(side)}
            onPress={() => changeFilter({ sides: toggleValue(filter.sides, side) })}
          />
        ))}
      </ChipGroup>
      <ChipGroup title="Show">
        {REVIEW_FILTERS.map((review) => (
          <Chip
            key={review}
            label={REVIEW_FILTER_LABELS[review]}
            isSelected={filter.review === review}
            onPress={() => changeFilter({ review })}
          />
        ))}
      </ChipGroup>
    </>
  );
}
