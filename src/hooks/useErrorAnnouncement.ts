import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Makes VoiceOver read `error` when it appears or changes, since iOS has no live regions. */
export function useErrorAnnouncement(error: string | undefined): void {
  useEffect(() => {
    if (Platform.OS === 'ios' && error !== undefined) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);
}
