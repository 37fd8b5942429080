import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useCallback, useRef, useState, type ReactElement} from 'react';

import {ConfirmSheet} from './ConfirmSheet';

interface DiscardPrompt {
  /** The sheet; render it anywhere in the screen. */
  discardPrompt: ReactElement;
  /** Call after a successful save or deletion, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before the screen is left, by button, gesture or Android's back, while `hasChanges` is true. */
export function useDiscardPrompt(hasChanges: boolean, onDiscard?: () => void): DiscardPrompt {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);

  // An action that is dispatched again passes the screen that blocked it.
  usePreventRemove(hasChanges, ({data: {action}}) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return {
    allowLeaving: useCallback(() => {
      isLeavingAllowed.current = true;
    }, []),
    discardPrompt: (
      <ConfirmSheet
        isVisible={blockedAction !== null}
        title="Discard changes?"
        message="What you entered here hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onClose={() => setBlockedAction(null)}
        onConfirm={() => {
          setBlockedAction(null);
          if (blockedAction) {
            onDiscard?.();
            navigation.dispatch(blockedAction);
          }
        }}
      />
    ),
  };
}
