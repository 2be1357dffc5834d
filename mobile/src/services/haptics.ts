import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

const HAPTICS = {
  selection: selectionAsync,
  saved: () => notificationAsync(NotificationFeedbackType.Success),
  failed: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(event: keyof typeof HAPTICS): void {
  // A phone without a haptic engine rejects, and the action does not depend on the feedback.
  HAPTICS[event]().catch(() => undefined);
}
