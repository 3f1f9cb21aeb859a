import { useAtom, useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Satellite from 'lucide-react-native/icons/satellite';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Playback } from '../../../components/playback/playback';
import { useEventTelemetry } from '../../../components/telemetry/useEventTelemetry';
import { buildRoute } from '../../../domain/route/route';
import { useServices } from '../../../services/services';
import { isConnectedAtom } from '../../../storage/connectivity';
import type { OpenedEvent } from '../../../storage/library/openedEvent';
import { mapPreferencesAtom } from '../../../storage/preferences/mapPreferences';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { StateView } from '../../../ui/StateView';
import { useRunAction } from '../../../ui/toast';
import { spacing } from '../../../ui/tokens';
import type { MapContent } from './mapContent';
import { MapHeader } from './MapHeader';
import { PlainMap } from './PlainMap';
import { SatelliteRouteMap } from './SatelliteRouteMap';

type MapPanelProps = { event: OpenedEvent; playback: Playback };

export function MapPanel({ event: { summary, timeline }, playback }: MapPanelProps): ReactNode {
  const { status, track, analysis, isComplete } = useEventTelemetry(timeline);
  const { lat, lon } = summary;
  const content = useMemo((): MapContent => {
    const route = buildRoute(track);
    const eventPosition = route.length === 0 && lat !== null && lon !== null ? { lat, lon } : null;
    return { route, track, eventPosition };
  }, [track, lat, lon]);
  // A Sentry event is parked, so its position need not wait for the search for telemetry.
  const isLoading = status === 'loading' && !(summary.kind === 'sentry' && content.eventPosition);

  return (
    <Card testID="map-panel" style={styles.panel}>
      {isLoading ? (
        <StateView isCompact isLoading title="Reading the route" />
      ) : content.route.length > 0 || content.eventPosition ? (
        <RouteMap content={content} playback={playback} isComplete={isComplete}>
          <MapHeader
            content={content}
            summary={summary}
            distanceKm={analysis?.distanceKm ?? 0}
            playback={playback}
          />
        </RouteMap>
      ) : (
        <StateView
          isCompact
          icon={MapPinOff}
          title="No location in this clip"
          message="Saved and Sentry events and recent drives from the car show here."
        />
      )}
    </Card>
  );
}

type RouteMapProps = { content: MapContent; playback: Playback; isComplete: boolean; children: ReactNode };

function RouteMap({ content, playback, isComplete, children }: RouteMapProps): ReactNode {
  const { satelliteMap } = useServices();
  const isConnected = useAtomValue(isConnectedAtom);
  const [{ isImageryShown }, setPreferences] = useAtom(mapPreferencesAtom);
  const runAction = useRunAction();
  const isImageryAvailable = satelliteMap !== null && isConnected;

  return (
    <>
      {isImageryAvailable && isImageryShown ? (
        // The map fits the route when it mounts, so it mounts again once the whole route is known.
        <SatelliteRouteMap
          key={String(isComplete && content.route.length > 0)}
          mapView={satelliteMap}
          content={content}
          playback={playback}
        />
      ) : (
        <PlainMap content={content} playback={playback} />
      )}
      {children}
      {isImageryAvailable && (
        <IconButton
          icon={Satellite}
          variant={isImageryShown ? 'onVideo' : 'raised'}
          isActive={isImageryShown}
          accessibilityLabel={isImageryShown ? 'Hide satellite imagery' : 'Show satellite imagery'}
          onPress={() => void runAction(() => setPreferences({ isImageryShown: !isImageryShown }))}
          style={styles.imageryButton}
        />
      )}
      {!isConnected && <Badge icon={CloudOff} label="Offline" style={styles.offlineBadge} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, padding: 0, overflow: 'hidden' },
  imageryButton: { position: 'absolute', top: spacing.card, right: spacing.card },
  offlineBadge: { position: 'absolute', bottom: spacing.row, right: spacing.row },
});
