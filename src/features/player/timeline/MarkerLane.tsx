import { useAtomValue } from 'jotai';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import Flag from 'lucide-react-native/icons/flag';
import Pin from 'lucide-react-native/icons/pin';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { REASON_ICONS } from '../../../components/event/ReasonLabel';
import type { Playback } from '../../../components/playback/playback';
import { useEventTelemetry } from '../../../components/telemetry/useEventTelemetry';
import { formatTimecode } from '../../../domain/format/formatTime';
import { colors } from '../../../domain/overlay/colors';
import { measureText } from '../../../domain/overlay/measureText';
import { convertTimeToX, type TimeScale } from '../../../domain/playback/timeScale';
import { describeReason } from '../../../domain/recording/reason';
import { getAnnotationsAtom } from '../../../storage/edit/annotations';
import type { OpenedEvent } from '../../../storage/library/openedEvent';
import { AppPressable } from '../../../ui/AppPressable';
import { AppText } from '../../../ui/AppText';
import type { Icon } from '../../../ui/icon';
import { sizes, typography } from '../../../ui/tokens';
import { MARKER_ICON_WIDTH, layOutMarkers } from './layOutMarkers';

export const MARKER_LANE_HEIGHT = 20;

type MarkerLaneProps = {
  event: OpenedEvent;
  playback: Playback;
  scale: TimeScale;
  /** The length of the line from a marker down to the bands. */
  stemHeight: number;
  onEditAnnotation: (annotationId: string) => void;
};

type Marker = {
  key: string;
  eventTimeMs: number;
  name: string;
  icon: Icon;
  /** A braking marker shows its icon alone and has no stem. */
  type: 'annotation' | 'trigger' | 'braking';
  backgroundColor: string;
  color: string;
  iconColor?: string;
};

const CHIP_PADDING = 33;
const MAX_CHIP_WIDTH = 140;

function useMarkers({ timeline, summary }: OpenedEvent): Marker[] {
  const annotations = useAtomValue(getAnnotationsAtom(timeline));
  const { analysis } = useEventTelemetry(timeline);
  const alertColors = { backgroundColor: colors.alert, color: colors.onAlert };
  const markers: Marker[] = [
    ...annotations.map(({ id, startMs, name, color }): Marker => {
      const chipColors = { backgroundColor: colors.track, color: colors.textPrimary, iconColor: color };
      return { key: id, type: 'annotation', eventTimeMs: startMs, name, icon: Pin, ...chipColors };
    }),
    ...(analysis?.hardBrakingMarkers ?? []).map(({ startMs }): Marker => {
      return {
        key: `braking-${startMs}`,
        type: 'braking',
        eventTimeMs: startMs,
        name: 'Hard braking',
        icon: ChevronsDown,
        ...alertColors,
      };
    }),
  ];
  if (timeline.triggerEventTimeMs !== null) {
    const reason = describeReason(summary.reason);
    markers.push({
      key: 'trigger',
      type: 'trigger',
      eventTimeMs: timeline.triggerEventTimeMs,
      name: reason?.label ?? 'Trigger',
      icon: reason ? REASON_ICONS[reason.type] : Flag,
      ...(summary.kind === 'sentry'
        ? alertColors
        : { backgroundColor: colors.textPrimary, color: colors.background }),
    });
  }
  return markers.sort((first, second) => first.eventTimeMs - second.eventTimeMs);
}

/** Annotation pins, hard braking and the trigger. A tap seeks, and on a pin it also opens the annotation. */
export function MarkerLane({
  event,
  playback,
  scale,
  stemHeight,
  onEditAnnotation,
}: MarkerLaneProps): ReactNode {
  const markers = useMarkers(event)
    .map((marker) => ({
      ...marker,
      x: convertTimeToX(scale, marker.eventTimeMs),
      inset: marker.type === 'annotation' ? 0 : MARKER_ICON_WIDTH / 2,
      width:
        marker.type === 'braking'
          ? MARKER_ICON_WIDTH
          : Math.min(measureText(marker.name, typography.badge.fontSize) + CHIP_PADDING, MAX_CHIP_WIDTH),
    }))
    .filter(({ x }) => x >= 0 && x <= scale.width);

  function openMarker({ type, key, eventTimeMs }: Marker): void {
    playback.seek(eventTimeMs);
    if (type === 'annotation') onEditAnnotation(key);
  }

  return layOutMarkers(markers, scale.width).map(({ left, width }, index) => {
    const marker = markers[index] as (typeof markers)[number];
    const { type, x, name, icon: MarkerIcon, backgroundColor, color, iconColor = color } = marker;
    const hasLabel = width > MARKER_ICON_WIDTH;
    const margin = Math.max(sizes.touchTarget - width, 0) / 2;
    return (
      <Fragment key={marker.key}>
        {type !== 'braking' && (
          <View aria-hidden style={[styles.stem, { left: x - 0.5 }]}>
            <Svg width={2} height={stemHeight + MARKER_LANE_HEIGHT / 2}>
              <Line
                x1={1}
                x2={1}
                y2="100%"
                stroke={marker.iconColor ?? colors.textTertiary}
                strokeDasharray={type === 'trigger' ? '2 2' : undefined}
              />
            </Svg>
          </View>
        )}
        <AppPressable
          accessibilityLabel={`${name} at ${formatTimecode(marker.eventTimeMs)}`}
          testID={`marker-${type}`}
          hitSlop={{ top: sizes.touchTarget - MARKER_LANE_HEIGHT, left: margin, right: margin }}
          onPress={() => openMarker(marker)}
          style={[styles.chip, hasLabel && styles.labeledChip, { left, width, backgroundColor }]}
        >
          <View>
            <MarkerIcon
              size={12}
              strokeWidth={2.5}
              color={iconColor}
              fill={type === 'annotation' ? iconColor : 'none'}
            />
          </View>
          {hasLabel && (
            <AppText
              variant="badge"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {name}
            </AppText>
          )}
        </AppPressable>
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  stem: { position: 'absolute', top: MARKER_LANE_HEIGHT / 2, pointerEvents: 'none' },
  chip: {
    position: 'absolute',
    top: 0,
    height: MARKER_LANE_HEIGHT,
    borderRadius: MARKER_LANE_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  labeledChip: { paddingHorizontal: 6 },
  label: { flexShrink: 1 },
});
