import { buildCheckpoint, buildQrPayload } from './records';
import { advanceTime, createSignedInRig, TestRig } from './TestRig';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** The checkpoint orders 1 to `count`. */
export function listOrders(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

/** A signed-in guard whose site has `checkpointCount` checkpoints. */
export async function createRigWithCheckpoints(checkpointCount: number): Promise<TestRig> {
  const rig = new TestRig();
  rig.checkpoints = listOrders(checkpointCount).map((order) => buildCheckpoint(order));
  await rig.signIn();
  return rig;
}

export async function scanCheckpoints(rig: TestRig, orders: number[]): Promise<void> {
  for (const order of orders) {
    await rig.account.scans.recordScan(buildQrPayload(order));
  }
  await advanceTime();
}

export function getDeliveredPayloads(rig: TestRig): string[] {
  return rig.server.getRecords('POST /scans').map((scan) => scan.qrPayload);
}

export async function reconnectPhone(rig: TestRig): Promise<void> {
  rig.phone.device.setOnline(true);
  await advanceTime();
}

/** Moves the clock without running the timers in between, then runs those of 10 s. */
export async function skipTime(durationMs: number): Promise<void> {
  jest.setSystemTime(Date.now() + durationMs - 10_000);
  await advanceTime(10_000);
}

/** A guard on a shift whose start the server has refused. Later requests succeed. */
export async function createRigWithRefusedStart(): Promise<TestRig> {
  const rig = await createSignedInRig();
  rig.server.setFault({ errorCode: 'not_found', status: 404 }, 'POST /shifts');
  await rig.startShift();
  rig.server.setFault(undefined);
  return rig;
}
