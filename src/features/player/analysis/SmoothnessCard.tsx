import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { rateSmoothness } from '../../../domain/analysis/smoothness';
import { MISSING_VALUE_TEXT } from '../../../domain/format/formatMeasurement';
import { colors } from '../../../domain/overlay/colors';
import { AppText } from '../../../ui/AppText';
import { DIAL_SIZE, DialCard } from './DialCard';

const TICK_COUNT = 28;
const SWEEP_DEG = 280;
const OUTER_RADIUS = DIAL_SIZE / 2 - 2;
const INNER_RADIUS = OUTER_RADIUS - 6;

const TICK_PATHS = Array.from({ length: TICK_COUNT }, (_, index) => {
  const angle = ((index / (TICK_COUNT - 1) - 0.5) * SWEEP_DEG * Math.PI) / 180;
  const formatPoint = (radius: number): string =>
    `${DIAL_SIZE / 2 + radius * Math.sin(angle)} ${DIAL_SIZE / 2 - radius * Math.cos(angle)}`;
  return `M${formatPoint(INNER_RADIUS)}L${formatPoint(OUTER_RADIUS)}`;
});

export function SmoothnessCard({
  score,
  isStacked,
}: {
  score: number | null;
  isStacked: boolean;
}): ReactNode {
  const litTickCount = Math.round(((score ?? 0) / 100) * TICK_COUNT);
  const accessibilityLabel =
    score === null ? 'Smoothness unknown' : `Smoothness ${score} out of 100, ${rateSmoothness(score)}`;
  return (
    <View accessible aria-label={accessibilityLabel} style={styles.column}>
      <DialCard
        title="Smoothness"
        value={score ?? MISSING_VALUE_TEXT}
        caption="out of 100"
        isStacked={isStacked}
      >
        <View style={styles.dial}>
          <Svg
            width={DIAL_SIZE}
            height={DIAL_SIZE}
            strokeWidth={2.5}
            strokeLinecap="round"
            style={StyleSheet.absoluteFill}
          >
            <Path d={TICK_PATHS.slice(litTickCount).join('')} stroke={colors.track} />
            <Path d={TICK_PATHS.slice(0, litTickCount).join('')} stroke={colors.textPrimary} />
          </Svg>
          <AppText variant="badge" allowFontScaling={false}>
            {score !== null && rateSmoothness(score)}
          </AppText>
        </View>
      </DialCard>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, alignItems: 'center', justifyContent: 'center' },
});
