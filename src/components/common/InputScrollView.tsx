import {createContext, useRef, type ReactElement, type RefObject} from 'react';
import {ScrollView, type ScrollViewProps, type View} from 'react-native';

import {SPACING} from 'src/theme';

/** Space for the hint or error below an input. */
const BOTTOM_MARGIN = SPACING.xxxl;

/** An Input stores its frame here while it has the focus. */
export const FocusedInputContext = createContext<RefObject<View | null> | null>(null);

/** Keeps the focused input in view when the keyboard reduces the viewport's height. */
export function InputScrollView(props: ScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const focusedInputRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  function scrollToFocusedInput(): void {
    focusedInputRef.current?.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
      scrollRef.current?.getNativeScrollRef()?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
        const inputTop = inputY - viewportY;
        // The top of an input that is taller than the viewport stays in view.
        const distance = Math.min(inputTop + inputHeight + BOTTOM_MARGIN - viewportHeight, inputTop);
        if (distance > 0) {
          scrollRef.current?.scrollTo({y: scrollOffset.current + distance});
        }
      });
    });
  }

  return (
    <FocusedInputContext value={focusedInputRef}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
        }}
        onLayout={scrollToFocusedInput}
        {...props}
      />
    </FocusedInputContext>
  );
}
