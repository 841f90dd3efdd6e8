import type { Option } from '@/shared/components/OptionSheet';

import { strings } from './strings';
import type { Tag } from './tag';

export function createTagOption(tag: Tag): Option<string> {
  return {
    value: tag.id,
    label: tag.name,
    subtitle: tag.archived ? strings.archived : undefined,
    dotColor: tag.color,
  };
}
