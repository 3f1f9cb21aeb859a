import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Playback } from '../../../components/playback/playback';
import { useEventTimeSelector } from '../../../components/playback/useEventTimeSelector';
import type { HardBrakingMarker } from '../../../domain/analysis/hardBraking';
import { formatSpeedValue, getSpeedUnitLabel } from '../../../domain/format/formatMeasurement';
import { formatTimecode } from '../../../domain/format/formatTime';
import { colors } from '../../../domain/overlay/colors';
import { isTimeInRange } from '../../../domain/time/timeRange';
import { displayFormatAtom } from '../../../storage/preferences/settings';
import { AppPressable } from '../../../ui/AppPressable';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { radius, spacing } from '../../../ui/tokens';

type BrakingRowProps = { marker: HardBrakingMarker; playback: Playback };

export function BrakingRows({
  markers,
  playback,
}: {
  markers: readonly HardBrakingMarker[];
  playback: Playback;
}): ReactNode {
  if (markers.length > 0) {
    return markers.map((marker) => <BrakingRow key={marker.startMs} marker={marker} playback={playback} />);
  }
  return (
    <Card style={styles.row}>
      <View style={[styles.symbol, styles.noBrakingSymbol]}>
        <Check size={18} color={colors.textPrimary} />
      </View>
      <AppText style={styles.text}>No hard braking</AppText>
    </Card>
  );
}

function BrakingRow({ marker, playback }: BrakingRowProps): ReactNode {
  const format = useAtomValue(displayFormatAtom);
  const title = `Hard braking at ${formatTimecode(marker.startMs)}`;
  const speedChange = `${formatSpeedValue(marker.startSpeedKph, format)} to ${formatSpeedValue(marker.endSpeedKph, format)}`;
  const detail = `${speedChange} ${getSpeedUnitLabel(format)} in ${((marker.endMs - marker.startMs) / 1000).toFixed(1)} s`;
  const [figure, figureName] =
    marker.reactionTimeMs === null
      ? [`${marker.peakDecelerationG.toFixed(2)} g`, 'Peak']
      : [`${(marker.reactionTimeMs / 1000).toFixed(2)} s`, 'Reaction time'];

  return (
    <AppPressable
      accessibilityLabel={`${title}, ${detail}, ${figureName} ${figure}`}
      onPress={() => playback.seek(marker.startMs)}
    >
      <Card style={styles.row}>
        <View style={styles.symbol}>
          <ChevronsDown size={18} strokeWidth={2.5} color={colors.onAlert} />
        </View>
        <View style={styles.text}>
          <AppText>{title}</AppText>
          <AppText variant="footnote" color={colors.textSecondary}>
            {detail}
          </AppText>
        </View>
        <View style={styles.figure}>
          <AppText variant="title">{figure}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {figureName}
          </AppText>
        </View>
        <ActiveOutline marker={marker} playback={playback} />
      </Card>
    </AppPressable>
  );
}

function ActiveOutline({ marker, playback }: BrakingRowProps): ReactNode {
  const isActive = useEventTimeSelector(
    playback,
    useCallback((eventTimeMs: number) => isTimeInRange(eventTimeMs, marker), [marker]),
  );
  return isActive && <View style={styles.outline} />;
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingVertical: spacing.card, flexDirection: 'row', alignItems: 'center', gap: 10 },
  symbol: {
    width: 34,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.alert,
  },
  noBrakingSymbol: { backgroundColor: colors.surfaceRaised },
  text: { flex: 1 },
  figure: { alignItems: 'flex-end' },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.alert,
  },
});
