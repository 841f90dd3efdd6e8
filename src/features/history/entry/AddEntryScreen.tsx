import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useSettings } from '@/features/preferences/useSettings';
import { Button } from '@/shared/components/Button';
import { Columns } from '@/shared/components/Columns';
import { navigateBack } from '@/shared/components/navigateBack';
import { StackScreen } from '@/shared/components/StackScreen';
import { showToast } from '@/shared/components/toast';
import { useUnsavedChangesGuard } from '@/shared/components/useUnsavedChangesGuard';
import { useDatabaseMutation } from '@/shared/database/useDatabase';
import { playHaptic } from '@/shared/haptics';
import { useServices } from '@/shared/services/services';

import { strings } from '../strings';
import { addManualSession } from './entryRepository';
import { createEntryValues } from './entryRules';
import { LabelFields } from './LabelFields';
import { TimingFields } from './TimingFields';

export function AddEntryScreen(): ReactElement {
  const { clock } = useServices();
  const { focusMin } = useSettings();
  const [defaultValues] = useState(() => createEntryValues(clock.now(), focusMin));
  const form = useForm({ defaultValues, mode: 'onChange' });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const guard = useUnsavedChangesGuard(isDirty);
  const addition = useDatabaseMutation(addManualSession);

  const submitForm = form.handleSubmit(
    async (values) => {
      await addition.mutateAsync(values);
      playHaptic('success');
      showToast({ message: strings.form.added });
      guard.allowNavigation();
      navigateBack('/history');
    },
    () => playHaptic('warning'),
  );

  return (
    <StackScreen
      title={strings.addEntry}
      parentHref="/history"
      leading="close"
      footer={
        <Button
          label={strings.form.save}
          // The button stays busy while the screen closes, so a late second tap saves nothing.
          loading={isSubmitting || isSubmitSuccessful}
          onPress={submitForm}
        />
      }
    >
      <Columns start={<TimingFields form={form} />} end={<LabelFields control={form.control} />} />
      {guard.dialog}
    </StackScreen>
  );
}
