import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawCommandView } from '../../../components/overlay/DrawCommandView';
import { LAYOUT, REFERENCE_FRAME_SIZES, type LayoutId, type Orientation } from '../../../domain/edit/layout';
import { getSlotRects } from '../../../domain/edit/slotRects';
import type { Rect, Size } from '../../../domain/math/geometry';
import { expandRect, getRectCenter } from '../../../domain/math/rect';
import { applyOpacity, cameraColors, colors } from '../../../domain/overlay/colors';
import type { DrawCommand } from '../../../domain/overlay/drawCommand';
import {
  createMatrix,
  createRoundedRectPath,
  fillPath,
  parsePath,
  strokePath,
} from '../../../domain/overlay/shapes';
import { drawWheelSymbol } from '../../../domain/overlay/symbols';
import type { Camera } from '../../../domain/recording/camera';
import { radius } from '../../../ui/tokens';

// Pixels of the reference frame.
const ARROW = parsePath('M0 90V-90M-70-20 0-90 70-20');
const WINDSHIELD = parsePath('M.18.1H.82L.94.64H.06Z');
const SLOT_MARGIN = 14;

const ARROW_ANGLES_DEG: Record<Camera, number> = {
  front: 0,
  back: 180,
  leftPillar: -60,
  rightPillar: 60,
  leftRepeater: -135,
  rightRepeater: 135,
};

function drawArrow(camera: Camera, rect: Rect, scale: number): DrawCommand {
  const { x, y } = getRectCenter(rect);
  return strokePath(ARROW, cameraColors[camera], 28, createMatrix(x, y, scale, ARROW_ANGLES_DEG[camera]));
}

function drawSlot(camera: Camera, slotRect: Rect, arrowScale: number): DrawCommand[] {
  const rect = expandRect(slotRect, -SLOT_MARGIN);
  const path = createRoundedRectPath(rect, 50);
  const opacities = camera === 'front' ? [0.26, 0.15] : [0.46, 0.28];
  const stops = opacities.map((opacity, offset) => ({
    offset,
    color: applyOpacity(cameraColors[camera], opacity),
  }));
  return [
    { ...strokePath(path, colors.surface, 2 * SLOT_MARGIN), fill: colors.surface },
    fillPath(path, { x1: 0, y1: rect.y, x2: 0, y2: rect.y + rect.height, stops }),
    drawArrow(camera, rect, arrowScale),
  ];
}

function drawInterior(camera: Camera, { width, height }: Size, arrowScale: number): DrawCommand[] {
  const isPortrait = height > width;
  const screenRect = {
    x: width * 0.52,
    y: height * (isPortrait ? 0.72 : 0.56),
    width: width * (isPortrait ? 0.38 : 0.28),
    height: isPortrait ? 280 : 320,
  };
  return [
    fillPath(createRoundedRectPath({ width, height }, 0), colors.surfaceRaised),
    fillPath(WINDSHIELD, colors.track, [width, 0, 0, height, 0, 0]),
    drawArrow(camera, { x: 0, y: 0, width, height: height * 0.62 }, arrowScale),
    ...drawWheelSymbol(colors.textPrimary, createMatrix(width * 0.27, height * 0.86, isPortrait ? 14 : 18)),
    { ...strokePath(createRoundedRectPath(screenRect, 50), colors.textPrimary, 26), fill: colors.background },
  ];
}

type LayoutDiagramProps = { layoutId: LayoutId; orientation: Orientation; cameras: readonly Camera[] };

/** Takes its parent's width. Each slot has its camera's color and an arrow in its direction. */
export function LayoutDiagram({ layoutId, orientation, cameras }: LayoutDiagramProps): ReactNode {
  const size = REFERENCE_FRAME_SIZES[orientation];
  const arrowScale = orientation === 'portrait' ? 1.1 : 1;
  const commands =
    layoutId === LAYOUT.interior
      ? drawInterior(cameras[0] ?? 'front', size, arrowScale)
      : getSlotRects(layoutId, orientation, cameras.length).flatMap((rect, index) =>
          drawSlot(cameras[index] as Camera, rect, arrowScale),
        );
  return (
    <View style={[styles.diagram, { aspectRatio: size.width / size.height }]}>
      <DrawCommandView commands={commands} {...size} />
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {
    width: '100%',
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
});
