import {useReducedMotion} from 'react-native-reanimated';

import {useIsScreenFocused} from './useIsScreenFocused';

/** False under reduced motion and on an unfocused screen, where looping animations stop. */
export function useIsMotionEnabled(): boolean {
  const isFocused = useIsScreenFocused();
  return !useReducedMotion() && isFocused;
}
