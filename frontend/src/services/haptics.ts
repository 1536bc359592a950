import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

/**
 * Android imitates the iOS effects with the vibration motor, which ignores the phone's touch feedback setting.
 * `androidEffect` must exist on every Android version; `Reject` and the segment ticks do not.
 */
function playHaptic(androidEffect: AndroidHaptics, playIosEffect: () => Promise<void>): void {
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(androidEffect) : playIosEffect());
}

export function playPressHaptic(): void {
  playHaptic(AndroidHaptics.Virtual_Key, () => impactAsync(ImpactFeedbackStyle.Light));
}

export function playSnapHaptic(): void {
  playHaptic(AndroidHaptics.Clock_Tick, selectionAsync);
}

export function playRejectionHaptic(): void {
  playHaptic(AndroidHaptics.Long_Press, () => notificationAsync(NotificationFeedbackType.Error));
}
