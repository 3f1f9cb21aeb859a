import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { REFERENCE_FRAME_SIZES } from '../../domain/edit/layout';
import { spacing } from '../../ui/tokens';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { EditorCanvas } from './canvas/EditorCanvas';
import { ACTION_COLUMN_WIDTH } from './EditorActions';
import type { Editor } from './useEditor';

type EditorStageProps = {
  editor: Editor;
  areGuidesShown: boolean;
  hasSideActions: boolean;
  /** Lets a landscape canvas reach both edges of the window. */
  isFullBleed: boolean;
  /** The action buttons. */
  children: ReactNode;
};

/** Centers the largest canvas that fits. */
export function EditorStage({
  editor,
  areGuidesShown,
  hasSideActions,
  isFullBleed,
  children,
}: EditorStageProps): ReactNode {
  const [areaSize, onAreaLayout] = useLayoutSize();
  const frameSize = REFERENCE_FRAME_SIZES[editor.previewProject.orientation];
  const scale = Math.min(areaSize.width / frameSize.width, areaSize.height / frameSize.height);
  const canvasSize = { width: frameSize.width * scale, height: frameSize.height * scale };
  const isAtWindowEdges = isFullBleed && !hasSideActions && canvasSize.width > areaSize.width - 1;
  return (
    <View style={styles.stage}>
      <View
        testID="editor-stage"
        style={[styles.area, !isFullBleed && styles.insetArea, hasSideActions && styles.areaBetweenActions]}
        onLayout={onAreaLayout}
      >
        {scale > 0 && (
          <EditorCanvas
            editor={editor}
            size={canvasSize}
            areGuidesShown={areGuidesShown}
            isRounded={!isAtWindowEdges}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, marginTop: 4, marginBottom: spacing.card, gap: spacing.card },
  area: { flex: 1, minHeight: 0, alignItems: 'center', justifyContent: 'center' },
  insetArea: { marginHorizontal: spacing.row },
  areaBetweenActions: { marginHorizontal: ACTION_COLUMN_WIDTH },
});
