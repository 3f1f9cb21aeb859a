import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { useRunAction } from '../../../ui/toast';

type TextSheetProps = {
  isVisible: boolean;
  title: string;
  label: string;
  initialText: string;
  placeholder?: string;
  maxLength: number;
  /** Receives trimmed text that is not empty. If it throws, the sheet stays open with the text. */
  onSave: (text: string) => void;
  onClose: () => void;
};

/** Asks for one line of text. */
export function TextSheet({
  isVisible,
  title,
  initialText,
  onSave,
  onClose,
  ...fieldProps
}: TextSheetProps): ReactNode {
  const runAction = useRunAction();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const text = typedText ?? initialText;

  function closeSheet(): void {
    setTypedText(null);
    setError(null);
    setIsDiscardDialogOpen(false);
    onClose();
  }

  async function saveText(): Promise<void> {
    const line = text.replace(/\s+/g, ' ').trim();
    if (!line) setError(`Enter the ${fieldProps.label.toLowerCase()} first.`);
    else if (await runAction(() => onSave(line))) closeSheet();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={() => (text.trim() && text !== initialText ? setIsDiscardDialogOpen(true) : closeSheet())}
      footer={<Button label="Save" onPress={() => void saveText()} />}
    >
      <TextField
        {...fieldProps}
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={(newText) => {
          setTypedText(newText);
          setError(null);
        }}
        onSubmitEditing={() => void saveText()}
      />
      <ConfirmDialog
        isVisible={isDiscardDialogOpen}
        title="Discard what you typed?"
        message="It hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={closeSheet}
        onCancel={() => setIsDiscardDialogOpen(false)}
      />
    </Sheet>
  );
}
