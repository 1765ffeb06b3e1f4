import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticFeedback, Haptics } from '../interaction';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  playFeedback: (feedback) => void FEEDBACK_PLAYERS[feedback](),
};
