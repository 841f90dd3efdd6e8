import { tags } from '@/shared/database/schema';
import { useDatabaseValue } from '@/shared/database/useDatabase';

import type { Tag } from './tag';
import { readTagLookup, type TagLookup } from './tagLookup';
import { listTags } from './tagRepository';

interface TagData {
  list: Tag[];
  lookup: TagLookup;
}

function useTagData(): TagData {
  return useDatabaseValue({
    queryKey: ['tags'],
    tables: [tags],
    read: async (tx) => ({ list: await listTags(tx), lookup: await readTagLookup(tx) }),
  });
}

export function useTags(): Tag[] {
  return useTagData().list;
}

export function useTagLookup(): TagLookup {
  return useTagData().lookup;
}
