import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatInteger } from '../../domain/format/formatMeasurement';
import { formatMonthAndDay, formatRelativeDay, formatWeekday } from '../../domain/format/formatTime';
import type { DayRow } from '../../domain/library/libraryRows';
import { colors } from '../../domain/overlay/colors';
import { DAY_MS } from '../../domain/time/timeUnits';
import { currentLocalMsAtom } from '../../storage/currentTime';
import { AppText } from '../../ui/AppText';
import { spacing } from '../../ui/tokens';

export function DayHeader({ day }: { day: DayRow }): ReactNode {
  const localMs = day.dayIndex * DAY_MS;
  const title = formatRelativeDay(localMs, useAtomValue(currentLocalMsAtom));
  const date = formatMonthAndDay(localMs);
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText variant="footnote" color={colors.textSecondary} style={styles.date}>
        {title.startsWith(date) ? formatWeekday(localMs) : `${formatWeekday(localMs)}, ${date}`}
      </AppText>
      <AppText variant="footnote" color={colors.textSecondary}>
        {day.unreviewedCount > 0
          ? `${formatInteger(day.unreviewedCount)} to review`
          : formatCount(day.eventCount, 'event')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.card,
  },
  date: { flexGrow: 1 },
});
