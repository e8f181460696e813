import type { PermissionName, PermissionsAdapter } from '@/adapters/permissions';

export class FakePermissions implements PermissionsAdapter {
  readonly deniedNames = new Set<PermissionName>();
  readonly openedSettings: PermissionName[] = [];
  readonly requestedNames: PermissionName[] = [];

  async isGranted(name: PermissionName): Promise<boolean> {
    return !this.deniedNames.has(name);
  }

  async openSettings(name: PermissionName): Promise<void> {
    this.openedSettings.push(name);
  }

  requestPermission(name: PermissionName): Promise<boolean> {
    this.requestedNames.push(name);
    return this.isGranted(name);
  }
}
