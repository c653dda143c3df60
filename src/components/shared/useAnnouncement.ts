import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads a message aloud when it appears. iOS has no live regions, so `role="alert"` alone is silent there. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
