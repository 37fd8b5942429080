import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {ReadOnlyNotice} from 'src/components/account/ReadOnlyNotice';
import {createTabOptions, TabBar} from 'src/components/common';
import {AlertsScreen} from 'src/components/screens/Alerts';
import {PortfolioScreen} from 'src/components/screens/Portfolio';
import {ReportsScreen} from 'src/components/screens/Reports';
import {SettingsScreen} from 'src/components/screens/Settings';
import {VisitsScreen} from 'src/components/screens/Visits';
import {VisitBar} from 'src/components/visits/VisitBar';
import {useOpenAlertCount} from 'src/hooks/useAlerts';
import {useHasFieldRole} from 'src/hooks/useHasFieldRole';
import {useQueueState} from 'src/hooks/useQueue';
import {hasFailed} from 'src/sync/queueItem';

import type {MainTabParamList} from './types';

const Tab = createBottomTabNavigator<MainTabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <TabBar
      {...props}
      accessory={
        <>
          <ReadOnlyNotice />
          <VisitBar />
        </>
      }
    />
  );
}

export function MainTabs(): ReactElement {
  const hasFieldRole = useHasFieldRole();
  const openAlertCount = useOpenAlertCount();
  const failedItemCount = useQueueState(({items}) => items.filter(hasFailed).length);
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
      <Tab.Screen
        name="Portfolio"
        component={PortfolioScreen}
        options={createTabOptions('Portfolio', 'space-dashboard')}
      />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={createTabOptions('Alerts', 'notifications', openAlertCount)}
      />
      {hasFieldRole && (
        <Tab.Screen
          name="Visits"
          component={VisitsScreen}
          options={createTabOptions('Visits', 'engineering')}
        />
      )}
      <Tab.Screen
        name="Reports"
        component={ReportsScreen}
        options={createTabOptions('Reports', 'description')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', 'settings', failedItemCount)}
      />
    </Tab.Navigator>
  );
}
