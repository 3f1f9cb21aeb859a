import type { ReactNode } from 'react';
import { putSpeedRange } from '../../../domain/edit/editRanges';
import { HYPERLAPSE_SPEEDS, SLOW_MOTION_SPEEDS } from '../../../domain/edit/project';
import { resolveSpeedRanges } from '../../../domain/edit/projectTimes';
import { Chip } from '../../../ui/Chip';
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
        <InspectorChipRow>
          {[...SLOW_MOTION_SPEEDS, ...HYPERLAPSE_SPEEDS].map((speed) => (
            <Chip
              key={speed}
              label={`${speed}×`}
              isSelected={speed === range.speed}
              onPress={() =>
                editor.commitEdit((current) => putSpeedRange(current, timeline, { ...range, speed }))
              }
            />
          ))}
        </InspectorChipRow>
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
