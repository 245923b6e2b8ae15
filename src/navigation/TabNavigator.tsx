import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { MonthScreen } from '../screens/month/MonthScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      <Tabs.Screen name="Month" component={MonthScreen} />
    </Tabs.Navigator>
  );
}
