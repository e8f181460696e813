import type { SosAlert } from '@/data/sos';
import type { TestRig } from './TestRig';

import { SITE_ID } from './records';

/** The SOS routes of the in-memory API, over one alert that a test can change. */
export class SosRoutes {
  alert: SosAlert | undefined;

  constructor(private readonly rig: TestRig) {
    const { server } = rig;
    server.setHandler('POST /sos', ({ body }) => {
      this.alert = buildSosAlert({ id: body.id, positionAt: body.positionAt ?? null });
      return this.alert;
    });
    server.setHandler('GET /sos/{alert_id}', () => this.alert as SosAlert);
    server.setHandler('GET /sos', () => ({
      items: this.alert && this.alert.state !== 'resolved' ? [this.alert] : [],
      nextCursor: null,
    }));
  }

  /** Changes the alert on the server and pushes the change. */
  async pushChange(fields: Partial<SosAlert>): Promise<void> {
    this.alert = buildSosAlert({ ...this.alert, ...fields });
    await this.rig.sendPush('sos', false);
  }
}

export function buildSosAlert(fields: Partial<SosAlert> = {}): SosAlert {
  const now = new Date().toISOString();
  return {
    ackAt: null,
    ackBy: null,
    ackByName: null,
    closedByAdmin: false,
    emailSentAt: null,
    emailState: 'queued',
    guardId: 'guard-1',
    guardName: 'Amara Okafor',
    guardPhone: null,
    id: 'sos-1',
    lat: null,
    lng: null,
    nearestCheckpointName: null,
    offline: false,
    positionAt: null,
    receivedAt: now,
    resolvedAt: null,
    shiftId: null,
    siteId: SITE_ID,
    siteName: 'Harbour Yard',
    siteTimezone: 'Europe/London',
    startedAt: now,
    state: 'active',
    ...fields,
  };
}
