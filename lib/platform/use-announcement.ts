import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text` to VoiceOver and TalkBack, for which `role="alert"` is not a live region. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
