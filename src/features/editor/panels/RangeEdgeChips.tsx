import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import type { ReactNode } from 'react';
import { Chip } from '../../../ui/Chip';
import { setEdgeAtPlayhead } from '../editableRange';
import type { Editor } from '../useEditor';

export function RangeEdgeChips({ editor }: { editor: Editor }): ReactNode {
  return (
    <>
      <Chip icon={ArrowLeftToLine} label="Start here" onPress={() => setEdgeAtPlayhead(editor, 'startMs')} />
      <Chip icon={ArrowRightToLine} label="End here" onPress={() => setEdgeAtPlayhead(editor, 'endMs')} />
    </>
  );
}
