import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Makes VoiceOver read `text` when it appears or changes. Use it with `aria-live`, which iOS ignores. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);
}
