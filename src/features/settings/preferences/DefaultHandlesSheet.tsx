import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { MAX_DEFAULT_HANDLE_COUNT } from '../../../domain/edit/createProject';
import { MAX_OVERLAY_TEXT_LENGTH } from '../../../domain/edit/overlayItem';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { ListSection } from '../../../ui/ListSection';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { useSettings, type PreferenceSheetProps } from './useSettings';

/** Every way of closing the sheet adds the handle that is still in the field. */
export function DefaultHandlesSheet({ isVisible, onClose }: PreferenceSheetProps): ReactNode {
  const { settings, saveSettings } = useSettings();
  const [text, setText] = useState('');
  const handles = settings.defaultHandles;
  const typedHandle = text.trim();
  const isFull = handles.length >= MAX_DEFAULT_HANDLE_COUNT;

  async function addTypedHandle(): Promise<boolean> {
    const isNew = typedHandle !== '' && !handles.includes(typedHandle);
    if (isNew && !(await saveSettings({ defaultHandles: [...handles, typedHandle] }))) return false;
    setText('');
    return true;
  }

  async function saveAndClose(): Promise<void> {
    if (await addTypedHandle()) onClose();
  }

  const footer = (
    <ButtonRow>
      {!isFull && (
        <Button variant="onSheet" label="Add" isDisabled={typedHandle === ''} onPress={addTypedHandle} />
      )}
      <Button label="Done" onPress={saveAndClose} />
    </ButtonRow>
  );

  return (
    <Sheet title="Default handles" isVisible={isVisible} onClose={saveAndClose} footer={footer}>
      {handles.length > 0 && (
        <ListSection isOnSurface footer={isFull ? 'Remove a handle to add another.' : undefined}>
          {handles.map((handle) => (
            <ListRow
              key={handle}
              title={handle}
              trailing={
                <IconButton
                  icon={X}
                  iconSize={18}
                  accessibilityLabel={`Remove ${handle}`}
                  onPress={() =>
                    void saveSettings({ defaultHandles: handles.filter((other) => other !== handle) })
                  }
                />
              }
            />
          ))}
        </ListSection>
      )}
      {!isFull && (
        <TextField
          label="New handle"
          placeholder="@yourhandle"
          hint={`Up to ${MAX_DEFAULT_HANDLE_COUNT} handles are placed on each new video you edit.`}
          value={text}
          onChangeText={setText}
          onSubmitEditing={addTypedHandle}
          maxLength={MAX_OVERLAY_TEXT_LENGTH}
          keyboardType="twitter"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </Sheet>
  );
}
