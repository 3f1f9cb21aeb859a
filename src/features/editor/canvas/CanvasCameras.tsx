import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFractionalStyle } from '../../../components/overlay/getFractionalStyle';
import { CameraView } from '../../../components/playback/CameraView';
import { REFERENCE_FRAME_SIZES, resolveSlotCameras } from '../../../domain/edit/layout';
import { hasInsetSlots } from '../../../domain/edit/slotRects';
import type { Editor } from '../useEditor';

/** Every camera that a cut can show stays mounted, so that a cut has no black frame. */
export function CanvasCameras({ editor }: { editor: Editor }): ReactNode {
  const { previewProject: project, timeline, eventData, playback, scene } = editor;
  const frameSize = REFERENCE_FRAME_SIZES[project.orientation];
  const slotCameras = resolveSlotCameras(project.layoutId, project.slotCameras, timeline.cameras);
  const cameras = timeline.cameras.filter(
    (camera) => slotCameras.includes(camera) || eventData.cuts.some((cut) => cut.camera === camera),
  );
  return (
    <View style={styles.cameras}>
      {cameras.map((camera) => {
        const slotIndex = scene.sources.findIndex((source) => source.camera === camera);
        const source = scene.sources[slotIndex];
        const isInset = slotIndex > 0 && hasInsetSlots(project.layoutId);
        return (
          <CameraView
            key={camera}
            playback={playback}
            camera={camera}
            isPrimary={slotIndex === 0}
            cropRect={source?.cropRect}
            isMirrored={source?.isMirrored}
            style={
              source
                ? [getFractionalStyle(source.destinationRect, frameSize), isInset && styles.inset]
                : styles.unused
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // A stacking context of its own keeps the insets under the layers.
  cameras: { position: 'absolute', inset: 0, isolation: 'isolate' },
  inset: { zIndex: 1 },
  unused: { position: 'absolute', inset: 0, opacity: 0 },
});
