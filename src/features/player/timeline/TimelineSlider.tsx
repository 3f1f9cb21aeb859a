import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import type { Playback } from '../../../components/playback/playback';
import { useSeekAccessibility } from '../../../components/timeline/useSeekAccessibility';
import type { TimelineZoom } from './useTimelineZoom';

const ZOOM_ACTIONS = [
  { name: 'zoomIn', label: 'Zoom in' },
  { name: 'zoomOut', label: 'Zoom out' },
];

/** The timeline as a screen reader's slider. It is a sibling of the markers, which a parent would hide. */
export function TimelineSlider({ playback, zoom }: { playback: Playback; zoom: TimelineZoom }): ReactNode {
  const {
    accessibilityActions = [],
    onAccessibilityAction,
    ...sliderProps
  } = useSeekAccessibility(playback, zoom.scale.range);

  function runAction(event: AccessibilityActionEvent): void {
    const { actionName } = event.nativeEvent;
    if (actionName === 'zoomIn' || actionName === 'zoomOut') zoom[actionName]();
    else onAccessibilityAction?.(event);
  }

  return (
    <View
      {...sliderProps}
      accessibilityActions={[...accessibilityActions, ...ZOOM_ACTIONS]}
      onAccessibilityAction={runAction}
      style={StyleSheet.absoluteFill}
    />
  );
}
