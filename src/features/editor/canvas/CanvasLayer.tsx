import type { Atom } from 'jotai';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { DrawingView } from '../../../components/overlay/DrawingView';
import { mapRect, scaleRect } from '../../../domain/math/rect';
import type { AnimatedLayer } from '../../../domain/overlay/layer';
import { getRectStyle } from '../../../ui/getRectStyle';
import { getCurrentDrag, getDrawnRect, type DragValue } from './canvasDrag';

type CanvasLayerProps = {
  layer: AnimatedLayer;
  /** Canvas points per output pixel. */
  scale: number;
  eventTimeAtom: Atom<number>;
  dragValue: DragValue;
  revision: number;
};

/** Follows a drag of its overlay on the UI thread. A dragged mask is hidden, so that its subject shows. */
export const CanvasLayer = memo(function CanvasLayer({
  layer,
  scale,
  eventTimeAtom,
  dragValue,
  revision,
}: CanvasLayerProps): ReactNode {
  const { id, overlayId, bounds, opacity, getCommands } = layer;
  const rect = scaleRect(bounds, { width: scale, height: scale });
  const layerStyle = useAnimatedStyle(() => {
    const drag = getCurrentDrag(dragValue, revision);
    const dragged = drag?.target.selection;
    const isMoved =
      drag && dragged?.type === 'overlays' && overlayId !== null && dragged.ids.includes(overlayId);
    const isHidden = dragged?.type === 'mask' && id === `mask-${dragged.id}`;
    return {
      ...getRectStyle(isMoved ? mapRect(rect, drag.target.rect, getDrawnRect(drag)) : rect),
      opacity: isHidden ? 0 : opacity,
    };
  });
  return (
    <Animated.View testID={`layer-${id}`} style={[styles.layer, layerStyle]}>
      <DrawingView
        drawing={getCommands}
        eventTimeAtom={eventTimeAtom}
        width={bounds.width}
        height={bounds.height}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
