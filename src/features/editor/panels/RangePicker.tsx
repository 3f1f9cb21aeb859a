import { useState, type ReactNode } from 'react';
import { formatDuration } from '../../../domain/format/formatTime';
import { isTimeInRange, type TimeRange } from '../../../domain/time/timeRange';
import { Chip } from '../../../ui/Chip';
import { OptionSheet } from '../../../ui/OptionSheet';
import type { Editor } from '../useEditor';

const ITEM_NAMES = { mask: 'Mask', speedRange: 'Range' };

type RangePickerProps = {
  editor: Editor;
  type: keyof typeof ITEM_NAMES;
  items: readonly (TimeRange & { id: string; detail: string })[];
};

/** Reaches a mask or speed range that is too small to tap, trimmed away or on a hidden camera. */
export function RangePicker({ editor, type, items }: RangePickerProps): ReactNode {
  const { selection, playback } = editor;
  const [isOpen, setIsOpen] = useState(false);
  const name = ITEM_NAMES[type];
  const selectedIndex = items.findIndex(({ id }) => selection?.type === type && selection.id === id);

  function selectItem(index: number): void {
    const item = items[index];
    if (!item) return;
    editor.setSelection({ type, id: item.id });
    if (!isTimeInRange(playback.getEventTimeMs(), item)) playback.seek(item.startMs);
  }

  return (
    <>
      <Chip
        hasMenu
        label={selectedIndex < 0 ? `Choose a ${name.toLowerCase()}` : `${name} ${selectedIndex + 1}`}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={`${name}s`}
        options={items.map(({ startMs, endMs, detail }, index) => ({
          value: index,
          label: `${name} ${index + 1}`,
          description: `${detail} · ${formatDuration(startMs)} to ${formatDuration(endMs)}`,
        }))}
        value={selectedIndex}
        onChange={selectItem}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
