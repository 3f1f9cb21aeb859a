import type { ReactNode } from 'react';
import { colors } from '../../../domain/overlay/colors';
import { AppText } from '../../../ui/AppText';
import { Sheet } from '../../../ui/Sheet';
import { LabeledChoice } from './LabeledChoice';
import { DISTANCE_OPTIONS, TEMPERATURE_LABELS } from './unitOptions';
import { useSettings, type PreferenceSheetProps } from './useSettings';

const AUTOMATIC_OPTION = { value: null, label: 'Automatic' };

export function UnitsSheet(props: PreferenceSheetProps): ReactNode {
  const { settings, saveSettings } = useSettings();
  return (
    <Sheet title="Units and clock" {...props}>
      <LabeledChoice
        accessibilityLabel="Speed and distance"
        options={[AUTOMATIC_OPTION, ...DISTANCE_OPTIONS]}
        value={settings.distanceUnit}
        onChange={(distanceUnit) => void saveSettings({ distanceUnit })}
      />
      <LabeledChoice
        accessibilityLabel="Temperature"
        options={
          [
            AUTOMATIC_OPTION,
            { value: 'fahrenheit', label: TEMPERATURE_LABELS.fahrenheit },
            { value: 'celsius', label: TEMPERATURE_LABELS.celsius },
          ] as const
        }
        value={settings.temperatureUnit}
        onChange={(temperatureUnit) => void saveSettings({ temperatureUnit })}
      />
      <LabeledChoice
        accessibilityLabel="Clock"
        options={
          [AUTOMATIC_OPTION, { value: '12', label: '12-hour' }, { value: '24', label: '24-hour' }] as const
        }
        value={settings.hourCycle}
        onChange={(hourCycle) => void saveSettings({ hourCycle })}
      />
      <AppText variant="footnote" color={colors.textSecondary}>
        Automatic follows your phone's region. Exports use the same units.
      </AppText>
    </Sheet>
  );
}
