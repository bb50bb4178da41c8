import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver read `message` whenever it appears or changes. iOS has no live
 * regions; elsewhere `aria-live` on the message's view does this.
 */
export const useAnnouncement = message => {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
};
