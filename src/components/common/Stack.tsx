import type {ReactElement} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';

import {SPACING} from 'src/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that is left in the parent. */
  isFlexible?: boolean;
}

/** Lays its children out from top to bottom. */
export function Stack({gap = 'md', align, justify, isFlexible, style, ...props}: StackProps): ReactElement {
  const layout = {gap: gap === 'none' ? 0 : SPACING[gap], alignItems: align, justifyContent: justify};
  return <View style={[layout, isFlexible && {flex: 1}, style]} {...props} />;
}

/** Lays its children out side by side. */
export function Row({
  align = 'center',
  wraps,
  style,
  ...props
}: StackProps & {wraps?: boolean}): ReactElement {
  return (
    <Stack align={align} style={[{flexDirection: 'row'}, wraps && {flexWrap: 'wrap'}, style]} {...props} />
  );
}
