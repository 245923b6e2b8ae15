import { useCallback } from 'react';

import type { HapticEffect } from '../services/haptics/haptics';
import { useAppSelector } from '../store/hooks';
import { useServices } from './useServices';

/** Returns a function that plays an effect unless the user has turned haptics off. */
export function useHaptics(): (effect: HapticEffect) => void {
  const { haptics } = useServices();
  const isEnabled = useAppSelector((state) => state.preferences.isHapticsEnabled);
  return useCallback((effect) => (isEnabled ? haptics.play(effect) : undefined), [haptics, isEnabled]);
}
