import { useAtomValue } from 'jotai';
import AtSign from 'lucide-react-native/icons/at-sign';
import Film from 'lucide-react-native/icons/film';
import CaretsToAxis from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import Gauge from 'lucide-react-native/icons/gauge';
import Tag from 'lucide-react-native/icons/tag';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatQuality } from '../../../domain/export/exportQuality';
import { formatCount } from '../../../domain/format/formatMeasurement';
import { displayFormatAtom } from '../../../storage/preferences/settings';
import { ListRow } from '../../../ui/ListRow';
import { ListSection } from '../../../ui/ListSection';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Switch } from '../../../ui/Switch';
import { AssistVersionSheet } from './AssistVersionSheet';
import { DefaultHandlesSheet } from './DefaultHandlesSheet';
import { ExportQualitySheet } from './ExportQualitySheet';
import { DISTANCE_OPTIONS, TEMPERATURE_LABELS } from './unitOptions';
import { UnitsSheet } from './UnitsSheet';
import { useSettings } from './useSettings';

export function PreferencesSection(): ReactNode {
  const { settings, saveSettings } = useSettings();
  const format = useAtomValue(displayFormatAtom);
  const [openSheet, setOpenSheet] = useState<'units' | 'assistVersion' | 'handles' | 'quality' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const handles = settings.defaultHandles;

  return (
    <>
      <ListSection title="Playback and export">
        <ListRow
          icon={Gauge}
          title="Units"
          trailing={
            <SegmentedControl
              accessibilityLabel="Units"
              options={DISTANCE_OPTIONS}
              value={format.distanceUnit}
              onChange={(distanceUnit) => void saveSettings({ distanceUnit })}
              isOnSurface
              style={styles.unitControl}
            />
          }
        />
        <ListRow
          icon={Thermometer}
          title="Temperature and clock"
          value={`${TEMPERATURE_LABELS[format.temperatureUnit]} · ${format.hourCycle} h`}
          onPress={() => setOpenSheet('units')}
        />
        <ListRow
          icon={CaretsToAxis}
          title="Mirror rear cameras"
          trailing={
            <Switch
              accessibilityLabel="Mirror rear cameras"
              isOn={settings.areRearCamerasMirrored}
              onChange={(areRearCamerasMirrored) => void saveSettings({ areRearCamerasMirrored })}
            />
          }
        />
        <ListRow
          icon={Tag}
          title="Assist version"
          value={settings.assistVersion || 'None'}
          onPress={() => setOpenSheet('assistVersion')}
        />
        <ListRow
          icon={AtSign}
          title="Default handles"
          value={handles.length > 1 ? formatCount(handles.length, 'handle') : (handles[0] ?? 'None')}
          onPress={() => setOpenSheet('handles')}
        />
        <ListRow
          icon={Film}
          title="Export quality"
          value={formatQuality({
            resolution: settings.exportResolution,
            frameRate: settings.exportFrameRate,
          })}
          onPress={() => setOpenSheet('quality')}
        />
      </ListSection>
      <UnitsSheet isVisible={openSheet === 'units'} onClose={closeSheet} />
      <AssistVersionSheet isVisible={openSheet === 'assistVersion'} onClose={closeSheet} />
      <DefaultHandlesSheet isVisible={openSheet === 'handles'} onClose={closeSheet} />
      <ExportQualitySheet isVisible={openSheet === 'quality'} onClose={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({ unitControl: { minWidth: 132, marginRight: -8 } });
