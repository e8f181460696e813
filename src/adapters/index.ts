import type { ComponentType } from 'react';
import type { PushGatewayFactory } from '@/sockets/pushGateway';
import type { AlarmAdapter } from './alarm';
import type { CrashReportsAdapter } from './crashReports';
import type { DeviceAdapter } from './device';
import type { LocationAdapter } from './location';
import type { MapCanvasProps } from './map';
import type { MediaCaptureAdapter } from './mediaCapture';
import type { MediaPlaybackAdapter } from './mediaPlayback';
import type { NotificationsAdapter } from './notifications';
import type { PermissionsAdapter } from './permissions';
import type { QrScannerProps } from './qrScanner';
import type { SharingAdapter } from './sharing';
import type { KeyValueStorage, SecretStorage } from './storage';
import type { TalkAudioAdapter } from './talkAudio';
import type { TransportAdapter } from './transport';

/** Everything that needs a phone or a network. An entry point hands these to the app. */
export interface Adapters {
  alarm: AlarmAdapter;
  crashReports: CrashReportsAdapter;
  createPushGateway: PushGatewayFactory;
  device: DeviceAdapter;
  location: LocationAdapter;
  /** Null in a build with no Google Maps key, where mounting a map would crash. */
  MapCanvas: ComponentType<MapCanvasProps> | null;
  mediaCapture: MediaCaptureAdapter;
  mediaPlayback: MediaPlaybackAdapter;
  notifications: NotificationsAdapter;
  permissions: PermissionsAdapter;
  QrScanner: ComponentType<QrScannerProps>;
  secretStorage: SecretStorage;
  sharing: SharingAdapter;
  storage: KeyValueStorage;
  talkAudio: TalkAudioAdapter;
  transport: TransportAdapter;
}
