import {useRef, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';

import {clamp} from 'domain/statistics';
import type {ViewerProps} from 'src/device/views';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;
const INITIAL_VIEW = {scale: 1, x: 0, y: 0};

/** Pinch or tap twice to zoom, as for reading a nameplate, and drag to move. */
export function ZoomablePhoto({uri, onError}: ViewerProps): ReactElement {
  const size = useRef({width: 0, height: 0});
  const view = useSharedValue(INITIAL_VIEW);
  // A shared value is written asynchronously, so a pan that read it would undo the pinch of the same frame.
  const latestView = useRef(INITIAL_VIEW);

  function changeView(scaleFactor: number, changeX = 0, changeY = 0): void {
    const previous = latestView.current;
    const scale = clamp(previous.scale * scaleFactor, 1, MAX_SCALE);
    const limitOffset = (offset: number, length: number): number =>
      clamp((offset * scale) / previous.scale, (length * (1 - scale)) / 2, (length * (scale - 1)) / 2);
    latestView.current = {
      scale,
      x: limitOffset(previous.x + changeX, size.current.width),
      y: limitOffset(previous.y + changeY, size.current.height),
    };
    view.set(latestView.current);
  }

  function toggleZoom(): void {
    changeView(latestView.current.scale > 1 ? 0 : DOUBLE_TAP_SCALE);
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({runOnJS: true, onUpdate: ({scaleChange}) => changeView(scaleChange)}),
    usePanGesture({runOnJS: true, onUpdate: ({changeX, changeY}) => changeView(1, changeX, changeY)}),
    useTapGesture({runOnJS: true, numberOfTaps: 2, onActivate: () => toggleZoom()}),
  );
  const transformStyle = useAnimatedStyle(
    () => ({transform: [{translateX: view.value.x}, {translateY: view.value.y}, {scale: view.value.scale}]}),
    [view],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={styles.fill}
        onLayout={event => {
          size.current = event.nativeEvent.layout;
        }}>
        <Animated.View style={[styles.fill, transformStyle]}>
          <Image
            accessible
            role="img"
            aria-label="Photo"
            source={{uri}}
            resizeMode="contain"
            onError={onError}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
