import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { clamp } from '../domain/math/clamp';
import { colors } from '../domain/overlay/colors';

type ProgressBarProps = {
  accessibilityLabel: string;
  /** 0 to 1. */
  fraction: number;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({ accessibilityLabel, fraction, style }: ProgressBarProps): ReactNode {
  const percent = clamp(fraction, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.track },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.accent },
});
