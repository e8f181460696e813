import type { ReactElement } from 'react';
import type { Role } from '@/data/types';
import type { StackRoutes } from './types';

import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/assets/theme';
import { HasSosBannerContext } from '@/components/templates/StackScreen';
import { ChangePasswordScreen } from '@/screens/ChangePassword';
import { CheckpointCodeScreen } from '@/screens/CheckpointCode';
import { CheckpointFormScreen } from '@/screens/CheckpointForm';
import { DataDeletionScreen } from '@/screens/DataDeletion';
import { DeletionReviewScreen } from '@/screens/DeletionReview';
import { DraftsScreen } from '@/screens/Drafts';
import { EnterCodeScreen } from '@/screens/EnterCode';
import { ForgotPasswordScreen } from '@/screens/ForgotPassword';
import { IncidentDetailScreen } from '@/screens/IncidentDetail';
import { IncidentFormScreen } from '@/screens/IncidentForm';
import { InvitationCodeScreen } from '@/screens/InvitationCode';
import { InviteUserScreen } from '@/screens/InviteUser';
import { ProfileFormScreen } from '@/screens/ProfileForm';
import { ScanScreen } from '@/screens/Scan';
import { ShiftAlertDetailScreen } from '@/screens/ShiftAlertDetail';
import { SignInScreen } from '@/screens/SignIn';
import { SiteScreen } from '@/screens/Site';
import { SiteFormScreen } from '@/screens/SiteForm';
import { SiteMemberPickerScreen } from '@/screens/SiteMemberPicker';
import { SosDetailScreen } from '@/screens/SosDetail';
import { StartShiftScreen } from '@/screens/StartShift';
import { UnsentItemsScreen } from '@/screens/UnsentItems';
import { UserDetailScreen } from '@/screens/UserDetail';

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
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer documentTitle={{ enabled: false }} theme={NAVIGATION_THEME}>
      <Stack.Navigator
        screenLayout={({ children, route }) => (
          <HasSosBannerContext value={role === 'admin' && route.name !== 'SosDetail'}>
            {children}
          </HasSosBannerContext>
        )}
        screenOptions={{ animation: isMotionReduced ? 'none' : 'default', headerShown: false }}
      >
        {!role && (
          <>
            <Stack.Screen component={SignInScreen} name="SignIn" />
            <Stack.Screen component={EnterCodeScreen} name="EnterCode" />
            <Stack.Screen component={ForgotPasswordScreen} name="ForgotPassword" />
          </>
        )}
        {role && (
          <>
            <Stack.Screen component={RoleTabs} name="Tabs" />
            <Stack.Screen component={ProfileFormScreen} name="ProfileForm" />
            <Stack.Screen component={ChangePasswordScreen} name="ChangePassword" />
            <Stack.Screen component={DataDeletionScreen} name="DataDeletion" />
            <Stack.Screen component={IncidentDetailScreen} name="IncidentDetail" />
          </>
        )}
        {role === 'guard' && (
          <>
            <Stack.Screen component={StartShiftScreen} name="StartShift" />
            <Stack.Screen component={UnsentItemsScreen} name="UnsentItems" />
            <Stack.Screen component={IncidentFormScreen} name="IncidentForm" />
            <Stack.Screen component={DraftsScreen} name="Drafts" />
            <Stack.Screen
              component={ScanScreen}
              name="Scan"
              options={{ animation: isMotionReduced ? 'none' : 'fade' }}
            />
          </>
        )}
        {role === 'admin' && (
          <>
            <Stack.Screen component={SiteScreen} name="Site" />
            <Stack.Screen component={SosDetailScreen} name="SosDetail" />
            <Stack.Screen component={ShiftAlertDetailScreen} name="ShiftAlertDetail" />
            <Stack.Screen component={SiteFormScreen} name="SiteForm" />
            <Stack.Screen component={SiteMemberPickerScreen} name="SiteMemberPicker" />
            <Stack.Screen component={CheckpointFormScreen} name="CheckpointForm" />
            <Stack.Screen component={CheckpointCodeScreen} name="CheckpointCode" />
            <Stack.Screen component={InviteUserScreen} name="InviteUser" />
            <Stack.Screen component={InvitationCodeScreen} name="InvitationCode" />
            <Stack.Screen component={UserDetailScreen} name="UserDetail" />
            <Stack.Screen component={DeletionReviewScreen} name="DeletionReview" />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
