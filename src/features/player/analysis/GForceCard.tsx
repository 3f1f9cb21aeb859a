import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';
import type { Playback } from '../../../components/playback/playback';
import { useEventTimeSelector } from '../../../components/playback/useEventTimeSelector';
import type { DriveAnalysis } from '../../../domain/analysis/analyzeDrive';
import {
  G_FORCE_ALERT_THRESHOLD,
  G_FORCE_FULL_SCALE,
  getGForceTrail,
} from '../../../domain/analysis/gForceMeter';
import { MISSING_VALUE_TEXT } from '../../../domain/format/formatMeasurement';
import { formatTimecode } from '../../../domain/format/formatTime';
import type { Point } from '../../../domain/math/geometry';
import { colors } from '../../../domain/overlay/colors';
import {
  findSampleAt,
  getGForce,
  STANDARD_GRAVITY,
  type TelemetrySample,
  type TelemetryTrack,
} from '../../../domain/telemetry/telemetrySample';
import { AppPressable } from '../../../ui/AppPressable';
import { DIAL_SIZE, DialCard } from './DialCard';

type MovingPartProps = { track: TelemetryTrack; playback: Playback };

type GForceCardProps = MovingPartProps & { peak: DriveAnalysis['peakGForce']; isStacked: boolean };

const RADIUS = DIAL_SIZE / 2 - 2;
const BUBBLE_RADIUS = 5;
const SVG_PROPS = {
  width: DIAL_SIZE,
  height: DIAL_SIZE,
  viewBox: `${-DIAL_SIZE / 2} ${-DIAL_SIZE / 2} ${DIAL_SIZE} ${DIAL_SIZE}`,
};

/** The bubble moves like a loose object in the car: forward when braking, and outward in a turn. */
function getBubblePoint({ ax, ay }: Pick<TelemetrySample, 'ax' | 'ay'>): Point {
  const scale = RADIUS / (G_FORCE_FULL_SCALE * STANDARD_GRAVITY);
  const limitedScale = Math.min(scale, (RADIUS - BUBBLE_RADIUS) / Math.hypot(ax, ay));
  return { x: -ax * limitedScale, y: -ay * limitedScale };
}

export function GForceCard({ track, peak, playback, isStacked }: GForceCardProps): ReactNode {
  const peakText = `${peak.gForce.toFixed(2)} g`;
  const peakPoint = getBubblePoint(peak);
  return (
    <AppPressable
      accessibilityLabel={`Peak G-force ${peakText} at ${formatTimecode(peak.eventTimeMs)}`}
      onPress={() => playback.seek(peak.eventTimeMs)}
      style={styles.column}
    >
      <DialCard
        title="G-force"
        value={<GForceValue track={track} playback={playback} />}
        caption={`Peak ${peakText}`}
        isStacked={isStacked}
      >
        <View>
          <Svg {...SVG_PROPS} fill="none" stroke={colors.track}>
            <Circle r={RADIUS} />
            <Circle r={RADIUS / 2} />
            <Path d={`M${-RADIUS} 0H${RADIUS}M0 ${-RADIUS}V${RADIUS}`} />
            <Circle cx={peakPoint.x} cy={peakPoint.y} r={3} stroke={colors.textSecondary} strokeWidth={1.5} />
          </Svg>
          <GForceBubble track={track} playback={playback} />
        </View>
      </DialCard>
    </AppPressable>
  );
}

function useCurrentSample({ track, playback }: MovingPartProps): TelemetrySample | null {
  return useEventTimeSelector(
    playback,
    useCallback((eventTimeMs: number) => findSampleAt(track, eventTimeMs), [track]),
  );
}

function GForceValue(props: MovingPartProps): ReactNode {
  const sample = useCurrentSample(props);
  return sample ? getGForce(sample).toFixed(2) : MISSING_VALUE_TEXT;
}

function GForceBubble(props: MovingPartProps): ReactNode {
  const sample = useCurrentSample(props);
  if (!sample) return null;
  const { x, y } = getBubblePoint(sample);
  const trailPoints = getGForceTrail(props.track, sample.eventTimeMs).map(getBubblePoint);
  const color = getGForce(sample) >= G_FORCE_ALERT_THRESHOLD ? colors.alert : colors.textPrimary;
  return (
    <Svg {...SVG_PROPS} style={StyleSheet.absoluteFill}>
      <Polyline
        points={trailPoints.map((point) => `${point.x.toFixed(1)},${point.y.toFixed(1)}`).join(' ')}
        fill="none"
        stroke={color}
        strokeOpacity={0.55}
        strokeWidth={1.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle cx={x} cy={y} r={BUBBLE_RADIUS + 2} fill={color} fillOpacity={0.25} />
      <Circle cx={x} cy={y} r={BUBBLE_RADIUS - 0.5} fill={color} />
    </Svg>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
