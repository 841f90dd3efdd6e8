import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { isNoteWithinLimit, MAX_NOTE_LENGTH, type Session } from '@/features/sessions/session';
import { updateSession } from '@/features/sessions/sessionRepository';
import { strings as sessionStrings } from '@/features/sessions/strings';
import { Button } from '@/shared/components/Button';
import { DiscardChangesDialog } from '@/shared/components/DiscardChangesDialog';
import { FormTextField } from '@/shared/components/FormTextField';
import { Sheet } from '@/shared/components/Sheet';
import { showToast } from '@/shared/components/toast';
import { useDatabaseMutation } from '@/shared/database/useDatabase';

import { strings } from '../strings';

interface NoteSheetProps {
  session: Session;
  onClose(): void;
}

export function NoteSheet({ session, onClose }: NoteSheetProps): ReactElement {
  const form = useForm({ defaultValues: { note: session.note }, mode: 'onChange' });
  const { isDirty } = form.formState;
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { mutateAsync: saveNote } = useDatabaseMutation((tx, note: string) =>
    updateSession(tx, session.id, { note }),
  );

  const submitForm = form.handleSubmit(async ({ note }) => {
    if (!(await saveNote(note))) showToast({ message: strings.summary.sessionDeleted });
    onClose();
  });

  return (
    <>
      <Sheet
        visible
        title={strings.summary.noteTitle}
        onDismiss={isDirty ? () => setIsDiscarding(true) : onClose}
        footer={<Button label={strings.summary.saveNote} onPress={() => submitForm()} />}
      >
        <FormTextField
          control={form.control}
          name="note"
          label={strings.summary.noteLabel}
          characterLimit={MAX_NOTE_LENGTH}
          rules={{ validate: (note) => isNoteWithinLimit(note) || sessionStrings.noteTooLong }}
          multiline
          autoFocus
        />
      </Sheet>
      <DiscardChangesDialog
        visible={isDiscarding}
        onDiscard={onClose}
        onCancel={() => setIsDiscarding(false)}
      />
    </>
  );
}
