import DiamondMinus from 'lucide-react-native/icons/diamond-minus';
import DiamondPlus from 'lucide-react-native/icons/diamond-plus';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEventTimeSelector } from '../../../components/playback/useEventTimeSelector';
import { KEYFRAME_TOLERANCE_MS, removeMaskKeyframe, setMaskKeyframe } from '../../../domain/edit/editMasks';
import { setSpeedAndLocationHidden } from '../../../domain/edit/editStyle';
import { getMaskRectAt } from '../../../domain/edit/privacyMasks';
import { resolveMasks, type TimelineMask } from '../../../domain/edit/projectTimes';
import { CAMERA_LABELS } from '../../../domain/recording/camera';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { Switch } from '../../../ui/Switch';
import { maxFontScales } from '../../../ui/tokens';
import { findSelectedMask } from '../editableRange';
import type { Editor } from '../useEditor';
import { InspectorChipRow, InspectorHint, InspectorRow } from './InspectorRow';
import { RangeEdgeChips } from './RangeEdgeChips';
import { RangePicker } from './RangePicker';

const SWITCH_LABEL = 'Hide speed and location';

export function PrivacyInspector({ editor }: { editor: Editor }): ReactNode {
  const { project, timeline, isMaskCameraEnlarged } = editor;
  const masks = resolveMasks(project, timeline);
  const mask = findSelectedMask(editor);
  return (
    <>
      <InspectorRow>
        <AppText maxFontSizeMultiplier={maxFontScales.control} style={styles.switchLabel}>
          {SWITCH_LABEL}
        </AppText>
        <Switch
          accessibilityLabel={SWITCH_LABEL}
          isOn={project.isSpeedAndLocationHidden}
          onChange={(isHidden) =>
            editor.commitEdit((current) => setSpeedAndLocationHidden(current, isHidden))
          }
        />
      </InspectorRow>
      {masks.length === 0 ? (
        <InspectorHint
          text={'Tap Add to cover a plate or a face.\nDrag the mask at other times to make it follow.'}
        />
      ) : (
        <InspectorChipRow>
          <RangePicker
            editor={editor}
            type="mask"
            items={masks.map((item) => ({ ...item, detail: CAMERA_LABELS[item.camera] }))}
          />
          {mask && (
            <IconButton
              icon={isMaskCameraEnlarged ? ZoomOut : ZoomIn}
              iconSize={22}
              accessibilityLabel={isMaskCameraEnlarged ? 'Show the whole layout' : 'Enlarge the camera'}
              isActive={isMaskCameraEnlarged}
              onPress={() => editor.setIsMaskCameraEnlarged(!isMaskCameraEnlarged)}
            />
          )}
          {mask && <RangeEdgeChips editor={editor} hasIcons={false} />}
          {mask && <KeyframeButton editor={editor} mask={mask} />}
        </InspectorChipRow>
      )}
    </>
  );
}

function KeyframeButton({
  editor,
  mask: { id, keyframes },
}: {
  editor: Editor;
  mask: TimelineMask;
}): ReactNode {
  const { timeline, playback } = editor;
  const isOnKeyframe = useEventTimeSelector(
    playback,
    useCallback(
      (timeMs: number) =>
        keyframes.some(({ eventTimeMs }) => Math.abs(eventTimeMs - timeMs) <= KEYFRAME_TOLERANCE_MS),
      [keyframes],
    ),
  );

  function toggleKeyframe(): void {
    const eventTimeMs = playback.getEventTimeMs();
    editor.commitEdit((project) =>
      isOnKeyframe
        ? removeMaskKeyframe(project, timeline, id, eventTimeMs)
        : setMaskKeyframe(project, timeline, id, eventTimeMs, getMaskRectAt(keyframes, eventTimeMs)),
    );
  }

  return (
    <IconButton
      icon={isOnKeyframe ? DiamondMinus : DiamondPlus}
      iconSize={22}
      accessibilityLabel={isOnKeyframe ? 'Remove keyframe' : 'Add keyframe'}
      isDisabled={isOnKeyframe && keyframes.length === 1}
      onPress={toggleKeyframe}
    />
  );
}

const styles = StyleSheet.create({ switchLabel: { flex: 1 } });
