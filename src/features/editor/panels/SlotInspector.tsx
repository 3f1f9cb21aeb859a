import { useSetAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getMinimumZoom, MAX_CROP_ZOOM } from '../../../domain/edit/crop';
import { adjustCrop, getEffectiveZoom } from '../../../domain/edit/editCrop';
import type { FrameSource } from '../../../domain/edit/frameSources';
import { assignSlotCamera, resolveSlotCameras } from '../../../domain/edit/layout';
import { cameraColors } from '../../../domain/overlay/colors';
import { CAMERA_LABELS, type Camera } from '../../../domain/recording/camera';
import { Chip } from '../../../ui/Chip';
import { OptionSheet } from '../../../ui/OptionSheet';
import { Slider } from '../../../ui/Slider';
import { toastAtom } from '../../../ui/toast';
import type { Editor } from '../useEditor';
import type { ProjectUpdate } from '../useProjectHistory';
import { InspectorRow, InspectorValue } from './InspectorRow';

/** The slider stops at the zoom that fills the slot when it is this near. */
const FILL_SNAP_DISTANCE = 0.06;

export function SlotInspector({ editor, source }: { editor: Editor; source: FrameSource }): ReactNode {
  const { project, timeline, scene } = editor;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const showToast = useSetAtom(toastAtom);
  const zoom = getEffectiveZoom(project, source);

  function createZoomUpdate(value: number): ProjectUpdate {
    const newZoom = Math.abs(value - 1) < FILL_SNAP_DISTANCE ? 1 : value;
    return (current) =>
      adjustCrop(current, source, { x: 0, y: 0 }, newZoom / getEffectiveZoom(current, source));
  }

  function chooseCamera(camera: Camera): void {
    const cameras = resolveSlotCameras(project.layoutId, project.slotCameras, timeline.cameras);
    const slotIndex = scene.sources.indexOf(source);
    editor.commitEdit((current) => ({
      ...current,
      slotCameras: assignSlotCamera(cameras, slotIndex, camera),
    }));
    const isCutActive = editor.eventData.cuts.some(({ atMs }) => atMs <= editor.playback.getEventTimeMs());
    if (isCutActive && slotIndex === 0)
      showToast({
        message: 'A director cut picks the main camera here. Your choice shows before the first cut.',
      });
    else editor.setSelection({ type: 'slot', camera });
  }

  return (
    <InspectorRow>
      <Chip
        hasMenu
        label={CAMERA_LABELS[source.camera]}
        accessibilityLabel={`Change camera, ${CAMERA_LABELS[source.camera]}`}
        dotColor={cameraColors[source.camera]}
        isDisabled={timeline.cameras.length < 2}
        onPress={() => setIsPickerOpen(true)}
      />
      <Slider
        accessibilityLabel="Zoom"
        value={zoom}
        minimumValue={getMinimumZoom(source.pictureSize, source.slotRect)}
        maximumValue={MAX_CROP_ZOOM}
        onChange={(value) => editor.previewEdit(createZoomUpdate(value))}
        onCommit={(value) => editor.commitEdit(createZoomUpdate(value))}
        style={styles.slider}
      />
      <InspectorValue text={`${zoom.toFixed(1)}×`} />
      <OptionSheet
        isVisible={isPickerOpen}
        title="Camera"
        options={timeline.cameras.map((camera) => ({ value: camera, label: CAMERA_LABELS[camera] }))}
        value={source.camera}
        onChange={chooseCamera}
        onClose={() => setIsPickerOpen(false)}
      />
    </InspectorRow>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1 } });
