import { usePremium } from '@/features/billing/usePremium';
import { useSettings } from '@/features/preferences/useSettings';
import { resolveTag } from '@/features/tags/tagLookup';
import { useTagLookup } from '@/features/tags/useTags';
import { showToast } from '@/shared/components/toast';
import { useDatabaseMutation } from '@/shared/database/useDatabase';

import { setCompletionSummary } from './completionSummary';
import type { TimerCommand, Transition } from './machine/commands';
import { strings } from './strings';
import { runTimerCommand } from './timerRepository';

function reportTransition(transition: Transition | null): void {
  const written = transition?.sessions ?? [];
  if (written.some((session) => session.deleted)) showToast({ message: strings.discarded });
  if (written.some((session) => session.phase === 'focus')) setCompletionSummary(null);
}

export function useTimerCommand(): (command: TimerCommand) => void {
  const { mutate } = useDatabaseMutation(runTimerCommand);
  return (command) => mutate(command, { onSuccess: reportTransition });
}

/** The tag of the next session: the last one chosen, while it can still be used. */
export function useNextTagId(): string | null {
  const tag = resolveTag(useTagLookup(), useSettings().selectedTagId);
  return usePremium() && tag && !tag.archived ? tag.id : null;
}
