import { useAtomValue } from 'jotai';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AssistBadge } from '../../../components/overlay/AssistBadge';
import { TelemetryCluster } from '../../../components/overlay/TelemetryCluster';
import type { Playback } from '../../../components/playback/playback';
import { PlaybackNotice } from '../../../components/playback/PlaybackNotice';
import { useEventTelemetry } from '../../../components/telemetry/useEventTelemetry';
import { useEventVehicleData } from '../../../components/vehicleData/useEventVehicleData';
import { getDirectorBands } from '../../../domain/edit/directorCuts';
import { cameraColors, colors } from '../../../domain/overlay/colors';
import { CAMERA_LABELS } from '../../../domain/recording/camera';
import type { OpenedEvent } from '../../../storage/library/openedEvent';
import { Badge } from '../../../ui/Badge';
import { IconButton } from '../../../ui/IconButton';
import { AnnotationOverlay } from '../annotations/AnnotationOverlay';
import { describeBand } from '../director/describeBand';
import type { PlayerLayout } from '../layout/playerLayout';
import type { PlayerMode } from '../usePlayerMode';
import { RepairButton } from './RepairButton';
import { NO_TELEMETRY_TEXT } from './TelemetryRow';

type MainOverlayProps = {
  event: OpenedEvent;
  playback: Playback;
  mode: PlayerMode;
  layout: PlayerLayout;
  areOverlaysShown: boolean;
  /** Set while a panel has replaced the tiles. */
  onShowTiles: (() => void) | null;
};

const MARGIN = 10;

/** The badges, the cluster and the annotations over the main picture. */
export function MainOverlay({
  event,
  playback,
  mode,
  layout,
  areOverlaysShown,
  onShowTiles,
}: MainOverlayProps): ReactNode {
  const { timeline, summary } = event;
  const { eventTimeAtom } = playback;
  const { status, track } = useEventTelemetry(timeline);
  const { snapshots } = useEventVehicleData(event);
  const { clip } = useAtomValue(playback.getCameraAtom(mode.mainCamera));

  const isDirecting = mode.isDirecting && !mode.isFullscreen;
  const band = isDirecting ? getDirectorBands(mode.cuts, timeline.durationMs)[mode.cutIndex] : undefined;
  const cameraColor = cameraColors[mode.mainCamera];
  const hasOverlays = areOverlaysShown && !isDirecting;
  const isTelemetryOnVideo = hasOverlays && !layout.telemetryRow;
  const hasCluster = isTelemetryOnVideo && status === 'ready';
  // The analysis panel has the same message, and fullscreen is for the picture.
  const hasNoTelemetryBadge =
    isTelemetryOnVideo && status === 'none' && !layout.analysis && !mode.isFullscreen;

  return (
    <>
      {hasOverlays && (
        <AnnotationOverlay
          timeline={timeline}
          playback={playback}
          style={hasCluster && layout.clusterVariant === 'full' && styles.belowFullCluster}
        />
      )}
      {hasCluster && (
        <View style={styles.clusterRow}>
          <TelemetryCluster
            variant={layout.clusterVariant}
            track={track}
            eventTimeAtom={eventTimeAtom}
            style={layout.clusterVariant === 'full' && styles.fullCluster}
          />
        </View>
      )}
      <View
        style={[
          styles.badgeRow,
          hasCluster ? styles.bottom : styles.top,
          !hasCluster && onShowTiles && styles.besideButton,
        ]}
      >
        {band ? (
          <Badge label={describeBand(band)} variant="light" style={{ backgroundColor: cameraColor }} />
        ) : (
          summary.kind !== 'imported' && (
            <Badge label={CAMERA_LABELS[mode.mainCamera]} dotColor={cameraColor} />
          )
        )}
        {clip?.repairedFrom && <Badge label="Estimated timing" />}
        <View style={styles.spacer} />
        {hasNoTelemetryBadge && <Badge label={NO_TELEMETRY_TEXT} style={styles.shrinking} />}
        {hasOverlays && status === 'ready' && (
          <AssistBadge
            timeline={timeline}
            track={track}
            snapshots={snapshots}
            eventTimeAtom={eventTimeAtom}
          />
        )}
      </View>
      {onShowTiles && (
        <IconButton
          icon={LayoutGrid}
          variant="onVideo"
          accessibilityLabel="Show all cameras"
          onPress={onShowTiles}
          style={styles.tilesButton}
        />
      )}
      {!mode.isFullscreen && !isDirecting && (
        <RepairButton eventId={summary.id} style={[styles.repairButton, hasCluster && styles.aboveBadges]} />
      )}
      <PlaybackNotice playback={playback} />
    </>
  );
}

const styles = StyleSheet.create({
  clusterRow: {
    position: 'absolute',
    top: MARGIN,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  fullCluster: { backgroundColor: colors.overlayBackground },
  belowFullCluster: { top: 88 },
  badgeRow: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    flexDirection: 'row',
    gap: 4,
    pointerEvents: 'none',
  },
  top: { top: MARGIN },
  bottom: { bottom: MARGIN },
  besideButton: { right: 58 },
  spacer: { flex: 1 },
  shrinking: { flexShrink: 1 },
  repairButton: { position: 'absolute', left: MARGIN, bottom: 0 },
  aboveBadges: { bottom: 28 },
  tilesButton: { position: 'absolute', top: 7, right: 7 },
});
