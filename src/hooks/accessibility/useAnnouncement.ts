import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has screen readers speak message whenever isShown becomes true. iOS has no live regions. */
export function useAnnouncement(message: string, isShown: boolean): void {
  useEffect(() => {
    if (isShown) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isShown]);
}
