import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { CameraView } from '../../../components/playback/CameraView';
import type { Playback } from '../../../components/playback/playback';
import type { Rect } from '../../../domain/math/geometry';
import { getRectCenter } from '../../../domain/math/rect';
import { NO_ZOOM } from '../../../domain/playback/pictureZoom';
import type { Camera } from '../../../domain/recording/camera';
import { getRectStyle } from '../../../ui/getRectStyle';
import { motion } from '../../../ui/tokens';
import type { PictureZoom } from './usePictureZoom';

type CameraPictureProps = {
  playback: Playback;
  camera: Camera;
  /** Null hides the picture, which keeps playing in sync. */
  rect: Rect | null;
  corners: ViewStyle | undefined;
  /** Set for the main camera. */
  zoom: PictureZoom | null;
  isMirrored: boolean;
  isFullscreen: boolean;
};

const HIDDEN_RECT: Rect = { x: 0, y: 0, width: 130, height: 78 };
const SWAP_TIMING = { duration: motion.cameraSwapMs, easing: Easing.bezier(0.2, 0, 0, 1) };

export function CameraPicture(props: CameraPictureProps): ReactNode {
  const { playback, camera, rect, corners, zoom, isMirrored, isFullscreen } = props;

  // The view takes its new rectangle at once, and a transform plays the move from the previous one.
  const transition = useSharedValue(NO_ZOOM);
  const previousRef = useRef({ rect, isFullscreen });
  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { rect, isFullscreen };
    if (previous.isFullscreen === isFullscreen || !previous.rect || !rect) return;
    const [previousCenter, center] = [getRectCenter(previous.rect), getRectCenter(rect)];
    transition.set({
      x: previousCenter.x - center.x,
      y: previousCenter.y - center.y,
      scale: previous.rect.width / rect.width,
    });
    transition.set(withTiming(NO_ZOOM, SWAP_TIMING));
  }, [rect, isFullscreen, transition]);

  const transitionStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transition.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom?.get() ?? NO_ZOOM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View
      aria-hidden={!rect}
      style={[
        styles.frame,
        getRectStyle(rect ?? HIDDEN_RECT),
        corners,
        !rect && styles.hidden,
        transitionStyle,
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
        <CameraView
          playback={playback}
          camera={camera}
          isPrimary={zoom !== null}
          fit={zoom ? 'contain' : 'cover'}
          isMirrored={isMirrored}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
