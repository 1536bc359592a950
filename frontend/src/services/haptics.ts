import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export function playPressHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function playSnapHaptic(): void {
  void selectionAsync();
}

export function playRejectionHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}
