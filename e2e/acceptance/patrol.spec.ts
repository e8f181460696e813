import {
  decodeQrCode,
  denyPermission,
  fillField,
  findText,
  openSite,
  pressButton,
  scanCheckpoint,
  showCode,
  signInWithPassword,
  startShift,
} from '../support/actions';
import {
  createSite,
  fetchMail,
  fetchScans,
  fetchShifts,
  generateEmail,
  PASSWORD,
} from '../support/api';
import { test as base, expect } from '../support/fixtures';

const test = base.extend({
  patrolPage: async ({ guard, openPhone }, provide) => {
    const page = await openPhone(guard);
    await startShift(page);
    await provide(page);
  },
});

test('an invited guard scans the code that the admin screen draws', async ({
  admin,
  openPhone,
  site,
}) => {
  const email = generateEmail('invited');
  const adminPage = await openPhone();
  await signInWithPassword(adminPage, admin.email, PASSWORD);
  await openSite(adminPage, site.name);
  await adminPage.getByRole('radio', { name: 'People' }).click();
  await pressButton(adminPage, 'Invite someone');
  await fillField(adminPage, 'Full name', 'Jas Kaur');
  await fillField(adminPage, 'E-mail', email);
  await pressButton(adminPage, 'Send invitation');
  await pressButton(adminPage, 'Done');
  await adminPage.getByRole('radio', { name: 'Checkpoints' }).click();
  await pressButton(adminPage, /1\. Main gate/);
  const qrPayload = await decodeQrCode(
    adminPage.getByRole('img', { name: 'QR code of Main gate' }),
  );
  await expect.poll(() => fetchMail(email)).toHaveLength(1);
  const [invitation] = await fetchMail(email);

  const guardPage = await openPhone();
  await pressButton(guardPage, 'Invited? Enter your code');
  await fillField(guardPage, 'E-mail', email);
  await fillField(guardPage, 'Code', invitation.text.match(/^\w{8}\s*$/m)[0]);
  await fillField(guardPage, 'New password', PASSWORD);
  await pressButton(guardPage, 'Set password and sign in');
  await startShift(guardPage);
  await scanCheckpoint(guardPage, qrPayload);

  await expect(findText(guardPage, '1/3')).toBeVisible();
});

test.describe('Check 3: valid scan', () => {
  test('a green tick shows with the checkpoint name', async ({ patrolPage, site }) => {
    await showCode(patrolPage, site.checkpoints[0].qrPayload);

    await expect(patrolPage.getByRole('img', { name: 'Logged' })).toHaveCSS(
      'background-color',
      'rgb(82, 222, 158)',
    );
    await expect(patrolPage.getByRole('heading', { name: 'Main gate' })).toBeVisible();
  });

  test('the server stores a scan with a position', async ({ guard, patrolPage, site }) => {
    await showCode(patrolPage, site.checkpoints[0].qrPayload);

    await expect
      .poll(() => fetchScans(guard))
      .toMatchObject([{ checkpointId: site.checkpoints[0].id, lat: 51.5062, lng: 0.0201 }]);
  });

  test('Home reads 1/3', async ({ patrolPage, site }) => {
    await scanCheckpoint(patrolPage, site.checkpoints[0].qrPayload);

    await expect(findText(patrolPage, '1/3')).toBeVisible();
  });
});

test.describe('Check 4: duplicate scan', () => {
  test('"Already logged" shows', async ({ patrolPage, site }) => {
    await scanCheckpoint(patrolPage, site.checkpoints[0].qrPayload);

    await showCode(patrolPage, site.checkpoints[0].qrPayload);

    await expect(findText(patrolPage, 'Already logged')).toBeVisible();
  });

  test('no second record is created', async ({ guard, patrolPage, site }) => {
    const [first, second] = site.checkpoints;

    // The queue is ordered, so a repeat would arrive before the second checkpoint's scan.
    for (const checkpoint of [first, first, second]) {
      await scanCheckpoint(patrolPage, checkpoint.qrPayload);
    }

    await expect
      .poll(() => fetchScans(guard))
      .toMatchObject([{ checkpointId: first.id }, { checkpointId: second.id }]);
  });
});

test.describe('Check 5: wrong site', () => {
  test('"Not a checkpoint of this site" shows', async ({ admin, patrolPage }) => {
    const otherSite = await createSite(admin, 'Mill Court');

    await showCode(patrolPage, otherSite.checkpoints[0].qrPayload);

    await expect(findText(patrolPage, 'Not a checkpoint of this site')).toBeVisible();
  });
});

test.describe('Check 11: location denied', () => {
  async function attemptShiftStart(page) {
    await denyPermission(page, 'location');
    await pressButton(page, 'Start shift');
    await expect(findText(page, 'Location is needed to start')).toBeVisible();
  }

  test('the blocking card opens the settings', async ({ guard, openPhone }) => {
    const page = await openPhone(guard);
    await attemptShiftStart(page);

    await pressButton(page, 'Open settings');

    expect(await page.evaluate(() => window.phone.permissions.openedSettings)).toEqual([
      'location',
    ]);
  });

  test('no shift is created', async ({ guard, openPhone }) => {
    const page = await openPhone(guard);

    await attemptShiftStart(page);

    await expect(page.getByRole('button', { name: 'Start shift' })).toBeDisabled();
    expect(await fetchShifts(guard)).toEqual([]);
  });
});

test.describe('Shift', () => {
  test('ending it reaches the server', async ({ guard, patrolPage }) => {
    await pressButton(patrolPage, 'End shift');
    await pressButton(patrolPage, 'End shift now');

    await expect.poll(() => fetchShifts(guard)).toMatchObject([{ status: 'ended' }]);
  });

  test('a replacement phone resumes it', async ({ guard, openPhone, patrolPage, site }) => {
    await scanCheckpoint(patrolPage, site.checkpoints[0].qrPayload);
    await expect.poll(() => fetchScans(guard)).toHaveLength(1);

    const replacementPage = await openPhone(guard);

    await expect(findText(replacementPage, '1/3')).toBeVisible();
  });
});
