import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isApiError } from '@/shared/api/apiError';
import { Button } from '@/shared/components/Button';
import { ButtonGroup } from '@/shared/components/ButtonGroup';
import { FormColumn } from '@/shared/components/FormColumn';
import { IconHeading } from '@/shared/components/IconHeading';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/components/toast';
import { playHaptic } from '@/shared/haptics';
import { useServices } from '@/shared/services/services';
import { layout, spacing } from '@/shared/theme';

import { CodeInput } from './CodeInput';
import { CodeStatus } from './CodeStatus';
import { LockoutBanner } from './LockoutBanner';
import { RequestErrorBanner } from './RequestErrorBanner';
import { CODE_LENGTH, RESEND_DELAY_MS } from './signInRules';
import { strings } from './strings';
import { useLockout, useRequestCode, useSecondsUntil, useVerifyCode } from './useSignIn';

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
  onSignedIn(): void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
  const { clock } = useServices();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(() => clock.now());
  const resendWaitSec = useSecondsUntil(sentAt + RESEND_DELAY_MS);
  const verification = useVerifyCode(email);
  const resend = useRequestCode();
  const error = verification.error ?? resend.error;
  const lockout = useLockout(error);
  const isCodeWrong = isApiError(error, 'unauthorized');
  const isCodeInvalidated = lockout?.cause === 'wrongCodes';

  function verifyCode(enteredCode: string): void {
    resend.reset();
    verification.mutate(enteredCode, {
      onSuccess: onSignedIn,
      onError(error) {
        playHaptic('warning');
        // After any other failure the code may be right, so it is kept for a retry.
        if (isApiError(error, 'unauthorized') || isApiError(error, 'rateLimited')) setCode('');
      },
    });
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    verification.reset();
    await resend.mutateAsync(email);
    setCode('');
    setSentAt(clock.now());
    showToast({ message: strings.code.resent });
  }

  const retryAction = { label: strings.code.retry, onPress: () => verifyCode(code) };
  return (
    <FormColumn>
      <IconHeading
        icon={MailCheck}
        title={strings.code.title}
        message={strings.code.message}
        emphasis={email}
      />
      <View style={styles.field}>
        <CodeInput
          value={code}
          onChange={changeCode}
          invalid={isCodeWrong}
          disabled={isCodeInvalidated}
        />
        {!isCodeInvalidated && (
          <CodeStatus isVerifying={verification.isPending} isWrong={isCodeWrong} />
        )}
      </View>
      {lockout && <LockoutBanner {...lockout} />}
      {error && !isCodeWrong && !isApiError(error, 'rateLimited') && (
        <RequestErrorBanner error={error} action={verification.error ? retryAction : undefined} />
      )}
      <ButtonGroup>
        {!lockout && resendWaitSec > 0 && (
          <View style={styles.countdown}>
            <Text color="textSecondary" align="center" tabular>
              {strings.code.resendIn(resendWaitSec)}
            </Text>
          </View>
        )}
        {!lockout && resendWaitSec === 0 && (
          <Button
            variant="tinted"
            size="small"
            label={strings.code.resend}
            disabled={verification.isPending}
            loading={resend.isPending}
            onPress={resendCode}
          />
        )}
        <Button
          variant="text"
          size="small"
          label={strings.code.changeEmail}
          onPress={onChangeEmail}
        />
      </ButtonGroup>
    </FormColumn>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  countdown: { minHeight: layout.minTarget, justifyContent: 'center' },
});
