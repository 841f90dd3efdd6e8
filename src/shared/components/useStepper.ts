import { useEffect, useState } from 'react';

import { playHaptic } from '@/shared/haptics';
import { clamp, type Limit } from '@/shared/limits';

export interface StepperOptions extends Limit {
  value: number;
  step?: number;
  onChange(value: number): void;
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
/** After this, a committed value that was never saved reverts to `value`. */
const PENDING_TIMEOUT_MS = 1000;

/** The next multiple of `step` after `value` in `direction`. */
function getNextValue(value: number, direction: Direction, step: number): number {
  const round = direction > 0 ? Math.floor : Math.ceil;
  return (round(value / step) + direction) * step;
}

export function useStepper({ value, min, max, step = 1, onChange }: StepperOptions): Stepper {
  /** Text being typed, or the running value while a button is held. */
  const [draft, setDraft] = useState<string | null>(null);
  /** A committed value that `value` does not reflect yet. */
  const [pendingValue, setPendingValue] = useState<number | null>(null);
  const [isClamped, setIsClamped] = useState(false);
  const [repeatDirection, setRepeatDirection] = useState<Direction | null>(null);
  if (pendingValue === value) setPendingValue(null);

  const draftValue = Math.round(parseFloat(draft?.replace(',', '.') ?? ''));
  const currentValue = Number.isNaN(draftValue) ? (pendingValue ?? value) : draftValue;

  useEffect(() => {
    if (pendingValue === null) return;
    const timeout = setTimeout(() => setPendingValue(null), PENDING_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [pendingValue]);

  useEffect(() => {
    if (repeatDirection === null) return;
    const timeout = setTimeout(() => {
      const nextValue = getNextValue(currentValue, repeatDirection, step);
      setDraft(String(clamp(nextValue, { min, max })));
    }, REPEAT_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [repeatDirection, currentValue, step, min, max]);

  function commitValue(requestedValue: number): void {
    const clampedValue = clamp(requestedValue, { min, max });
    setIsClamped(clampedValue !== requestedValue);
    playHaptic(clampedValue === requestedValue ? 'selection' : 'warning');
    setDraft(null);
    setPendingValue(clampedValue);
    onChange(clampedValue);
  }

  return {
    text: draft ?? String(currentValue),
    isClamped,
    setText: setDraft,
    commitText() {
      if (draft === null) return;
      if (Number.isNaN(draftValue)) {
        setDraft(null);
        setIsClamped(true);
      } else {
        commitValue(draftValue);
      }
    },
    stepOnce: (direction) => commitValue(getNextValue(currentValue, direction, step)),
    startRepeat: setRepeatDirection,
    stopRepeat() {
      if (repeatDirection === null) return;
      setRepeatDirection(null);
      commitValue(currentValue);
    },
  };
}
