import {useEffect, type ReactElement, type ReactNode} from 'react';
import {Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View} from 'react-native';
import Animated, {Easing, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsScreenFocused} from 'src/hooks/useIsScreenFocused';
import {createThemedStyles, MOTION, RADII, SPACING} from 'src/theme';

import {IconButton} from './IconButton';
import {FocusedInputContext, InputScrollView} from './InputScrollView';
import {Row} from './Stack';
import {Text} from './Text';

const SLIDE_DISTANCE = 160;

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Called for the close button, a tap outside, and Android's back button. */
  onClose: () => void;
  children: ReactNode;
  /** Stays above the scrolling content, as a search field does. */
  header?: ReactNode;
  /** Buttons, which stay above the safe area and the keyboard. */
  footer?: ReactNode;
}

/**
 * The content is mounted only while the sheet is visible, so its state starts afresh each time. iOS can drop a
 * modal that is presented while another is dismissed, so a second step changes the props of the same sheet.
 */
export function BottomSheet({isVisible, ...props}: BottomSheetProps): ReactElement | null {
  return isVisible ? <SheetModal {...props} /> : null;
}

function SheetModal(props: Omit<BottomSheetProps, 'isVisible'>): ReactElement | null {
  useEffect(() => {
    // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  // A modal would cover the screen that a pressed notification opens.
  return useIsScreenFocused() ? (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={props.onClose}>
      <FocusedInputContext value={null}>
        <SheetContent {...props} />
      </FocusedInputContext>
    </Modal>
  ) : null;
}

function SheetContent({
  title,
  subtitle,
  onClose,
  children,
  header,
  footer,
}: Omit<BottomSheetProps, 'isVisible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, {duration: MOTION.slowMs, easing: Easing.out(Easing.cubic)}));
  }, [progress]);
  const scrimStyle = useAnimatedStyle(() => ({opacity: progress.value}), [progress]);
  const slideStyle = useAnimatedStyle(
    () => ({transform: [{translateY: (1 - progress.value) * SLIDE_DISTANCE}]}),
    [progress],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, {paddingTop: insets.top + SPACING.xxl}]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable accessible={false} focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.sheet, {paddingBottom: insets.bottom + SPACING.md}, slideStyle]}>
        <Row style={styles.titleRow}>
          <View style={styles.title}>
            <Text role="heading" variant="subheading">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="bodySmall" color="secondary">
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton icon="close" label="Close" color="secondary" isPlain onPress={onClose} />
        </Row>
        {header ? <View style={styles.section}>{header}</View> : null}
        <InputScrollView style={styles.scroll} contentContainerStyle={styles.content}>
          {children}
        </InputScrollView>
        {footer ? <View style={styles.section}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {flex: 1, justifyContent: 'flex-end'},
  scrim: {backgroundColor: colors.scrim},
  sheet: {
    flexShrink: 1,
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADII.large,
    borderTopRightRadius: RADII.large,
    backgroundColor: colors.card,
  },
  titleRow: {paddingLeft: SPACING.xl, paddingRight: SPACING.sm},
  title: {flex: 1, paddingVertical: SPACING.sm},
  scroll: {flexGrow: 0},
  content: {gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md},
  section: {gap: SPACING.sm, paddingHorizontal: SPACING.xl},
}));
