import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { putSpeedRange } from '../../../domain/edit/editRanges';
import { HYPERLAPSE_SPEEDS, SLOW_MOTION_SPEEDS } from '../../../domain/edit/project';
import { resolveSpeedRanges } from '../../../domain/edit/projectTimes';
import { colors } from '../../../domain/overlay/colors';
import { AppPressable } from '../../../ui/AppPressable';
import { AppText } from '../../../ui/AppText';
import { maxFontScales, sizes, spacing } from '../../../ui/tokens';
import { findSelectedSpeedRange } from '../editableRange';
import type { Editor } from '../useEditor';
import { InspectorChipRow, InspectorHint } from './InspectorRow';
import { RangeEdgeChips } from './RangeEdgeChips';
import { RangePicker } from './RangePicker';

export function SpeedInspector({ editor }: { editor: Editor }): ReactNode {
  const { project, timeline } = editor;
  const ranges = resolveSpeedRanges(project, timeline);
  const range = findSelectedSpeedRange(editor);
  const picker = (
    <RangePicker
      editor={editor}
      type="speedRange"
      items={ranges.map((item) => ({ ...item, detail: `${item.speed}×` }))}
    />
  );
  if (ranges.length === 0) {
    return (
      <InspectorHint
        rowCount={2}
        text="Move the playhead to a part you want to speed up or slow down, then tap Add."
      />
    );
  }
  return (
    <>
      {range ? (
        <SpeedPicker
          value={range.speed}
          onChange={(speed) =>
            editor.commitEdit((current) => putSpeedRange(current, timeline, { ...range, speed }))
          }
        />
      ) : (
        <InspectorHint text="Tap a range to change it, or add another." />
      )}
      <InspectorChipRow>
        {picker}
        {range && <RangeEdgeChips editor={editor} />}
      </InspectorChipRow>
    </>
  );
}

/** Seven equal options, which a segmented control cannot fit on a small phone. */
function SpeedPicker({ value, onChange }: { value: number; onChange: (speed: number) => void }): ReactNode {
  return (
    <View role="radiogroup" aria-label="Speed" style={styles.picker}>
      {[...SLOW_MOTION_SPEEDS, ...HYPERLAPSE_SPEEDS].map((speed) => (
        <AppPressable
          key={speed}
          role="radio"
          aria-checked={speed === value}
          accessibilityLabel={`${speed}×`}
          onPress={() => onChange(speed)}
          style={styles.option}
        >
          <View style={[styles.pill, speed === value && styles.selectedPill]}>
            <AppText
              variant="label"
              color={speed === value ? colors.onAccent : colors.textPrimary}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScales.control}
            >
              {speed}×
            </AppText>
          </View>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', paddingHorizontal: spacing.card },
  option: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  pill: { height: sizes.chip, borderRadius: sizes.chip / 2, alignItems: 'center', justifyContent: 'center' },
  selectedPill: { backgroundColor: colors.accent },
});
