import { useAtomValue } from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EVENT_KIND_LABELS, formatEventDayAndTime } from '../../domain/format/formatEvent';
import { formatByteSize } from '../../domain/format/formatMeasurement';
import { colors } from '../../domain/overlay/colors';
import { describeReason } from '../../domain/recording/reason';
import { currentLocalMsAtom } from '../../storage/currentTime';
import type { ScannedEvent } from '../../storage/import/scan';
import { displayFormatAtom } from '../../storage/preferences/settings';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Checkbox } from '../../ui/Checkbox';
import { IconButton } from '../../ui/IconButton';
import { radius, sizes, spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { Thumbnail } from '../event/Thumbnail';
import { useScannedEventPreview } from '../library/useScannedEventPreview';

const KIND_ICONS = { sentry: ShieldAlert, saved: Bookmark, recent: Clock, imported: Bookmark } as const;
const STATUS_LABELS = {
  new: null,
  partial: 'Partly copied',
  linked: 'Added, not copied',
  copied: 'Already on this phone',
} as const;

type ScannedEventRowProps = {
  event: ScannedEvent;
  isChecked: boolean;
  isQueued: boolean;
  isFirst: boolean;
  isLast: boolean;
  /** Absent while the selection cannot change. */
  onToggle?: (event: ScannedEvent) => void;
  onPlay?: (event: ScannedEvent) => void;
};

export const ScannedEventRow = memo(function ScannedEventRow({
  event,
  isChecked,
  isQueued,
  isFirst,
  isLast,
  onToggle,
  onPlay,
}: ScannedEventRowProps): ReactNode {
  const preview = useScannedEventPreview(event);
  const title = formatEventDayAndTime(
    event,
    useAtomValue(displayFormatAtom),
    useAtomValue(currentLocalMsAtom),
  );
  const isLargeText = useIsLargeText();
  const isCopied = event.importStatus === 'copied';
  const statusLabel = isQueued && !isCopied ? 'In the download queue' : STATUS_LABELS[event.importStatus];
  const LockedIcon = isCopied ? CheckCheck : Download;
  const isSelectable = !isCopied && !isQueued;
  const detail = statusLabel ?? describeReason(preview.reason)?.label ?? EVENT_KIND_LABELS[event.kind];
  const sizeText = !isSelectable || event.sizeBytes === null ? null : formatByteSize(event.sizeBytes);
  const KindIcon = KIND_ICONS[event.kind];
  const accessibilityLabel = [title, detail, sizeText].filter(Boolean).join(', ');

  const content = (
    <>
      {!isSelectable ? (
        <LockedIcon size={sizes.checkbox} strokeWidth={1.5} color={colors.textTertiary} />
      ) : (
        <Checkbox isChecked={isChecked} />
      )}
      {!isLargeText && <Thumbnail uri={preview.thumbnailUri} recyclingKey={event.key} />}
      <View style={styles.text}>
        <AppText>{title}</AppText>
        <View style={styles.detailRow}>
          {isSelectable && (
            <KindIcon size={14} color={event.kind === 'sentry' ? colors.alert : colors.textSecondary} />
          )}
          <AppText variant="footnote" color={colors.textSecondary} numberOfLines={1} style={styles.detail}>
            {detail}
          </AppText>
          {sizeText && (
            <AppText variant="footnote" color={colors.textSecondary}>
              {sizeText}
            </AppText>
          )}
        </View>
      </View>
    </>
  );

  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isSelectable ? (
        <View accessible aria-label={accessibilityLabel} style={styles.row}>
          {content}
        </View>
      ) : (
        <AppPressable
          role="checkbox"
          aria-checked={isChecked}
          accessibilityLabel={accessibilityLabel}
          feedback="fade"
          isDisabled={!onToggle}
          onPress={() => onToggle?.(event)}
          style={styles.row}
        >
          {content}
        </AppPressable>
      )}
      {onPlay && (
        <IconButton
          icon={CirclePlay}
          iconSize={22}
          accessibilityLabel={`Play ${title}`}
          onPress={() => onPlay(event)}
          style={styles.playButton}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstCell: {
    borderTopColor: colors.surface,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  playButton: { marginLeft: -spacing.row, marginRight: 2 },
  lastCell: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  row: {
    flex: 1,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
  },
  text: { flex: 1, gap: 2 },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  detail: { flex: 1 },
});
