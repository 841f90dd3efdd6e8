interface LockScreenText {
  title: string;
  detail: string;
}

interface RunningContent extends LockScreenText {
  status: 'running';
  /** `endsAt` minus the planned length, so that paused time does not count as progress. */
  startsAt: number;
  endsAt: number;
  /** Replaces the countdown at `endsAt`, when the app may be suspended. */
  finished: LockScreenText;
}

interface PausedContent extends LockScreenText {
  status: 'paused';
  remainingLabel: string;
  remainingRatio: number;
}

export type LockScreenContent = { phase: 'focus' | 'break' } & (RunningContent | PausedContent);

/** A countdown that the system draws while the app is suspended. */
export interface LockScreen {
  /** Replaces what is shown; `null` removes it. Rejects when the system refuses. */
  setContent(content: LockScreenContent | null): Promise<void>;
}
