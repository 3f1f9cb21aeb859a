import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useKeyboardShortcuts } from '../../components/playback/useKeyboardShortcuts';
import { usePlaybackShortcuts } from '../../components/playback/usePlaybackShortcuts';
import { setEdgeAtPlayhead } from './editableRange';
import type { Editor } from './useEditor';

/** Hardware keys, and Android's back button, which first closes a panel. */
export function useEditorShortcuts(editor: Editor): void {
  const { tool, selectTool } = editor;
  const isPanelOpen = tool === 'layout' || tool === 'templates';
  usePlaybackShortcuts(editor.playback);
  useKeyboardShortcuts({
    i: () => setEdgeAtPlayhead(editor, 'startMs'),
    o: () => setEdgeAtPlayhead(editor, 'endMs'),
    z: editor.undo,
    'Shift+z': editor.redo,
    Escape: () => (isPanelOpen ? selectTool('overlays') : editor.setSelection(null)),
  });
  useFocusEffect(
    useCallback(() => {
      if (!isPanelOpen || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        selectTool('overlays');
        return true;
      });
      return () => subscription.remove();
    }, [isPanelOpen, selectTool]),
  );
}
