import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { RequestErrorBanner } from '@/features/account/RequestErrorBanner';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { ButtonGroup } from '@/shared/components/ButtonGroup';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { FormColumn } from '@/shared/components/FormColumn';
import { FormTextField } from '@/shared/components/FormTextField';
import { IconHeading } from '@/shared/components/IconHeading';
import { showToast } from '@/shared/components/toast';

import { isPassphraseLongEnough } from '../encryption/passphrase';
import { strings } from '../strings';
import { useSyncController } from '../useSync';
import { TurnOffButton } from './TurnOffButton';
import { usePassphraseInput } from './usePassphraseInput';

export function CreatePassphraseForm({
  wasResetElsewhere,
}: {
  wasResetElsewhere: boolean;
}): ReactElement {
  const text = strings.createPassphrase;
  const controller = useSyncController();
  const { inputProps, visibilityButton } = usePassphraseInput('new-password');
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const { control, handleSubmit, getValues, setFocus } = useForm({
    defaultValues: { passphrase: '', repetition: '' },
  });
  const creation = useMutation({
    mutationFn: () => controller.createPassphrase(getValues('passphrase')),
    onSuccess(result) {
      if (result === 'keyExists') showToast({ message: text.keyExists });
    },
    // The closure holds the passphrase, so the mutation must not stay in the cache.
    gcTime: 0,
  });

  const showSecondWarning = handleSubmit(() => {
    Keyboard.dismiss();
    creation.reset();
    setIsWarningVisible(true);
  });

  return (
    <FormColumn>
      <IconHeading
        icon={KeyRound}
        title={wasResetElsewhere ? text.resetTitle : text.title}
        message={wasResetElsewhere ? text.resetMessage : text.message}
      />
      <FormTextField
        {...inputProps}
        control={control}
        name="passphrase"
        rules={{
          deps: 'repetition',
          validate: (passphrase) => isPassphraseLongEnough(passphrase) || text.tooShort,
        }}
        label={strings.passphrase.label}
        hint={text.hint}
        trailing={visibilityButton}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('repetition')}
      />
      <FormTextField
        {...inputProps}
        control={control}
        name="repetition"
        rules={{
          validate: (repetition, { passphrase }) => repetition === passphrase || text.mismatch,
        }}
        label={text.repeatLabel}
        enterKeyHint="done"
        onSubmitEditing={() => void showSecondWarning()}
      />
      <Banner tone="focus" icon={TriangleAlert} {...text.firstWarning} />
      <ButtonGroup>
        <Button label={text.submit} onPress={showSecondWarning} />
        <TurnOffButton />
      </ButtonGroup>
      <ConfirmDialog
        {...text.secondWarning}
        visible={isWarningVisible}
        icon={TriangleAlert}
        loading={creation.isPending}
        onConfirm={() => creation.mutateAsync()}
        onCancel={() => {
          if (!creation.isPending) setIsWarningVisible(false);
        }}
      >
        {creation.error && <RequestErrorBanner error={creation.error} />}
      </ConfirmDialog>
    </FormColumn>
  );
}
