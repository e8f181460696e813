import { buildSite } from './records';
import { TestRig } from './TestRig';

/** A guard who starts, with no network, a shift that has one round every `intervalMinutes`. */
export async function createRoundsRig(intervalMinutes: null | number = 120): Promise<TestRig> {
  const rig = new TestRig();
  rig.sites = [buildSite({ roundIntervalMinutes: intervalMinutes })];
  await rig.signIn();
  rig.phone.device.setOnline(false);
  await rig.startShift();
  return rig;
}
