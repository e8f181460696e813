import { buildSite } from './records';
import { TestRig } from './TestRig';

/** A guard who starts, with no network, a shift that has one round every `minutes`. */
export async function createRoundsRig(minutes: null | number = 120): Promise<TestRig> {
  const rig = new TestRig();
  rig.sites = [buildSite({ roundIntervalMinutes: minutes })];
  await rig.signIn();
  rig.phone.device.setOnline(false);
  await rig.startShift();
  return rig;
}
