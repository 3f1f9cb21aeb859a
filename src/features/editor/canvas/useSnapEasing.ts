import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { SNAP_DISTANCE } from '../../../domain/edit/dragRect';
import type { Point } from '../../../domain/math/geometry';
import { motion } from '../../../ui/tokens';
import type { DragValue } from './canvasDrag';

const SNAP_TIMING = { duration: motion.snapMs, easing: Easing.out(Easing.quad) };

function limitOffset(offset: number): number {
  'worklet';
  return Math.sign(offset) * Math.min(Math.abs(offset), SNAP_DISTANCE);
}

/** Returns a worklet that eases the drag's `snapOffset` from `offset` to zero, and returns its first value. */
export function useSnapEasing(dragValue: DragValue): (offset: Point) => Point {
  const offsetValue = useSharedValue({ x: 0, y: 0 });
  useAnimatedReaction(
    () => offsetValue.get(),
    ({ x, y }) => dragValue.set((drag) => drag && { ...drag, snapOffset: { x, y } }),
  );
  return (offset) => {
    'worklet';
    const startOffset = { x: limitOffset(offset.x), y: limitOffset(offset.y) };
    offsetValue.set({ ...startOffset });
    offsetValue.set(withTiming({ x: 0, y: 0 }, SNAP_TIMING));
    return startOffset;
  };
}
