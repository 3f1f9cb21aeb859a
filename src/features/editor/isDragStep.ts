import type { Editor } from './useEditor';

/** A comparison for `memo`: controls that show nothing of an edit in progress skip the steps of a drag. */
export function isDragStep(
  { editor: previous }: { editor: Editor },
  { editor: next }: { editor: Editor },
): boolean {
  return (
    next.project !== next.committedProject &&
    next.revision === previous.revision &&
    next.tool === previous.tool &&
    next.selection === previous.selection
  );
}
