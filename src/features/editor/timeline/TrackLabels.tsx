import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { resolveSpeedRanges } from '../../../domain/edit/projectTimes';
import { formatDuration } from '../../../domain/format/formatTime';
import { clamp } from '../../../domain/math/clamp';
import { colors } from '../../../domain/overlay/colors';
import type { TimeScale } from '../../../domain/playback/timeScale';
import type { TimeRange } from '../../../domain/time/timeRange';
import { AppText } from '../../../ui/AppText';
import type { Editor } from '../useEditor';
import { getSpanStyle } from '../../../components/timeline/getSpanStyle';

const TIME_LABEL_WIDTH = 48;
const SPEED_LABEL_WIDTH = 84;

function formatSeconds(durationMs: number): string {
  const seconds = durationMs / 1000;
  return `${seconds < 10 ? Number(seconds.toFixed(1)) : Math.round(seconds)} s`;
}

type TrackLabelsProps = { editor: Editor; scale: TimeScale; labeledRange: TimeRange };

/** The times of the handles, and the length of each speed range before and after, where there is room. */
export function TrackLabels({ editor, scale, labeledRange }: TrackLabelsProps): ReactNode {
  const span = getSpanStyle(scale, labeledRange);
  const startX = Math.min(span.left, scale.width - TIME_LABEL_WIDTH * 0.75);
  const labels = [
    { x: startX, width: TIME_LABEL_WIDTH, text: formatDuration(labeledRange.startMs) },
    {
      x: Math.max(span.left + span.width, startX + TIME_LABEL_WIDTH * 0.75),
      width: TIME_LABEL_WIDTH,
      text: formatDuration(labeledRange.endMs),
    },
  ];
  for (const range of resolveSpeedRanges(editor.project, editor.timeline)) {
    const { left, width } = getSpanStyle(scale, range);
    const x = clamp(left + width / 2, SPEED_LABEL_WIDTH / 2, scale.width - SPEED_LABEL_WIDTH / 2);
    const isWideEnough = labels.every(
      (label) => Math.abs(label.x - x) > 0.4 * (label.width + SPEED_LABEL_WIDTH),
    );
    const durationMs = range.endMs - range.startMs;
    const text = `${formatSeconds(durationMs)} to ${formatSeconds(durationMs / range.speed)}`;
    if (width > 0 && isWideEnough) labels.push({ x, width: SPEED_LABEL_WIDTH, text });
  }
  return (
    <View aria-hidden style={styles.labels}>
      {labels.map(({ x, width, text }, index) => (
        <AppText
          key={index}
          variant="caption"
          color={colors.textSecondary}
          isTabular
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={[styles.label, { left: x - width / 2, width }]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { marginTop: 6 },
  label: { position: 'absolute' },
});
