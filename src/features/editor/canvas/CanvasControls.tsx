import { useAtomValue } from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { moveRect, resizeRect } from '../../../domain/edit/dragRect';
import { adjustCrop } from '../../../domain/edit/editCrop';
import type { Point, Size } from '../../../domain/math/geometry';
import { colors } from '../../../domain/overlay/colors';
import { isProAtom } from '../../../storage/pro/entitlement';
import { getRectStyle } from '../../../ui/getRectStyle';
import { isProOverlayType } from '../overlayCatalog';
import type { Editor } from '../useEditor';
import type { CanvasTarget, DragValue } from './canvasDrag';
import { SelectionFrame } from './SelectionFrame';
import { SnapGuides } from './SnapGuides';
import { selectTarget, useCanvasGesture } from './useCanvasGesture';
import { useCanvasTargets } from './useCanvasTargets';

/** Of the canvas's shorter side. */
const STEP_FRACTION = 0.05;

const MOVE_ACTIONS: Record<string, Point> = {
  'Move left': { x: -1, y: 0 },
  'Move right': { x: 1, y: 0 },
  'Move up': { x: 0, y: -1 },
  'Move down': { x: 0, y: 1 },
};
const RESIZE_ACTIONS: Record<string, Point> = {
  'Make larger': { x: 1, y: 1 },
  'Make smaller': { x: -1, y: -1 },
};

type CanvasControlsProps = {
  editor: Editor;
  size: Size;
  scale: number;
  areGuidesShown: boolean;
  dragValue: DragValue;
};

/** The touch surface above the picture, and one element per target for screen readers. */
export function CanvasControls({
  editor,
  size,
  scale,
  areGuidesShown,
  dragValue,
}: CanvasControlsProps): ReactNode {
  const canvasTargets = useCanvasTargets(editor, size, areGuidesShown);
  const { targets, selectedTarget, memberTargets, commitRect } = canvasTargets;
  const gesture = useCanvasGesture(editor, canvasTargets, dragValue, scale);
  const isPro = useAtomValue(isProAtom);

  function runAccessibilityAction(target: CanvasTarget, actionName: string): void {
    const direction = MOVE_ACTIONS[actionName] ?? RESIZE_ACTIONS[actionName];
    if (!direction) return selectTarget(editor, target);
    const step = STEP_FRACTION * Math.min(size.width, size.height);
    const offset = { x: direction.x * step, y: direction.y * step };
    const { rect, limits, selection } = target;
    const source = editor.scene.sources.find(
      ({ camera }) => selection.type === 'slot' && selection.camera === camera,
    );
    if (source)
      editor.commitEdit((project) =>
        adjustCrop(project, source, { x: offset.x / scale, y: offset.y / scale }, 1),
      );
    else if (actionName in MOVE_ACTIONS)
      commitRect(target, moveRect(rect, offset, limits, { xs: [], ys: [] }).rect);
    else commitRect(target, resizeRect(rect, { x: 1, y: 1 }, offset, limits, selection.type === 'overlays'));
  }

  function isLocked({ selection }: CanvasTarget): boolean {
    if (isPro || selection.type !== 'overlays') return false;
    return editor.visibleOverlays.some(
      ({ id, type }) => selection.ids.includes(id) && isProOverlayType(type),
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {[...targets, ...memberTargets].map((target) => {
          const actionNames = Object.keys({ ...MOVE_ACTIONS, ...(target.isResizable && RESIZE_ACTIONS) });
          return (
            <View
              key={JSON.stringify(target.selection)}
              accessible
              role="button"
              aria-label={target.label}
              aria-selected={target.label === selectedTarget?.label}
              accessibilityActions={[
                { name: 'activate' },
                ...actionNames.map((name) => ({ name, label: name })),
              ]}
              onAccessibilityAction={({ nativeEvent }) =>
                runAccessibilityAction(target, nativeEvent.actionName)
              }
              style={getRectStyle(target.rect)}
            >
              {isLocked(target) && (
                <View style={styles.proBadge}>
                  <Lock size={10} strokeWidth={3} color={colors.onAccent} />
                </View>
              )}
            </View>
          );
        })}
        <SnapGuides dragValue={dragValue} revision={editor.revision} size={size} />
        {selectedTarget && (
          <SelectionFrame target={selectedTarget} dragValue={dragValue} revision={editor.revision} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  proBadge: {
    position: 'absolute',
    right: 2,
    top: -6,
    padding: 4,
    borderRadius: 9,
    backgroundColor: colors.accent,
  },
});
