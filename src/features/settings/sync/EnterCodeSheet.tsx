import { useSetAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { PAIRING_CODE_LENGTH, pairingCodeSchema } from '../../../../protocol/devices';
import { redeemPairingCodeAtom } from '../../../storage/sync/linkedDevices';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { toastAtom } from '../../../ui/toast';
import { useBackendRequest } from '../useBackendRequest';

/** The typed text survives closing the sheet. */
export function EnterCodeSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}): ReactNode {
  const redeemPairingCode = useSetAtom(redeemPairingCodeAtom);
  const showToast = useSetAtom(toastAtom);
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const { isPending, runRequest } = useBackendRequest(setError);

  async function submitCode(): Promise<void> {
    const code = pairingCodeSchema.safeParse(text).data;
    if (code === undefined)
      return setError(`Enter the ${PAIRING_CODE_LENGTH} letters and digits that your other device shows.`);
    if (!(await runRequest(() => redeemPairingCode(code)))) return;
    setText('');
    onClose();
    showToast({ message: 'Your devices are linked.' });
  }

  return (
    <Sheet
      title="Enter a code"
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label="Link devices" isLoading={isPending} onPress={submitCode} />}
    >
      <TextField
        label="Pairing code"
        placeholder="ABCD 1234"
        hint="On your other device, tap “Show a code”. Both devices keep their annotations and templates."
        error={error}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setError(null);
        }}
        onSubmitEditing={submitCode}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
      />
    </Sheet>
  );
}
