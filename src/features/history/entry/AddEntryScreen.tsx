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
import { TimingNotice } from './TimingNotice';

export function AddEntryScreen(): ReactElement {
  const { clock } = useServices();
  const { focusMin } = useSettings();
  const [defaultValues] = useState(() => createEntryValues(clock.now(), focusMin));
  const form = useForm({ defaultValues, mode: 'onChange' });
  const guard = useUnsavedChangesGuard(form.formState.isDirty);
  const addition = useDatabaseMutation(addManualSession);
  // Stays true while the screen closes, when the entry would be saved again or overlap itself.
  const isSaving = addition.isPending || addition.isSuccess;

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
        <>
          {!isSaving && <TimingNotice form={form} />}
          <Button label={strings.form.save} loading={isSaving} onPress={submitForm} />
        </>
      }
    >
      <Columns start={<TimingFields form={form} />} end={<LabelFields control={form.control} />} />
      {guard.dialog}
    </StackScreen>
  );
}
