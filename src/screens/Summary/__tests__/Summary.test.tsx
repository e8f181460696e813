import { screen } from '@testing-library/react-native';

import { buildSite } from '../../../../dev/testing/records';
import { performAction, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { buildPeriod, buildSummary, buildSummaryCheckpoint } from '../../../../dev/testing/summary';
import { TestRig } from '../../../../dev/testing/TestRig';

const POLL_INTERVAL_MS = 20_000;

function setSummary(rig, fields) {
  rig.server.setHandler('GET /summary', ({ params }) =>
    buildSummary({ ...(params.night && { night: params.night }), ...fields }),
  );
}

async function openSummary(fields = {}, rig = new TestRig('secretary')) {
  setSummary(rig, fields);
  await rig.signIn();
  await renderApp(rig);
  return rig;
}

function getLatestParams(rig) {
  return rig.server.getRequests('GET /summary').at(-1).params;
}

describe('Summary tab', () => {
  it('opens on the night that the server chooses', async () => {
    await openSummary({ night: '2027-01-07' });

    expect(screen.getByText('Thu 7 to Fri 8 Jan')).toBeOnTheScreen();
  });

  it('steps to the previous night', async () => {
    const rig = await openSummary();

    await pressControl('Previous night');

    expect(getLatestParams(rig).night).toBe('2027-01-07');
  });

  it('does not step past tonight', async () => {
    await openSummary();

    expect(screen.getByRole('button', { name: 'Next night' })).toBeDisabled();
  });

  it('jumps to a date in the calendar', async () => {
    const rig = await openSummary();

    await pressControl(/^Choose a night/);
    await pressControl('Previous month');
    await pressControl('Thursday 24 December 2026', 'radio');

    expect(getLatestParams(rig).night).toBe('2026-12-24');
  });

  it('loads the site that is picked', async () => {
    const rig = new TestRig('secretary');
    rig.sites.push(buildSite({ id: 'site-2', name: 'Mill Court' }));
    await openSummary({}, rig);

    await pressControl('Site');
    await pressControl('Mill Court', 'radio');

    expect(getLatestParams(rig).siteId).toBe('site-2');
  });

  it('marks a missed checkpoint', async () => {
    await openSummary({ checkpoints: [buildSummaryCheckpoint('Roof', [], { isMissed: true })] });

    expect(screen.getByRole('button', { name: 'Roof, Missed' })).toBeOnTheScreen();
  });

  it("counts a checkpoint's rounds, leaving out those not due", async () => {
    const roundResults = ['scanned', 'missed', 'not_required', 'pending'];
    await openSummary({ checkpoints: [buildSummaryCheckpoint('Roof', [{}], { roundResults })] });

    expect(screen.getByRole('button', { name: /^Roof, 1 of 2 rounds/ })).toBeOnTheScreen();
  });

  it('names the round that missed a checkpoint in its sheet', async () => {
    await openSummary({
      checkpoints: [buildSummaryCheckpoint('Roof', [], { roundResults: ['missed'] })],
      roundCompletion: { completeCount: 0, totalCount: 1 },
      rounds: [{ dueAt: '2027-01-08T21:00Z', guardName: 'Amara Okafor', number: 1, shiftId: 'a' }],
    });

    await pressControl(/^Roof/);

    expect(screen.getByRole('img', { name: 'Round 1, due 21:00, missed' })).toBeOnTheScreen();
  });

  it("shows times in the site's time zone", async () => {
    const rig = new TestRig('secretary');
    rig.sites = [buildSite({ timezone: 'Asia/Kolkata' })];

    await openSummary({ checkpoints: [buildSummaryCheckpoint('Roof', [{}])] }, rig);

    expect(screen.getByText('02:40')).toBeOnTheScreen();
  });

  it("opens a checkpoint's scans with their guard and flags", async () => {
    const scan = { flags: ['distant_position'], guardName: 'Tomas Berg' };
    await openSummary({ checkpoints: [buildSummaryCheckpoint('Roof', [scan])] });

    await pressControl(/^Roof/);

    expect(screen.getByText('Tomas Berg')).toBeOnTheScreen();
    expect(screen.getByText('Far from checkpoint')).toBeOnTheScreen();
  });

  it('tells the two 01:30 scans apart when the clocks go back', async () => {
    const scans = [{ scannedAt: '2027-10-31T00:30:00Z' }, { scannedAt: '2027-10-31T01:30:00Z' }];
    await openSummary({ checkpoints: [buildSummaryCheckpoint('Roof', scans)] });

    await pressControl(/^Roof/);

    const times = screen.getAllByText(/UTC/).map(({ props }) => props.children);
    expect(times).toEqual(['01:30 (UTC+1)', '01:30 (UTC+0)']);
  });

  it('warns that provisional figures may change', async () => {
    await openSummary({ isProvisional: true });

    expect(screen.getByText(/^Figures may change/)).toBeOnTheScreen();
  });

  it('has no warning on final figures', async () => {
    await openSummary({ isProvisional: false });

    expect(screen.queryByText(/^Figures may change/)).toBeNull();
  });

  it('lists daytime scans under Daytime', async () => {
    const daytime = buildPeriod({ checkpoints: [buildSummaryCheckpoint('Roof', [{}])] });

    await openSummary({ daytime, state: 'upcoming' });

    expect(screen.getByRole('heading', { name: 'Daytime' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Roof, 1 scan/ })).toBeOnTheScreen();
  });

  it('stays current during a night in progress', async () => {
    const rig = await openSummary({ completion: { scannedCount: 1, totalCount: 3 } });

    await performAction(
      () => setSummary(rig, { completion: { scannedCount: 2, totalCount: 3 } }),
      POLL_INTERVAL_MS,
    );

    expect(screen.getByText('2/3')).toBeOnTheScreen();
  });

  it('does not poll behind another tab', async () => {
    const rig = await openSummary();
    await pressControl(/Profile/, 'tab');
    const requestCount = rig.server.getRequests('GET /summary').length;

    await performAction(() => undefined, 2 * POLL_INTERVAL_MS);

    expect(rig.server.getRequests('GET /summary')).toHaveLength(requestCount);
  });

  it('keeps the figures and gives their age when a refresh fails', async () => {
    const rig = await openSummary({ completion: { scannedCount: 1, totalCount: 3 } });

    await performAction(() => rig.server.setFault(500), POLL_INTERVAL_MS + 2000);

    expect(screen.getByText('1/3')).toBeOnTheScreen();
    expect(screen.getByText(/^Showing what was saved/)).toBeOnTheScreen();
  });

  it('mounts only the visible rows of 500 checkpoints', async () => {
    const checkpoints = Array.from({ length: 500 }, (_, index) =>
      buildSummaryCheckpoint(`Door ${index}`),
    );

    await openSummary({ checkpoints });

    expect(screen.getAllByText(/^Door/).length).toBeLessThan(50);
  });
});
