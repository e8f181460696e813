import { createAdminRig } from '../../../../dev/testing/alerts';
import { renderApp } from '../../../../dev/testing/renderApp';

/** `fields` are those of AdminRig, such as its open alerts. */
export async function openDashboard(fields?) {
  const rig = await createAdminRig(fields);
  rig.server.setHandler('GET /sos/{alert_id}', () => rig.sosAlerts[0]);
  await renderApp(rig);
  return rig;
}
