import { isPremium } from '@/features/billing/entitlement';
import { readEntitlement } from '@/features/billing/entitlementRepository';
import { usePremium } from '@/features/billing/usePremium';
import { readSettings } from '@/features/preferences/settingsRepository';
import { useSettings } from '@/features/preferences/useSettings';
import type { Tag } from '@/features/tags/tag';
import { readTagLookup, resolveTag } from '@/features/tags/tagLookup';
import { useTagLookup } from '@/features/tags/useTags';
import type { Transaction } from '@/shared/database/transaction';

// The tag of the next session is the last one chosen, while it can still be used.

function getUsableTagId(tag: Tag | null, hasPremium: boolean): string | null {
  return hasPremium && tag && !tag.archived ? tag.id : null;
}

export async function readNextTagId(tx: Transaction): Promise<string | null> {
  const tag = resolveTag(await readTagLookup(tx), (await readSettings(tx)).selectedTagId);
  return getUsableTagId(tag, isPremium(await readEntitlement(tx), tx.now));
}

export function useNextTagId(): string | null {
  return getUsableTagId(resolveTag(useTagLookup(), useSettings().selectedTagId), usePremium());
}
