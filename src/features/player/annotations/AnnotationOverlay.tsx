import { useAtomValue } from 'jotai';
import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { DrawingView } from '../../../components/overlay/DrawingView';
import type { Playback } from '../../../components/playback/playback';
import { useEventTimeSelector } from '../../../components/playback/useEventTimeSelector';
import { createAnnotationDrawing } from '../../../domain/overlay/widgets/createWidgetParts';
import { ANNOTATION_ROW_HEIGHT, MAX_ANNOTATION_ROW_COUNT } from '../../../domain/overlay/widgets/drawLabels';
import type { EventTimeline } from '../../../domain/recording/eventTimeline';
import { isTimeInRange } from '../../../domain/time/timeRange';
import { getAnnotationsAtom } from '../../../storage/edit/annotations';
import { spacing } from '../../../ui/tokens';
import { useLayoutSize } from '../../../ui/useLayoutSize';

type AnnotationOverlayProps = {
  timeline: EventTimeline;
  playback: Playback;
  /** Sets `top`. The default clears the compact telemetry cluster. */
  style?: StyleProp<ViewStyle>;
};

const HEIGHT = ANNOTATION_ROW_HEIGHT * MAX_ANNOTATION_ROW_COUNT;

/** Draws the current annotations over its parent, with the widget that the export uses. */
export function AnnotationOverlay({ timeline, playback, style }: AnnotationOverlayProps): ReactNode {
  const annotations = useAtomValue(getAnnotationsAtom(timeline));
  const [{ width }, onLayout] = useLayoutSize();
  const drawing = useMemo(() => createAnnotationDrawing(width, annotations), [width, annotations]);
  const listCurrentNames = useCallback(
    (eventTimeMs: number) =>
      annotations
        .filter((annotation) => isTimeInRange(eventTimeMs, annotation))
        .map(({ name }) => name)
        .join(', '),
    [annotations],
  );
  const currentNames = useEventTimeSelector(playback, listCurrentNames);

  return (
    <View style={[styles.overlay, style]} onLayout={onLayout}>
      {currentNames !== '' && width > 0 && (
        <View accessible role="img" aria-label={`Annotation: ${currentNames}`}>
          <DrawingView
            drawing={drawing}
            eventTimeAtom={playback.eventTimeAtom}
            width={width}
            height={HEIGHT}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 56,
    left: spacing.row,
    right: spacing.row,
    height: HEIGHT,
    pointerEvents: 'none',
  },
});
