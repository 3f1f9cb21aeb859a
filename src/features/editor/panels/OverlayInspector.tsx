import { useAtomValue } from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { setOverlayContent, setOverlayOpacity } from '../../../domain/edit/editStyle';
import {
  isAppWatermark,
  MAX_OVERLAY_TEXT_LENGTH,
  MIN_OVERLAY_OPACITY,
  type OverlayItem,
} from '../../../domain/edit/overlayItem';
import { colors } from '../../../domain/overlay/colors';
import { useAppNavigation } from '../../../navigation/routes';
import { isProAtom } from '../../../storage/pro/entitlement';
import { AppText } from '../../../ui/AppText';
import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { Slider } from '../../../ui/Slider';
import { maxFontScales, spacing } from '../../../ui/tokens';
import { isProOverlayType, OVERLAY_ICONS, OVERLAY_NAMES } from '../overlayCatalog';
import type { Editor } from '../useEditor';
import type { ProjectUpdate } from '../useProjectHistory';
import { InspectorRow, InspectorValue } from './InspectorRow';
import { OverlayFieldsSheet } from './OverlayFieldsSheet';
import { TextSheet } from './TextSheet';

/** Needs a selection of at least one overlay. */
export function OverlayInspector({ editor }: { editor: Editor }): ReactNode {
  const { selectedOverlays } = editor;
  const item = selectedOverlays[0] as OverlayItem;
  const navigation = useAppNavigation();
  const isLocked = !useAtomValue(isProAtom) && isProOverlayType(item.type);
  const [openSheet, setOpenSheet] = useState<'text' | 'fields' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  if (isAppWatermark(item)) {
    return (
      <InspectorRow>
        <AppText
          variant="footnote"
          color={colors.textSecondary}
          maxFontSizeMultiplier={maxFontScales.control}
          style={styles.fill}
        >
          Free exports carry the watermark.
        </AppText>
        <Chip icon={Lock} label="Remove with Pro" onPress={() => navigation.navigate('Pro')} />
      </InspectorRow>
    );
  }

  const ItemIcon = OVERLAY_ICONS[selectedOverlays.length > 1 ? 'speed' : item.type];
  const percent = Math.round(item.opacity * 100);
  const createOpacityUpdate =
    (value: number): ProjectUpdate =>
    (project) =>
      setOverlayOpacity(
        project,
        selectedOverlays.map(({ id }) => id),
        Math.round(value) / 100,
      );
  return (
    <InspectorRow>
      {isLocked ? (
        <IconButton
          icon={Lock}
          iconSize={20}
          isActive
          accessibilityLabel="Export this overlay with Pro"
          onPress={() => navigation.navigate('Pro')}
          style={styles.lockButton}
        />
      ) : (
        <ItemIcon size={20} color={colors.toolLabel} />
      )}
      <AppText variant="label" maxFontSizeMultiplier={maxFontScales.control}>
        Opacity
      </AppText>
      <Slider
        accessibilityLabel="Opacity"
        value={percent}
        minimumValue={MIN_OVERLAY_OPACITY * 100}
        maximumValue={100}
        step={5}
        onChange={(value) => editor.previewEdit(createOpacityUpdate(value))}
        onCommit={(value) => editor.commitEdit(createOpacityUpdate(value))}
        style={styles.fill}
      />
      <InspectorValue text={`${percent}%`} />
      {item.text !== undefined && (
        <IconButton
          icon={Pencil}
          iconSize={20}
          accessibilityLabel="Edit text"
          onPress={() => setOpenSheet('text')}
          style={styles.button}
        />
      )}
      {(item.type === 'timestamp' || item.type === 'vehicleData') && (
        <IconButton
          icon={Settings2}
          iconSize={20}
          accessibilityLabel="Choose fields"
          onPress={() => setOpenSheet('fields')}
          style={styles.button}
        />
      )}
      <TextSheet
        isVisible={openSheet === 'text'}
        title={OVERLAY_NAMES[item.type]}
        label="Text"
        initialText={item.text ?? ''}
        maxLength={MAX_OVERLAY_TEXT_LENGTH}
        onSave={(text) => editor.commitEdit((project) => setOverlayContent(project, item.id, { text }))}
        onClose={closeSheet}
      />
      <OverlayFieldsSheet
        isVisible={openSheet === 'fields'}
        editor={editor}
        item={item}
        onClose={closeSheet}
      />
    </InspectorRow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lockButton: { marginHorizontal: -spacing.row },
  button: { marginRight: -spacing.card },
});
