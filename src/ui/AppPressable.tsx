import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DISABLED_OPACITY, motion } from './tokens';

export type AppPressableProps = Omit<PressableProps, 'style' | 'children' | 'disabled' | 'aria-label'> & {
  accessibilityLabel: string;
  isDisabled?: boolean;
  /** `fade` suits rows and video, whose edges must not move. */
  feedback?: 'scale' | 'fade';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

// With reduced motion the scale is replaced by a fade, which still has to run.
const PRESS_TIMING = {
  duration: motion.pressMs,
  easing: Easing.out(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};

export function AppPressable({
  accessibilityLabel,
  isDisabled = false,
  feedback = 'scale',
  role = 'button',
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: AppPressableProps): ReactNode {
  const isScaled = !useReducedMotion() && feedback === 'scale';
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: isDisabled ? DISABLED_OPACITY : 1 - pressProgress.get() * (isScaled ? 0.15 : 0.4),
    transform: [{ scale: isScaled ? 1 - pressProgress.get() * 0.03 : 1 }],
  }));

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      style={[style, feedbackStyle]}
      onPressIn={(event) => {
        pressProgress.set(withTiming(1, PRESS_TIMING));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withTiming(0, PRESS_TIMING));
        onPressOut?.(event);
      }}
    />
  );
}
