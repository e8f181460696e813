import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Checkpoint } from '@/data/checkpoints';
import type { DeletionRequest } from '@/data/deletionRequests';
import type { Profile } from '@/data/profile';
import type { Site } from '@/data/sites';
import type { Invitation } from '@/data/users';

export type TabRoutes = {
  Dashboard: undefined;
  History: undefined;
  Home: undefined;
  Manage: undefined;
  Patrol: undefined;
  Profile: undefined;
  Summary: undefined;
  Talk: undefined;
};

/** A form takes the record that it edits, as the form's initial values. */
export type StackRoutes = {
  ChangePassword: undefined;
  CheckpointCode: { checkpointId: string; siteId: string };
  CheckpointForm: { checkpoint?: Checkpoint; siteId: string };
  DataDeletion: undefined;
  DeletionReview: { request: DeletionRequest };
  Drafts: undefined;
  /** `resetEmail` is the address to which a password reset code was sent. */
  EnterCode: { resetEmail?: string };
  ForgotPassword: { email: string };
  IncidentDetail: { incidentId: string };
  IncidentForm: { checkpointName?: string; draftId?: string };
  InvitationCode: { invitation: Invitation };
  InviteUser: { siteId?: string };
  ProfileForm: { profile: Profile };
  Scan: undefined;
  ShiftAlertDetail: { alertId: string };
  SignIn: undefined;
  Site: { siteId: string };
  SiteForm: { site?: Site };
  SiteMemberPicker: { siteId: string };
  SosDetail: { alertId: string };
  StartShift: { siteId: string };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  UnsentItems: undefined;
  UserDetail: { userId: string };
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

// Types useNavigation() everywhere.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented form
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends StackRoutes {}
  }
}
