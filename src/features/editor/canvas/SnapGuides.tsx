import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Size } from '../../../domain/math/geometry';
import { colors } from '../../../domain/overlay/colors';
import { Badge } from '../../../ui/Badge';
import { getCurrentDrag, type DragValue } from './canvasDrag';

const GUIDE_WIDTH = 1.5;

type SnapGuidesProps = { dragValue: DragValue; revision: number; size: Size };

export function SnapGuides({ dragValue, revision, size }: SnapGuidesProps): ReactNode {
  const centerX = size.width / 2;
  const verticalStyle = useAnimatedStyle(() => {
    const x = getCurrentDrag(dragValue, revision)?.guideX ?? null;
    return { opacity: x === null ? 0 : 1, transform: [{ translateX: x ?? 0 }] };
  });
  const horizontalStyle = useAnimatedStyle(() => {
    const y = getCurrentDrag(dragValue, revision)?.guideY ?? null;
    return { opacity: y === null ? 0 : 1, transform: [{ translateY: y ?? 0 }] };
  });
  const badgeStyle = useAnimatedStyle(() => {
    const rect = getCurrentDrag(dragValue, revision)?.rect;
    if (!rect || Math.abs(rect.x + rect.width / 2 - centerX) > 0.01)
      return { opacity: 0, transform: [{ translateY: 0 }] };
    return { opacity: 1, transform: [{ translateY: rect.y > 40 ? rect.y - 34 : rect.y + rect.height + 12 }] };
  });
  return (
    <View aria-hidden style={styles.guides}>
      <Animated.View testID="snap-guide-x" style={[styles.vertical, verticalStyle]} />
      <Animated.View style={[styles.horizontal, horizontalStyle]} />
      <Animated.View style={badgeStyle}>
        <Badge label="Centered" variant="accent" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  guides: { position: 'absolute', inset: 0, alignItems: 'center', pointerEvents: 'none' },
  vertical: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -GUIDE_WIDTH / 2,
    width: GUIDE_WIDTH,
    backgroundColor: colors.accent,
  },
  horizontal: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -GUIDE_WIDTH / 2,
    height: GUIDE_WIDTH,
    backgroundColor: colors.accent,
  },
});
