import * as Haptics from 'expo-haptics';

// Haptics only accompany an action, so a device that has none is not an error.
export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(() => undefined);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined);
}
