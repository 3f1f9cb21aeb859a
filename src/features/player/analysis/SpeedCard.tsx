import { useAtomValue } from 'jotai';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Playback } from '../../../components/playback/playback';
import { Playhead } from '../../../components/timeline/Playhead';
import { SeekSurface } from '../../../components/timeline/SeekSurface';
import { TimeAxis } from '../../../components/timeline/TimeAxis';
import type { DriveAnalysis } from '../../../domain/analysis/analyzeDrive';
import { buildSpeedChartPoints, getSpeedAxisMaximum } from '../../../domain/analysis/speedChart';
import { formatSpeedValue, getSpeedUnitLabel } from '../../../domain/format/formatMeasurement';
import { applyOpacity, colors } from '../../../domain/overlay/colors';
import { convertTimeToX, type TimeScale } from '../../../domain/playback/timeScale';
import type { TelemetryTrack } from '../../../domain/telemetry/telemetrySample';
import { displayFormatAtom } from '../../../storage/settings';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { useLayoutSize } from '../../../ui/useLayoutSize';
import { AssistBand } from './AssistBand';
import { SPEED_AXIS_WIDTH, SPEED_PLOT_HEIGHT, SpeedAxis, SpeedChart } from './SpeedChart';

type SpeedCardProps = {
  track: TelemetryTrack;
  analysis: DriveAnalysis;
  durationMs: number;
  playback: Playback;
};

const PLOT_TOP = 10;

export function SpeedCard({ track, analysis, durationMs, playback }: SpeedCardProps): ReactNode {
  const format = useAtomValue(displayFormatAtom);
  const [{ width }, onLayout] = useLayoutSize();
  const scale = useMemo(() => ({ range: { startMs: 0, endMs: durationMs }, width }), [durationMs, width]);
  const points = useMemo(
    () => buildSpeedChartPoints(track, analysis.hardBrakingMarkers, scale, format),
    [track, analysis, scale, format],
  );
  const axisMaximum = getSpeedAxisMaximum(analysis.topSpeed.speedKph, format);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label">
          Speed
        </AppText>
        <AppText variant="footnote" color={colors.textSecondary}>
          Avg <AppText variant="label">{formatSpeedValue(analysis.meanSpeedKph, format)}</AppText>
          {'   '}Max <AppText variant="label">{formatSpeedValue(analysis.topSpeed.speedKph, format)}</AppText>{' '}
          {getSpeedUnitLabel(format)}
        </AppText>
      </View>
      <SeekSurface
        aria-label="Speed chart"
        playback={playback}
        scale={scale}
        onLayout={onLayout}
        style={styles.surface}
      >
        <View style={styles.plot}>
          {width > 0 && <SpeedChart points={points} axisMaximum={axisMaximum} width={width} />}
          <UnplayedShade playback={playback} scale={scale} />
        </View>
        <SpeedAxis axisMaximum={axisMaximum} top={PLOT_TOP} />
        <AssistBand ranges={analysis.assistRanges} scale={scale} />
        <Playhead playback={playback} scale={scale} style={styles.playhead} />
      </SeekSurface>
      <TimeAxis range={scale.range} style={styles.timeAxis} />
    </Card>
  );
}

/** Dims the curve to the right of the playhead. It moves on the UI thread, so the chart never renders again. */
function UnplayedShade({
  playback: { eventTimeValue },
  scale,
}: {
  playback: Playback;
  scale: TimeScale;
}): ReactNode {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: convertTimeToX(scale, eventTimeValue.get()) }],
  }));
  return <Animated.View style={[styles.shade, positionStyle]} />;
}

const styles = StyleSheet.create({
  card: { paddingTop: 12, paddingBottom: 9 },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  surface: { marginRight: SPEED_AXIS_WIDTH, gap: 3 },
  plot: { height: PLOT_TOP + SPEED_PLOT_HEIGHT + 2, overflow: 'hidden', pointerEvents: 'none' },
  shade: { position: 'absolute', inset: 0, backgroundColor: applyOpacity(colors.surface, 0.45) },
  playhead: { top: 2, bottom: -2 },
  timeAxis: { marginTop: 5, marginRight: SPEED_AXIS_WIDTH },
});
