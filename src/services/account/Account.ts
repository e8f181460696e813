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

/** Everything that runs for one signed-in user. */
export interface Account extends AccountCore {
  adminAlerts: AdminAlertService;
  quickResponses: QuickResponseService;
  reports: ReportService;
  scans: ScanService;
  shifts: ShiftService;
  sos: SosService;
  stop(): void;
  talk: TalkService;
}

/** Builds the account's services, restores what they stored, and starts them. */
export async function openAccount(adapters: Adapters, session: Session): Promise<Account> {
  const core = createAccountCore(adapters, session);
  const connection = new ConnectionService(core);
  const shifts = new ShiftService(core);
  const quickResponses = new QuickResponseService(core);
  const scans = new ScanService(core);
  const features = {
    adminAlerts: new AdminAlertService(core),
    reports: new ReportService(core),
    shifts,
    sos: new SosService(core),
    talk: new TalkService(core),
  };
  const queues = Object.values(core.queues);
  const services: AccountService[] = [
    connection,
    new HistoryService(core),
    new PushTokenService(core),
    new RoundReminderService(core),
    ...Object.values(features),
    new TrackingService(core, shifts),
  ];

  await Promise.all([core.clock, core.location, ...queues].map((part) => part.restore()));
  await Promise.all(services.map((service) => service.restore?.()));
  const stopFunctions = [...queues, ...services].flatMap((service) => service.start());
  connection.resumeSync();

  function stop(): void {
    stopFunctions.forEach((stopFunction) => stopFunction());
    core.location.cancelWaits();
  }
  return { ...core, ...features, quickResponses, scans, stop };
}
