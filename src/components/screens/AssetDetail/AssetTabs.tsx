import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {createTabOptions, TabBar} from 'src/components/common';
import {AssetAlertsScreen} from 'src/components/screens/AssetAlerts';
import {AssetConditionScreen} from 'src/components/screens/AssetCondition';
import {AssetHistoryScreen} from 'src/components/screens/AssetHistory';
import {AssetLiveScreen} from 'src/components/screens/AssetLive';
import {AssetNotebookScreen} from 'src/components/screens/AssetNotebook';
import type {AssetTabParamList} from 'src/routes/types';

import {useAssetScope} from './AssetTabScreen';

const Tab = createBottomTabNavigator<AssetTabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function AssetTabs(): ReactElement {
  const openAlertCount = useAssetScope().asset.unresolvedAlerts.length;
  // Back leaves the asset from any tab.
  return (
    <Tab.Navigator backBehavior="none" screenOptions={{headerShown: false}} tabBar={renderTabBar}>
      <Tab.Screen name="Live" component={AssetLiveScreen} options={createTabOptions('Live', 'bolt')} />
      <Tab.Screen
        name="Condition"
        component={AssetConditionScreen}
        options={createTabOptions('Condition', 'monitor-heart')}
      />
      <Tab.Screen
        name="Notebook"
        component={AssetNotebookScreen}
        options={createTabOptions('Notebook', 'menu-book')}
      />
      <Tab.Screen
        name="AssetAlerts"
        component={AssetAlertsScreen}
        options={createTabOptions('Alerts', 'notifications', openAlertCount)}
      />
      <Tab.Screen
        name="History"
        component={AssetHistoryScreen}
        options={createTabOptions('History', 'history')}
      />
    </Tab.Navigator>
  );
}
