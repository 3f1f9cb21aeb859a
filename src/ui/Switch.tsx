import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors } from '../domain/overlay/colors';
import { AppPressable } from './AppPressable';
import { motion, sizes } from './tokens';

type SwitchProps = {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
};

const TOGGLE_TIMING = { duration: motion.toggleMs };

export function Switch({ isOn, onChange, ...pressableProps }: SwitchProps): ReactNode {
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(isOn ? colors.accent : colors.track, TOGGLE_TIMING),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(isOn ? colors.onAccent : colors.textPrimary, TOGGLE_TIMING),
    transform: [{ translateX: withTiming(isOn ? 20 : 0, TOGGLE_TIMING) }],
  }));
  return (
    <AppPressable
      {...pressableProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { width: 50, height: 30, borderRadius: 15, padding: 3 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
