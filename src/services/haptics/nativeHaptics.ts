import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticEffect, Haptics } from './haptics';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const nativeHaptics: Haptics = {
  play(effect) {
    // A device without a vibrator rejects, and the action that the effect accompanies has still happened.
    EFFECTS[effect]().catch(() => undefined);
  },
};
