import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import type { ReactNode } from 'react';
import { Chip } from '../../../ui/Chip';
import { setEdgeAtPlayhead } from '../editableRange';
import type { Editor } from '../useEditor';

export function RangeEdgeChips({
  editor,
  hasIcons = true,
}: {
  editor: Editor;
  hasIcons?: boolean;
}): ReactNode {
  return (
    <>
      <Chip
        icon={hasIcons ? ArrowLeftToLine : undefined}
        label="Start here"
        onPress={() => setEdgeAtPlayhead(editor, 'startMs')}
      />
      <Chip
        icon={hasIcons ? ArrowRightToLine : undefined}
        label="End here"
        onPress={() => setEdgeAtPlayhead(editor, 'endMs')}
      />
    </>
  );
}
