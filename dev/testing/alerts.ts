import type { PatrolAlert } from '@/data/alerts';
import type { IncidentListItem } from '@/data/incidents';
import type { EmergencyResponse } from '@/data/responses';
import type { SosAlert } from '@/data/sos';

import { SITE_ID } from './records';
import { buildSosAlert } from './sos';
import { TestRig } from './TestRig';

const START_TIME = '2027-01-08T22:00:00Z';

const COMMON_FIELDS = {
  ackAt: null,
  ackBy: null,
  guardId: 'guard-1',
  guardName: 'Amara Okafor',
  guardPhone: '+44 7700 900102',
  shiftId: 'shift-1',
  siteId: SITE_ID,
  siteName: 'Harbour Yard',
  siteTimezone: 'Europe/London',
};

export function buildOpenSos(fields: Partial<SosAlert> = {}): SosAlert {
  return buildSosAlert({
    ...COMMON_FIELDS,
    lat: 51.5,
    lng: 0.02,
    nearestCheckpointName: 'Loading dock',
    positionAt: START_TIME,
    receivedAt: START_TIME,
    startedAt: START_TIME,
    ...fields,
  });
}

export function buildResponse(fields: Partial<EmergencyResponse> = {}): EmergencyResponse {
  return {
    ...COMMON_FIELDS,
    ackByName: null,
    afterShiftEnd: false,
    id: 'response-1',
    lat: 51.5,
    lng: 0.02,
    note: null,
    offline: false,
    positionAt: START_TIME,
    preset: 'intruder',
    receivedAt: START_TIME,
    sentAt: START_TIME,
    ...fields,
  };
}

export function buildPatrolAlert(fields: Partial<PatrolAlert> = {}): PatrolAlert {
  return {
    ...COMMON_FIELDS,
    battery: 0.4,
    id: 'patrol-alert-1',
    kind: 'ping_timeout',
    raisedAt: START_TIME,
    startedAt: '2027-01-08T21:50:00Z',
    ...fields,
  };
}

/** An admin's phone. The server lists the records in these fields as open. */
export class AdminRig extends TestRig {
  incidents: IncidentListItem[] = [];
  patrolAlerts: PatrolAlert[] = [];
  responses: EmergencyResponse[] = [];
  sosAlerts: SosAlert[] = [];

  constructor() {
    super('admin');
    const { server } = this;
    server.setHandler('GET /sos', () => ({ items: this.sosAlerts, nextCursor: null }));
    server.setHandler('GET /incidents', () => ({ items: this.incidents, nextCursor: null }));
    server.setHandler('GET /responses', () => ({ items: this.responses, nextCursor: null }));
    server.setHandler('GET /patrol-alerts', () => ({ items: this.patrolAlerts, nextCursor: null }));
  }

  async pushSosAlerts(...alerts: SosAlert[]): Promise<void> {
    this.sosAlerts = alerts;
    await this.sendPush('sos');
  }
}

export async function createAdminRig(fields: Partial<AdminRig> = {}): Promise<AdminRig> {
  const rig = Object.assign(new AdminRig(), fields);
  await rig.signIn();
  return rig;
}
