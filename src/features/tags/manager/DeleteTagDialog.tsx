import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { showToast } from '@/shared/components/toast';
import { useDatabaseMutation } from '@/shared/database/useDatabase';

import { strings } from '../strings';
import type { Tag } from '../tag';
import { deleteTag, updateTag } from '../tagRepository';

interface DeleteTagDialogProps {
  tag: Tag;
  sessionCount: number;
  /** Called after the tag has been deleted or archived. */
  onDone(): void;
  onCancel(): void;
}

export function DeleteTagDialog({
  tag,
  sessionCount,
  onDone,
  onCancel,
}: DeleteTagDialogProps): ReactElement {
  const deletion = useDatabaseMutation(deleteTag);
  const archiving = useDatabaseMutation((tx) => updateTag(tx, tag.id, { archived: true }));

  async function confirmDeletion(): Promise<void> {
    await deletion.mutateAsync(tag.id);
    showToast({ message: strings.deletion.toast(tag.name) });
    onDone();
  }

  async function archiveTag(): Promise<void> {
    await archiving.mutateAsync();
    showToast({ message: strings.editor.archivedToast(tag.name) });
    onDone();
  }

  return (
    <ConfirmDialog
      visible
      destructive
      icon={Trash}
      title={strings.deletion.title(tag.name)}
      message={strings.deletion.message(sessionCount)}
      confirmLabel={strings.deletion.confirm}
      alternative={
        tag.archived ? undefined : { label: strings.deletion.archive, onPress: archiveTag }
      }
      onConfirm={confirmDeletion}
      onCancel={onCancel}
    />
  );
}
