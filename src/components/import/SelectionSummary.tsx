import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatByteSize, formatCount } from '../../domain/format/formatMeasurement';
import { applyOpacity, colors } from '../../domain/overlay/colors';
import type { StorageCapacity } from '../../services/containerFiles';
import type { ScannedEvent } from '../../storage/import/scan';
import { RESERVED_BYTES } from '../../storage/sources/copySourceFile';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { spacing } from '../../ui/tokens';
import { sumSizeBytes } from './ScanHeader';
import { useStorageCapacity } from './useStorageCapacity';

type SelectionSummaryProps = {
  events: readonly ScannedEvent[];
  linkLabel: string;
  copyLabel: string;
  isDisabled: boolean;
  onImport: (mode: 'copy' | 'link') => void;
};

/** The size of the selection against the phone's free space, and the two ways to import it. */
export function SelectionSummary({
  events,
  linkLabel,
  copyLabel,
  isDisabled,
  onImport,
}: SelectionSummaryProps): ReactNode {
  const capacity = useStorageCapacity();
  const selectedBytes = sumSizeBytes(events);
  const remainingBytes = capacity && selectedBytes !== null ? capacity.availableBytes - selectedBytes : null;
  const isTooLarge = remainingBytes !== null && events.length > 0 && remainingBytes < RESERVED_BYTES;
  const canImport = !isDisabled && events.length > 0;

  return (
    <>
      <View style={styles.summary}>
        <View style={styles.figures}>
          {!!selectedBytes && <AppText variant="title">{formatByteSize(selectedBytes)}</AppText>}
          <AppText variant="footnote" color={colors.textSecondary} style={styles.count}>
            {`${formatCount(events.length, 'event')} selected`}
          </AppText>
          {capacity && (
            <AppText
              variant="footnote"
              color={colors.textSecondary}
            >{`${formatByteSize(capacity.availableBytes)} free`}</AppText>
          )}
        </View>
        {capacity && <StorageBar capacity={capacity} addedBytes={selectedBytes ?? 0} />}
        {remainingBytes !== null && (
          <AppText
            variant="footnote"
            aria-live="polite"
            color={isTooLarge ? colors.textPrimary : colors.textSecondary}
          >
            {isTooLarge
              ? `Not enough space to copy. Free up ${formatByteSize(RESERVED_BYTES - remainingBytes)}, select fewer events, or watch without copying.`
              : `${formatByteSize(remainingBytes)} free after copying`}
          </AppText>
        )}
      </View>
      <ButtonRow>
        <Button
          variant={isTooLarge ? 'primary' : 'onSheet'}
          label={linkLabel}
          isDisabled={!canImport}
          onPress={() => onImport('link')}
        />
        <Button label={copyLabel} isDisabled={!canImport || isTooLarge} onPress={() => onImport('copy')} />
      </ButtonRow>
    </>
  );
}

function StorageBar({ capacity, addedBytes }: { capacity: StorageCapacity; addedBytes: number }): ReactNode {
  const { availableBytes, totalBytes } = capacity;
  const toPercent = (sizeBytes: number): `${number}%` => `${(sizeBytes / totalBytes) * 100}%`;
  return (
    <View style={styles.bar}>
      <View style={[styles.usedSpace, { width: toPercent(totalBytes - availableBytes) }]} />
      {addedBytes > 0 && (
        <View
          style={[
            styles.addedSpace,
            addedBytes > availableBytes && styles.excessSpace,
            { width: toPercent(Math.min(addedBytes, availableBytes)) },
          ]}
        />
      )}
      <View style={styles.freeSpace} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.card },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.card },
  count: { flexGrow: 1 },
  bar: { height: 8, borderRadius: 4, overflow: 'hidden', flexDirection: 'row', gap: 2 },
  usedSpace: { flexShrink: 1, backgroundColor: applyOpacity(colors.textTertiary, 0.75) },
  addedSpace: { minWidth: 4, backgroundColor: colors.accent },
  excessSpace: { backgroundColor: colors.alert },
  freeSpace: { flex: 1, backgroundColor: colors.track },
});
