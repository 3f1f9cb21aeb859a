import { useState, type ReactNode } from 'react';
import { colors } from '../../domain/overlay/colors';
import { MAX_HUB_NAME_LENGTH } from '../../storage/hub/hubDiscovery';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { CONNECTION_FAILURE_TEXTS } from './hubText';
import { useHubForm, type HubFormTarget } from './useHubForm';

type HubFormSheetProps = {
  target: HubFormTarget;
  title: string;
  onConnected: (hubId: string) => void;
  onClose: () => void;
};

const LITERAL_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, returnKeyType: 'go' } as const;

/** Takes a hub's address, and its password if it asks for one. Mount it to open it. */
export function HubFormSheet({ target, title, onConnected, onClose }: HubFormSheetProps): ReactNode {
  const form = useHubForm(target, onConnected);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const { fields, setField, submitForm } = form;

  return (
    <Sheet
      isVisible
      title={title}
      onClose={() => (form.isChanged ? setIsDiscardVisible(true) : onClose())}
      footer={<Button label="Connect" isLoading={form.isConnecting} onPress={submitForm} />}
    >
      <TextField
        {...LITERAL_INPUT_PROPS}
        label="Address"
        placeholder="teslausb.local"
        hint="A name or IP address, with a port if it needs one."
        inputMode="url"
        autoFocus={!target.url}
        value={fields.address}
        error={form.addressError}
        onChangeText={(text) => setField('address', text)}
        onSubmitEditing={submitForm}
      />
      {target.hubId !== undefined && (
        <TextField
          label="Name"
          maxLength={MAX_HUB_NAME_LENGTH}
          value={fields.name}
          onChangeText={(text) => setField('name', text)}
        />
      )}
      {form.isPasswordRequested && (
        <>
          <AppText variant="bodyValue" aria-live="polite" color={colors.textSecondary}>
            {CONNECTION_FAILURE_TEXTS.passwordRequired}
          </AppText>
          <TextField
            {...LITERAL_INPUT_PROPS}
            label="User name"
            autoComplete="username"
            returnKeyType="done"
            value={fields.username}
            onChangeText={(text) => setField('username', text)}
          />
          <TextField
            {...LITERAL_INPUT_PROPS}
            secureTextEntry
            label="Password"
            hint="Kept in this phone's secure storage."
            autoComplete="current-password"
            value={fields.password}
            error={form.passwordError}
            onChangeText={(text) => setField('password', text)}
            onSubmitEditing={submitForm}
          />
        </>
      )}
      <ConfirmDialog
        isDestructive
        isVisible={isDiscardVisible}
        title="Discard what you typed?"
        message="Nothing is saved until the hub connects."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setIsDiscardVisible(false)}
      />
    </Sheet>
  );
}
