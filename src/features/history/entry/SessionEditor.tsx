import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { Session } from '@/features/sessions/session';
import { deleteSession, undoDeleteSession } from '@/features/sessions/sessionRepository';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Columns } from '@/shared/components/Columns';
import { IconButton } from '@/shared/components/IconButton';
import { navigateBack } from '@/shared/components/navigateBack';
import { StackScreen } from '@/shared/components/StackScreen';
import { showToast } from '@/shared/components/toast';
import { useUnsavedChangesGuard } from '@/shared/components/useUnsavedChangesGuard';
import { useDatabaseMutation } from '@/shared/database/useDatabase';
import { playHaptic } from '@/shared/haptics';

import { strings } from '../strings';
import { saveSessionEdit } from './entryRepository';
import { getEntryValues } from './entryRules';
import { LabelFields } from './LabelFields';
import { SessionOverview } from './SessionOverview';
import { TimingFields } from './TimingFields';
import { TimingNotice } from './TimingNotice';

interface SessionEditorProps {
  /** The last stored version, which outlives a deletion. */
  session: Session;
  isDeleted: boolean;
}

export function SessionEditor({ session, isDeleted }: SessionEditorProps): ReactElement {
  const form = useForm({
    values: getEntryValues(session),
    // A change from another device updates only the fields that the user has not edited.
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
  });
  const { dirtyFields } = form.formState;
  const hasChanges = Object.keys(dirtyFields).length > 0;
  const guard = useUnsavedChangesGuard(hasChanges);
  const edit = useDatabaseMutation(saveSessionEdit);
  const deletion = useDatabaseMutation(deleteSession);
  const restoration = useDatabaseMutation(undoDeleteSession);
  const isSaving = edit.isPending || edit.isSuccess;
  const isDeleting = deletion.isPending || deletion.isSuccess;
  const isDeletedElsewhere = isDeleted && !isDeleting;

  function closeScreen(): void {
    guard.allowNavigation();
    navigateBack('/history');
  }

  const submitForm = form.handleSubmit(
    async (values) => {
      await edit.mutateAsync({ session, values });
      showToast({ message: isDeleted ? strings.detail.restored : strings.detail.saved });
      closeScreen();
    },
    () => playHaptic('warning'),
  );

  async function deleteWithUndo(): Promise<void> {
    const deletedSession = await deletion.mutateAsync(session.id);
    if (!deletedSession) return;
    showToast({
      message: strings.detail.deleted,
      action: { label: strings.detail.undo, onPress: () => restoration.mutate(deletedSession) },
    });
    closeScreen();
  }

  return (
    <StackScreen
      title={strings.detail.title}
      parentHref="/history"
      action={
        !isDeletedElsewhere && (
          <IconButton icon={Trash} label={strings.detail.delete} onPress={deleteWithUndo} />
        )
      }
      footer={
        (hasChanges || isDeletedElsewhere) && (
          <>
            <TimingNotice form={form} session={session} />
            <Button
              label={isDeletedElsewhere ? strings.detail.restore : strings.form.save}
              loading={isSaving}
              onPress={submitForm}
            />
          </>
        )
      }
    >
      {isDeletedElsewhere && (
        <Banner {...strings.detail.deletedElsewhere} tone="error" icon={Trash} />
      )}
      <SessionOverview session={session} />
      <Columns
        start={<LabelFields control={form.control} />}
        end={<TimingFields form={form} session={session} />}
      />
      {guard.dialog}
    </StackScreen>
  );
}
