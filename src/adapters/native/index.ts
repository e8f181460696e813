import type { Adapters } from '@/adapters';

import { createNetworkTransport } from '@/sockets/networkTransport';
import { createEventSocketPushGateway } from '@/sockets/pushGateway';

import { createNativeAlarm } from './alarm';
import { resolveApiUrl } from './apiUrl';
import { createNativeCrashReports } from './crashReports';
import { createNativeDevice } from './device';
import { createNativeLocation } from './location';
import { NativeMapCanvas } from './map';
import { createNativeMediaCapture } from './mediaCapture';
import { createNativeMediaPlayback } from './mediaPlayback';
import { createNativeNotifications } from './notifications';
import { nativePermissions } from './permissions';
import { NativeQrScanner } from './qrScanner';
import { nativeSharing } from './sharing';
import { nativeSecretStorage, nativeStorage } from './storage';
import { createNativeTalkAudio } from './talkAudio';

export function createNativeAdapters(): Adapters {
  const crashReports = createNativeCrashReports(process.env.BUGSNAG_API_KEY);
  return {
    alarm: createNativeAlarm(),
    crashReports,
    createPushGateway: createEventSocketPushGateway,
    device: createNativeDevice(),
    location: createNativeLocation(),
    MapCanvas: process.env.GOOGLE_MAPS_API_KEY ? NativeMapCanvas : null,
    mediaCapture: createNativeMediaCapture(),
    mediaPlayback: createNativeMediaPlayback(),
    notifications: createNativeNotifications(crashReports.reportError),
    permissions: nativePermissions,
    QrScanner: NativeQrScanner,
    secretStorage: nativeSecretStorage,
    sharing: nativeSharing,
    storage: nativeStorage,
    talkAudio: createNativeTalkAudio(),
    transport: createNetworkTransport(resolveApiUrl(process.env.API_URL)),
  };
}
