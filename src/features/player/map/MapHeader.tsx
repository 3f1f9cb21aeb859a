import { useAtomValue } from 'jotai';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Playback } from '../../../components/playback/playback';
import { useEventTimeSelector } from '../../../components/playback/useEventTimeSelector';
import { formatDistance } from '../../../domain/format/formatMeasurement';
import { applyOpacity, colors } from '../../../domain/overlay/colors';
import type { EventSummary } from '../../../domain/recording/eventSummary';
import { formatCompassPoint, formatCoordinate } from '../../../domain/route/formatPosition';
import { displayFormatAtom } from '../../../storage/preferences/settings';
import { AppText } from '../../../ui/AppText';
import { radius } from '../../../ui/tokens';
import { getCarPosition, type MapContent } from './mapContent';

type MapHeaderProps = { content: MapContent; summary: EventSummary; distanceKm: number; playback: Playback };

export function MapHeader({ content, summary, distanceKm, playback }: MapHeaderProps): ReactNode {
  const distanceText = formatDistance(distanceKm, useAtomValue(displayFormatAtom));
  const describePosition = useCallback(
    (eventTimeMs: number): string => {
      const position = getCarPosition(content, eventTimeMs);
      if (!position) return `${distanceText} · no position here`;
      if (position.headingDeg === null) return formatCoordinate(position);
      return `${distanceText} · heading ${formatCompassPoint(position.headingDeg)}`;
    },
    [content, distanceText],
  );
  const positionTitle = summary.kind === 'sentry' ? 'Parked here' : 'Saved here';

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label">
        {content.eventPosition ? positionTitle : 'Route'}
      </AppText>
      <AppText variant="caption" color={colors.toolLabel} isTabular>
        {useEventTimeSelector(playback, describePosition)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 6,
    left: 6,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: radius.cameraButton,
    backgroundColor: applyOpacity(colors.surface, 0.9),
    pointerEvents: 'none',
  },
});
