import { useEffect, useState } from 'react';

import { playHaptic } from '@/shared/haptics';

export interface StepperOptions {
  value: number;
  min: number;
  max: number;
  step?: number;
  /** The new value stays on screen until a returned promise settles. */
  onChange(value: number): unknown;
}

type Direction = 1 | -1;

interface Stepper {
  text: string;
  isClamped: boolean;
  setText(text: string): void;
  commitText(): void;
  stepOnce(direction: Direction): void;
  startRepeat(direction: Direction): void;
  stopRepeat(): void;
}

const REPEAT_INTERVAL_MS = 90;

/** The next multiple of `step` after `value` in `direction`. */
function getNextValue(value: number, direction: Direction, step: number): number {
  const round = direction > 0 ? Math.floor : Math.ceil;
  return (round(value / step) + direction) * step;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function useStepper({ value, min, max, step = 1, onChange }: StepperOptions): Stepper {
  const [draft, setDraft] = useState<string | null>(null);
  const [isClamped, setIsClamped] = useState(false);
  const [repeatDirection, setRepeatDirection] = useState<Direction | null>(null);
  const draftValue = Math.round(parseFloat(draft?.replace(',', '.') ?? ''));
  const currentValue = Number.isNaN(draftValue) ? value : draftValue;

  useEffect(() => {
    if (repeatDirection === null) return;
    const timeout = setTimeout(() => {
      const nextValue = getNextValue(currentValue, repeatDirection, step);
      setDraft(String(clampValue(nextValue, min, max)));
    }, REPEAT_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [repeatDirection, currentValue, step, min, max]);

  async function commitValue(requestedValue: number): Promise<void> {
    const clampedValue = clampValue(requestedValue, min, max);
    const committedText = String(clampedValue);
    setIsClamped(clampedValue !== requestedValue);
    playHaptic(clampedValue === requestedValue ? 'selection' : 'warning');
    setDraft(committedText);
    await Promise.allSettled([onChange(clampedValue)]);
    setDraft((latestDraft) => (latestDraft === committedText ? null : latestDraft));
  }

  return {
    text: draft ?? String(value),
    isClamped,
    setText: setDraft,
    commitText() {
      if (draft === null) return;
      if (Number.isNaN(draftValue)) {
        setDraft(null);
        setIsClamped(true);
      } else {
        void commitValue(draftValue);
      }
    },
    stepOnce: (direction) => void commitValue(getNextValue(currentValue, direction, step)),
    startRepeat: setRepeatDirection,
    stopRepeat() {
      if (repeatDirection === null) return;
      setRepeatDirection(null);
      void commitValue(currentValue);
    },
  };
}
