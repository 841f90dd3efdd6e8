import { formatCount } from '@/shared/format/number';

import { MAX_TAG_COUNT, MAX_TAG_NAME_LENGTH, type TagNameError } from './tag';

export const strings = {
  noTag: 'No tag',
  archived: 'Archived',
  newTag: 'New tag',
  name: 'Tag name',
  namePlaceholder: 'Thesis, Client work, Reading…',
  nameErrors: {
    empty: 'Give the tag a name.',
    tooLong: `Keep the name to ${MAX_TAG_NAME_LENGTH} characters.`,
    duplicate: 'You already have a tag with this name.',
  } satisfies Record<TagNameError, string>,
  archivedDuplicate: 'An archived tag has this name. You can restore it in Settings › Tags.',
  limitReached: `You’ve reached ${MAX_TAG_COUNT} tags, archived ones included. Delete one to make room.`,
  empty: {
    title: 'No tags yet',
    message: 'Tag sessions by project or subject to see where your time goes.',
  },
  locked: { label: 'Tags · Premium', accessibilityLabel: 'Tags, Premium' },
  picker: {
    title: 'Choose a tag',
    accessibilityLabel: (name: string): string => `Tag: ${name}`,
    add: 'Add tag',
    allArchivedTitle: 'All your tags are archived',
  },
  filter: {
    title: 'Filter by tag',
    all: 'All tags',
    untagged: 'Untagged',
    accessibilityLabel: (name: string): string => `Filter by tag: ${name}`,
  },
  manager: {
    title: 'Tags',
    active: 'Your tags',
    count: (tagCount: number): string => `${tagCount} of ${MAX_TAG_COUNT}`,
    archivedFooter: 'Archived tags stay on their sessions and in filters, but leave the picker.',
    noSessions: 'No sessions yet',
    usage: (sessionCount: number, duration: string): string =>
      `${formatCount(sessionCount, 'session')} · ${duration}`,
  },
  editor: {
    title: 'Edit tag',
    color: 'Colour',
    colorNames: {
      '#3B82F6': 'Blue',
      '#8B5CF6': 'Violet',
      '#0D9488': 'Teal',
      '#F59E0B': 'Amber',
      '#EC4899': 'Pink',
      '#65A30D': 'Green',
      '#EF4444': 'Red',
      '#06B6D4': 'Cyan',
      '#A16207': 'Brown',
      '#64748B': 'Slate',
    },
    create: 'Create tag',
    save: 'Save',
    archive: 'Archive',
    restore: 'Restore',
    delete: 'Delete',
    archivedToast: (name: string): string => `${name} archived`,
    restoredToast: (name: string): string => `${name} restored`,
  },
  deletion: {
    title: (name: string): string => `Delete “${name}”?`,
    message: (sessionCount: number): string =>
      sessionCount === 0
        ? 'No sessions use this tag.'
        : `${formatCount(sessionCount, 'session')} will stay in your history without a tag. This can’t be undone.`,
    confirm: 'Delete tag',
    archive: 'Archive instead',
    toast: (name: string): string => `${name} deleted`,
  },
} as const;
