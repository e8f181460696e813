import { createSite, createUser } from './api';
import { createIncident } from './incidents';
import { buildLongText } from './screenshots';
import { getPastTime, startPastShift } from './summary';

/** An open past shift with the longest text in each kind of record. Its guard also has `otherSite`. */
export async function createLongTextShift(admin, otherSite) {
  const site = await createSite(admin, buildLongText('Consolidated Riverside Distribution', 80), [
    buildLongText('North perimeter fence', 60),
    'Reception',
  ]);
  const guardName = buildLongText('Maximiliane Wolfeschlegelstein', 80);
  const guard = await createUser(admin, 'guard', guardName, [site.id, otherSite.id]);
  const shift = await startPastShift(guard, site, getPastTime(16));
  const [fence, reception] = site.checkpoints;
  await shift.scanCheckpoint(reception, getPastTime(16, 30));
  await shift.scanCheckpoint(fence, getPastTime(20, 5), { offline: true });
  await shift.scanCheckpoint(fence, getPastTime(22, 5), { lat: 51.507, mocked: true });
  await shift.sendResolvedSos(getPastTime(22, 10));
  await shift.sendQuickResponse(getPastTime(22, 20), buildLongText('Two people at the fence', 140));
  await createIncident(guard, site, {
    occurredAt: getPastTime(22, 30),
    shiftId: shift.id,
    title: buildLongText('Broken lock on the gate', 80),
  });
  return { guard, shift };
}
