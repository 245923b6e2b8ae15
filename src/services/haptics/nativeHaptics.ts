import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEffect, Haptics } from './haptics';

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** On Android, the functions above drive the vibrator directly and need the VIBRATE permission. */
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  success: AndroidHaptics.Confirm,
  error: AndroidHaptics.Reject,
};

export const nativeHaptics: Haptics = {
  play(effect) {
    const playback =
      Platform.OS === 'android' ? performAndroidHapticsAsync(ANDROID_EFFECTS[effect]) : IOS_EFFECTS[effect]();
    // `Confirm` and `Reject` are rejected below Android 11. The action that the effect accompanies still happened.
    playback.catch(() => undefined);
  },
};
