import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OpenedEventGate } from '../../components/event/OpenedEventGate';
import { getLayoutName } from '../../domain/edit/layout';
import type { ScreenProps } from '../../navigation/routes';
import type { OpenedEvent } from '../../storage/library/openedEvent';
import { IconButton } from '../../ui/IconButton';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { EditorActions } from './EditorActions';
import { EditorStage } from './EditorStage';
import { EditorToolbar } from './EditorToolbar';
import { LayoutPanel } from './panels/LayoutPanel';
import { SidePanel } from './panels/SidePanel';
import { TemplatesPanel } from './panels/TemplatesPanel';
import { ToolInspector } from './panels/ToolInspector';
import { EditorTimeline } from './timeline/EditorTimeline';
import { UnsavedChangesNotice } from './UnsavedChangesNotice';
import { useEditor } from './useEditor';
import { useEditorShortcuts } from './useEditorShortcuts';

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactNode {
  return (
    <OpenedEventGate eventId={route.params.eventId} leading="close">
      {(event) => <EventEditor event={event} />}
    </OpenedEventGate>
  );
}

/** The stage keeps its position in the tree in every arrangement, so that a rotation keeps the players. */
function EventEditor({ event }: { event: OpenedEvent }): ReactNode {
  const editor = useEditor(event);
  const { tool, project } = editor;
  const [areGuidesShown, setAreGuidesShown] = useState(false);
  const windowClass = useWindowClass();
  useEditorShortcuts(editor);

  const isPortraitWindow = windowClass === 'phonePortrait';
  const isWide = windowClass === 'wide';
  const isPanelOpen = tool === 'layout' || tool === 'templates';
  const isCoveredByPanel = isPanelOpen && !isWide;
  const hasSideActions = editor.previewProject.orientation === 'portrait';
  const actions = !isCoveredByPanel && (
    <EditorActions
      editor={editor}
      isAtSides={hasSideActions}
      areGuidesShown={areGuidesShown}
      onGuidesChange={setAreGuidesShown}
    />
  );

  return (
    <Screen
      isFullWidth
      isBottomInsetIgnored={isCoveredByPanel && isPortraitWindow}
      contentStyle={!isPortraitWindow && styles.columns}
    >
      <View style={isCoveredByPanel && isPortraitWindow ? styles.stageAbovePanel : styles.stageColumn}>
        <NavigationBar
          title="Edit"
          subtitle={getLayoutName(project.layoutId)}
          leading="close"
          actions={
            <>
              <IconButton
                icon={Undo2}
                accessibilityLabel="Undo"
                isDisabled={!editor.canUndo}
                onPress={editor.undo}
              />
              <IconButton
                icon={Redo2}
                accessibilityLabel="Redo"
                isDisabled={!editor.canRedo}
                onPress={editor.redo}
              />
            </>
          }
        />
        <UnsavedChangesNotice editor={editor} />
        <EditorStage
          editor={editor}
          areGuidesShown={areGuidesShown}
          hasSideActions={hasSideActions && !isCoveredByPanel}
          isFullBleed={isPortraitWindow}
        >
          {actions}
        </EditorStage>
        {isWide && <EditorTimeline editor={editor} />}
      </View>
      <View
        style={[
          isPortraitWindow ? isCoveredByPanel && styles.bottomPanel : styles.sideColumn,
          isWide && styles.wideSideColumn,
        ]}
      >
        {tool === 'layout' && <LayoutPanel editor={editor} />}
        {tool === 'templates' && <TemplatesPanel editor={editor} />}
        {!isPanelOpen && (isWide ? <SidePanel editor={editor} /> : <ToolInspector editor={editor} />)}
        {!isPanelOpen && !isWide && <EditorTimeline editor={editor} />}
        {!isCoveredByPanel && <EditorToolbar editor={editor} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.card },
  stageColumn: { flex: 1 },
  stageAbovePanel: { flex: 35 },
  bottomPanel: { flex: 65, maxHeight: 620 },
  sideColumn: { width: 372, maxWidth: '58%', paddingTop: spacing.card, justifyContent: 'flex-end' },
  wideSideColumn: { width: 392, paddingRight: spacing.card, gap: spacing.card },
});
