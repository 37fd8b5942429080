import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** The width of the view that is given `onLayout`; 0 until it has been laid out. */
export function useLayoutWidth(): {width: number; onLayout: (event: LayoutChangeEvent) => void} {
  const [width, setWidth] = useState(0);
  return {width, onLayout: event => setWidth(event.nativeEvent.layout.width)};
}
