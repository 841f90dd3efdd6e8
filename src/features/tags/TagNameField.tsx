import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { FormTextField } from '@/shared/components/FormTextField';

import { strings } from './strings';
import { getTagNameKey, MAX_TAG_NAME_LENGTH, validateTagName, type Tag } from './tag';

export type TagValues = Pick<Tag, 'name' | 'color'>;

interface TagNameFieldProps {
  control: Control<TagValues>;
  /** Every tag except the one being renamed. */
  otherTags: Tag[];
  autoFocus: boolean;
  onSubmit(): unknown;
}

function getErrorMessage(name: string, otherTags: Tag[]): string | undefined {
  const error = validateTagName(name, otherTags);
  if (!error) return undefined;
  const key = getTagNameKey(name);
  const isArchived = otherTags.some((tag) => tag.archived && getTagNameKey(tag.name) === key);
  return isArchived ? strings.archivedDuplicate : strings.nameErrors[error];
}

export function TagNameField({
  control,
  otherTags,
  autoFocus,
  onSubmit,
}: TagNameFieldProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name="name"
      rules={{ validate: (name) => getErrorMessage(name, otherTags) }}
      label={strings.name}
      placeholder={strings.namePlaceholder}
      characterLimit={MAX_TAG_NAME_LENGTH}
      autoFocus={autoFocus}
      returnKeyType="done"
      submitBehavior="submit"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
