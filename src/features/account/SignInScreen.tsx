import { useState, type ReactElement } from 'react';

import { navigateBack } from '@/shared/components/navigateBack';
import { StackScreen } from '@/shared/components/StackScreen';
import { showToast } from '@/shared/components/toast';
import { playHaptic } from '@/shared/haptics';

import { AccountBoundary } from './AccountBoundary';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { strings } from './strings';

const PARENT_HREF = '/settings';

/** Returns to the screen that opened it once the user is signed in. */
export function SignInScreen(): ReactElement {
  const [step, setStep] = useState<'email' | 'code'>('email');
  const [email, setEmail] = useState('');

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setStep('code');
  }

  function showEmailStep(): void {
    setStep('email');
  }

  function finishSignIn(): void {
    playHaptic('success');
    showToast({ message: strings.code.signedIn(email) });
    navigateBack(PARENT_HREF);
  }

  return (
    <StackScreen parentHref={PARENT_HREF} onBack={step === 'code' ? showEmailStep : undefined}>
      <AccountBoundary>
        {(account) =>
          step === 'code' ? (
            <CodeStep email={email} onChangeEmail={showEmailStep} onSignedIn={finishSignIn} />
          ) : (
            <EmailStep initialEmail={email || (account?.email ?? '')} onCodeSent={showCodeStep} />
          )
        }
      </AccountBoundary>
    </StackScreen>
  );
}
