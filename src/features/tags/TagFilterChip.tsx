import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { usePremium } from '@/features/billing/usePremium';
import { Chip } from '@/shared/components/Chip';
import { OptionSheet, type Option } from '@/shared/components/OptionSheet';
import { useTheme } from '@/shared/theme';

import { LockedTagChip } from './LockedTagChip';
import { strings } from './strings';
import type { TagFilter } from './tagFilter';
import { createTagOption } from './tagOption';
import { useTags } from './useTags';

interface TagFilterChipProps {
  value: TagFilter;
  onChange(filter: TagFilter): void;
  surface?: 'background' | 'card';
}

function parseOptionValue(value: string): TagFilter {
  return value === 'all' || value === 'untagged' ? { kind: value } : { kind: 'tag', tagId: value };
}

export function TagFilterChip({ value, onChange, surface }: TagFilterChipProps): ReactElement {
  const { colors } = useTheme();
  const isPremium = usePremium();
  const tags = useTags();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!isPremium) return <LockedTagChip surface={surface} />;

  const options: Option<string>[] = [
    { value: 'all', label: strings.filter.all, dotColor: colors.text },
    ...tags.filter((tag) => !tag.archived).map(createTagOption),
    { value: 'untagged', label: strings.filter.untagged, dotColor: colors.hairline },
    ...tags.filter((tag) => tag.archived).map(createTagOption),
  ];
  const optionValue = value.kind === 'tag' ? value.tagId : value.kind;
  const selectedOption = options.find((option) => option.value === optionValue);
  const label = selectedOption?.label ?? strings.filter.all;

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={strings.filter.accessibilityLabel(label)}
        dotColor={value.kind === 'tag' ? selectedOption?.dotColor : undefined}
        trailingIcon={ChevronDown}
        surface={surface}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={strings.filter.title}
        options={options}
        value={optionValue}
        onSelect={(selectedValue) => onChange(parseOptionValue(selectedValue))}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
