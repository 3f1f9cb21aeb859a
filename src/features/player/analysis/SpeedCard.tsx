import { useAtomValue } from 'jotai';
import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Playback } from '../../../components/playback/playback';
import { useEventTimeSelector } from '../../../components/playback/useEventTimeSelector';
import { Playhead } from '../../../components/timeline/Playhead';
import { SeekSurface } from '../../../components/timeline/SeekSurface';
import { SpeedCurve } from '../../../components/timeline/SpeedCurve';
import { TimeAxis } from '../../../components/timeline/TimeAxis';
import type { DriveAnalysis } from '../../../domain/analysis/analyzeDrive';
import { computeSpeedAxis } from '../../../domain/analysis/speedChart';
import { formatSpeedValue, getSpeedUnitLabel } from '../../../domain/format/formatMeasurement';
import { colors } from '../../../domain/overlay/colors';
import { ASSIST_STATE_LABELS } from '../../../domain/overlay/widgets/telemetryWidgets';
import { findSampleAt, type TelemetryTrack } from '../../../domain/telemetry/telemetrySample';
import { displayFormatAtom } from '../../../storage/preferences/settings';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { useLayoutSize } from '../../../ui/useLayoutSize';
import { AssistBand } from './AssistBand';

type SpeedCardProps = {
  track: TelemetryTrack;
  analysis: DriveAnalysis;
  durationMs: number;
  playback: Playback;
};

const PLOT_HEIGHT = 62;
const AXIS_WIDTH = 26;

export function SpeedCard({ track, analysis, durationMs, playback }: SpeedCardProps): ReactNode {
  const format = useAtomValue(displayFormatAtom);
  const [{ width }, onLayout] = useLayoutSize();
  const scale = useMemo(() => ({ range: { startMs: 0, endMs: durationMs }, width }), [durationMs, width]);
  const { maxSpeedKph, labels } = computeSpeedAxis(analysis.topSpeed.speedKph, format);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label">
          Speed
        </AppText>
        <CurrentAssistState track={track} playback={playback} />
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
          <SpeedRules labels={labels} />
          <SpeedCurve
            playback={playback}
            track={track}
            scale={scale}
            height={PLOT_HEIGHT}
            maxSpeedKph={maxSpeedKph}
            brakingRanges={analysis.hardBrakingMarkers}
          />
        </View>
        <AssistBand ranges={analysis.assistRanges} scale={scale} />
        <Playhead playback={playback} scale={scale} style={styles.playhead} />
      </SeekSurface>
      <TimeAxis range={scale.range} style={styles.timeAxis} />
    </Card>
  );
}

/** Names the state under the playhead, because a short range of the band has no room for its label. */
function CurrentAssistState({ track, playback }: Pick<SpeedCardProps, 'track' | 'playback'>): ReactNode {
  const getAssistState = useCallback(
    (eventTimeMs: number) => findSampleAt(track, eventTimeMs)?.assistState ?? 'off',
    [track],
  );
  const assistState = useEventTimeSelector(playback, getAssistState);
  return (
    <AppText variant="footnote" color={colors.assistText} numberOfLines={1} style={styles.assistState}>
      {assistState !== 'off' && ASSIST_STATE_LABELS[assistState]}
    </AppText>
  );
}

function SpeedRules({ labels }: { labels: readonly number[] }): ReactNode {
  return (
    <View aria-hidden style={styles.rules}>
      {labels.map((label) => (
        <View key={label} style={styles.rule}>
          <AppText
            variant="caption"
            color={colors.textTertiary}
            isTabular
            allowFontScaling={false}
            style={styles.ruleLabel}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12, paddingBottom: 9 },
  header: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  assistState: { flex: 1 },
  surface: { marginRight: AXIS_WIDTH, gap: 3 },
  plot: { marginTop: 10, pointerEvents: 'none' },
  rules: { position: 'absolute', inset: 0, justifyContent: 'space-between' },
  rule: { height: 1, backgroundColor: colors.divider },
  ruleLabel: {
    position: 'absolute',
    top: -7,
    right: -AXIS_WIDTH,
    width: AXIS_WIDTH,
    height: 14,
    textAlign: 'right',
  },
  playhead: { top: 2, bottom: -2 },
  timeAxis: { marginTop: 5, marginRight: AXIS_WIDTH },
});
