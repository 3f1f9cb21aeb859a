import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors } from '../../domain/overlay/colors';
import { convertTimeToX, type TimeScale } from '../../domain/playback/timeScale';
import type { Playback } from '../playback/playback';

type PlayheadProps = {
  playback: Playback;
  scale: TimeScale;
  /** Sets `top` and `bottom`; the default is the parent's whole height. */
  style?: StyleProp<ViewStyle>;
};

const KNOB_SIZE = 10;

/** Moves on the UI thread and never renders during playback. */
export function Playhead({ playback: { eventTimeValue }, scale, style }: PlayheadProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => {
    const x = convertTimeToX(scale, eventTimeValue.get());
    return { opacity: x >= -1 && x <= scale.width + 1 ? 1 : 0, transform: [{ translateX: x }] };
  });
  return (
    <Animated.View style={[styles.playhead, style, positionStyle]}>
      <View style={styles.line} />
      <View style={styles.knob} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -KNOB_SIZE / 2,
    width: KNOB_SIZE,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  line: {
    flex: 1,
    width: 4,
    borderRadius: 2,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
  knob: {
    position: 'absolute',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: KNOB_SIZE / 2,
    backgroundColor: colors.accent,
  },
});
