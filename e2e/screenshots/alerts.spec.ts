import {
  denyPermission,
  findText,
  openTab,
  pressButton,
  setOnline,
  signInWithTokens,
} from '../support/actions';
import { postResponse, postSos } from '../support/alerts';
import { createSite, createUser, postShift } from '../support/api';
import { expect, test } from '../support/fixtures';
import { editReply } from '../support/routes';
import { buildLongText, captureScreen } from '../support/screenshots';

const GUARD_PHONE = { phone: '+44 7700 900102' };

test.slow();

test("an admin's SOS", async ({ admin, guard, openPhone }) => {
  await admin.callApi('PATCH', '/me', { phone: '+44 7700 900101' });
  await guard.callApi('PATCH', '/me', GUARD_PHONE);
  const page = await openPhone(admin);
  const { id } = await postSos(guard);
  await expect(findText(page, 'SOS: Amara Okafor')).toBeVisible();
  await captureScreen(page, 'admin-sos-dashboard');
  await openTab(page, 'Profile');
  await captureScreen(page, 'admin-sos-banner-on-duty');
  await pressButton(page, /^Change password/);
  await captureScreen(page, 'admin-sos-banner-pushed-screen');
  await pressButton(page, 'Back');
  await pressButton(page, /Respond/);
  await captureScreen(page, 'admin-sos-detail');
  await setOnline(page, false);
  await pressButton(page, 'Acknowledge');
  await captureScreen(page, 'admin-sos-detail-offline');
  await setOnline(page, true);
  await pressButton(page, 'Acknowledge');
  await pressButton(page, 'Back');
  await openTab(page, 'Dashboard');
  await captureScreen(page, 'admin-sos-acknowledged');
  await pressButton(page, 'View on map');
  await guard.callApi('POST', `/sos/${id}/resolve`, {});
  await expect(findText(page, 'Guard is safe')).toBeVisible();
  await captureScreen(page, 'admin-sos-resolved');
});

test('quick responses and patrol alerts', async ({ admin, guard, openPhone, site }) => {
  await guard.callApi('PATCH', '/me', GUARD_PHONE);
  const shift = await postShift(guard, site);
  await postResponse(guard, shift, 'fire');
  const response = await postResponse(guard, shift, 'intruder', 'Two people at the east fence');
  const { lat, lng, sentAt } = response;
  const patrolAlert = {
    ...response,
    battery: 0.12,
    preset: undefined,
    raisedAt: sentAt,
    startedAt: sentAt,
  };
  const ping = { at: sentAt, id: response.id, lat, lng, shiftId: shift.id };
  await guard.callApi('POST', '/pings', { pings: [ping] });
  const page = await openPhone();
  const items = ['ping_timeout', 'low_battery'].map((kind) => ({ ...patrolAlert, id: kind, kind }));
  await page.route(
    '**/api/patrol-alerts?*',
    editReply((json) => ({ ...json, items })),
  );
  await signInWithTokens(page, admin);
  await captureScreen(page, 'admin-attention');
  await pressButton(page, /^No signal/);
  await captureScreen(page, 'admin-patrol-alert');
  await pressButton(page, 'Back');
  await pressButton(page, /^Intruder seen/);
  await captureScreen(page, 'admin-quick-response');
  await pressButton(page, 'Acknowledge');
  await captureScreen(page, 'admin-alert-closed');
});

test('a failed e-mail, no position and the longest text', async ({ admin, openPhone }) => {
  const site = await createSite(admin, buildLongText('Consolidated Riverside Distribution', 80));
  const name = buildLongText('Maximiliane Wolfeschlegelstein', 80);
  const guard = await createUser(admin, 'guard', name, [site.id]);
  const page = await openPhone(admin);
  const failedMail = { emailSentAt: null, emailState: 'failed' };
  await page.route(
    '**/api/sos?*',
    editReply((json) => ({
      ...json,
      items: json.items.map((item) => ({ ...item, ...failedMail })),
    })),
  );
  const note = buildLongText('A driver has collapsed beside the weighbridge', 140);
  await postResponse(guard, await postShift(guard, site), 'medical', note);
  await postSos(guard, { lat: null, lng: null });
  await expect(findText(page, /^E-mail failed/)).toBeVisible();
  await captureScreen(page, 'admin-sos-long-text');
  await captureScreen(page, 'admin-attention-long-text', /^Needs attention/);
  await pressButton(page, /^SOS: /);
  await captureScreen(page, 'admin-sos-detail-long-text');
});

test('denied notifications', async ({ admin, openPhone, site: _site }) => {
  const page = await openPhone();
  await denyPermission(page, 'notifications');
  await signInWithTokens(page, admin);
  await expect(findText(page, /^Allow notifications/)).toBeVisible();
  await captureScreen(page, 'dashboard-notifications-denied');
});
