import type { Adapters } from '@/adapters';
import type { AccountCore, AccountService } from './AccountCore';
import type { Session } from './Session';

import { ScanService } from '@/services/shift/ScanService';
import { ShiftService } from '@/services/shift/ShiftService';

import { createAccountCore } from './AccountCore';
import { ConnectionService } from './ConnectionService';

/** Everything that runs for one signed-in user. */
export interface Account extends AccountCore {
  scans: ScanService;
  shifts: ShiftService;
  stop(): void;
}

/** Builds the account's services, restores what they stored, and starts them. */
export async function openAccount(adapters: Adapters, session: Session): Promise<Account> {
  const core = createAccountCore(adapters, session);
  const connection = new ConnectionService(core);
  const shifts = new ShiftService(core);
  const scans = new ScanService(core);
  const services: AccountService[] = [connection, ...Object.values(core.queues), shifts];

  await Promise.all([core.clock.restore(), core.location.restore()]);
  await Promise.all(services.map((service) => service.restore?.()));
  const stopFunctions = services.flatMap((service) => service.start());
  connection.resumeSync();

  return { ...core, scans, shifts, stop: () => stopFunctions.forEach((stop) => stop()) };
}
