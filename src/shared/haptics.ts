import * as Haptics from 'expo-haptics';

const EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

let isEnabled = true;

export function setHapticsEnabled(enabled: boolean): void {
  isEnabled = enabled;
}

export function playHaptic(effect: keyof typeof EFFECTS): void {
  // A device without a haptic engine rejects, which must not fail the action.
  if (isEnabled) EFFECTS[effect]().catch(() => undefined);
}
