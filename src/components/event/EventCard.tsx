import { useAtomValue } from 'jotai';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatEventDayAndTime, formatEventLocation } from '../../domain/format/formatEvent';
import { formatByteSize, formatCount } from '../../domain/format/formatMeasurement';
import { formatRelativeDay } from '../../domain/format/formatTime';
import type { LibraryEntry } from '../../domain/library/libraryEntry';
import type { ReviewState } from '../../domain/library/review';
import { colors } from '../../domain/overlay/colors';
import { CAMERA_LABELS } from '../../domain/recording/camera';
import { currentLocalMsAtom } from '../../storage/currentTime';
import { displayFormatAtom } from '../../storage/preferences/settings';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { ColorDot } from '../../ui/ColorDot';
import { radius, spacing } from '../../ui/tokens';
import { CarGlyph } from '../car/CarGlyph';
import { ClockTime } from './ClockTime';
import { EventCardPicture, formatEventDuration, LINKED_SOURCE_LABELS } from './EventCardPicture';
import { formatReason, ReasonLabel } from './ReasonLabel';

type EventCardProps = ReviewState & {
  entry: LibraryEntry;
  /** `narrow` is `regular` without the car glyph. */
  size: 'narrow' | 'regular' | 'large';
  /** Adds the day and the impact strength, for a list that is not grouped by day. */
  isRanked: boolean;
  /** The event is open beside the list. */
  isCurrent: boolean;
  /** Defined while the list is selecting. */
  isChecked?: boolean;
  onPress: (eventId: string) => void;
  onLongPress: (eventId: string) => void;
};

export const EventCard = memo(function EventCard(props: EventCardProps): ReactNode {
  const { entry, size, isRanked, isCurrent, isChecked, isReviewed, isStarred, onPress, onLongPress } = props;
  const { summary, reason, startLocalMs } = entry;
  const format = useAtomValue(displayFormatAtom);
  const currentLocalMs = useAtomValue(currentLocalMsAtom);
  const isLarge = size === 'large';
  const isSentry = summary.kind === 'sentry';
  const triggerCamera = isSentry ? summary.triggerCamera : null;
  const locationText = formatEventLocation(summary);
  const accessibilityLabel = [
    formatEventDayAndTime(summary, format, currentLocalMs),
    locationText,
    reason && formatReason(reason, isRanked),
    triggerCamera && CAMERA_LABELS[triggerCamera],
    formatEventDuration(summary),
    summary.storageKind !== 'device' && LINKED_SOURCE_LABELS[summary.storageKind],
    isStarred && 'Starred',
    !isReviewed && 'Not reviewed',
  ]
    .filter(Boolean)
    .join(', ');

  const reasonLine = reason ? (
    <ReasonLabel reason={reason} isSentry={isSentry} isStrengthShown={isRanked} />
  ) : (
    <DetailLine
      text={
        summary.kind === 'imported'
          ? formatByteSize(summary.sizeBytes)
          : formatCount(summary.cameraCount, 'camera')
      }
    />
  );

  return (
    <AppPressable
      testID="event-card"
      accessibilityLabel={accessibilityLabel}
      {...(isChecked === undefined
        ? { 'aria-selected': isCurrent }
        : { role: 'checkbox', 'aria-checked': isChecked })}
      onPress={() => onPress(summary.id)}
      onLongPress={() => onLongPress(summary.id)}
      style={[styles.card, !isLarge && styles.row, isCurrent && styles.currentCard]}
    >
      <EventCardPicture
        summary={summary}
        isChecked={isChecked}
        style={isLarge ? styles.largePicture : styles.picture}
      />
      <View style={[styles.body, isLarge ? styles.largeBody : styles.fill]}>
        <View style={styles.text}>
          <View style={styles.timeRow}>
            <ClockTime localMs={startLocalMs} />
            {isStarred && <Star size={14} color={colors.accent} fill={colors.accent} />}
            {!isReviewed && <ColorDot color={colors.accent} size={8} />}
          </View>
          <DetailLine
            text={
              isRanked
                ? `${formatRelativeDay(startLocalMs, currentLocalMs)} · ${summary.city ?? locationText}`
                : locationText
            }
          />
          {!isLarge && reasonLine}
        </View>
        {isLarge && (
          <View style={styles.trigger}>
            {reasonLine}
            {triggerCamera && <DetailLine text={CAMERA_LABELS[triggerCamera]} />}
          </View>
        )}
        {triggerCamera && size !== 'narrow' && <CarGlyph camera={triggerCamera} />}
      </View>
      {(isCurrent || isChecked) && <View style={styles.outline} />}
    </AppPressable>
  );
});

function DetailLine({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="footnote" color={colors.textSecondary} numberOfLines={1}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface },
  currentCard: { backgroundColor: colors.surfaceRaised },
  row: { minHeight: 92, flexDirection: 'row' },
  fill: { flex: 1 },
  picture: { width: '35.5%', maxWidth: 160 },
  largePicture: { aspectRatio: 361 / 168 },
  body: { paddingLeft: spacing.row, paddingRight: 8, flexDirection: 'row', alignItems: 'center' },
  largeBody: { minHeight: 76, paddingLeft: spacing.cardPadding },
  text: { flex: 1, paddingVertical: spacing.card, gap: 2 },
  timeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  trigger: { maxWidth: '42%', paddingTop: 6, paddingHorizontal: 6, alignItems: 'flex-end', gap: 5 },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
});
