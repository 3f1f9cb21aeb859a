import { useAtomValue } from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EVENT_KIND_LABELS, formatEventDayAndTime } from '../../domain/format/formatEvent';
import { formatByteSize } from '../../domain/format/formatMeasurement';
import { colors } from '../../domain/overlay/colors';
import { describeReason } from '../../domain/recording/reason';
import { currentLocalMsAtom } from '../../storage/currentTime';
import type { ScannedEvent } from '../../storage/import/scan';
import { displayFormatAtom } from '../../storage/settings';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Checkbox } from '../../ui/Checkbox';
import { radius, sizes, spacing } from '../../ui/tokens';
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
  isFirst: boolean;
  isLast: boolean;
  /** Absent while the selection cannot change. */
  onToggle?: (event: ScannedEvent) => void;
};

export const ScannedEventRow = memo(function ScannedEventRow({
  event,
  isChecked,
  isFirst,
  isLast,
  onToggle,
}: ScannedEventRowProps): ReactNode {
  const preview = useScannedEventPreview(event);
  const title = formatEventDayAndTime(
    event,
    useAtomValue(displayFormatAtom),
    useAtomValue(currentLocalMsAtom),
  );
  const isCopied = event.importStatus === 'copied';
  const detail =
    STATUS_LABELS[event.importStatus] ??
    describeReason(preview.reason)?.label ??
    EVENT_KIND_LABELS[event.kind];
  const sizeText = isCopied || event.sizeBytes === null ? null : formatByteSize(event.sizeBytes);
  const KindIcon = KIND_ICONS[event.kind];
  const accessibilityLabel = [title, detail, sizeText].filter(Boolean).join(', ');

  const content = (
    <>
      {isCopied ? (
        <CheckCheck size={sizes.checkbox} strokeWidth={1.5} color={colors.textTertiary} />
      ) : (
        <Checkbox isChecked={isChecked} />
      )}
      <Thumbnail uri={preview.thumbnailUri} recyclingKey={event.key} />
      <View style={styles.text}>
        <AppText>{title}</AppText>
        <View style={styles.detailRow}>
          {!isCopied && (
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
    <View style={[styles.cell, isFirst ? styles.firstCell : styles.separatedCell, isLast && styles.lastCell]}>
      {isCopied ? (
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
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  separatedCell: { borderTopWidth: 1, borderTopColor: colors.divider },
  lastCell: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  row: {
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
