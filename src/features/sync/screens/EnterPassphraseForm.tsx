import { useMutation } from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { RequestErrorBanner } from '@/features/account/RequestErrorBanner';
import { Button } from '@/shared/components/Button';
import { ButtonGroup } from '@/shared/components/ButtonGroup';
import { FormColumn } from '@/shared/components/FormColumn';
import { FormTextField } from '@/shared/components/FormTextField';
import { IconHeading } from '@/shared/components/IconHeading';
import { playHaptic } from '@/shared/haptics';

import { strings } from '../strings';
import { useSyncController } from '../useSync';
import { ResetDialog } from './ResetDialog';
import { TurnOffButton } from './TurnOffButton';
import { usePassphraseInput } from './usePassphraseInput';

export function EnterPassphraseForm({
  wasResetElsewhere,
}: {
  wasResetElsewhere: boolean;
}): ReactElement {
  const text = strings.enterPassphrase;
  const controller = useSyncController();
  const { inputProps, visibilityButton } = usePassphraseInput('current-password');
  const [isResetVisible, setIsResetVisible] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { passphrase: '' },
  });
  const entry = useMutation({
    mutationFn: (passphrase: string) => controller.enterPassphrase(passphrase),
    onSuccess(result) {
      playHaptic(result === 'accepted' ? 'success' : 'warning');
      if (result === 'wrong') setError('passphrase', { message: text.wrong });
    },
    // The variable is the passphrase, so the mutation must not stay in the cache.
    gcTime: 0,
  });

  const submitForm = handleSubmit(({ passphrase }) => {
    if (!entry.isPending) entry.mutate(passphrase);
  });

  return (
    <FormColumn>
      <IconHeading
        icon={LockKeyhole}
        title={wasResetElsewhere ? text.resetTitle : text.title}
        message={wasResetElsewhere ? text.resetMessage : text.message}
      />
      <FormTextField
        {...inputProps}
        control={control}
        name="passphrase"
        rules={{ required: text.required }}
        label={strings.passphrase.label}
        trailing={visibilityButton}
        enterKeyHint="go"
        submitBehavior="submit"
        onSubmitEditing={() => void submitForm()}
      />
      {entry.error && <RequestErrorBanner error={entry.error} />}
      <ButtonGroup>
        <Button
          label={entry.isPending ? text.submitting : text.submit}
          loading={entry.isPending}
          onPress={submitForm}
        />
        <Button
          variant="text"
          size="small"
          label={text.forgot}
          onPress={() => setIsResetVisible(true)}
        />
        <TurnOffButton />
      </ButtonGroup>
      <ResetDialog visible={isResetVisible} onClose={() => setIsResetVisible(false)} />
    </FormColumn>
  );
}
