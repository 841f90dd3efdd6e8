import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { useDatabaseMutation } from '@/shared/database/useDatabase';
import { spacing } from '@/shared/theme';

import { strings } from './strings';
import { MAX_TAG_COUNT, suggestTagColor, type Tag } from './tag';
import { TagNameField } from './TagNameField';
import { createTag } from './tagRepository';
import { useTags } from './useTags';

/** A button that expands into a name field. The colour is chosen automatically. */
export function InlineTagForm({ onCreate }: { onCreate(tag: Tag): void }): ReactElement {
  const tags = useTags();
  const [isExpanded, setIsExpanded] = useState(false);
  const { control, handleSubmit } = useForm({
    defaultValues: { name: '', color: suggestTagColor(tags) },
  });
  const creation = useDatabaseMutation(createTag);
  const submitForm = handleSubmit(async (values) => {
    if (creation.isPending) return;
    // `useDatabaseMutation` reports a failure, and the form keeps its text.
    await creation.mutateAsync(values).then(onCreate, () => {});
  });

  if (!isExpanded) {
    return tags.length >= MAX_TAG_COUNT ? (
      <Banner message={strings.limitReached} />
    ) : (
      <Button
        label={strings.newTag}
        icon={Plus}
        variant="tinted"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <View style={styles.form}>
      <TagNameField control={control} otherTags={tags} autoFocus onSubmit={submitForm} />
      <Button label={strings.picker.add} loading={creation.isPending} onPress={submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
