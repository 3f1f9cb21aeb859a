import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateFilter } from '../../domain/library/dateFilter';
import { colors } from '../../domain/overlay/colors';
import type { RecapEntry } from '../../domain/recap/recapEntries';
import { formatSpanLabels, getRecapSpan } from '../../domain/recap/recapScale';
import { displayFormatAtom } from '../../storage/preferences/settings';
import { AppText } from '../../ui/AppText';
import { ColorDot } from '../../ui/ColorDot';
import { spacing } from '../../ui/tokens';

const TICK_COUNT = 73;

type RecapTimeStripProps = {
  entries: readonly RecapEntry[];
  currentEntry: RecapEntry;
  dates: DateFilter;
  openedLocalMs: number;
};

/** When the events happened within the time range. The list below gives screen readers the same times. */
export function RecapTimeStrip({
  entries,
  currentEntry,
  dates,
  openedLocalMs,
}: RecapTimeStripProps): ReactNode {
  const format = useAtomValue(displayFormatAtom);
  const span = getRecapSpan(entries, dates, openedLocalMs);
  const getTickIndex = (entry: RecapEntry): number =>
    Math.round(((entry.triggerLocalMs - span.startMs) / (span.endMs - span.startMs)) * (TICK_COUNT - 1));
  const eventTickIndexes = new Set(entries.map(getTickIndex));
  const currentTickIndex = getTickIndex(currentEntry);

  return (
    <View aria-hidden style={styles.strip}>
      <View style={styles.row}>
        {Array.from({ length: TICK_COUNT }, (_, index) => (
          <View key={index} style={styles.tickColumn}>
            {index === currentTickIndex && <ColorDot color={colors.accent} size={8} />}
            <View
              style={[
                styles.tick,
                eventTickIndexes.has(index) && styles.eventTick,
                index === currentTickIndex && styles.currentTick,
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.row}>
        {formatSpanLabels(span, format, openedLocalMs).map((label, index) => (
          <AppText key={index} variant="caption" color={colors.textTertiary}>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.screen, paddingTop: spacing.card, paddingBottom: 4, gap: 5 },
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  tickColumn: { width: 1.5, alignItems: 'center', gap: 2 },
  tick: { width: 1.5, height: 5, borderRadius: 1.5, backgroundColor: colors.track },
  eventTick: { width: 3, height: 19, backgroundColor: colors.alert },
  currentTick: { height: 26 },
});
