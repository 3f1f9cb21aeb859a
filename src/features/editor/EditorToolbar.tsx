import Bookmark from 'lucide-react-native/icons/bookmark';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Layers from 'lucide-react-native/icons/layers';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import type { Icon } from '../../ui/icon';
import { Toolbar, ToolbarItem } from '../../ui/Toolbar';
import { isDragStep } from './isDragStep';
import type { Editor, Tool } from './useEditor';

export const TOOLS: Record<Tool, { label: string; icon: Icon }> = {
  layout: { label: 'Layout', icon: LayoutDashboard },
  overlays: { label: 'Overlays', icon: Layers },
  trim: { label: 'Trim', icon: Scissors },
  hyperlapse: { label: 'Hyperlapse', icon: FastForward },
  privacy: { label: 'Privacy', icon: EyeOff },
  templates: { label: 'Templates', icon: Bookmark },
};

export const EditorToolbar = memo(function EditorToolbar({ editor }: { editor: Editor }): ReactNode {
  const navigation = useAppNavigation();

  async function openExport(): Promise<void> {
    // The export reads the stored project, which must not lack a mask that the preview shows.
    if (editor.hasUnsavedChanges && !(await editor.saveProject())) return;
    navigation.navigate('Export', { eventId: editor.event.summary.id });
  }

  return (
    <Toolbar style={styles.toolbar}>
      {(Object.keys(TOOLS) as Tool[]).map((tool) => (
        <ToolbarItem
          key={tool}
          {...TOOLS[tool]}
          isActive={tool === editor.tool}
          onPress={() => editor.selectTool(tool)}
        />
      ))}
      <ToolbarItem icon={Share} label="Export" isPrimary onPress={() => void openExport()} />
    </Toolbar>
  );
}, isDragStep);

const styles = StyleSheet.create({
  toolbar: { width: '96%', minWidth: 354, maxWidth: 560, alignSelf: 'center' },
});
