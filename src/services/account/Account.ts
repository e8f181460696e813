import type { Adapters } from '@/adapters';
import type { AccountCore, AccountService } from './AccountCore';
import type { Session } from './Session';

import { AdminAlertService } from '@/services/alerts/AdminAlertService';
import { HistoryService } from '@/services/history/HistoryService';
import { ReportService } from '@/services/incidents/ReportService';
import { QuickResponseService } from '@/services/responses/QuickResponseService';
import { RoundReminderService } from '@/services/rounds/RoundReminderService';
import { ScanService } from '@/services/shift/ScanService';
import { ShiftService } from '@/services/shift/ShiftService';
import { SosService } from '@/services/sos/SosService';
import { TalkService } from '@/services/talk/TalkService';
import { TrackingService } from '@/services/tracking/TrackingService';

import { createAccountCore } from './AccountCore';
import { ConnectionService } from './ConnectionService';
import { PushTokenService } from './PushTokenService';

interface Features {
  adminAlerts: AdminAlertService;
  quickResponses: QuickResponseService;
  reports: ReportService;
  scans: ScanService;
  shifts: ShiftService;
  sos: SosService;
  talk: TalkService;
}

/** Everything that runs for one signed-in user. */
export interface Account extends AccountCore, Features {
  start(): void;
  stop(): void;
}

export function createFeatures(core: AccountCore): Features {
  return {
    adminAlerts: new AdminAlertService(core),
    quickResponses: new QuickResponseService(core),
    reports: new ReportService(core),
    scans: new ScanService(core),
    shifts: new ShiftService(core),
    sos: new SosService(core),
    talk: new TalkService(core),
  };
}

/** An account whose `start` runs the queues, `connection` and `services`, in that order. */
export function buildAccount(
  core: AccountCore,
  features: Features,
  connection: ConnectionService,
  services: AccountService[],
): Account {
  let stopFunctions: (() => void)[] = [];
  return {
    ...core,
    ...features,
    start() {
      const parts = [...Object.values(core.queues), connection, ...services];
      stopFunctions = parts.flatMap((part) => part.start());
      connection.resumeSync();
    },
    stop() {
      stopFunctions.forEach((stopFunction) => stopFunction());
      core.location.cancelWaits();
    },
  };
}

/** Builds the account's services and restores what they stored. Nothing runs before `start`. */
export async function loadAccount(adapters: Adapters, session: Session): Promise<Account> {
  const core = createAccountCore(adapters, session);
  const features = createFeatures(core);
  const connection = new ConnectionService(core);
  const services: AccountService[] = [
    new HistoryService(core),
    new PushTokenService(core),
    new RoundReminderService(core),
    features.adminAlerts,
    features.reports,
    features.shifts,
    features.sos,
    features.talk,
    new TrackingService(core, features.shifts),
  ];

  const queues = Object.values(core.queues);
  await Promise.all([core.clock, core.location, ...queues].map((part) => part.restore()));
  await Promise.all([connection, ...services].map((service) => service.restore?.()));
  return buildAccount(core, features, connection, services);
}
