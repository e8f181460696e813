import type { ReactElement } from 'react';
import type { Role } from '@/data/types';
import type { StackRoutes } from './types';

import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { colors } from '@/assets/theme';
import { CheckpointCodeScreen } from '@/screens/CheckpointCode';
import { CheckpointFormScreen } from '@/screens/CheckpointForm';
import { EnterCodeScreen } from '@/screens/EnterCode';
import { InvitationCodeScreen } from '@/screens/InvitationCode';
import { InviteUserScreen } from '@/screens/InviteUser';
import { ProfileFormScreen } from '@/screens/ProfileForm';
import { ScanScreen } from '@/screens/Scan';
import { SignInScreen } from '@/screens/SignIn';
import { SiteScreen } from '@/screens/Site';
import { SiteFormScreen } from '@/screens/SiteForm';
import { SiteMemberPickerScreen } from '@/screens/SiteMemberPicker';
import { StartShiftScreen } from '@/screens/StartShift';

import { RoleTabs } from './RoleTabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

interface Props {
  /** Undefined while nobody is signed in. */
  role?: Role;
}

export function RootNavigator({ role }: Props): ReactElement {
  return (
    <NavigationContainer documentTitle={{ enabled: false }} theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!role && (
          <>
            <Stack.Screen component={SignInScreen} name="SignIn" />
            <Stack.Screen component={EnterCodeScreen} name="EnterCode" />
          </>
        )}
        {role && (
          <>
            <Stack.Screen component={RoleTabs} name="Tabs" />
            <Stack.Screen component={ProfileFormScreen} name="ProfileForm" />
          </>
        )}
        {role === 'guard' && (
          <>
            <Stack.Screen component={StartShiftScreen} name="StartShift" />
            <Stack.Screen component={ScanScreen} name="Scan" options={{ animation: 'fade' }} />
          </>
        )}
        {role === 'admin' && (
          <>
            <Stack.Screen component={SiteScreen} name="Site" />
            <Stack.Screen component={SiteFormScreen} name="SiteForm" />
            <Stack.Screen component={SiteMemberPickerScreen} name="SiteMemberPicker" />
            <Stack.Screen component={CheckpointFormScreen} name="CheckpointForm" />
            <Stack.Screen component={CheckpointCodeScreen} name="CheckpointCode" />
            <Stack.Screen component={InviteUserScreen} name="InviteUser" />
            <Stack.Screen component={InvitationCodeScreen} name="InvitationCode" />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
