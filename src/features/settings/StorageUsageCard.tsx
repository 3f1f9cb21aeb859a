import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStorageCapacity } from '../../components/import/useStorageCapacity';
import { formatByteSize } from '../../domain/format/formatMeasurement';
import { colors } from '../../domain/overlay/colors';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ColorDot } from '../../ui/ColorDot';
import { spacing } from '../../ui/tokens';

export function StorageUsageCard({ usedBytes }: { usedBytes: number }): ReactNode {
  const capacity = useStorageCapacity();
  const parts = capacity && [
    { label: 'This app', sizeBytes: usedBytes, color: colors.accent },
    {
      label: 'Other',
      sizeBytes: Math.max(capacity.totalBytes - capacity.availableBytes - usedBytes, 0),
      color: colors.textTertiary,
    },
    { label: 'Free', sizeBytes: capacity.availableBytes, color: colors.track },
  ];

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="titleLarge" isTabular>
          {formatByteSize(usedBytes)}
        </AppText>
        <AppText variant="footnote" color={colors.textSecondary}>
          Footage and exports on this phone
        </AppText>
      </View>
      {parts && (
        <>
          <View aria-hidden style={styles.bar}>
            {parts.map(
              ({ label, sizeBytes, color }) =>
                sizeBytes > 0 && (
                  <View
                    key={label}
                    style={[styles.barPart, { flexGrow: sizeBytes / 1e6, backgroundColor: color }]}
                  />
                ),
            )}
          </View>
          <View style={styles.legend}>
            {parts.map(({ label, sizeBytes, color }) => (
              <View key={label} style={styles.legendItem}>
                <ColorDot color={color} />
                <AppText variant="footnote" color={colors.textSecondary}>
                  {label} {formatByteSize(sizeBytes)}
                </AppText>
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.row },
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: 5, overflow: 'hidden' },
  barPart: { minWidth: 5 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.screen, rowGap: spacing.video },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.panel },
});
