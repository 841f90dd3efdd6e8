import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 350;

interface DoubleTapGuard {
  /** A tap now would be the second of a double tap, and land on whatever the first one revealed. */
  isGuarded: boolean;
  startGuard(): void;
}

export function useDoubleTapGuard({ startsOnMount = false } = {}): DoubleTapGuard {
  const [isGuarded, setIsGuarded] = useState(startsOnMount);

  useEffect(() => {
    if (!isGuarded) return;
    const timeoutId = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeoutId);
  }, [isGuarded]);

  return { isGuarded, startGuard: () => setIsGuarded(true) };
}
