import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Playback } from '../../../components/playback/playback';
import type { Rect } from '../../../domain/math/geometry';
import { isCameraMirrored } from '../../../domain/playback/mirroring';
import type { Camera } from '../../../domain/recording/camera';
import { settingsAtom } from '../../../storage/preferences/settings';
import { getRectStyle } from '../../../ui/getRectStyle';
import { radius } from '../../../ui/tokens';
import { getAdjacentCamera } from '../layout/cameraSlots';
import type { PlayerLayout } from '../layout/playerLayout';
import type { PlayerMode } from '../usePlayerMode';
import { CameraPicture } from './CameraPicture';
import { CameraTile } from './CameraTile';
import { MainGestureArea } from './MainGestureArea';
import { usePictureZoom } from './usePictureZoom';

type CameraStageProps = {
  playback: Playback;
  layout: PlayerLayout;
  mode: PlayerMode;
  carCameras: readonly Camera[];
  /** A panel has replaced the tiles, so their cameras need no decoder. */
  areTilesClosed: boolean;
  /** Set in director mode, where a tap on a tile cuts to its camera. */
  onCut: ((camera: Camera) => void) | null;
};

/** Rounds the corners that `rect` shares with `frame`. */
function getCornerStyle(rect: Rect, frame: Rect | undefined): ViewStyle {
  if (!frame) return {};
  const isLeft = rect.x - frame.x < 1;
  const isTop = rect.y - frame.y < 1;
  const isRight = frame.x + frame.width - rect.x - rect.width < 1;
  const isBottom = frame.y + frame.height - rect.y - rect.height < 1;
  return {
    borderTopLeftRadius: isTop && isLeft ? radius.card : 0,
    borderTopRightRadius: isTop && isRight ? radius.card : 0,
    borderBottomLeftRadius: isBottom && isLeft ? radius.card : 0,
    borderBottomRightRadius: isBottom && isRight ? radius.card : 0,
  };
}

/** Every camera keeps one view in one order. A cut or fullscreen changes only the rectangles. */
export function CameraStage({
  playback,
  layout,
  mode,
  carCameras,
  areTilesClosed,
  onCut,
}: CameraStageProps): ReactNode {
  const { mainCamera, isFullscreen } = mode;
  const { areRearCamerasMirrored } = useAtomValue(settingsAtom);
  const zoom = usePictureZoom(layout.main, mainCamera);
  const getTileCorners = (rect: Rect): ViewStyle =>
    onCut ? styles.cameraButton : getCornerStyle(rect, layout.roundedFrame);

  return (
    <>
      {carCameras.map((camera) => {
        const isMain = camera === mainCamera;
        if (areTilesClosed && !isMain && !mode.standbyCameras.includes(camera)) return null;
        const tileRect = layout.tiles.find((tile) => tile.camera === camera)?.rect;
        const rect = isMain ? layout.main : tileRect;
        return (
          <CameraPicture
            key={camera}
            playback={playback}
            camera={camera}
            rect={rect ?? null}
            corners={rect && (isMain ? getCornerStyle(rect, layout.roundedFrame) : getTileCorners(rect))}
            zoom={isMain ? zoom : null}
            isMirrored={isCameraMirrored(camera, areRearCamerasMirrored)}
            isFullscreen={isMain && isFullscreen}
          />
        );
      })}
      <MainGestureArea
        rect={layout.main}
        camera={mainCamera}
        isFullscreen={isFullscreen}
        zoom={zoom}
        onTap={mode.toggleFullscreen}
        onSwipe={
          onCut ? null : (offset) => mode.selectMainCamera(getAdjacentCamera(carCameras, mainCamera, offset))
        }
      />
      {layout.tiles.map(({ camera, rect }) => (
        <View key={camera} style={getRectStyle(rect)}>
          <CameraTile
            playback={playback}
            camera={camera}
            size={rect}
            corners={getTileCorners(rect)}
            diagramCameras={camera === mainCamera ? carCameras : null}
            isDirecting={onCut !== null}
            onPress={() => (onCut ?? mode.enterFullscreen)(camera)}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ cameraButton: { borderRadius: radius.cameraButton } });
