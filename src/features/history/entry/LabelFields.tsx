import { router } from 'expo-router';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { usePremium } from '@/features/billing/usePremium';
import { isNoteWithinLimit, MAX_NOTE_LENGTH } from '@/features/sessions/session';
import { strings as sessionStrings } from '@/features/sessions/strings';
import { resolveTag } from '@/features/tags/tagLookup';
import { TagPickerChip } from '@/features/tags/TagPickerChip';
import { useTagLookup } from '@/features/tags/useTags';
import { FormTextField } from '@/shared/components/FormTextField';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';

import { strings } from '../strings';
import type { EntryValues } from './entryRules';

/** The tag and the note. Without premium a stored tag is shown but cannot be changed. */
export function LabelFields({ control }: { control: Control<EntryValues> }): ReactElement {
  const isPremium = usePremium();
  const lookup = useTagLookup();
  const { field: tagField } = useController({ control, name: 'tagId' });

  return (
    <>
      <Section>
        {isPremium ? (
          <Row
            title={strings.form.tag}
            icon={TagIcon}
            trailing={
              <TagPickerChip tagId={tagField.value} onChange={tagField.onChange} surface="card" />
            }
          />
        ) : (
          <Row
            title={strings.form.tag}
            subtitle={resolveTag(lookup, tagField.value)?.name}
            icon={TagIcon}
            locked
            onPress={() => router.navigate('/paywall')}
          />
        )}
      </Section>
      <FormTextField
        control={control}
        name="note"
        rules={{ validate: (note) => isNoteWithinLimit(note) || sessionStrings.noteTooLong }}
        label={strings.form.note}
        placeholder={strings.form.notePlaceholder}
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
    </>
  );
}
