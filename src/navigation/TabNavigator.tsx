import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useSettledValue } from '../hooks/useSettledValue';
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
  // After launch, the other tabs render in the background, one at a time, so that their first visit is quick.
  const isReportsRendered = useSettledValue(true);
  const isReferenceRendered = useSettledValue(isReportsRendered);
  const isSettingsRendered = useSettledValue(isReferenceRendered);
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Month" component={MonthScreen} />
      <Tabs.Screen name="Reports" getComponent={() => ReportsScreen} options={{ lazy: !isReportsRendered }} />
      <Tabs.Screen
        name="Reference"
        getComponent={() => ReferenceScreen}
        options={{ lazy: !isReferenceRendered }}
      />
      <Tabs.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={{ lazy: !isSettingsRendered }}
      />
    </Tabs.Navigator>
  );
}
