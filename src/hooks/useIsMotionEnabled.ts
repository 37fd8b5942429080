import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

/** False under reduced motion and on an unfocused screen, where looping animations stop. */
export function useIsMotionEnabled(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeListeners = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => removeListeners.forEach(removeListener => removeListener?.());
    },
    [navigation],
  );
  const isFocused = useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
  return !useReducedMotion() && isFocused;
}
