import * as Haptics from 'expo-haptics';

import type { FeedbackService } from './types';

export const hapticFeedback: FeedbackService = {
  confirmSelection: () => void Haptics.selectionAsync(),
  announceMessage: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};
