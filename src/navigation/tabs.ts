import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { Role } from '@/data/types';
import type { TabRoutes } from './types';

import Building2Icon from 'lucide-react-native/icons/building-2';
import HouseIcon from 'lucide-react-native/icons/house';
import LayoutDashboardIcon from 'lucide-react-native/icons/layout-dashboard';
import RouteIcon from 'lucide-react-native/icons/route';
import UserIcon from 'lucide-react-native/icons/user';

import { DashboardTab } from '@/screens/Dashboard';
import { HomeTab } from '@/screens/Home';
import { ManageTab } from '@/screens/Manage';
import { PatrolTab } from '@/screens/Patrol';
import { ProfileTab } from '@/screens/Profile';

export interface TabDefinition {
  component: ComponentType;
  icon: LucideIcon;
  name: keyof TabRoutes;
}

const PROFILE_TAB: TabDefinition = { component: ProfileTab, icon: UserIcon, name: 'Profile' };

export const TABS_BY_ROLE: Record<Role, TabDefinition[]> = {
  admin: [
    { component: DashboardTab, icon: LayoutDashboardIcon, name: 'Dashboard' },
    { component: ManageTab, icon: Building2Icon, name: 'Manage' },
    PROFILE_TAB,
  ],
  guard: [
    { component: HomeTab, icon: HouseIcon, name: 'Home' },
    { component: PatrolTab, icon: RouteIcon, name: 'Patrol' },
    PROFILE_TAB,
  ],
  secretary: [PROFILE_TAB],
};
