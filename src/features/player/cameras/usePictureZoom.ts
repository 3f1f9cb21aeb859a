import { useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Size } from '../../../domain/math/geometry';
import { NO_ZOOM, type Zoom } from '../../../domain/playback/pictureZoom';
import type { Camera } from '../../../domain/recording/camera';

export type PictureZoom = SharedValue<Zoom>;

/** The zoom of the main picture. Another camera or another size starts unzoomed. */
export function usePictureZoom({ width, height }: Size, camera: Camera): PictureZoom {
  const zoom = useSharedValue(NO_ZOOM);
  useLayoutEffect(() => zoom.set(NO_ZOOM), [zoom, width, height, camera]);
  return zoom;
}
