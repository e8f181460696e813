import type { Adapters } from '@/adapters';

import { createNetworkTransport } from '@/sockets/networkTransport';
import { createEventSocketPushGateway } from '@/sockets/pushGateway';

import { resolveApiUrl } from './apiUrl';
import { createNativeCrashReports } from './crashReports';
import { createNativeDevice } from './device';
import { createNativeLocation } from './location';
import { nativePermissions } from './permissions';
import { NativeQrScanner } from './qrScanner';
import { nativeSharing } from './sharing';
import { nativeSecretStorage, nativeStorage } from './storage';

export function createNativeAdapters(): Adapters {
  return {
    crashReports: createNativeCrashReports(process.env.BUGSNAG_API_KEY),
    createPushGateway: createEventSocketPushGateway,
    device: createNativeDevice(),
    location: createNativeLocation(),
    permissions: nativePermissions,
    QrScanner: NativeQrScanner,
    secretStorage: nativeSecretStorage,
    sharing: nativeSharing,
    storage: nativeStorage,
    transport: createNetworkTransport(resolveApiUrl(process.env.API_URL, __DEV__)),
  };
}
