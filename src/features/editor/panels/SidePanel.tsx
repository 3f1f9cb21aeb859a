import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../ui/ListRow';
import { ListSection } from '../../../ui/ListSection';
import { spacing } from '../../../ui/tokens';
import { TOOLS } from '../EditorToolbar';
import type { Editor, Tool } from '../useEditor';
import { OverlayList } from './OverlayList';
import { PanelFrame } from './PanelFrame';
import { ToolInspector } from './ToolInspector';

const TOOL_STEPS: Partial<Record<Tool, string[]>> = {
  trim: ['Drag the handles on the filmstrip, or move the playhead and tap Start here or End here.'],
  hyperlapse: [
    'Move the playhead and tap Add to start a range.',
    'Drag its handles, then pick a speed. Below 1× is slow motion.',
  ],
  privacy: [
    'Tap Add, then drag the mask over a plate or a face. Drag a corner to resize it.',
    'Move the playhead and drag the mask again. It moves evenly between these keyframes.',
    'Play the video through once to check that nothing shows.',
  ],
};

const SHORTCUTS = {
  'Play or pause': 'Space',
  'Step one frame': '← →',
  'Start here': 'I',
  'End here': 'O',
  'Undo, redo': 'Z, Shift Z',
};

/** The column beside the canvas in a wide window. */
export function SidePanel({ editor }: { editor: Editor }): ReactNode {
  const steps = TOOL_STEPS[editor.tool];
  return (
    <>
      <PanelFrame title={TOOLS[editor.tool].label}>
        {steps ? (
          <>
            <ListSection isOnSurface>
              {steps.map((step) => (
                <ListRow key={step} title={step} />
              ))}
            </ListSection>
            <ListSection isOnSurface title="Keyboard">
              {Object.entries(SHORTCUTS).map(([title, keys]) => (
                <ListRow key={title} title={title} value={keys} />
              ))}
            </ListSection>
          </>
        ) : (
          <OverlayList editor={editor} />
        )}
      </PanelFrame>
      <View style={styles.inspector}>
        <ToolInspector editor={editor} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ inspector: { marginHorizontal: -spacing.row } });
