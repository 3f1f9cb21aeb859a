import { useSetAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { MAX_TEMPLATE_NAME_LENGTH } from '../../../domain/edit/template';
import { createTemplateAtom } from '../../../storage/edit/templates';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { toastAtom } from '../../../ui/toast';
import { useWindowClass } from '../../../ui/useWindowClass';
import type { Editor } from '../useEditor';
import { TextSheet } from './TextSheet';

/** The footer of the Layout and Templates panels. */
export function StyleActions({ editor }: { editor: Editor }): ReactNode {
  const createTemplate = useSetAtom(createTemplateAtom);
  const showToast = useSetAtom(toastAtom);
  const [isNaming, setIsNaming] = useState(false);
  const isCompact = useWindowClass() === 'phoneLandscape';
  return (
    <>
      <ButtonRow>
        <Button
          variant="onSheet"
          label="Save as template"
          isCompact={isCompact}
          onPress={() => setIsNaming(true)}
        />
        <Button label="Done" isCompact={isCompact} onPress={() => editor.selectTool('overlays')} />
      </ButtonRow>
      <TextSheet
        isVisible={isNaming}
        title="Save as template"
        label="Name"
        initialText=""
        maxLength={MAX_TEMPLATE_NAME_LENGTH}
        onSave={(name) => {
          createTemplate(name, editor.project);
          showToast({ message: 'Template saved' });
        }}
        onClose={() => setIsNaming(false)}
      />
    </>
  );
}
