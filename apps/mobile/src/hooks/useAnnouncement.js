import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text` to screen readers on mount and on each change, unless it is empty. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
