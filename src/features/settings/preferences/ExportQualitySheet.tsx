import { useEffect, useState, type ReactNode } from 'react';
import {
  estimateOutputBytes,
  FRAME_RATES,
  getEncoderConfig,
  RESOLUTION_LABELS,
  RESOLUTIONS,
} from '../../../domain/export/exportQuality';
import { formatByteSize } from '../../../domain/format/formatMeasurement';
import { colors } from '../../../domain/overlay/colors';
import { useServices } from '../../../services/services';
import { AppText } from '../../../ui/AppText';
import { Sheet } from '../../../ui/Sheet';
import { LabeledChoice } from './LabeledChoice';
import { useSettings, type PreferenceSheetProps } from './useSettings';

export function ExportQualitySheet(props: PreferenceSheetProps): ReactNode {
  return (
    <Sheet title="Export quality" {...props}>
      <ExportQualityChoices />
    </Sheet>
  );
}

function useIs4kSupported(): boolean {
  const { videoExporter } = useServices();
  const [isSupported, setIsSupported] = useState(false);
  useEffect(() => {
    const config = getEncoderConfig({ resolution: '4k', frameRate: 30 }, 'landscape');
    videoExporter.isEncoderSupported(config).then(setIsSupported, () => setIsSupported(false));
  }, [videoExporter]);
  return isSupported;
}

function ExportQualityChoices(): ReactNode {
  const { settings, saveSettings } = useSettings();
  const is4kSupported = useIs4kSupported();
  const quality = { resolution: settings.exportResolution, frameRate: settings.exportFrameRate };

  return (
    <>
      <LabeledChoice
        accessibilityLabel="Resolution"
        options={RESOLUTIONS.map((value) => ({
          value,
          label: RESOLUTION_LABELS[value],
          isDisabled: value === '4k' && !is4kSupported,
        }))}
        value={quality.resolution}
        onChange={(exportResolution) => void saveSettings({ exportResolution })}
      />
      <LabeledChoice
        accessibilityLabel="Frame rate"
        options={FRAME_RATES.map((value) => ({ value, label: `${value} fps` }))}
        value={quality.frameRate}
        onChange={(exportFrameRate) => void saveSettings({ exportFrameRate })}
      />
      <AppText variant="footnote" color={colors.textSecondary}>
        About {formatByteSize(estimateOutputBytes(quality, 60_000))} a minute. You can change it for each
        export.
      </AppText>
    </>
  );
}
