import { atom, useAtomValue, type Atom } from 'jotai';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  COMPACT_CLUSTER_TYPES,
  TELEMETRY_OVERLAY_TYPES,
  type TelemetryOverlayType,
} from '../../domain/edit/overlayItem';
import type { Rect } from '../../domain/math/geometry';
import { colors } from '../../domain/overlay/colors';
import {
  createTelemetryDrawing,
  describeTelemetryWidget,
} from '../../domain/overlay/widgets/telemetryWidgets';
import { CLUSTER_PADDING, layOutCluster, type ClusterVariant } from '../../domain/overlay/widgetSizes';
import type { TelemetryTrack } from '../../domain/telemetry/telemetrySample';
import { displayFormatAtom } from '../../storage/preferences/settings';
import { radius } from '../../ui/tokens';
import { DrawingView } from './DrawingView';
import { getFractionalStyle } from './getFractionalStyle';

const TYPES = { full: TELEMETRY_OVERLAY_TYPES, compact: COMPACT_CLUSTER_TYPES };
const LAYOUTS = { full: layOutCluster(TYPES.full, 'full'), compact: layOutCluster(TYPES.compact, 'compact') };

type TelemetryClusterProps = {
  variant: ClusterVariant;
  /** An empty track shows "—". */
  track: TelemetryTrack;
  eventTimeAtom: Atom<number>;
  style?: StyleProp<ViewStyle>;
};

/** The full variant takes its parent's width and is 68 high. The compact one is 184 x 38. */
export const TelemetryCluster = memo(function TelemetryCluster({
  style,
  ...widgetProps
}: TelemetryClusterProps): ReactNode {
  const { variant } = widgetProps;
  const { width, height } = LAYOUTS[variant];
  return (
    <View
      testID={`telemetry-cluster-${variant}`}
      style={[styles.cluster, styles[variant], { height }, style]}
    >
      <View style={[styles.row, { width, height }]}>
        {TYPES[variant].map((type) => (
          <TelemetryWidget key={type} type={type} {...widgetProps} />
        ))}
      </View>
    </View>
  );
});

type TelemetryWidgetProps = Omit<TelemetryClusterProps, 'style'> & { type: TelemetryOverlayType };

function TelemetryWidget({ type, variant, track, eventTimeAtom }: TelemetryWidgetProps): ReactNode {
  const format = useAtomValue(displayFormatAtom);
  const layout = LAYOUTS[variant];
  const rect = layout.rects[type] as Rect;
  const { width, height } = rect;
  const drawing = useMemo(
    () => createTelemetryDrawing(type, { width, variant }, track, format),
    [type, width, variant, track, format],
  );
  const label = useAtomValue(
    useMemo(
      () => atom((get) => describeTelemetryWidget(type, track, format, get(eventTimeAtom))),
      [type, track, format, eventTimeAtom],
    ),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID={`telemetry-${type}`}
      style={getFractionalStyle(rect, layout)}
    >
      <DrawingView drawing={drawing} eventTimeAtom={eventTimeAtom} width={width} height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  cluster: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: CLUSTER_PADDING,
    pointerEvents: 'none',
  },
  full: { backgroundColor: colors.surface, borderRadius: radius.card },
  compact: { backgroundColor: colors.badgeBackground, borderRadius: LAYOUTS.compact.height / 2 },
  row: { flexShrink: 1 },
});
