import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Rect } from '../../../domain/math/geometry';
import { panZoom, scaleZoom } from '../../../domain/playback/pictureZoom';
import { CAMERA_LABELS, type Camera } from '../../../domain/recording/camera';
import { getRectStyle } from '../../../ui/getRectStyle';
import type { PictureZoom } from './usePictureZoom';

type MainGestureAreaProps = {
  rect: Rect;
  camera: Camera;
  isFullscreen: boolean;
  zoom: PictureZoom;
  onTap: () => void;
  /** Null where the main camera cannot be changed. */
  onSwipe: ((offset: 1 | -1) => void) | null;
};

const MIN_SWIPE_DISTANCE = 48;
const ZOOM_ACTION_FACTOR = 2;

const ZOOM_ACTIONS = [
  { name: 'activate' },
  { name: 'zoomIn', label: 'Zoom in' },
  { name: 'zoomOut', label: 'Zoom out' },
];
const CAMERA_ACTIONS = [
  { name: 'nextCamera', label: 'Next camera' },
  { name: 'previousCamera', label: 'Previous camera' },
];

/** Over the main picture: a tap toggles fullscreen, a pinch zooms, and a drag pans or else changes the camera. */
export function MainGestureArea({
  rect,
  camera,
  isFullscreen,
  zoom,
  onTap,
  onSwipe,
}: MainGestureAreaProps): ReactNode {
  const isSwipe = useSharedValue(false);
  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      isSwipe.set(false);
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, rect));
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onActivate: ({ numberOfPointers }) => isSwipe.set(numberOfPointers === 1 && zoom.get().scale === 1),
    onUpdate: ({ changeX, changeY }) => zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, rect)),
    onDeactivate: ({ translationX, translationY }) => {
      const isHorizontal = Math.abs(translationX) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY));
      if (onSwipe && isSwipe.get() && isHorizontal) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    },
  });
  const gesture = useCompetingGestures(
    useSimultaneousGestures(pinchGesture, panGesture),
    useTapGesture({ onActivate: () => scheduleOnRN(onTap) }),
  );

  function runAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'activate') return onTap();
    if (actionName.endsWith('Camera')) return onSwipe?.(actionName === 'nextCamera' ? 1 : -1);
    const factor = actionName === 'zoomIn' ? ZOOM_ACTION_FACTOR : 1 / ZOOM_ACTION_FACTOR;
    zoom.set(scaleZoom(zoom.get(), factor, { x: rect.width / 2, y: rect.height / 2 }, rect));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="button"
        testID="main-camera"
        aria-label={`${CAMERA_LABELS[camera]} camera, ${isFullscreen ? 'fullscreen' : 'main view'}`}
        accessibilityHint={isFullscreen ? 'Shows all cameras' : 'Shows it fullscreen'}
        accessibilityActions={onSwipe ? [...ZOOM_ACTIONS, ...CAMERA_ACTIONS] : ZOOM_ACTIONS}
        onAccessibilityAction={runAccessibilityAction}
        style={getRectStyle(rect)}
      />
    </GestureDetector>
  );
}
