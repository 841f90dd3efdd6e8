import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { updateSettings } from '@/features/preferences/settingsRepository';
import { useSettings } from '@/features/preferences/useSettings';
import { useDatabaseMutation } from '@/shared/database/useDatabase';
import { playHaptic } from '@/shared/haptics';

import { getDialMinutes, isOnRing } from './dialGeometry';

interface DialDrag {
  gesture: PanGesture;
  /** Follows the finger during a drag. */
  focusMin: number;
  saveFocusMin(minutes: number): void;
}

/** Sets the focus length from a drag on the ring, with one write on release. */
export function useDialDrag(size: number, isEnabled: boolean): DialDrag {
  const storedMin = useSettings().focusMin;
  const { mutate } = useDatabaseMutation(updateSettings);
  const draggedMin = useSharedValue<number | null>(null);
  // The draft outlives the drag until the stored value changes, so the knob does not jump back.
  const [draft, setDraft] = useState<{ minutes: number; storedMin: number } | null>(null);
  if (draft && draft.storedMin !== storedMin) setDraft(null);

  function saveFocusMin(focusMin: number): void {
    mutate({ focusMin }, { onError: () => setDraft(null) });
  }

  function showDraft(minutes: number): void {
    setDraft({ minutes, storedMin });
    playHaptic('selection');
  }

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .manualActivation(true)
    .onTouchesDown(({ allTouches: [touch] }, manager) => {
      // A touch on the disc scrolls the screen instead.
      if (!touch || !isOnRing(touch, size)) manager.fail();
    })
    .onTouchesMove((_event, manager) => manager.activate())
    .onUpdate((touch) => {
      const minutes = getDialMinutes(touch, size, draggedMin.get());
      if (minutes !== draggedMin.get()) scheduleOnRN(showDraft, minutes);
      draggedMin.set(minutes);
    })
    .onFinalize(() => {
      const minutes = draggedMin.get();
      if (minutes !== null) scheduleOnRN(saveFocusMin, minutes);
      draggedMin.set(null);
    });

  return { gesture, focusMin: draft?.minutes ?? storedMin, saveFocusMin };
}
