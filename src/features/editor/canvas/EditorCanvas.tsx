import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { PlaybackNotice } from '../../../components/playback/PlaybackNotice';
import { REFERENCE_FRAME_SIZES } from '../../../domain/edit/layout';
import type { Size } from '../../../domain/math/geometry';
import { colors } from '../../../domain/overlay/colors';
import { radius } from '../../../ui/tokens';
import type { Editor } from '../useEditor';
import { CanvasCameras } from './CanvasCameras';
import { CanvasControls } from './CanvasControls';
import type { CanvasDrag } from './canvasDrag';
import { CanvasLayer } from './CanvasLayer';
import { SafeAreaGuides } from './SafeAreaGuides';

type EditorCanvasProps = { editor: Editor; size: Size; areGuidesShown: boolean; isRounded: boolean };

/** Draws the scene that the export draws, scaled to `size`. */
export function EditorCanvas({ editor, size, areGuidesShown, isRounded }: EditorCanvasProps): ReactNode {
  const { previewProject: project, playback, scene, revision } = editor;
  const scale = size.width / REFERENCE_FRAME_SIZES[project.orientation].width;
  const dragValue = useSharedValue<CanvasDrag | null>(null);
  return (
    <View testID="editor-canvas" style={[styles.canvas, size]}>
      <View style={[styles.picture, isRounded && styles.rounded]}>
        <CanvasCameras editor={editor} />
        {scene.layers.map((layer) => (
          <CanvasLayer
            key={layer.id}
            layer={layer}
            scale={scale}
            eventTimeAtom={playback.eventTimeAtom}
            dragValue={dragValue}
            revision={revision}
          />
        ))}
        {areGuidesShown && !editor.isMaskCameraEnlarged && (
          <SafeAreaGuides orientation={project.orientation} size={size} />
        )}
      </View>
      <CanvasControls
        editor={editor}
        size={size}
        scale={scale}
        areGuidesShown={areGuidesShown}
        dragValue={dragValue}
      />
      <PlaybackNotice playback={playback} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Out of the flow, so that the measured area never depends on the canvas.
  canvas: { position: 'absolute' },
  picture: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: colors.videoBackground,
    pointerEvents: 'none',
  },
  // The outline marks the frame where its picture has black bars.
  rounded: {
    borderRadius: radius.tool,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.surfaceRaised,
  },
});
