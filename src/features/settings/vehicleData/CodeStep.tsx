import { useSetAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CODE_LIFETIME_MINUTES, SIGN_IN_CODE_LENGTH, signInCodeSchema } from '../../../../protocol/account';
import { requestSignInCodeAtom, signInAtom } from '../../../storage/vehicleData/vehicleDataSession';
import { Button } from '../../../ui/Button';
import { TextField } from '../../../ui/TextField';
import { toastAtom } from '../../../ui/toast';
import { useBackendRequest } from '../useBackendRequest';
import { SignInIntroduction } from './SignInIntroduction';

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }): ReactNode {
  const signIn = useSetAtom(signInAtom);
  const requestSignInCode = useSetAtom(requestSignInCodeAtom);
  const showToast = useSetAtom(toastAtom);
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const signInRequest = useBackendRequest(setError);
  const resendRequest = useBackendRequest(setError);

  function submitCode(typedText: string): void {
    const code = signInCodeSchema.safeParse(typedText).data;
    if (code === undefined) setError(`Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`);
    else void signInRequest.runRequest(() => signIn(email, code));
  }

  function changeText(newText: string): void {
    setText(newText);
    setError(null);
    if (signInCodeSchema.safeParse(newText).success) submitCode(newText);
  }

  async function resendCode(): Promise<void> {
    if (!(await resendRequest.runRequest(() => requestSignInCode(email)))) return;
    changeText('');
    showToast({ message: 'A new code is on its way. The old one no longer works.' });
  }

  return (
    <>
      <SignInIntroduction
        title="Check your email"
        message={`We sent a code to ${email}. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      />
      <TextField
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        error={error}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => submitCode(text)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <Button label="Sign in" isLoading={signInRequest.isPending} onPress={() => submitCode(text)} />
      <View>
        <Button
          variant="plain"
          label="Send a new code"
          isLoading={resendRequest.isPending}
          onPress={resendCode}
        />
        <Button variant="plain" label="Use another address" onPress={onChangeEmail} />
      </View>
    </>
  );
}
