import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { nativeHaptics } from './nativeHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

test('uses the notification feedback on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  nativeHaptics.play('success');

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('uses the view feedback on Android, which needs no permission', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  nativeHaptics.play('success');

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith('confirm');
});
