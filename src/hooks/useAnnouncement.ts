import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useIsScreenFocused} from './useIsScreenFocused';

/** Has a screen reader speak each new `message`, which `role="alert"` does only in a browser. */
export function useAnnouncement(message: string | undefined): void {
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (message && isFocused) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isFocused]);
}
