import { useState, type ReactNode } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** `expiredEmail` is the address that the backend signed out, if any. */
export function SignInForm({ expiredEmail }: { expiredEmail: string | null }): ReactNode {
  const [{ email, isCodeSent }, setStep] = useState({ email: expiredEmail ?? '', isCodeSent: false });
  if (isCodeSent)
    return <CodeStep email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />;
  return (
    <EmailStep
      initialEmail={email}
      isExpired={expiredEmail !== null}
      onCodeSent={(sentEmail) => setStep({ email: sentEmail, isCodeSent: true })}
    />
  );
}
