/** Has VoiceOver say a message when it appears. iOS has no live regions to do that. */
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { a11yLabel } from '@/core/text/a11yLabel';

/** Several fields, or every screen of the stack, can show one message. It is said once. */
const showing: string[] = [];

export function useAnnouncement(message: string | null) {
  useEffect(() => {
    if (!message || Platform.OS !== 'ios') return;
    // Queued, so that the errors of one Save do not cut each other off.
    if (!showing.includes(message))
      AccessibilityInfo.announceForAccessibilityWithOptions(a11yLabel(message), { queue: true });
    showing.push(message);
    return () => void showing.splice(showing.indexOf(message), 1);
  }, [message]);
}
