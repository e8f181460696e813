import { pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { getDrafts } from '../../../../dev/testing/reports';
import { createSignedInRig } from '../../../../dev/testing/TestRig';

/** Opens a new report, by default as a guard who has just signed in. */
export async function openForm(rig?) {
  rig ??= await createSignedInRig();
  await renderApp(rig);
  await pressControl('Report incident');
  return rig;
}

export function getAttachedKinds(rig) {
  return getDrafts(rig).flatMap(({ attachments }) => attachments.map(({ kind }) => kind));
}
