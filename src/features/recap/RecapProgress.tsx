import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { applyOpacity, colors } from '../../domain/overlay/colors';
import { spacing } from '../../ui/tokens';

/** More events share one continuous bar. */
const MAX_SEGMENT_COUNT = 20;

type RecapProgressProps = { currentIndex: number; eventCount: number; progressValue: SharedValue<number> };

export function RecapProgress({ currentIndex, eventCount, progressValue }: RecapProgressProps): ReactNode {
  const isSegmented = eventCount <= MAX_SEGMENT_COUNT;
  const fillStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: isSegmented ? progressValue.get() : (currentIndex + progressValue.get()) / eventCount },
    ],
  }));
  const animatedIndex = isSegmented ? currentIndex : 0;
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: isSegmented ? eventCount : 1 }, (_, index) => (
        <View key={index} style={styles.segment}>
          {index < animatedIndex && <View style={styles.fill} />}
          {index === animatedIndex && <Animated.View style={[styles.fill, fillStyle]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 10,
    left: spacing.row,
    right: spacing.row,
    flexDirection: 'row',
    gap: 4,
    pointerEvents: 'none',
  },
  segment: {
    flex: 1,
    height: 3,
    borderRadius: 1.5,
    overflow: 'hidden',
    backgroundColor: applyOpacity(colors.textPrimary, 0.35),
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.textPrimary },
});
