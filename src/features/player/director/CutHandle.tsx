import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { DirectorCut } from '../../../domain/edit/directorCuts';
import { formatHundredths, formatTimecode } from '../../../domain/format/formatTime';
import { colors } from '../../../domain/overlay/colors';
import { convertTimeToX, convertXToTime, type TimeScale } from '../../../domain/playback/timeScale';
import { CAMERA_LABELS } from '../../../domain/recording/camera';
import { sizes } from '../../../ui/tokens';

type CutHandleProps = {
  cut: DirectorCut;
  scale: TimeScale;
  onDrag: (atMs: number) => void;
  onDrop: (atMs: number) => void;
};

const ACCESSIBILITY_STEP_COUNT = 60;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function CutHandle({ cut, scale, onDrag, onDrop }: CutHandleProps): ReactNode {
  const x = convertTimeToX(scale, cut.atMs);
  // The window position of the scale's start, because the handle itself moves under the finger.
  const originX = useSharedValue(0);
  const gesture = usePanGesture({
    maxPointers: 1,
    // It activates before the timeline's scrub gesture, which it thereby cancels.
    activeOffsetX: [-2, 2],
    onBegin: (event) => originX.set(event.absoluteX - x),
    onUpdate: (event) => scheduleOnRN(onDrag, convertXToTime(scale, event.absoluteX - originX.get())),
    onDeactivate: (event) => scheduleOnRN(onDrop, convertXToTime(scale, event.absoluteX - originX.get())),
  });
  const stepMs = (scale.range.endMs - scale.range.startMs) / ACCESSIBILITY_STEP_COUNT;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={`Start of the ${CAMERA_LABELS[cut.camera]} cut`}
        aria-valuetext={formatTimecode(cut.atMs) + formatHundredths(cut.atMs)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onDrop(cut.atMs + (nativeEvent.actionName === 'increment' ? stepMs : -stepMs))
        }
        style={[styles.target, { left: x - sizes.touchTarget / 2 }]}
      >
        <View style={styles.handle}>
          <View style={styles.grip} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: sizes.touchTarget,
    alignItems: 'center',
    paddingTop: 10,
  },
  handle: {
    width: 9,
    height: 26,
    borderRadius: 4.5,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.textPrimary,
  },
  grip: { width: 2, height: 12, borderRadius: 1, backgroundColor: colors.background },
});
