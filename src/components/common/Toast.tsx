import {createContext, useContext, useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {FadeOut} from 'react-native-reanimated';
import Toast, {type ToastConfig} from 'react-native-toast-message';

import {useIsScreenFocused} from 'src/hooks/useIsScreenFocused';
import {createThemedStyles, MOTION, RADII, SIZES, SPACING} from 'src/theme';

import {Icon} from './Icon';
import {Text} from './Text';

type ToastKind = 'success' | 'error';

const VISIBILITY_TIME_MS = 3000;

/** Sets the distance from the top of the window to the edge above which toasts appear. */
const ToastEdgeContext = createContext<((edgeY: number) => void) | null>(null);

/** Confirms an action briefly. A failure that the user must act on belongs in a Notice. */
export function showToast(message: string, kind: ToastKind = 'success'): void {
  Toast.show({type: kind, text1: message});
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastContent({kind, message}: {kind: ToastKind; message?: string}): ReactElement {
  const styles = useStyles();
  const color = kind === 'success' ? 'onSummary' : 'onDanger';
  return (
    <Animated.View exiting={FadeOut.duration(MOTION.fastMs)} style={[styles.toast, styles[kind]]}>
      <Icon name={kind === 'success' ? 'check-circle' : 'error'} color={color} />
      <Text variant="bodySmall" weight="medium" color={color} style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

/** The library only moves a hidden toast out of view, where a screen reader would still find its text. */
const TOAST_CONFIG: ToastConfig = {
  success: ({text1, isVisible}) => isVisible && <ToastContent kind="success" message={text1} />,
  error: ({text1, isVisible}) => isVisible && <ToastContent kind="error" message={text1} />,
};

/** Mounted once, around the navigator, so that a toast outlasts the screen that showed it. */
export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const [edgeY, setEdgeY] = useState<number | null>(null);
  return (
    <ToastEdgeContext value={setEdgeY}>
      {children}
      <View testID="toast-viewport" style={[styles.viewport, {height: edgeY ?? '100%'}]}>
        <Toast
          config={TOAST_CONFIG}
          position="bottom"
          bottomOffset={SPACING.md}
          avoidKeyboard={false}
          visibilityTime={VISIBILITY_TIME_MS}
        />
      </View>
    </ToastEdgeContext>
  );
}

/**
 * Wraps the content of a Screen. While that is focused, toasts appear `bottomInset` above the content's lower
 * edge, and so above the footer, the tabs and the keyboard.
 */
export function ToastArea({bottomInset, children}: {bottomInset: number; children: ReactNode}): ReactElement {
  const styles = useStyles();
  const setEdgeY = useContext(ToastEdgeContext);
  const isFocused = useIsScreenFocused();
  const [bottomY, setBottomY] = useState<number | null>(null);
  useEffect(() => {
    if (isFocused && bottomY !== null) {
      setEdgeY?.(bottomY - bottomInset);
    }
  }, [isFocused, bottomY, bottomInset, setEdgeY]);
  return (
    <View style={styles.area} onLayout={({nativeEvent: {layout}}) => setBottomY(layout.y + layout.height)}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, summary, tones}) => ({
  area: {flex: 1},
  viewport: {position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', pointerEvents: 'box-none'},
  toast: {
    alignSelf: 'stretch',
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.small,
    boxShadow: '0 2px 10px rgba(0, 0, 0, 0.2)',
  },
  success: {backgroundColor: summary.gradient[0], borderWidth: 1, borderColor: tones.accent.fill},
  error: {backgroundColor: colors.danger},
  message: {flexShrink: 1},
}));
