import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { setLayout, setOrientation } from '../../../domain/edit/editStyle';
import {
  getLayoutName,
  isLayoutAvailable,
  LAYOUT_IDS,
  resolveSlotCameras,
  type LayoutId,
} from '../../../domain/edit/layout';
import { colors } from '../../../domain/overlay/colors';
import { AppPressable } from '../../../ui/AppPressable';
import { AppText } from '../../../ui/AppText';
import { Checkbox } from '../../../ui/Checkbox';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { maxFontScales, radius, spacing } from '../../../ui/tokens';
import type { Editor } from '../useEditor';
import { LayoutDiagram } from './LayoutDiagram';
import { PanelFrame } from './PanelFrame';
import { StyleActions } from './StyleActions';

const ORIENTATION_OPTIONS = [
  { value: 'portrait', label: 'Portrait', icon: RectangleVertical },
  { value: 'landscape', label: 'Landscape', icon: RectangleHorizontal },
] as const;

export function LayoutPanel({ editor }: { editor: Editor }): ReactNode {
  const cameraCount = editor.timeline.cameras.length;
  return (
    <PanelFrame
      title="Layout"
      headerAccessory={
        <SegmentedControl
          isOnSurface
          accessibilityLabel="Orientation"
          options={ORIENTATION_OPTIONS}
          value={editor.project.orientation}
          onChange={(orientation) => editor.commitEdit((project) => setOrientation(project, orientation))}
          style={styles.orientation}
        />
      }
      footer={<StyleActions editor={editor} />}
    >
      <View role="radiogroup" aria-label="Layout" style={styles.grid}>
        {LAYOUT_IDS.filter((layoutId) => isLayoutAvailable(layoutId, cameraCount)).map((layoutId) => (
          <LayoutOption key={layoutId} editor={editor} layoutId={layoutId} />
        ))}
      </View>
      {cameraCount === 1 && (
        <AppText variant="footnote" color={colors.textSecondary}>
          The other layouts need more than one camera.
        </AppText>
      )}
    </PanelFrame>
  );
}

function LayoutOption({ editor, layoutId }: { editor: Editor; layoutId: LayoutId }): ReactNode {
  const { project, timeline } = editor;
  const isSelected = layoutId === project.layoutId;
  const cameras = resolveSlotCameras(layoutId, isSelected ? project.slotCameras : null, timeline.cameras);
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={getLayoutName(layoutId)}
      onPress={() => editor.commitEdit((current) => setLayout(current, layoutId))}
      style={styles.option}
    >
      <View
        style={[
          styles.outline,
          project.orientation === 'portrait' && styles.portraitOutline,
          isSelected && styles.selectedOutline,
        ]}
      >
        <LayoutDiagram layoutId={layoutId} orientation={project.orientation} cameras={cameras} />
        {isSelected && (
          <View style={styles.checkmark}>
            <Checkbox isChecked />
          </View>
        )}
      </View>
      <AppText
        variant="footnote"
        color={isSelected ? colors.accent : colors.toolLabel}
        isCentered
        maxFontSizeMultiplier={maxFontScales.control}
      >
        {getLayoutName(layoutId)}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  orientation: { flexShrink: 1 },
  grid: { marginHorizontal: -5, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.row },
  option: { width: '33.33%', paddingHorizontal: 1, alignItems: 'center', gap: 2 },
  outline: {
    width: '100%',
    maxWidth: 200,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.tool,
  },
  portraitOutline: { width: 48 },
  selectedOutline: { borderColor: colors.accent },
  checkmark: { position: 'absolute', top: -8, right: -8 },
});
