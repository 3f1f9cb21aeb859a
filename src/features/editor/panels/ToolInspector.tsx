import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../domain/overlay/colors';
import { radius, spacing } from '../../../ui/tokens';
import type { Editor } from '../useEditor';
import { InspectorHint } from './InspectorRow';
import { OverlayInspector } from './OverlayInspector';
import { PrivacyInspector } from './PrivacyInspector';
import { SlotInspector } from './SlotInspector';
import { SpeedInspector } from './SpeedInspector';
import { TrimInspector } from './TrimInspector';

/** The controls of the tool and its selection. Its height depends on the tool alone, so the canvas stays still. */
export function ToolInspector({ editor }: { editor: Editor }): ReactNode {
  return <View style={styles.card}>{renderControls(editor)}</View>;
}

function renderControls(editor: Editor): ReactNode {
  const { tool, selection, scene, selectedOverlays } = editor;
  if (tool === 'trim') return <TrimInspector editor={editor} />;
  if (tool === 'hyperlapse') return <SpeedInspector editor={editor} />;
  if (tool === 'privacy') return <PrivacyInspector editor={editor} />;
  if (selectedOverlays.length > 0) return <OverlayInspector editor={editor} />;
  const source = scene.sources.find(
    ({ camera }) => selection?.type === 'slot' && selection.camera === camera,
  );
  if (source) return <SlotInspector editor={editor} source={source} />;
  return <InspectorHint text={'Drag an overlay to move it.\nTap a camera to change or crop it.'} />;
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.row,
    paddingVertical: 4,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
});
