import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import { EmptyState } from '@/shared/components/EmptyState';
import { OptionSheet, type Option } from '@/shared/components/OptionSheet';
import { Sheet } from '@/shared/components/Sheet';
import { useTheme } from '@/shared/theme';

import { InlineTagForm } from './InlineTagForm';
import { strings } from './strings';
import type { Tag } from './tag';
import { createTagOption } from './tagOption';
import { useTags } from './useTags';

interface TagPickerSheetProps {
  visible: boolean;
  selectedTag: Tag | null;
  onSelect(tagId: string | null): void;
  onDismiss(): void;
}

export function TagPickerSheet({
  visible,
  selectedTag,
  onSelect,
  onDismiss,
}: TagPickerSheetProps): ReactElement {
  const { colors } = useTheme();
  const tags = useTags();
  // An archived tag is listed only while it is the current choice.
  const listedTags = tags.filter((tag) => !tag.archived || tag.id === selectedTag?.id);
  const sheetProps = {
    visible,
    onDismiss,
    title: strings.picker.title,
    footer: (
      <InlineTagForm
        onCreate={(tag) => {
          onSelect(tag.id);
          onDismiss();
        }}
      />
    ),
  };

  if (listedTags.length === 0) {
    const title = tags.length === 0 ? strings.empty.title : strings.picker.allArchivedTitle;
    return (
      <Sheet {...sheetProps}>
        <EmptyState compact icon={TagIcon} title={title} message={strings.empty.message} />
      </Sheet>
    );
  }
  const options: Option<string | null>[] = [
    { value: null, label: strings.noTag, dotColor: colors.hairline },
    ...listedTags.map(createTagOption),
  ];
  return (
    <OptionSheet
      {...sheetProps}
      options={options}
      value={selectedTag?.id ?? null}
      onSelect={onSelect}
    />
  );
}
