import { useSetAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { emailSchema, TRIAL_DAYS } from '../../../../protocol/account';
import { requestSignInCodeAtom } from '../../../storage/vehicleData/vehicleDataSession';
import { Button } from '../../../ui/Button';
import { StepList } from '../../../ui/StepList';
import { TextField } from '../../../ui/TextField';
import { useBackendRequest } from '../useBackendRequest';
import { SignInIntroduction } from './SignInIntroduction';

type EmailStepProps = { initialEmail: string; isExpired: boolean; onCodeSent: (email: string) => void };

const STEPS = [
  { title: 'Sign in with your email', subtitle: `Free for ${TRIAL_DAYS} days from your first sign-in.` },
  {
    title: 'Connect your logger',
    subtitle: "You need your own tool that records the car's data. It uploads with a key you get here.",
  },
  { title: 'Add the overlay in the editor', subtitle: 'Exporting it needs Pro.' },
];

export function EmailStep({ initialEmail, isExpired, onCodeSent }: EmailStepProps): ReactNode {
  const requestSignInCode = useSetAtom(requestSignInCodeAtom);
  const [text, setText] = useState(initialEmail);
  const [error, setError] = useState<string | null>(null);
  const { isPending, runRequest } = useBackendRequest(setError);

  async function submitEmail(): Promise<void> {
    const email = emailSchema.safeParse(text).data;
    if (email === undefined) setError('Enter an email address, like name@example.com.');
    else if (await runRequest(() => requestSignInCode(email))) onCodeSent(email);
  }

  return (
    <>
      {isExpired ? (
        <SignInIntroduction
          title="Sign in again"
          message="You were signed out. Values that were already loaded still show in your videos."
        />
      ) : (
        <SignInIntroduction
          title="Your car's numbers on your videos"
          message="Battery, range, power, temperature, odometer and software version, matched to each clip."
        />
      )}
      <TextField
        label="Email address"
        placeholder="name@example.com"
        error={error}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setError(null);
        }}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      <Button label="Email me a code" isLoading={isPending} onPress={submitEmail} />
      {!isExpired && <StepList steps={STEPS} />}
    </>
  );
}
