import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../services/haptics';

/** Many terminals have no vibration motor. */
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const haptics: Haptics = {
  signalSelection: () => ignoreFailure(selectionAsync()),
  signalSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
  signalError: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Error)),
};
