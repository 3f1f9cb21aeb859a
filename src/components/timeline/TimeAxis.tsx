import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatDuration, formatHundredths, formatTimecode } from '../../domain/format/formatTime';
import { colors } from '../../domain/overlay/colors';
import type { TimeRange } from '../../domain/time/timeRange';
import { AppText } from '../../ui/AppText';

const LABEL_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
/** Below this, whole seconds would repeat. */
const MIN_WHOLE_SECOND_SPAN_MS = 6_000;

export function TimeAxis({ range, style }: { range: TimeRange; style?: StyleProp<ViewStyle> }): ReactNode {
  const spanMs = range.endMs - range.startMs;
  const formatLabel = (timeMs: number): string =>
    spanMs < MIN_WHOLE_SECOND_SPAN_MS
      ? formatTimecode(timeMs) + formatHundredths(timeMs)
      : formatDuration(timeMs);
  return (
    <View aria-hidden style={[styles.axis, style]}>
      {LABEL_FRACTIONS.map((fraction) => (
        <AppText
          key={fraction}
          variant="caption"
          color={colors.textTertiary}
          isTabular
          numberOfLines={1}
          style={fraction === 0 ? styles.firstLabel : fraction === 1 ? styles.lastLabel : styles.innerLabel}
        >
          {formatLabel(range.startMs + fraction * spanMs)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', pointerEvents: 'none' },
  firstLabel: { width: '15%' },
  innerLabel: { width: '20%', marginRight: '5%', textAlign: 'center' },
  lastLabel: { width: '15%', marginLeft: '-5%', textAlign: 'right' },
});
