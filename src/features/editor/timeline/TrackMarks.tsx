import FastForward from 'lucide-react-native/icons/fast-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { resolveSpeedRanges, resolveTrimRange } from '../../../domain/edit/projectTimes';
import { applyOpacity, colors } from '../../../domain/overlay/colors';
import { convertTimeToX, type TimeScale } from '../../../domain/playback/timeScale';
import { AppText } from '../../../ui/AppText';
import { findSelectedMask, getEditableRange } from '../editableRange';
import type { Editor } from '../useEditor';
import { getSpanStyle } from '../../../components/timeline/getSpanStyle';

const MIN_LABEL_WIDTH = 26;
const MIN_ICON_WIDTH = 56;
const KEYFRAME_SIZE = 10;

/** Dims what the trim or the selected mask leaves out, and marks the trigger, speed ranges and keyframes. */
export function TrackMarks({ editor, scale }: { editor: Editor; scale: TimeScale }): ReactNode {
  const { project, timeline } = editor;
  const mask = findSelectedMask(editor);
  const keptSpan = getSpanStyle(scale, mask ?? resolveTrimRange(project, timeline));
  const editableRange = getEditableRange(editor);
  const triggerX =
    timeline.triggerEventTimeMs === null ? -1 : convertTimeToX(scale, timeline.triggerEventTimeMs);
  const keyframeXs = (mask?.keyframes ?? []).map(({ eventTimeMs }) => convertTimeToX(scale, eventTimeMs));
  return (
    <View style={styles.marks}>
      {resolveSpeedRanges(project, timeline).map((range) => {
        const span = getSpanStyle(scale, range);
        return (
          span.width > 0 && (
            <View key={range.id} style={[styles.span, styles.speedRange, span]}>
              {span.width >= MIN_ICON_WIDTH && range.speed > 1 && (
                <FastForward size={14} color={colors.textPrimary} fill={colors.textPrimary} />
              )}
              {span.width >= MIN_LABEL_WIDTH && (
                <AppText variant="badge" numberOfLines={1}>
                  {range.speed}×
                </AppText>
              )}
            </View>
          )
        );
      })}
      <View style={[styles.span, styles.omitted, { left: 0, width: keptSpan.left }]} />
      <View style={[styles.span, styles.omitted, { left: keptSpan.left + keptSpan.width, right: 0 }]} />
      {editableRange && (
        <View
          style={[
            styles.span,
            styles.edited,
            getSpanStyle(scale, editableRange.range),
            { borderColor: editableRange.color },
          ]}
        />
      )}
      {triggerX >= 0 && triggerX <= scale.width && (
        <View testID="trigger-mark" style={[styles.trigger, { left: triggerX }]} />
      )}
      {keyframeXs.map(
        (x) =>
          x >= 0 &&
          x <= scale.width && <View key={x} testID="mask-keyframe" style={[styles.keyframe, { left: x }]} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
  span: { position: 'absolute', top: 0, bottom: 0 },
  omitted: { backgroundColor: applyOpacity(colors.background, 0.72) },
  edited: { top: -2, bottom: -2, borderTopWidth: 3, borderBottomWidth: 3 },
  speedRange: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.textPrimary,
    backgroundColor: applyOpacity(colors.background, 0.68),
  },
  trigger: {
    position: 'absolute',
    top: -9,
    width: 5,
    height: 5,
    marginLeft: -2.5,
    borderRadius: 2.5,
    backgroundColor: colors.textPrimary,
  },
  keyframe: {
    position: 'absolute',
    width: KEYFRAME_SIZE,
    height: KEYFRAME_SIZE,
    marginLeft: -KEYFRAME_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.textPrimary,
    transform: [{ rotate: '45deg' }],
  },
});
