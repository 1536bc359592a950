import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playPressHaptic } from '@/services/haptics';

jest.mock('expo-haptics');

test('a press on Android plays touch feedback, which needs no VIBRATE permission', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  playPressHaptic();

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith('virtual-key');
  expect(impactAsync).not.toHaveBeenCalled();
});
