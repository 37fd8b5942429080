import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {createThemedStyles, RADII, SPACING} from 'src/theme';

import {PressableScale} from './PressableScale';

interface CardProps {
  children: ReactNode;
  /** `rows` suits a group of ListRows, and `none` a map or a picture. */
  padding?: 'content' | 'rows' | 'none';
  onPress?: () => void;
  /** Makes the card one focus target for a screen reader. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  padding = 'content',
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[padding], style];
  return onPress ? (
    <PressableScale aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </PressableScale>
  ) : (
    <View accessible={accessibilityLabel !== undefined} aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {backgroundColor: colors.card, borderRadius: RADII.card, borderWidth: 1, borderColor: colors.divider},
  content: {padding: SPACING.lg, gap: SPACING.md},
  rows: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
  none: {overflow: 'hidden'},
  divider: {height: 1, backgroundColor: colors.divider},
}));
