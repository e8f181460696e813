import type { ComponentType } from 'react';
import type { PushGatewayFactory } from '@/sockets/pushGateway';
import type { CrashReportsAdapter } from './crashReports';
import type { DeviceAdapter } from './device';
import type { LocationAdapter } from './location';
import type { PermissionsAdapter } from './permissions';
import type { QrScannerProps } from './qrScanner';
import type { SharingAdapter } from './sharing';
import type { KeyValueStorage, SecretStorage } from './storage';
import type { TransportAdapter } from './transport';

/** Everything that needs a phone or a network. An entry point hands these to the app. */
export interface Adapters {
  crashReports: CrashReportsAdapter;
  createPushGateway: PushGatewayFactory;
  device: DeviceAdapter;
  location: LocationAdapter;
  permissions: PermissionsAdapter;
  QrScanner: ComponentType<QrScannerProps>;
  secretStorage: SecretStorage;
  sharing: SharingAdapter;
  storage: KeyValueStorage;
  transport: TransportAdapter;
}
