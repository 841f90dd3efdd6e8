import { showToast } from '@/shared/components/toast';
import type { WriteTransaction } from '@/shared/database/transaction';
import { useDatabaseMutation } from '@/shared/database/useDatabase';

import { setCompletionSummary } from './completionSummary';
import type { TimerCommand, Transition } from './machine/commands';
import { readNextTagId } from './nextTag';
import { strings } from './strings';
import { runTimerCommand } from './timerRepository';

type StartCommand = Extract<TimerCommand, { type: 'start' }>;

/** A start takes its tag from the database, which can be ahead of the last render. */
export type UserCommand = Exclude<TimerCommand, StartCommand> | Omit<StartCommand, 'tagId'>;

async function runUserCommand(
  tx: WriteTransaction,
  command: UserCommand,
): Promise<Transition | null> {
  if (command.type !== 'start') return runTimerCommand(tx, command);
  return runTimerCommand(tx, { ...command, tagId: await readNextTagId(tx) });
}

function reportTransition(transition: Transition | null): void {
  const written = transition?.sessions ?? [];
  if (written.some((session) => session.deleted)) showToast({ message: strings.discarded });
  if (written.some((session) => session.phase === 'focus')) setCompletionSummary(null);
}

export function useTimerCommand(): (command: UserCommand) => void {
  const { mutate } = useDatabaseMutation(runUserCommand);
  return (command) => mutate(command, { onSuccess: reportTransition });
}
