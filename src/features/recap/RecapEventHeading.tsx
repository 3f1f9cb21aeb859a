import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CarGlyph } from '../../components/car/CarGlyph';
import { ClockTime } from '../../components/event/ClockTime';
import { REASON_ICONS } from '../../components/event/ReasonLabel';
import { formatEventTitle } from '../../domain/format/formatEvent';
import { formatRelativeDay } from '../../domain/format/formatTime';
import { colors } from '../../domain/overlay/colors';
import type { RecapEntry } from '../../domain/recap/recapEntries';
import { currentLocalMsAtom } from '../../storage/currentTime';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { maxFontScales, spacing } from '../../ui/tokens';

export function RecapEventHeading({
  entry: { summary, reason, triggerLocalMs },
}: {
  entry: RecapEntry;
}): ReactNode {
  const currentLocalMs = useAtomValue(currentLocalMsAtom);
  return (
    <View testID="recap-heading" style={styles.heading}>
      <View style={styles.text}>
        <View style={styles.timeRow}>
          <ClockTime localMs={triggerLocalMs} variant="titleLarge" />
          {reason && (
            <Badge
              variant="alert"
              icon={REASON_ICONS[reason.type]}
              label={reason.label}
              style={styles.reason}
            />
          )}
        </View>
        <AppText
          variant="footnote"
          color={colors.textSecondary}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.control}
        >
          {`${formatRelativeDay(triggerLocalMs, currentLocalMs)} · ${formatEventTitle(summary)}`}
        </AppText>
      </View>
      {summary.triggerCamera && <CarGlyph camera={summary.triggerCamera} size={62} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 82, paddingHorizontal: spacing.screen, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  timeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  reason: { flexShrink: 1 },
});
