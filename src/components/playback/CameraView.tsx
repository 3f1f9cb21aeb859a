import { useAtomValue } from 'jotai';
import VideoOff from 'lucide-react-native/icons/video-off';
import { memo, useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Rect } from '../../domain/math/geometry';
import { colors } from '../../domain/overlay/colors';
import type { Camera } from '../../domain/recording/camera';
import { useServices } from '../../services/services';
import { AppText } from '../../ui/AppText';
import { CameraStill } from './CameraStill';
import type { Playback } from './playback';

type CameraViewProps = {
  playback: Playback;
  camera: Camera;
  /** The clock waits for this camera, and it is the last to lose its decoder. */
  isPrimary?: boolean;
  /** Ignored with `cropRect`. */
  fit?: 'cover' | 'contain';
  /** Fractions of the unmirrored picture. This part is stretched to fill the view. */
  cropRect?: Rect;
  isMirrored?: boolean;
  style?: StyleProp<ViewStyle>;
};

function getCropStyle({ x, y, width, height }: Rect): ViewStyle {
  return {
    position: 'absolute',
    left: `${(-100 * x) / width}%`,
    top: `${(-100 * y) / height}%`,
    width: `${100 / width}%`,
    height: `${100 / height}%`,
  };
}

/** The picture of one camera. The camera has a player exactly while its one view is mounted. */
export const CameraView = memo(function CameraView({
  playback,
  camera,
  isPrimary = false,
  fit = 'cover',
  cropRect,
  isMirrored = false,
  style,
}: CameraViewProps): ReactNode {
  const { PlayerView } = useServices().videoPlayers;
  const { status, clip, players } = useAtomValue(playback.getCameraAtom(camera));
  useEffect(() => playback.attachCamera(camera, isPrimary), [playback, camera, isPrimary]);
  const pictureFit = cropRect ? 'fill' : fit;

  return (
    <View testID={`camera-${camera}`} style={[styles.frame, style]}>
      {/* A view that is flattened and unflattened would detach its video surface. */}
      <View collapsable={false} style={[StyleSheet.absoluteFill, isMirrored && styles.mirrored]}>
        <View collapsable={false} style={cropRect ? getCropStyle(cropRect) : StyleSheet.absoluteFill}>
          {players.map(({ id, player }) => (
            <PlayerView key={id} player={player} fit={pictureFit} />
          ))}
          {(status === 'still' || status === 'loading') && (
            <CameraStill playback={playback} clip={status === 'still' ? clip : null} fit={pictureFit} />
          )}
        </View>
      </View>
      {status === 'noVideo' && (
        <View style={styles.noVideo}>
          <VideoOff size={18} color={colors.textTertiary} />
          <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
            No video
          </AppText>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.videoBackground, pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
  noVideo: {
    position: 'absolute',
    inset: 0,
    paddingBottom: 12,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.surface,
  },
});
