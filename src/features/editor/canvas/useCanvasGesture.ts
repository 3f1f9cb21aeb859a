import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  findCornerAt,
  findRectIndexAt,
  getDistanceToRect,
  moveRect,
  resizeRect,
} from '../../../domain/edit/dragRect';
import { adjustCrop } from '../../../domain/edit/editCrop';
import type { Point, Rect } from '../../../domain/math/geometry';
import { useServices } from '../../../services/services';
import type { Editor } from '../useEditor';
import { getCurrentDrag, getDrawnRect, type CanvasTarget, type DragValue } from './canvasDrag';
import type { CanvasTargets } from './useCanvasTargets';
import { useSnapEasing } from './useSnapEasing';

const MIN_DRAG_DISTANCE = 4;

/** Overlays and masks come before the slots under them, even if the touch is slightly beside them. */
function findTargetAt(targets: readonly CanvasTarget[], point: Point): CanvasTarget | undefined {
  'worklet';
  const slots = targets.filter(({ selection }) => selection.type === 'slot');
  const items = targets.filter(({ selection }) => selection.type !== 'slot');
  return (
    items[
      findRectIndexAt(
        items.map(({ rect }) => rect),
        point,
      )
    ] ??
    slots[
      findRectIndexAt(
        slots.map(({ rect }) => rect),
        point,
      )
    ]
  );
}

function getPaddedRect({ rect, paddingRatio = 0 }: CanvasTarget): Rect {
  'worklet';
  const padding = paddingRatio * rect.height;
  return { ...rect, x: rect.x - padding, width: rect.width + 2 * padding };
}

export function selectTarget(editor: Editor, { selection }: CanvasTarget): void {
  if (selection.type !== 'mask') editor.selectTool('overlays');
  editor.setSelection(selection);
}

/**
 * A drag moves or resizes an overlay or a mask on the UI thread and commits it at the end. On the
 * selected slot, a drag and a pinch change the crop. `scale` is canvas points per output pixel.
 */
export function useCanvasGesture(
  editor: Editor,
  canvasTargets: CanvasTargets,
  dragValue: DragValue,
  scale: number,
): ComposedGesture {
  const { targets, selectedTarget, memberTargets, commitRect } = canvasTargets;
  const { revision, selection, scene } = editor;
  const { device } = useServices();
  const startPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const isCropping = useSharedValue(false);
  const startSnapEasing = useSnapEasing(dragValue);
  const selectedSource = scene.sources.find(
    ({ camera }) => selection?.type === 'slot' && selection.camera === camera,
  );
  const isSlotSelected = selectedSource !== undefined;

  function handleTap(point: Point): void {
    const member = findTargetAt(
      [...memberTargets].sort((first, second) => second.rect.width - first.rect.width),
      point,
    );
    const target = member ?? findTargetAt(targets, point);
    if (editor.tool === 'privacy') editor.playback.pause();
    const isSelectedSlot = target?.selection.type === 'slot' && target.label === selectedTarget?.label;
    if (!target || isSelectedSlot) editor.setSelection(null);
    else selectTarget(editor, target);
  }

  const handleDragStart = (target: CanvasTarget): void => selectTarget(editor, target);
  const handleSnap = (): void => device.playHaptic('selection');
  const handleCropEnd = (): void => editor.commitEdit();

  function handleCropChange(x: number, y: number, zoomFactor: number): void {
    if (!selectedSource) return;
    editor.previewEdit((project) =>
      adjustCrop(project, selectedSource, { x: x / scale, y: y / scale }, zoomFactor),
    );
  }

  const panGesture = usePanGesture({
    testID: 'canvas-drag',
    minDistance: MIN_DRAG_DISTANCE,
    averageTouches: true,
    onBegin: ({ x, y }) => startPoint.set({ x, y }),
    onActivate: () => {
      const point = startPoint.get();
      const corner = selectedTarget?.isResizable ? findCornerAt(getPaddedRect(selectedTarget), point) : null;
      const isOnSelection =
        selectedTarget !== null && (corner !== null || getDistanceToRect(point, selectedTarget.rect) === 0);
      const target = isOnSelection ? selectedTarget : findTargetAt(targets, point);
      isCropping.set(isOnSelection && isSlotSelected);
      if (!target || target.selection.type === 'slot') return;
      const snapOffset = { x: 0, y: 0 };
      dragValue.set({ target, corner, revision, rect: target.rect, snapOffset, guideX: null, guideY: null });
      scheduleOnRN(handleDragStart, target);
    },
    onUpdate: ({ x, y, changeX, changeY }) => {
      if (isCropping.get()) return scheduleOnRN(handleCropChange, changeX, changeY, 1);
      const drag = getCurrentDrag(dragValue, revision);
      if (!drag) return;
      const { rect, limits, snapLines, selection: dragged } = drag.target;
      const offset = { x: x - startPoint.get().x, y: y - startPoint.get().y };
      const result = drag.corner
        ? {
            rect: resizeRect(rect, drag.corner, offset, limits, dragged.type === 'overlays'),
            guideX: null,
            guideY: null,
          }
        : moveRect(rect, offset, limits, snapLines);
      const isGuideXChanged = result.guideX !== drag.guideX;
      const isGuideYChanged = result.guideY !== drag.guideY;
      if ((isGuideXChanged && result.guideX !== null) || (isGuideYChanged && result.guideY !== null))
        scheduleOnRN(handleSnap);
      const drawnRect = getDrawnRect(drag);
      const snapOffset =
        isGuideXChanged || isGuideYChanged
          ? startSnapEasing({
              x: isGuideXChanged ? drawnRect.x + changeX - result.rect.x : drag.snapOffset.x,
              y: isGuideYChanged ? drawnRect.y + changeY - result.rect.y : drag.snapOffset.y,
            })
          : drag.snapOffset;
      dragValue.set({ ...drag, ...result, snapOffset });
    },
    onDeactivate: ({ canceled }) => {
      const drag = getCurrentDrag(dragValue, revision);
      if (isCropping.get()) scheduleOnRN(handleCropEnd);
      else if (drag && !canceled) scheduleOnRN(commitRect, drag.target, drag.rect);
      else dragValue.set(null);
    },
  });
  const pinchGesture = usePinchGesture({
    testID: 'canvas-pinch',
    enabled: isSlotSelected,
    onUpdate: ({ scaleChange }) => scheduleOnRN(handleCropChange, 0, 0, scaleChange),
    onDeactivate: () => scheduleOnRN(handleCropEnd),
  });
  const tapGesture = useTapGesture({
    testID: 'canvas-tap',
    onActivate: ({ x, y }) => scheduleOnRN(handleTap, { x, y }),
  });
  return useCompetingGestures(useSimultaneousGestures(panGesture, pinchGesture), tapGesture);
}
