import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {RADII, TYPOGRAPHY, useTheme, type TextColor, type Tone} from 'src/theme';

import {Text} from './Text';

/** Every asset and site status is a tone, except `offline`, which is a hollow dot. */
export type DotStatus = Tone | 'offline';

export function StatusDot({
  status,
  outlineColor = 'tertiary',
}: {
  status: DotStatus;
  outlineColor?: TextColor;
}): ReactElement {
  const {text, tones} = useTheme();
  const colorStyle =
    status === 'offline'
      ? {borderWidth: 1.5, borderColor: text[outlineColor]}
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
  // The dot stays beside the first line of a label that wraps.
  const lineHeight = TYPOGRAPHY.caption.lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={styles.line}>
      <View style={[styles.dotFrame, {height: lineHeight}]}>
        <StatusDot status={status} outlineColor={color} />
      </View>
      <Text variant="caption" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {width: 8, height: 8, borderRadius: RADII.full},
  line: {flexDirection: 'row', flexShrink: 1, gap: 6},
  dotFrame: {justifyContent: 'center'},
  label: {flexShrink: 1},
});
