export type PermissionName =
  | 'backgroundLocation'
  | 'batteryExemption'
  | 'camera'
  | 'fullScreenAlerts'
  | 'location'
  | 'microphone'
  | 'notifications'
  | 'preciseLocation';

export interface PermissionsAdapter {
  isGranted(name: PermissionName): Promise<boolean>;
  /** Opens the system screen on which the user can grant `name`. */
  openSettings(name: PermissionName): Promise<void>;
  /** Shows the system prompt if the system still allows one, and returns whether it is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
}
