import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';

import { DiscardChangesDialog } from './DiscardChangesDialog';

interface UnsavedChangesGuard {
  /** The screen must render this. */
  dialog: ReactElement;
  /** Lets the next navigation through, for use after a save or a deletion. */
  allowNavigation(): void;
}

/** Asks before any navigation removes the screen while `hasChanges` is true. */
export function useUnsavedChangesGuard(hasChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    dialog: (
      <DiscardChangesDialog
        visible={blockedAction !== null}
        onCancel={() => setBlockedAction(null)}
        onDiscard={() => {
          setBlockedAction(null);
          if (blockedAction) navigation.dispatch(blockedAction);
        }}
      />
    ),
    allowNavigation() {
      isAllowed.current = true;
    },
  };
}
