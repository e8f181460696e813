import type { ReactElement } from 'react';
import type { TabRoutes } from './types';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useAccount } from '@/hooks/account/contexts';

import { RoleTabBar } from './RoleTabBar';
import { TABS_BY_ROLE } from './tabs';
import { useNotificationLinks } from './useNotificationLinks';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function RoleTabs(): ReactElement {
  const tabs = TABS_BY_ROLE[useAccount().role];
  useNotificationLinks();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <RoleTabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ component, name }) => (
        <Tabs.Screen component={component} key={name} name={name} />
      ))}
    </Tabs.Navigator>
  );
}
