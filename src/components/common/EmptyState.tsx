import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useDevice} from 'src/device';
import {SPACING, type IconName, type Tone} from 'src/theme';

import {Button, type ButtonProps} from './Button';
import {IconContainer} from './IconContainer';
import {Stack} from './Stack';
import {Text} from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  /** With less space around it, for use inside a card. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Stack
      align="center"
      justify="center"
      gap={isCompact ? 'md' : 'xl'}
      style={isCompact ? styles.compact : styles.full}>
      <IconContainer icon={icon} tone={tone} size={isCompact ? 48 : 72} isRound />
      <Stack gap="xs" style={styles.text}>
        <Text role="heading" variant={isCompact ? 'bodyLarge' : 'heading'} weight="semibold" align="center">
          {title}
        </Text>
        <Text variant={isCompact ? 'bodySmall' : 'body'} color="secondary" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button isCompact={isCompact} {...action} />}
      {children}
    </Stack>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({title = 'This didn’t load', onRetry, ...props}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="error-outline"
      tone="fault"
      title={title}
      action={{label: 'Try again', icon: 'refresh', variant: 'secondary', onPress: onRetry}}
      {...props}
    />
  );
}

/** `message` says what the permission is for. */
export function PermissionDeniedState(props: Omit<EmptyStateProps, 'action' | 'tone'>): ReactElement {
  const {permissions} = useDevice();
  return (
    <EmptyState
      tone="warning"
      action={{
        label: 'Open settings',
        icon: 'settings',
        variant: 'secondary',
        onPress: () => permissions.openSettings(),
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  full: {flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxxl},
  compact: {paddingVertical: SPACING.sm},
  text: {maxWidth: 320},
});
