import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {ReadOnlyNotice} from 'src/components/account/ReadOnlyNotice';
import {createTabOptions, TabBar} from 'src/components/common';
import {PortfolioScreen} from 'src/components/screens/Portfolio';
import {SettingsScreen} from 'src/components/screens/Settings';

import type {MainTabParamList} from './types';

const Tab = createBottomTabNavigator<MainTabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} accessory={<ReadOnlyNotice />} />;
}

export function MainTabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
      <Tab.Screen
        name="Portfolio"
        component={PortfolioScreen}
        options={createTabOptions('Portfolio', 'space-dashboard')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', 'settings')}
      />
    </Tab.Navigator>
  );
}
