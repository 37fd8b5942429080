import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING, type IconName, type TextColor, type Tone} from 'src/theme';

import {Icon} from './Icon';
import {IconContainer} from './IconContainer';
import {PressableScale} from './PressableScale';
import {Stack} from './Stack';
import {Text} from './Text';

interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of the icon, as an avatar does. */
  leading?: ReactNode;
  /** A value as text, or any element. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** By default, a row that can be pressed has one. */
  hasChevron?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconContainer icon={icon} tone={tone} /> : leading}
      <Stack gap="none" isFlexible>
        <Text weight="semibold" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Stack>
      {typeof trailing === 'string' ? (
        <Text variant="bodySmall" color="secondary" align="right" style={styles.value}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} color="secondary" />
        </View>
      )}
    </>
  );
  return onPress ? (
    <PressableScale aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
    </PressableScale>
  ) : (
    <View accessible={accessibilityLabel !== undefined} aria-label={accessibilityLabel} style={styles.row}>
      {content}
    </View>
  );
}

/** A label and its value on one line, for a card of facts. */
export function DetailRow({label, value}: {label: string; value: string}): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.detailRow}>
      <Text variant="bodySmall" color="secondary" style={styles.value}>
        {label}
      </Text>
      <Text variant="bodySmall" weight="medium" align="right" selectable style={styles.detailValue}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  value: {maxWidth: '55%'},
  chevron: {marginHorizontal: -SPACING.xs},
  detailRow: {flexDirection: 'row', gap: SPACING.lg},
  detailValue: {flex: 1},
});
