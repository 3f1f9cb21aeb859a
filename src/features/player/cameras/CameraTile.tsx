import { LinearGradient } from 'expo-linear-gradient';
import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { CarDiagram } from '../../../components/car/CarDiagram';
import type { CameraState, Playback } from '../../../components/playback/playback';
import type { Size } from '../../../domain/math/geometry';
import { applyOpacity, cameraColors, colors } from '../../../domain/overlay/colors';
import { CAMERA_LABELS, type Camera } from '../../../domain/recording/camera';
import { AppText } from '../../../ui/AppText';
import { Badge } from '../../../ui/Badge';
import { ColorDot } from '../../../ui/ColorDot';

type CameraTileProps = {
  playback: Playback;
  camera: Camera;
  size: Size;
  corners: ViewStyle;
  /** Set for the tile of the main camera, which shows the car with these cameras. */
  diagramCameras: readonly Camera[] | null;
  isDirecting: boolean;
  onPress: () => void;
};

const SCRIM_COLORS = [applyOpacity(colors.background, 0), colors.overlayBackground] as const;

function getStatusLabel({ status, clip }: CameraState): string | null {
  if (status === 'still') return 'Still';
  return clip?.repairedFrom ? 'Estimated timing' : null;
}

/** The label and the touch target over a camera's picture. */
export function CameraTile(props: CameraTileProps): ReactNode {
  const { playback, camera, size, corners, diagramCameras, isDirecting, onPress } = props;
  const cameraState = useAtomValue(playback.getCameraAtom(camera));
  const label = CAMERA_LABELS[camera];
  const color = cameraColors[camera];
  const diagram = diagramCameras && (
    <View style={[styles.diagram, corners]}>
      <CarDiagram
        size={Math.min(size.width, size.height) - 4}
        cameras={diagramCameras}
        highlightedCamera={camera}
      />
    </View>
  );
  if (diagram && !isDirecting) return diagram;

  const statusLabel = diagram ? null : getStatusLabel(cameraState);
  const details = [cameraState.status === 'noVideo' && 'no video', statusLabel?.toLowerCase()].filter(
    Boolean,
  );
  return (
    <Pressable
      role="button"
      aria-label={[isDirecting ? `Cut to ${label}` : `${label} camera`, ...details].join(', ')}
      aria-selected={isDirecting ? diagram !== null : undefined}
      accessibilityHint={isDirecting ? undefined : 'Shows it fullscreen'}
      onPress={onPress}
      style={[styles.tile, corners]}
    >
      {({ pressed }) => (
        <>
          {diagram}
          <LinearGradient colors={SCRIM_COLORS} style={styles.scrim} />
          <View style={styles.label}>
            <ColorDot color={color} />
            <AppText variant="badge" numberOfLines={1} style={styles.labelText}>
              {label}
            </AppText>
          </View>
          {statusLabel && <Badge label={statusLabel} style={styles.status} />}
          {diagram && (
            <View style={[styles.selection, corners, { borderColor: color }]}>
              <View style={[styles.check, { backgroundColor: color }]}>
                <Check size={13} strokeWidth={3} color={colors.background} />
              </View>
            </View>
          )}
          {pressed && <View style={styles.pressed} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, overflow: 'hidden' },
  diagram: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 32 },
  label: {
    position: 'absolute',
    left: 7,
    right: 2,
    bottom: 5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  labelText: { flexShrink: 1 },
  status: { position: 'absolute', top: 4, left: 4, maxWidth: '94%' },
  selection: { position: 'absolute', inset: 0, borderWidth: 2, padding: 4, alignItems: 'flex-end' },
  check: { width: 20, height: 20, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  pressed: { position: 'absolute', inset: 0, backgroundColor: applyOpacity(colors.background, 0.4) },
});
