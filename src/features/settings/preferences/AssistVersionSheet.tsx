import { useState, type ReactNode } from 'react';
import { MAX_ASSIST_VERSION_LENGTH } from '../../../../protocol/snapshots';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { useSettings, type PreferenceSheetProps } from './useSettings';

/** Every way of closing the sheet saves the text. */
export function AssistVersionSheet({ isVisible, onClose }: PreferenceSheetProps): ReactNode {
  const { settings, saveSettings } = useSettings();
  const [text, setText] = useState(settings.assistVersion);

  async function saveAndClose(): Promise<void> {
    const assistVersion = text.trim();
    if (assistVersion === settings.assistVersion || (await saveSettings({ assistVersion }))) onClose();
  }

  return (
    <Sheet
      title="Assist version"
      isVisible={isVisible}
      onClose={saveAndClose}
      footer={<Button label="Done" onPress={saveAndClose} />}
    >
      <TextField
        label="Software version"
        placeholder="v14.2"
        hint="Recordings don't hold the version. This text shows on the assist badge when vehicle data has none. Leave it empty to show no version."
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveAndClose}
        maxLength={MAX_ASSIST_VERSION_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Sheet>
  );
}
