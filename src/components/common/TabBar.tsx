import type {BottomTabBarProps, BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {createThemedStyles, RADII, SIZES, SPACING, type IconName} from 'src/theme';

import {CountBadge} from './Badge';
import {Icon} from './Icon';
import {PressableScale} from './PressableScale';
import {FittedText} from './Text';

/** The options of a tab's screen. A `badgeCount` of 0 shows no badge. */
export function createTabOptions(title: string, icon: IconName, badgeCount = 0): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: badgeCount > 0 ? badgeCount : undefined,
    tabBarIcon: ({focused}) => <Icon name={icon} color={focused ? 'accent' : 'secondary'} />,
  };
}

interface TabBarProps extends BottomTabBarProps {
  /** A bar above the tabs. */
  accessory?: ReactNode;
}

export function TabBar({state, descriptors, navigation, insets, accessory}: TabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {accessory}
      <View role="tablist" style={[styles.bar, {paddingBottom: Math.max(insets.bottom, SPACING.sm)}]}>
        {state.routes.map((route, index) => {
          const {title = route.name, tabBarBadge, tabBarIcon} = descriptors[route.key].options;
          const isSelected = index === state.index;
          const selectTab = (): void => {
            const event = navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
            if (!isSelected && !event.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          };
          return (
            <PressableScale
              key={route.key}
              role="tab"
              aria-label={tabBarBadge ? `${title}, ${tabBarBadge}` : title}
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}>
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                {tabBarIcon?.({focused: isSelected, color: '', size: 0})}
                {tabBarBadge ? (
                  <View style={styles.badge}>
                    <CountBadge count={Number(tabBarBadge)} />
                  </View>
                ) : null}
              </View>
              <FittedText
                variant="micro"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'accent' : 'secondary'}
                maxFontSizeMultiplier={1.3}>
                {title}
              </FittedText>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, tones}) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: {flex: 1, minHeight: SIZES.touchTarget, alignItems: 'center', gap: 2},
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  selectedIndicator: {backgroundColor: tones.accent.tint},
  badge: {position: 'absolute', top: -3, left: 31},
}));
