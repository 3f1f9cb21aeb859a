import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Playback } from '../../components/playback/playback';
import { useEventTelemetry } from '../../components/telemetry/useEventTelemetry';
import type { Rect, Size } from '../../domain/math/geometry';
import { applyOpacity, colors } from '../../domain/overlay/colors';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import type { OpenedEvent } from '../../storage/library/openedEvent';
import { getRectStyle } from '../../ui/getRectStyle';
import { AnalysisPanel } from './analysis/AnalysisPanel';
import { AnnotationSheet, type AnnotationSelection } from './annotations/AnnotationSheet';
import { CameraStage } from './cameras/CameraStage';
import { MainOverlay } from './cameras/MainOverlay';
import { TelemetryRow } from './cameras/TelemetryRow';
import { PlayerHeader } from './controls/PlayerHeader';
import { PlayerToolbar } from './controls/PlayerToolbar';
import { Transport } from './controls/Transport';
import { DirectorButtons } from './director/DirectorButtons';
import { DirectorHeader, DirectorHint } from './director/DirectorHeader';
import { useDirector } from './director/useDirector';
import { getCarCameras } from './layout/cameraSlots';
import { layOutPlayer } from './layout/layOutPlayer';
import { getLayoutClass } from './layout/playerLayout';
import { MapPanel } from './map/MapPanel';
import { PlayerTimeline } from './timeline/PlayerTimeline';
import { usePlayerMode } from './usePlayerMode';
import { usePlayerPanels } from './usePlayerPanels';
import { usePlayerShortcuts } from './usePlayerShortcuts';

type PlayerViewProps = { event: OpenedEvent; playback: Playback; size: Size };

const CURRENT_CAR_ASPECT_RATIO = 1448 / 938;
const SHEET_SIDES = { portrait: undefined, landscape: 'left', wide: 'right' } as const;
const SCRIM_COLORS = [
  applyOpacity(colors.background, 0),
  colors.overlayBackground,
  colors.overlayBackground,
] as const;

function getAspectRatio({ segments }: EventTimeline): number {
  const clip = segments.flatMap(({ clips }) => Object.values(clips)).find(({ status }) => status === 'ok');
  return clip?.status === 'ok' ? clip.width / clip.height : CURRENT_CAR_ASPECT_RATIO;
}

/** Renders at a cut, a mode change or a resize, and never for the passing of time. */
export function PlayerView({ event, playback, size }: PlayerViewProps): ReactNode {
  const { timeline, summary } = event;
  const telemetry = useEventTelemetry(timeline);
  // A parked car records none, and guessing that keeps the layout still while telemetry loads.
  const isDrive = summary.kind === 'recent' || summary.kind === 'saved';
  const hasTelemetry = telemetry.status === 'loading' ? isDrive : telemetry.status === 'ready';
  const layoutClass = getLayoutClass(size);
  const isWide = layoutClass === 'wide';
  const carCameras = getCarCameras(timeline.cameras);

  const mode = usePlayerMode(timeline, playback);
  const panels = usePlayerPanels(isWide, hasTelemetry);
  const director = useDirector(timeline, playback, mode.cuts);
  const [annotationSelection, setAnnotationSelection] = useState<AnnotationSelection | null>(null);
  const isDirecting = mode.isDirecting && !mode.isFullscreen;
  usePlayerShortcuts(playback, mode, carCameras, isDirecting ? director.cutToCamera : mode.selectMainCamera);

  const layoutInput = {
    size,
    insets: useSafeAreaInsets(),
    carCameras,
    mainCamera: mode.mainCamera,
    aspectRatio: getAspectRatio(timeline),
    hasTelemetry,
    areOverlaysShown: panels.areOverlaysShown,
    isMapOpen: panels.isMapOpen && !isDirecting,
    isAnalysisOpen: panels.isAnalysisOpen && !isDirecting,
    isDirecting,
    isFullscreen: mode.isFullscreen,
  };
  const layout = layOutPlayer(layoutInput);
  const hasPhonePanel = !isWide && (layoutInput.isMapOpen || layoutInput.isAnalysisOpen);

  return (
    <>
      {mode.isFullscreen && <StatusBar hidden />}
      <Region rect={layout.header}>
        {isDirecting ? (
          <DirectorHeader
            cutCount={mode.cuts.length}
            hasHint={!!layout.directorHint}
            onClose={mode.leaveMode}
          />
        ) : (
          <PlayerHeader event={event} playback={playback} mainCamera={mode.mainCamera} isWide={isWide} />
        )}
      </Region>
      <CameraStage
        playback={playback}
        layout={layout}
        mode={mode}
        carCameras={carCameras}
        areTilesClosed={hasPhonePanel}
        onCut={isDirecting ? director.cutToCamera : null}
      />
      <Region rect={layout.mainOverlay}>
        <MainOverlay
          event={event}
          playback={playback}
          mode={mode}
          layout={layout}
          areOverlaysShown={panels.areOverlaysShown}
          onShowTiles={
            hasPhonePanel && !mode.isFullscreen && carCameras.length > 1 ? panels.closePhonePanel : null
          }
        />
      </Region>
      <Region rect={layout.directorHint}>
        <DirectorHint />
      </Region>
      <Region rect={layout.telemetryRow}>
        <TelemetryRow playback={playback} telemetry={telemetry} hasTelemetry={hasTelemetry} />
      </Region>
      <Region rect={layout.map}>
        <MapPanel event={event} playback={playback} />
      </Region>
      <Region rect={layout.analysis}>
        <AnalysisPanel event={event} playback={playback} />
      </Region>
      {layout.scrim && (
        <LinearGradient colors={SCRIM_COLORS} style={[getRectStyle(layout.scrim), styles.scrim]} />
      )}
      {layout.timeline && (
        <PlayerTimeline
          event={event}
          playback={playback}
          rect={layout.timeline}
          cuts={mode.cuts}
          cutIndex={mode.cutIndex}
          director={isDirecting ? director : null}
          onEditAnnotation={(annotationId) => setAnnotationSelection({ annotationId })}
        />
      )}
      <Region rect={layout.transport}>
        <Transport
          playback={playback}
          durationMs={timeline.durationMs}
          width={layout.transport.width}
          mode={mode}
        />
      </Region>
      <Region rect={layout.toolbar}>
        {isDirecting ? (
          <DirectorButtons director={director} cutIndex={mode.cutIndex} onDone={mode.leaveMode} />
        ) : (
          <PlayerToolbar
            eventId={summary.id}
            panels={panels}
            onAnnotate={() => setAnnotationSelection({ annotationId: null })}
            onDirect={carCameras.length > 1 ? mode.startDirecting : null}
          />
        )}
      </Region>
      <AnnotationSheet
        timeline={timeline}
        playback={playback}
        selection={annotationSelection}
        dockedSide={SHEET_SIDES[layoutClass]}
        onClose={() => setAnnotationSelection(null)}
      />
    </>
  );
}

/** Shows `children` at `rect`, and nothing without one. */
function Region({ rect, children }: { rect: Rect | undefined; children: ReactNode }): ReactNode {
  return rect && <View style={[getRectStyle(rect), styles.region]}>{children}</View>;
}

const styles = StyleSheet.create({
  region: { justifyContent: 'center', pointerEvents: 'box-none' },
  scrim: { pointerEvents: 'none' },
});
