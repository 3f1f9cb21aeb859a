import { useAtomValue } from 'jotai';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/format/formatMeasurement';
import { formatDate, formatWeekday } from '../../domain/format/formatTime';
import { countByDay, formatMonth, getMonthIndex, listWeeks } from '../../domain/library/calendar';
import { getDayIndex, selectDay, type DateFilter, type DayRange } from '../../domain/library/dateFilter';
import { applyOpacity, colors } from '../../domain/overlay/colors';
import { DAY_MS } from '../../domain/time/timeUnits';
import { currentLocalMsAtom } from '../../storage/currentTime';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { ColorDot } from '../../ui/ColorDot';
import { IconButton } from '../../ui/IconButton';
import { maxFontScales, radius, sizes, spacing } from '../../ui/tokens';

type DayRangeCalendarProps = {
  value: DateFilter;
  /** The times of the events that the range filters, newest first. Their days get a dot. */
  eventLocalTimesMs: readonly number[];
  onChange: (range: DayRange) => void;
};

/** 1970-01-04 to 1970-01-10, a Sunday to a Saturday. */
const WEEKDAY_INDEXES = [3, 4, 5, 6, 7, 8, 9];

export function DayRangeCalendar({ value, eventLocalTimesMs, onChange }: DayRangeCalendarProps): ReactNode {
  const currentLocalMs = useAtomValue(currentLocalMsAtom);
  const range = typeof value === 'string' ? null : value;
  const eventCountsByDay = useMemo(() => countByDay(eventLocalTimesMs), [eventLocalTimesMs]);
  const [monthIndex, setMonthIndex] = useState(
    getMonthIndex(range?.lastDayIndex ?? getDayIndex(eventLocalTimesMs[0] ?? currentLocalMs)),
  );

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          iconSize={20}
          accessibilityLabel="Previous month"
          onPress={() => setMonthIndex(monthIndex - 1)}
        />
        <AppText aria-live="polite" isCentered style={styles.fill}>
          {formatMonth(monthIndex)}
        </AppText>
        <IconButton
          icon={ChevronRight}
          iconSize={20}
          accessibilityLabel="Next month"
          onPress={() => setMonthIndex(monthIndex + 1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_INDEXES.map((dayIndex) => (
          <AppText
            key={dayIndex}
            variant="caption"
            color={colors.textTertiary}
            isCentered
            style={styles.fill}
          >
            {formatWeekday(dayIndex * DAY_MS)}
          </AppText>
        ))}
      </View>
      {listWeeks(monthIndex).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((dayIndex, weekdayIndex) =>
            dayIndex === null ? (
              <View key={weekdayIndex} style={styles.fill} />
            ) : (
              <Day
                key={dayIndex}
                dayIndex={dayIndex}
                range={range}
                eventCount={eventCountsByDay.get(dayIndex) ?? 0}
                onPress={() => onChange(selectDay(value, dayIndex))}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

type DayProps = { dayIndex: number; range: DayRange | null; eventCount: number; onPress: () => void };

function Day({ dayIndex, range, eventCount, onPress }: DayProps): ReactNode {
  const isInRange = range !== null && dayIndex >= range.firstDayIndex && dayIndex <= range.lastDayIndex;
  const isBoundary = dayIndex === range?.firstDayIndex || dayIndex === range?.lastDayIndex;
  const unselectedColor = eventCount > 0 || isInRange ? colors.textPrimary : colors.textTertiary;
  return (
    <AppPressable
      role="checkbox"
      aria-checked={isInRange}
      accessibilityLabel={`${formatDate(dayIndex * DAY_MS)}, ${formatCount(eventCount, 'event')}`}
      onPress={onPress}
      style={styles.dayTarget}
    >
      <View style={[styles.day, isInRange && styles.dayInRange, isBoundary && styles.boundaryDay]}>
        <AppText
          color={isBoundary ? colors.onAccent : unselectedColor}
          isTabular
          maxFontSizeMultiplier={maxFontScales.control}
        >
          {new Date(dayIndex * DAY_MS).getUTCDate()}
        </AppText>
        {eventCount > 0 && (
          <View style={styles.dot}>
            <ColorDot size={4} color={isBoundary ? colors.onAccent : colors.accent} />
          </View>
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  calendar: {
    borderRadius: radius.card,
    padding: 4,
    paddingBottom: spacing.card,
    backgroundColor: colors.surfaceRaised,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  dayTarget: { flex: 1, height: sizes.touchTarget },
  day: {
    flex: 1,
    margin: 2,
    borderRadius: radius.cameraButton,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dayInRange: { backgroundColor: applyOpacity(colors.accent, 0.16) },
  boundaryDay: { backgroundColor: colors.accent },
  dot: { position: 'absolute', bottom: 4 },
});
