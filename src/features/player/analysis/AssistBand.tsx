import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AssistRange } from '../../../domain/analysis/assistRanges';
import { measureText } from '../../../domain/overlay/measureText';
import { ASSIST_STATE_LABELS } from '../../../domain/overlay/widgets/telemetryWidgets';
import { convertTimeToX, type TimeScale } from '../../../domain/playback/timeScale';
import { AppText } from '../../../ui/AppText';
import { typography } from '../../../ui/tokens';
import { ASSIST_COLORS } from './assistColors';

const RANGE_GAP = 1.5;
const MIN_LABEL_MARGIN = 0.5;
const MAX_LABEL_MARGIN = 6;

/** A range narrower than the gap between ranges is left out, which bounds the number of views. */
export function AssistBand({
  ranges,
  scale,
}: {
  ranges: readonly AssistRange[];
  scale: TimeScale;
}): ReactNode {
  return (
    <View style={styles.band}>
      {ranges.map(({ assistState, startMs, endMs }) => {
        const left = convertTimeToX(scale, startMs);
        const width = convertTimeToX(scale, endMs) - left - RANGE_GAP;
        if (width <= 0) return null;
        const { fill, text } = ASSIST_COLORS[assistState];
        const label = ASSIST_STATE_LABELS[assistState];
        const labelMargin = Math.min(
          (width - measureText(label, typography.badge.fontSize)) / 2,
          MAX_LABEL_MARGIN,
        );
        return (
          <View key={startMs} style={[styles.range, { left, width, backgroundColor: fill }]}>
            {labelMargin >= MIN_LABEL_MARGIN && (
              <AppText
                variant="badge"
                color={text}
                numberOfLines={1}
                allowFontScaling={false}
                style={{ marginLeft: labelMargin }}
              >
                {label}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { height: 18, pointerEvents: 'none' },
  range: { position: 'absolute', top: 0, bottom: 0, borderRadius: 5, justifyContent: 'center' },
});
