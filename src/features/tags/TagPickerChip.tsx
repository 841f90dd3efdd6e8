import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TagIcon from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';

import { usePremium } from '@/features/billing/usePremium';
import { Chip } from '@/shared/components/Chip';

import { LockedTagChip } from './LockedTagChip';
import { strings } from './strings';
import { resolveTag } from './tagLookup';
import { TagPickerSheet } from './TagPickerSheet';
import { useTagLookup } from './useTags';

interface TagPickerChipProps {
  /** As stored: the id of a merged or deleted tag is resolved here. */
  tagId: string | null;
  onChange(tagId: string | null): void;
  surface?: 'background' | 'card';
}

export function TagPickerChip({ tagId, onChange, surface }: TagPickerChipProps): ReactElement {
  const isPremium = usePremium();
  const tag = resolveTag(useTagLookup(), tagId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!isPremium) return <LockedTagChip surface={surface} />;

  const label = tag?.name ?? strings.noTag;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={strings.picker.accessibilityLabel(label)}
        dotColor={tag?.color}
        // On a card the chip sits in a row that has this icon already.
        icon={tag || surface === 'card' ? undefined : TagIcon}
        trailingIcon={ChevronDown}
        surface={surface}
        onPress={() => setIsSheetVisible(true)}
      />
      <TagPickerSheet
        visible={isSheetVisible}
        selectedTag={tag}
        onSelect={onChange}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
