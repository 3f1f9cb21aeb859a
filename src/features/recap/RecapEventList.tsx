import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useAtomValue } from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { EventThumbnail } from '../../components/event/EventThumbnail';
import { formatClockTime, formatRelativeDay } from '../../domain/format/formatTime';
import { getDayIndex } from '../../domain/library/dateFilter';
import { cameraColors, colors } from '../../domain/overlay/colors';
import type { RecapEntry } from '../../domain/recap/recapEntries';
import { CAMERA_LABELS, type Camera } from '../../domain/recording/camera';
import { currentLocalMsAtom } from '../../storage/currentTime';
import { displayFormatAtom } from '../../storage/preferences/settings';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { ColorDot } from '../../ui/ColorDot';
import { IconButton } from '../../ui/IconButton';
import { MAX_RECYCLED_ROW_COUNT, radius, spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';
import type { RecapSequence } from './useRecapSequence';

type RecapEventListProps = {
  entries: readonly RecapEntry[];
  /** The camera that the recap holds, if any. */
  heldCamera: Camera | null;
  sequence: RecapSequence;
  onOpen: (eventId: string) => void;
};

export function RecapEventList({ entries, heldCamera, sequence, onOpen }: RecapEventListProps): ReactNode {
  const { currentIndex, isPlaying, playAt } = sequence;
  const listRef = useRef<FlashListRef<RecapEntry>>(null);
  const isMotionReduced = useReducedMotion();
  useEffect(
    () => void listRef.current?.scrollToIndex({ index: currentIndex, animated: !isMotionReduced }),
    [currentIndex, isMotionReduced],
  );

  return (
    <View style={styles.list}>
      <FlashList
        ref={listRef}
        data={entries}
        keyExtractor={(entry) => entry.summary.id}
        maintainVisibleContentPosition={{ disabled: true }}
        maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
        indicatorStyle="white"
        renderItem={({ item: entry, index }) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === entries.length - 1 && styles.lastRow,
              index === currentIndex && styles.currentRow,
            ]}
          >
            <RecapEventRow
              entry={entry}
              camera={heldCamera ?? entry.summary.triggerCamera ?? 'front'}
              isPlaying={isPlaying && index === currentIndex}
              onPlay={() => playAt(index)}
              onOpen={() => onOpen(entry.summary.id)}
            />
          </View>
        )}
      />
    </View>
  );
}

type RecapEventRowProps = {
  entry: RecapEntry;
  camera: Camera;
  isPlaying: boolean;
  onPlay: () => void;
  onOpen: () => void;
};

function RecapEventRow({
  entry: { summary, reason, triggerLocalMs },
  camera,
  isPlaying,
  onPlay,
  onOpen,
}: RecapEventRowProps): ReactNode {
  const currentLocalMs = useAtomValue(currentLocalMsAtom);
  const isLargeText = useIsLargeText();
  const time = formatClockTime(triggerLocalMs, useAtomValue(displayFormatAtom));
  const title =
    getDayIndex(triggerLocalMs) === getDayIndex(currentLocalMs)
      ? time
      : `${formatRelativeDay(triggerLocalMs, currentLocalMs)}, ${time}`;
  const detail = [CAMERA_LABELS[camera], reason?.label].filter(Boolean).join(' · ');
  return (
    <>
      <AppPressable
        accessibilityLabel={`Skip to ${title}, ${detail}`}
        feedback="fade"
        onPress={onPlay}
        style={styles.summary}
      >
        {!isLargeText && <EventThumbnail summary={summary} style={styles.thumbnail} />}
        <View style={styles.text}>
          <AppText numberOfLines={isLargeText ? 2 : 1}>{title}</AppText>
          <View style={styles.detailRow}>
            <ColorDot color={cameraColors[camera]} />
            <AppText
              variant="footnote"
              color={colors.textSecondary}
              numberOfLines={isLargeText ? 2 : 1}
              style={styles.text}
            >
              {detail}
            </AppText>
          </View>
        </View>
      </AppPressable>
      {isPlaying ? (
        <AppText variant="label" color={colors.accent} maxFontSizeMultiplier={1} style={styles.playing}>
          Playing
        </AppText>
      ) : (
        <IconButton icon={ChevronRight} iconSize={18} accessibilityLabel={`Open ${title}`} onPress={onOpen} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    marginHorizontal: spacing.screen,
    marginTop: 4,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  row: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopColor: 'transparent' },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  currentRow: { backgroundColor: colors.surfaceRaised },
  summary: {
    flex: 1,
    padding: spacing.card,
    paddingVertical: 7,
    paddingRight: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
  },
  thumbnail: { width: 72, height: 48, borderRadius: radius.thumbnail },
  text: { flex: 1 },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  playing: { paddingLeft: 4, paddingRight: spacing.cardPadding },
});
