import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/shared/components/Button';
import { DiscardChangesDialog } from '@/shared/components/DiscardChangesDialog';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import { Sheet } from '@/shared/components/Sheet';
import { showToast } from '@/shared/components/toast';
import { useDatabaseMutation } from '@/shared/database/useDatabase';

import { strings } from '../strings';
import { suggestTagColor, type Tag } from '../tag';
import { TagNameField, type TagValues } from '../TagNameField';
import { createTag, updateTag } from '../tagRepository';
import { useTags } from '../useTags';
import { ColorPicker } from './ColorPicker';
import { DeleteTagDialog } from './DeleteTagDialog';

interface TagEditorSheetProps {
  /** Null creates a tag. */
  tag: Tag | null;
  sessionCount: number;
  onClose(): void;
}

export function TagEditorSheet({ tag, sessionCount, onClose }: TagEditorSheetProps): ReactElement {
  const tags = useTags();
  const [dialog, setDialog] = useState<'discard' | 'delete' | null>(null);
  const { control, handleSubmit, formState } = useForm<TagValues>({
    defaultValues: { name: tag?.name ?? '', color: tag?.color ?? suggestTagColor(tags) },
  });
  const { isDirty } = formState;
  const { field: colorField } = useController({ control, name: 'color' });
  const saving = useDatabaseMutation(async (tx, values: TagValues & { archived?: boolean }) => {
    await (tag ? updateTag(tx, tag.id, values) : createTag(tx, values));
  });

  const submitForm = handleSubmit((values) => {
    if (!saving.isPending) saving.mutate(values, { onSuccess: onClose });
  });
  // Saves the form too, so that archiving loses no edit.
  const toggleArchived = handleSubmit(async (values) => {
    const archived = !tag?.archived;
    await saving.mutateAsync({ ...values, archived });
    const formatMessage = archived ? strings.editor.archivedToast : strings.editor.restoredToast;
    showToast({ message: formatMessage(values.name.trim()) });
    onClose();
  });

  return (
    <>
      <Sheet
        visible
        title={tag ? strings.editor.title : strings.newTag}
        onDismiss={() => (isDirty ? setDialog('discard') : onClose())}
        footer={
          <Button
            label={tag ? strings.editor.save : strings.editor.create}
            loading={saving.isPending}
            onPress={submitForm}
          />
        }
      >
        <TagNameField
          control={control}
          otherTags={tags.filter((other) => other.id !== tag?.id)}
          autoFocus={!tag}
          onSubmit={submitForm}
        />
        <ColorPicker value={colorField.value} onChange={colorField.onChange} />
        {tag && (
          <Section>
            <Row
              title={tag.archived ? strings.editor.restore : strings.editor.archive}
              icon={tag.archived ? ArchiveRestore : Archive}
              chevron={false}
              onPress={toggleArchived}
            />
            <Row
              title={strings.editor.delete}
              icon={Trash}
              destructive
              chevron={false}
              onPress={() => setDialog('delete')}
            />
          </Section>
        )}
      </Sheet>
      <DiscardChangesDialog
        visible={dialog === 'discard'}
        onDiscard={onClose}
        onCancel={() => setDialog(null)}
      />
      {tag && dialog === 'delete' && (
        <DeleteTagDialog
          tag={tag}
          sessionCount={sessionCount}
          onDone={onClose}
          onCancel={() => setDialog(null)}
        />
      )}
    </>
  );
}
