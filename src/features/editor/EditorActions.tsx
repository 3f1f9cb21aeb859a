import { useSetAtom } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Scan from 'lucide-react-native/icons/scan';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addMask, removeMask } from '../../domain/edit/editMasks';
import { proposeSpeedRange, putSpeedRange, removeSpeedRange } from '../../domain/edit/editRanges';
import { removeOverlays, setOrientation } from '../../domain/edit/editStyle';
import type { FrameSource } from '../../domain/edit/frameSources';
import { isAppWatermark } from '../../domain/edit/overlayItem';
import { isSlotSmall } from '../../domain/edit/slotRects';
import { colors } from '../../domain/overlay/colors';
import { CAMERA_LABELS } from '../../domain/recording/camera';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { AppPressable, type AppPressableProps } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import type { Icon } from '../../ui/icon';
import { MenuSheet } from '../../ui/MenuSheet';
import { Sheet } from '../../ui/Sheet';
import { toastAtom } from '../../ui/toast';
import { sizes, spacing } from '../../ui/tokens';
import { findSelectedMask, findSelectedSpeedRange } from './editableRange';
import { OverlayList } from './panels/OverlayList';
import { isDragStep } from './isDragStep';
import type { Editor, Tool } from './useEditor';

export const ACTION_COLUMN_WIDTH = 68;

const ITEM_NAMES: Partial<Record<Tool, string>> = { hyperlapse: 'speed range', privacy: 'mask' };

type EditorActionsProps = {
  editor: Editor;
  /** Two columns beside the canvas instead of a row below it. */
  isAtSides: boolean;
  areGuidesShown: boolean;
  onGuidesChange: (areGuidesShown: boolean) => void;
};

/** Add and Remove act on overlays, speed ranges or masks, as the tool says. */
export const EditorActions = memo(function EditorActions({
  editor,
  isAtSides,
  areGuidesShown,
  onGuidesChange,
}: EditorActionsProps): ReactNode {
  const { project, timeline, playback, scene, tool, commitEdit, setSelection, selectedOverlays } = editor;
  const navigation = useAppNavigation();
  const { device } = useServices();
  const showToast = useSetAtom(toastAtom);
  const [openSheet, setOpenSheet] = useState<'overlays' | 'maskCamera' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const selectedMask = findSelectedMask(editor);
  const selectedSpeedRange = findSelectedSpeedRange(editor);
  const isPortrait = project.orientation === 'portrait';
  const itemName = ITEM_NAMES[tool] ?? 'overlay';

  function addMaskToSource(source: FrameSource): void {
    const id = device.createRandomId();
    commitEdit((current) => addMask(current, timeline, id, source, playback.getEventTimeMs()));
    setSelection({ type: 'mask', id });
    editor.setIsMaskCameraEnlarged(isSlotSmall(source.slotRect, project.orientation));
  }

  function addSpeedRange(): void {
    const range = proposeSpeedRange(project, timeline, playback.getEventTimeMs(), device.createRandomId());
    if (!range)
      return showToast({ message: "Speed ranges can't overlap. Move the playhead to a free part first." });
    commitEdit((current) => putSpeedRange(current, timeline, range));
    setSelection({ type: 'speedRange', id: range.id });
  }

  function addItem(): void {
    playback.pause();
    const [primarySource, secondSource] = scene.sources;
    if (tool === 'hyperlapse') addSpeedRange();
    else if (tool !== 'privacy') {
      editor.selectTool('overlays');
      setOpenSheet('overlays');
    } else if (primarySource && !secondSource && !editor.isMaskCameraEnlarged) addMaskToSource(primarySource);
    else {
      editor.setIsMaskCameraEnlarged(false);
      setOpenSheet('maskCamera');
    }
  }

  function removeItem(): void {
    if (selectedMask) commitEdit((current) => removeMask(current, selectedMask.id));
    else if (selectedSpeedRange) commitEdit((current) => removeSpeedRange(current, selectedSpeedRange.id));
    else if (selectedOverlays.some(isAppWatermark)) navigation.navigate('Pro');
    else
      commitEdit((current) =>
        removeOverlays(
          current,
          selectedOverlays.map(({ id }) => id),
        ),
      );
  }

  return (
    <View style={isAtSides ? styles.sides : styles.row}>
      <View style={isAtSides ? styles.column : styles.row}>
        <ActionButton
          icon={isPortrait ? RectangleVertical : RectangleHorizontal}
          label={isPortrait ? '9:16' : '16:9'}
          accessibilityLabel={isPortrait ? 'Switch to landscape' : 'Switch to portrait'}
          onPress={() =>
            commitEdit((current) => setOrientation(current, isPortrait ? 'landscape' : 'portrait'))
          }
        />
        <ActionButton
          icon={Scan}
          label="Guides"
          accessibilityLabel="Safe-area guides"
          role="switch"
          aria-checked={areGuidesShown}
          onPress={() => onGuidesChange(!areGuidesShown)}
        />
      </View>
      <View style={isAtSides ? styles.column : styles.row}>
        <ActionButton icon={Plus} label="Add" accessibilityLabel={`Add ${itemName}`} onPress={addItem} />
        <ActionButton
          icon={Trash2}
          label="Remove"
          accessibilityLabel={`Remove ${itemName}`}
          isDisabled={!selectedMask && !selectedSpeedRange && selectedOverlays.length === 0}
          onPress={removeItem}
        />
      </View>
      <Sheet isVisible={openSheet === 'overlays'} title="Overlays" onClose={closeSheet}>
        <OverlayList editor={editor} />
      </Sheet>
      <MenuSheet
        isVisible={openSheet === 'maskCamera'}
        title="Add a mask to"
        items={scene.sources.map((source) => ({
          label: CAMERA_LABELS[source.camera],
          onPress: () => addMaskToSource(source),
        }))}
        onClose={closeSheet}
      />
    </View>
  );
}, isDragStep);

function ActionButton({
  icon: ActionIcon,
  label,
  ...pressableProps
}: AppPressableProps & { icon: Icon; label: string }): ReactNode {
  return (
    <AppPressable {...pressableProps} style={styles.button}>
      <View style={styles.circle}>
        <ActionIcon size={20} color={pressableProps['aria-checked'] ? colors.accent : colors.textPrimary} />
      </View>
      <AppText variant="caption" color={colors.toolLabel} numberOfLines={1}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  sides: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  column: { gap: spacing.screen },
  button: { width: ACTION_COLUMN_WIDTH, alignItems: 'center', gap: 4 },
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
});
