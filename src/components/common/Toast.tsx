import type {ReactElement} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';

import {createThemedStyles, RADII, SPACING} from 'src/theme';

import {Icon} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';

type ToastKind = 'success' | 'error';

/** Confirms an action briefly. A failure that the user must act on belongs in a Notice. */
export function showToast(message: string, kind: ToastKind = 'success'): void {
  Toast.show({type: kind, text1: message});
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastContent({kind, message}: {kind: ToastKind; message?: string}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.toast}>
      {kind === 'success' ? <Icon name="check-circle" color="ok" /> : <Icon name="error" color="fault" />}
      <Text variant="bodySmall" weight="medium" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({text1}) => <ToastContent kind="success" message={text1} />,
  error: ({text1}) => <ToastContent kind="error" message={text1} />,
};

/** Mounted once, after the navigator. */
export function ToastHost(): ReactElement {
  return (
    <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.xs} visibilityTime={3000} />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  toast: {
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.large,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
  },
  message: {flexShrink: 1},
}));
