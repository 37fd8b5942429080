import {NavigationContainer} from '@react-navigation/native';
import {useMemo, type ComponentProps, type ReactElement} from 'react';

import {createNavigationTheme, useTheme} from 'src/theme';

import type {RootStackParamList} from './types';

export function ThemedNavigationContainer(
  props: ComponentProps<typeof NavigationContainer<RootStackParamList>>,
): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return <NavigationContainer theme={navigationTheme} {...props} />;
}
