import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADII, useTheme, type TextColor, type Tone} from 'src/theme';

import {Text} from './Text';

/** Every asset and site status is a tone, except `offline`, which is a hollow dot. */
export type DotStatus = Tone | 'offline';

export function StatusDot({status}: {status: DotStatus}): ReactElement {
  const {text, tones} = useTheme();
  const colorStyle =
    status === 'offline'
      ? {borderWidth: 1.5, borderColor: text.tertiary}
      : {backgroundColor: tones[status].fill};
  return <View style={[styles.dot, colorStyle]} />;
}

interface StatusLineProps {
  status: DotStatus;
  label: string;
  color?: TextColor;
}

/** A dot with the words that say what it means. */
export function StatusLine({status, label, color = 'secondary'}: StatusLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <StatusDot status={status} />
      <Text variant="caption" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {width: 8, height: 8, borderRadius: RADII.full},
  line: {flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6},
  label: {flexShrink: 1},
});
