import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Playback } from '../../../components/playback/playback';
import type { DriveAnalysis } from '../../../domain/analysis/analyzeDrive';
import {
  formatDistance,
  formatSpeedValue,
  getSpeedUnitLabel,
} from '../../../domain/format/formatMeasurement';
import { formatTimecode } from '../../../domain/format/formatTime';
import { displayFormatAtom } from '../../../storage/preferences/settings';
import { AppPressable } from '../../../ui/AppPressable';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { spacing } from '../../../ui/tokens';

export function DriveTotals({
  analysis,
  playback,
}: {
  analysis: DriveAnalysis;
  playback: Playback;
}): ReactNode {
  const format = useAtomValue(displayFormatAtom);
  const { speedKph, eventTimeMs } = analysis.topSpeed;
  const distanceText = formatDistance(analysis.distanceKm, format);
  const topSpeedTitle = `Top speed at ${formatTimecode(eventTimeMs)}`;
  const topSpeedText = `${formatSpeedValue(speedKph, format)} ${getSpeedUnitLabel(format)}`;
  return (
    <View style={styles.row}>
      <View accessible aria-label={`Distance, ${distanceText}`} style={styles.column}>
        <Total title="Distance" value={distanceText} />
      </View>
      <AppPressable
        accessibilityLabel={`${topSpeedTitle}, ${topSpeedText}`}
        onPress={() => playback.seek(eventTimeMs)}
        style={styles.column}
      >
        <Total title={topSpeedTitle} value={topSpeedText} />
      </AppPressable>
    </View>
  );
}

function Total({ title, value }: { title: string; value: string }): ReactNode {
  return (
    <Card style={styles.card}>
      <AppText variant="label">{title}</AppText>
      <AppText variant="title">{value}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.panel },
  column: { flex: 1 },
  card: { flexGrow: 1, paddingVertical: spacing.row, justifyContent: 'space-between', gap: 2 },
});
