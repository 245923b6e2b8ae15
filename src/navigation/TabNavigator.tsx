import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { MonthScreen } from '../screens/month/MonthScreen';
import { ReferenceScreen } from '../screens/reference/ReferenceScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Month" component={MonthScreen} />
      <Tabs.Screen name="Reports" getComponent={() => ReportsScreen} />
      <Tabs.Screen name="Reference" getComponent={() => ReferenceScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
