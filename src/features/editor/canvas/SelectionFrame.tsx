import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { applyOpacity, colors } from '../../../domain/overlay/colors';
import { getRectStyle } from '../../../ui/getRectStyle';
import { getCurrentDrag, getDrawnRect, type CanvasTarget, type DragValue } from './canvasDrag';

const HANDLE_SIZE = 11;
const BORDER_WIDTH = 1.5;
const HANDLE_OFFSET = -(HANDLE_SIZE + BORDER_WIDTH) / 2;
const OVERLAY_OUTSET = 5;

const HANDLE_POSITIONS = [
  { left: HANDLE_OFFSET, top: HANDLE_OFFSET },
  { right: HANDLE_OFFSET, top: HANDLE_OFFSET },
  { left: HANDLE_OFFSET, bottom: HANDLE_OFFSET },
  { right: HANDLE_OFFSET, bottom: HANDLE_OFFSET },
];

type SelectionFrameProps = { target: CanvasTarget; dragValue: DragValue; revision: number };

export function SelectionFrame({ target, dragValue, revision }: SelectionFrameProps): ReactNode {
  const { rect, selection, paddingRatio = 0 } = target;
  const positionStyle = useAnimatedStyle(() => {
    const drag = getCurrentDrag(dragValue, revision);
    return getRectStyle(drag ? getDrawnRect(drag) : rect);
  });
  return (
    <Animated.View testID="selection-frame" style={[styles.position, positionStyle]}>
      <View
        style={[
          styles.frame,
          selection.type === 'overlays' && [
            styles.outset,
            { marginHorizontal: -OVERLAY_OUTSET - paddingRatio * rect.height },
          ],
          selection.type === 'mask' && styles.mask,
        ]}
      >
        {target.isResizable &&
          HANDLE_POSITIONS.map((position, index) => <View key={index} style={[styles.handle, position]} />)}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', pointerEvents: 'none' },
  frame: { flex: 1, borderWidth: BORDER_WIDTH, borderColor: colors.accent },
  outset: { marginVertical: -OVERLAY_OUTSET },
  mask: { backgroundColor: applyOpacity(colors.surface, 0.35) },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.accent,
    backgroundColor: colors.textPrimary,
  },
});
