import type { Adapters } from '@/adapters';
import type { TransportAdapter } from '@/adapters/transport';
import type { PushGatewayFactory } from '@/sockets/pushGateway';
import type { TextStore } from './storage';

import { FakeAlarm } from './alarm';
import { FakeDevice } from './device';
import { FakeLocation } from './location';
import { SchematicMap } from './map';
import { FakeMediaCapture } from './mediaCapture';
import { FakeMediaPlayback } from './mediaPlayback';
import { FakeNotifications } from './notifications';
import { FakePermissions } from './permissions';
import { FakeQrScanner } from './qrScanner';
import { FakeSharing } from './sharing';
import { FakeStorage } from './storage';
import { FakeTalkAudio } from './talkAudio';
import { gateTransport } from './transport';

/** A phone made of fakes. Tests and the preview's panel drive it through its fields. */
export class FakePhone {
  readonly alarm = new FakeAlarm();
  readonly device: FakeDevice;
  readonly location = new FakeLocation();
  /** Set it to null before launch for a build with no Google Maps key. */
  MapCanvas: Adapters['MapCanvas'] = SchematicMap;
  readonly mediaCapture: FakeMediaCapture;
  readonly mediaPlayback = new FakeMediaPlayback();
  readonly notifications = new FakeNotifications();
  readonly permissions = new FakePermissions();
  readonly qrScanner = new FakeQrScanner();
  readonly reportedErrors: unknown[] = [];
  readonly sharing = new FakeSharing();
  readonly storage: FakeStorage;
  readonly talkAudio = new FakeTalkAudio();

  constructor(store: TextStore = new Map()) {
    this.device = new FakeDevice(store);
    this.mediaCapture = new FakeMediaCapture(store);
    this.storage = new FakeStorage(store);
  }

  buildAdapters(transport: TransportAdapter, createPushGateway: PushGatewayFactory): Adapters {
    return {
      alarm: this.alarm,
      crashReports: { reportError: (error) => this.reportedErrors.push(error) },
      createPushGateway,
      device: this.device,
      location: this.location,
      MapCanvas: this.MapCanvas,
      mediaCapture: this.mediaCapture,
      mediaPlayback: this.mediaPlayback,
      notifications: this.notifications,
      permissions: this.permissions,
      QrScanner: this.qrScanner.Component,
      secretStorage: this.storage,
      sharing: this.sharing,
      storage: this.storage,
      talkAudio: this.talkAudio,
      transport: gateTransport(transport, this.device),
    };
  }
}
