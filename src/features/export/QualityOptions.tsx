import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  FRAME_RATES,
  RESOLUTION_LABELS,
  RESOLUTIONS,
  type ExportQuality,
} from '../../domain/export/exportQuality';
import { formatByteSize } from '../../domain/format/formatMeasurement';
import { formatDuration } from '../../domain/format/formatTime';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { SegmentedControl } from '../../ui/SegmentedControl';

type QualityOptionsProps = {
  quality: ExportQuality;
  supportedQualities: readonly ExportQuality[];
  outputDurationMs: number;
  estimatedBytes: number;
  onChange: (quality: ExportQuality) => void;
};

export function QualityOptions(props: QualityOptionsProps): ReactNode {
  const { quality, supportedQualities, outputDurationMs, estimatedBytes, onChange } = props;
  const resolutionOptions = RESOLUTIONS.filter(
    (value) =>
      value === quality.resolution || supportedQualities.some(({ resolution }) => resolution === value),
  ).map((value) => ({ value, label: RESOLUTION_LABELS[value] }));
  const frameRateOptions = FRAME_RATES.map((value) => ({
    value,
    label: `${value} fps`,
    isDisabled:
      value !== quality.frameRate &&
      !supportedQualities.some(
        ({ resolution, frameRate }) => resolution === quality.resolution && frameRate === value,
      ),
  }));

  return (
    <ListSection>
      <ListRow
        title="Resolution"
        trailing={
          <SegmentedControl
            accessibilityLabel="Resolution"
            options={resolutionOptions}
            value={quality.resolution}
            onChange={(resolution) => onChange({ ...quality, resolution })}
            isOnSurface
            style={styles.control}
          />
        }
      />
      <ListRow
        title="Frame rate"
        trailing={
          <SegmentedControl
            accessibilityLabel="Frame rate"
            options={frameRateOptions}
            value={quality.frameRate}
            onChange={(frameRate) => onChange({ ...quality, frameRate })}
            isOnSurface
            style={styles.control}
          />
        }
      />
      <ListRow
        title="Length and size"
        value={`${formatDuration(outputDurationMs)} · about ${formatByteSize(estimatedBytes)}`}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({ control: { minWidth: 188, marginVertical: 6, marginRight: -8 } });
