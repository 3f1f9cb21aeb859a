import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useAtomValue, useSetAtom, useStore } from 'jotai';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EventCard } from '../../components/event/EventCard';
import type { LibraryRow } from '../../domain/library/libraryRows';
import { isEventReviewed, isEventStarred } from '../../domain/library/review';
import { useAppNavigation } from '../../navigation/routes';
import {
  libraryFilterAtom,
  libraryQueryAtom,
  libraryRowsAtom,
  libraryTabAtom,
} from '../../storage/library/libraryView';
import { reviewIndexAtom } from '../../storage/library/reviewState';
import { MAX_RECYCLED_ROW_COUNT, spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { ActiveFilterChips } from './ActiveFilterChips';
import { DayHeader } from './DayHeader';
import { DeleteReviewedButton } from './DeleteReviewedButton';
import { LibraryNotices } from './LibraryNotices';
import { isSelectingAtom, selectedEventIdsAtom, toggleEventSelectionAtom } from './librarySelection';
import { NoEventsView } from './NoEventsView';

type EventListProps = {
  /** Several columns show every event as a large card. */
  columnCount?: number;
  /** The size of the cards in a single column. */
  cardSize?: 'narrow' | 'regular';
  hasHero?: boolean;
  currentEventId?: string;
};

export function EventList({
  columnCount = 1,
  cardSize = 'regular',
  hasHero = false,
  currentEventId,
}: EventListProps): ReactNode {
  const navigation = useAppNavigation();
  const store = useStore();
  const isLargeText = useIsLargeText();
  const listRef = useRef<FlashListRef<LibraryRow>>(null);
  const rows = useAtomValue(libraryRowsAtom);
  const reviewIndex = useAtomValue(reviewIndexAtom);
  const selectedIds = useAtomValue(selectedEventIdsAtom);
  const tab = useAtomValue(libraryTabAtom);
  const query = useAtomValue(libraryQueryAtom);
  const filter = useAtomValue(libraryFilterAtom);
  const toggleSelection = useSetAtom(toggleEventSelectionAtom);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [tab, query, filter]);

  const [isLoaded, setIsLoaded] = useState(false);
  const revealEvent = useEffectEvent((eventId: string) => {
    const index = rows.findIndex(
      (row) => row.type !== 'day' && row.entry.summary.mergedFrom.includes(eventId),
    );
    const visibleIndexes = listRef.current?.computeVisibleIndices();
    if (
      index < 0 ||
      !visibleIndexes ||
      (index >= visibleIndexes.startIndex && index < visibleIndexes.endIndex)
    )
      return;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });
  useEffect(() => {
    if (isLoaded && currentEventId) revealEvent(currentEventId);
  }, [isLoaded, currentEventId]);

  const pressEvent = useCallback(
    (eventId: string) =>
      store.get(isSelectingAtom) ? toggleSelection(eventId) : navigation.navigate('Player', { eventId }),
    [store, toggleSelection, navigation],
  );

  function renderRow(row: LibraryRow): ReactNode {
    if (row.type === 'day') return <DayHeader day={row} />;
    const { summary } = row.entry;
    const size = columnCount > 1 || (hasHero && row.type === 'hero') ? 'large' : cardSize;
    return (
      <EventCard
        entry={row.entry}
        size={isLargeText ? 'narrow' : size}
        isRanked={filter.sortOrder === 'impact'}
        isCurrent={currentEventId !== undefined && summary.mergedFrom.includes(currentEventId)}
        isChecked={selectedIds?.has(summary.id)}
        isReviewed={isEventReviewed(summary, reviewIndex)}
        isStarred={isEventStarred(summary, reviewIndex)}
        onPress={pressEvent}
        onLongPress={toggleSelection}
      />
    );
  }

  return (
    <FlashList
      key={columnCount}
      ref={listRef}
      data={rows}
      numColumns={columnCount}
      keyExtractor={(row) => (row.type === 'day' ? `day/${row.dayIndex}` : row.entry.summary.id)}
      getItemType={(row) => row.type}
      overrideItemLayout={(layout, row) => void (layout.span = row.type === 'day' ? columnCount : 1)}
      renderItem={({ item }) => <View style={styles.cell}>{renderRow(item)}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
      onLoad={() => setIsLoaded(true)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <ActiveFilterChips />
          <LibraryNotices />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.emptyState}>
          <NoEventsView />
        </View>
      }
      ListFooterComponent={selectedIds ? null : <DeleteReviewedButton />}
    />
  );
}

// Each cell holds half of the gap between columns.
const CELL_PADDING = spacing.card / 2;

const styles = StyleSheet.create({
  emptyState: { paddingTop: spacing.screen * 2 },
  content: { paddingHorizontal: spacing.screen - CELL_PADDING },
  header: { paddingHorizontal: CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.card },
});
