import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playAnswerHaptic(isCorrect: boolean): void {
  const type = isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning;
  // The screen shows the same feedback, so a phone that cannot vibrate loses nothing.
  notificationAsync(type).catch(() => undefined);
}
