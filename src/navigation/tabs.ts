import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { Role } from '@/data/types';
import type { TabRoutes } from './types';

import Building2Icon from 'lucide-react-native/icons/building-2';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import HistoryIcon from 'lucide-react-native/icons/history';
import HouseIcon from 'lucide-react-native/icons/house';
import LayoutDashboardIcon from 'lucide-react-native/icons/layout-dashboard';
import RadioIcon from 'lucide-react-native/icons/radio';
import RouteIcon from 'lucide-react-native/icons/route';
import UserIcon from 'lucide-react-native/icons/user';

import { DashboardTab } from '@/screens/Dashboard';
import { HistoryTab } from '@/screens/History';
import { HomeTab } from '@/screens/Home';
import { ManageTab } from '@/screens/Manage';
import { PatrolTab } from '@/screens/Patrol';
import { ProfileTab } from '@/screens/Profile';
import { SummaryTab } from '@/screens/Summary';
import { TalkTab } from '@/screens/Talk';

export interface TabDefinition {
  component: ComponentType;
  icon: LucideIcon;
  name: keyof TabRoutes;
}

const PROFILE_TAB: TabDefinition = { component: ProfileTab, icon: UserIcon, name: 'Profile' };
const SUMMARY_TAB: TabDefinition = {
  component: SummaryTab,
  icon: ClipboardListIcon,
  name: 'Summary',
};
const TALK_TAB: TabDefinition = { component: TalkTab, icon: RadioIcon, name: 'Talk' };

export const TABS_BY_ROLE: Record<Role, TabDefinition[]> = {
  admin: [
    { component: DashboardTab, icon: LayoutDashboardIcon, name: 'Dashboard' },
    SUMMARY_TAB,
    TALK_TAB,
    { component: ManageTab, icon: Building2Icon, name: 'Manage' },
    PROFILE_TAB,
  ],
  guard: [
    { component: HomeTab, icon: HouseIcon, name: 'Home' },
    { component: PatrolTab, icon: RouteIcon, name: 'Patrol' },
    TALK_TAB,
    { component: HistoryTab, icon: HistoryIcon, name: 'History' },
    PROFILE_TAB,
  ],
  secretary: [SUMMARY_TAB, TALK_TAB, PROFILE_TAB],
};
