import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { Chip } from '../../../ui/Chip';
import type { Editor } from '../useEditor';
import { InspectorChipRow } from './InspectorRow';
import { RangeEdgeChips } from './RangeEdgeChips';

export function TrimInspector({ editor }: { editor: Editor }): ReactNode {
  const { trimStart, trimEnd } = editor.project;
  return (
    <InspectorChipRow>
      <RangeEdgeChips editor={editor} />
      <Chip
        icon={RotateCcw}
        label="Reset"
        accessibilityLabel="Reset trim"
        isDisabled={!trimStart && !trimEnd}
        onPress={() => editor.commitEdit((project) => ({ ...project, trimStart: null, trimEnd: null }))}
      />
    </InspectorChipRow>
  );
}
