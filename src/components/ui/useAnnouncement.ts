import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` when it appears or changes, and returns the props of its text element. */
export function useAnnouncement(message: string | undefined): { role?: 'alert' } {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? { role: 'alert' } : {};
}
