import type { ViewStyle } from 'react-native';
import type { Rect, Size } from '../../domain/math/geometry';

/** Positions a view at `rect` in a parent that represents `parentSize`, whatever its size on screen. */
export function getFractionalStyle(rect: Rect, parentSize: Size): ViewStyle {
  return {
    position: 'absolute',
    left: `${(100 * rect.x) / parentSize.width}%`,
    top: `${(100 * rect.y) / parentSize.height}%`,
    width: `${(100 * rect.width) / parentSize.width}%`,
    height: `${(100 * rect.height) / parentSize.height}%`,
  };
}
