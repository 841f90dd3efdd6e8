import { strings } from './strings';
import { getTagNameKey, validateTagName, type Tag } from './tag';

/** The react-hook-form rules of a name field. `otherTags` excludes the tag being renamed. */
export function createTagNameRules(otherTags: Tag[]): { validate(name: string): string | true } {
  return {
    validate(name) {
      const error = validateTagName(name, otherTags);
      if (!error) return true;
      const key = getTagNameKey(name);
      const isArchived = otherTags.some((tag) => tag.archived && getTagNameKey(tag.name) === key);
      return isArchived ? strings.archivedDuplicate : strings.nameErrors[error];
    },
  };
}
