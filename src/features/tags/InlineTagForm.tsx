import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { FormTextField } from '@/shared/components/FormTextField';
import { useDatabaseMutation } from '@/shared/database/useDatabase';
import { spacing } from '@/shared/theme';

import { strings } from './strings';
import { MAX_TAG_COUNT, MAX_TAG_NAME_LENGTH, suggestTagColor, type Tag } from './tag';
import { createTagNameRules } from './tagNameRules';
import { createTag } from './tagRepository';
import { useTags } from './useTags';

/** A button that expands into a name field. The colour is chosen automatically. */
export function InlineTagForm({ onCreate }: { onCreate(tag: Tag): void }): ReactElement {
  const tags = useTags();
  const [isExpanded, setIsExpanded] = useState(false);
  const { control, handleSubmit } = useForm({ defaultValues: { name: '' } });
  const creation = useDatabaseMutation(createTag);
  const submitForm = handleSubmit(async ({ name }) => {
    if (creation.isPending) return;
    // `useDatabaseMutation` reports a failure, and the form keeps its text.
    await creation.mutateAsync({ name, color: suggestTagColor(tags) }).then(onCreate, () => {});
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
      <FormTextField
        control={control}
        name="name"
        rules={createTagNameRules(tags)}
        label={strings.name}
        placeholder={strings.namePlaceholder}
        characterLimit={MAX_TAG_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={strings.picker.add} loading={creation.isPending} onPress={submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
