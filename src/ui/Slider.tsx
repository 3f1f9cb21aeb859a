import PlatformSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../domain/overlay/colors';
import { sizes } from './tokens';

type SliderProps = {
  accessibilityLabel: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step?: number;
  /** Called throughout a drag. */
  onChange: (value: number) => void;
  /** Called once, when the drag ends. */
  onCommit?: (value: number) => void;
  style?: StyleProp<ViewStyle>;
};

export function Slider({
  accessibilityLabel,
  onChange,
  onCommit,
  style,
  ...rangeProps
}: SliderProps): ReactNode {
  return (
    <PlatformSlider
      {...rangeProps}
      aria-label={accessibilityLabel}
      tapToSeek
      thumbSize={24}
      thumbTintColor={colors.textPrimary}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.track}
      onValueChange={onChange}
      onSlidingComplete={onCommit}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
