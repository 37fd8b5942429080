import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from 'src/hooks/useAnnouncement';
import {RADII, SPACING, useTheme, type IconName} from 'src/theme';

import {Icon} from './Icon';
import {PressableScale} from './PressableScale';
import {Text} from './Text';

const DEFAULT_ICONS = {
  neutral: 'info-outline',
  info: 'info-outline',
  ok: 'check-circle-outline',
  warning: 'warning-amber',
  fault: 'error-outline',
} as const;

export type NoticeTone = keyof typeof DEFAULT_ICONS;

interface NoticeProps {
  message: string;
  tone?: NoticeTone;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
}

export function Notice({
  message,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const {tones, colors} = useTheme();
  useAnnouncement(tone === 'fault' ? message : undefined);
  return (
    <View style={[styles.backdrop, {backgroundColor: colors.card}]}>
      <View style={[styles.notice, {backgroundColor: tones[tone].tint}]}>
        <Icon name={icon} size={18} color={tone} />
        <View style={styles.content}>
          <Text
            role={tone === 'fault' ? 'alert' : undefined}
            variant="caption"
            weight="medium"
            color={tone}
            style={styles.message}>
            {message}
          </Text>
          {action && (
            <PressableScale onPress={() => action.onPress()} hitSlop={SPACING.xs} style={styles.action}>
              <Text variant="caption" weight="semibold" color={tone} style={styles.actionLabel}>
                {action.label}
              </Text>
            </PressableScale>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {borderRadius: RADII.small},
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.small,
  },
  // The action moves below a message that would be narrower than `flexBasis` beside it.
  content: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md},
  message: {flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingVertical: 10},
  action: {minHeight: 44, justifyContent: 'center'},
  actionLabel: {textDecorationLine: 'underline'},
});
