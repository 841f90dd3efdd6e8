import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { isApiError } from '@/shared/api/apiError';
import { Button } from '@/shared/components/Button';
import { FormColumn } from '@/shared/components/FormColumn';
import { FormTextField } from '@/shared/components/FormTextField';
import { IconHeading } from '@/shared/components/IconHeading';

import { LockoutBanner } from './LockoutBanner';
import { RequestErrorBanner } from './RequestErrorBanner';
import { hasEmailFormat, normalizeEmail } from './signInRules';
import { strings } from './strings';
import { useLockout, useRequestCode } from './useSignIn';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: initialEmail },
  });
  const { mutate: requestCode, isPending, error } = useRequestCode();
  const lockout = useLockout(error);
  const hasOwnMessage = isApiError(error, 'invalidRequest') || isApiError(error, 'rateLimited');

  const submitForm = handleSubmit((values) => {
    if (isPending) return;
    const email = normalizeEmail(values.email);
    requestCode(email, {
      onSuccess: () => onCodeSent(email),
      onError(error) {
        if (isApiError(error, 'invalidRequest')) {
          setError('email', { message: strings.email.invalid });
        }
      },
    });
  });

  return (
    <FormColumn>
      <IconHeading icon={Mail} title={strings.email.title} message={strings.email.message} />
      <FormTextField
        control={control}
        name="email"
        rules={{ validate: (email) => hasEmailFormat(email) || strings.email.invalid }}
        label={strings.email.label}
        placeholder={strings.email.placeholder}
        hint={strings.email.hint}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={() => void submitForm()}
      />
      {lockout && <LockoutBanner {...lockout} />}
      {error && !hasOwnMessage && <RequestErrorBanner error={error} />}
      <Button
        label={isPending ? strings.email.submitting : strings.email.submit}
        loading={isPending}
        onPress={submitForm}
      />
    </FormColumn>
  );
}
