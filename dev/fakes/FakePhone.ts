import type { Adapters } from '@/adapters';
import type { TransportAdapter } from '@/adapters/transport';
import type { PushGatewayFactory } from '@/sockets/pushGateway';
import type { TextStore } from './storage';

import { FakeDevice } from './device';
import { FakeLocation } from './location';
import { FakePermissions } from './permissions';
import { FakeQrScanner } from './qrScanner';
import { FakeSharing } from './sharing';
import { FakeStorage } from './storage';
import { gateTransport } from './transport';

/** A phone made of fakes. Tests and the preview's panel drive it through its fields. */
export class FakePhone {
  readonly device: FakeDevice;
  readonly location = new FakeLocation();
  readonly permissions = new FakePermissions();
  readonly qrScanner = new FakeQrScanner();
  readonly reportedErrors: unknown[] = [];
  readonly sharing = new FakeSharing();
  readonly storage: FakeStorage;

  constructor(store: TextStore = new Map()) {
    this.device = new FakeDevice(store);
    this.storage = new FakeStorage(store);
  }

  buildAdapters(transport: TransportAdapter, createPushGateway: PushGatewayFactory): Adapters {
    return {
      crashReports: { reportError: (error) => this.reportedErrors.push(error) },
      createPushGateway,
      device: this.device,
      location: this.location,
      permissions: this.permissions,
      QrScanner: this.qrScanner.Component,
      secretStorage: this.storage,
      sharing: this.sharing,
      storage: this.storage,
      transport: gateTransport(transport, this.device),
    };
  }
}
