import { screen } from '@testing-library/react-native';

import { performAction, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createDraft, submitDraft } from '../../../../dev/testing/reports';
import { buildScanEntry } from '../../../../dev/testing/summary';
import { scanCheckpoints } from '../../../../dev/testing/sync';
import { advanceTime, TestRig } from '../../../../dev/testing/TestRig';

/** Longer than a scan waits for the shift's first fix. */
const SCAN_DELIVERY_MS = 16_000;
/** Longer than the delay before a failed query's only retry. */
const QUERY_RETRY_MS = 2000;

async function createHistoryRig(entries = []) {
  const rig = new TestRig();
  rig.server.setHandler('GET /history', () => ({ items: [...entries], nextCursor: null }));
  await rig.signIn();
  return rig;
}

async function recordScan(rig) {
  await scanCheckpoints(rig, [1]);
  await advanceTime(SCAN_DELIVERY_MS);
}

async function openHistory(rig) {
  await renderApp(rig);
  await pressControl('History', 'tab');
  await performAction(() => undefined, QUERY_RETRY_MS);
}

describe('History tab', () => {
  it('says what will appear when it is empty', async () => {
    await openHistory(await createHistoryRig());

    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
  });

  it('lists a scan under its shift', async () => {
    await openHistory(await createHistoryRig([buildScanEntry()]));

    expect(screen.getByText('Harbour Yard · 20:00 to 06:00 · 10 h')).toBeOnTheScreen();
    expect(screen.getByText('Boiler room')).toBeOnTheScreen();
  });

  it('is readable offline after a restart, though the tab was never opened', async () => {
    const rig = await createHistoryRig([buildScanEntry()]);
    rig.server.setFault(503);
    await rig.launchApp();

    await openHistory(rig);

    expect(screen.getByText('Boiler room')).toBeOnTheScreen();
    expect(screen.getByText(/^Showing what was saved/)).toBeOnTheScreen();
  });

  it('marks an unsent scan', async () => {
    const rig = await createHistoryRig();
    await rig.startShift();
    rig.server.setFault(503);
    await recordScan(rig);

    await openHistory(rig);

    expect(screen.getByText('Main gate')).toBeOnTheScreen();
    expect(screen.getAllByText('To send')).toHaveLength(1);
  });

  it('lists a scan once when its reply was lost', async () => {
    const entries = [];
    const rig = await createHistoryRig(entries);
    await rig.startShift();
    rig.server.setFault('lostReply', 'POST /scans');
    await recordScan(rig);
    const [{ id }] = rig.server.getRecords('POST /scans');
    entries.push(buildScanEntry({ checkpointName: 'Main gate', id }));

    await openHistory(rig);

    expect(screen.getAllByText('Main gate')).toHaveLength(1);
  });

  it('marks a scan that the server refused', async () => {
    const rig = await createHistoryRig();
    await rig.startShift();
    rig.server.setFault({ errorCode: 'unknown_checkpoint', status: 422 }, 'POST /scans');
    await recordScan(rig);

    await openHistory(rig);

    expect(screen.getByText(/^Not accepted · 22:00/)).toBeOnTheScreen();
  });

  it('lists an unsent report once, and not as a draft', async () => {
    const rig = await createHistoryRig();
    rig.server.setFault(503);
    await submitDraft(rig, await createDraft(rig));

    await openHistory(rig);

    expect(screen.getAllByText('Broken lock')).toHaveLength(1);
    expect(screen.queryByText('Only on this phone')).toBeNull();
  });

  it('lists an SOS that was raised and resolved offline', async () => {
    const rig = await createHistoryRig();
    rig.server.setFault(503);
    rig.account.sos.raiseSos();
    await advanceTime(60_000);
    rig.account.sos.resolveSos();

    await openHistory(rig);

    expect(screen.getByText(/Raised 22:00.*Safe at 22:01/s)).toBeOnTheScreen();
  });

  it('deletes a draft after a confirmation', async () => {
    const rig = await createHistoryRig();
    await createDraft(rig);
    await openHistory(rig);

    await pressControl('Delete Broken lock');
    await pressControl('Delete draft');

    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
  });

  it('shows the drafts and the error when no history was ever loaded', async () => {
    const rig = new TestRig();
    rig.server.setFault(503, 'GET /history');
    await rig.signIn();
    await createDraft(rig);

    await openHistory(rig);

    expect(screen.getByRole('button', { name: 'Delete Broken lock' })).toBeOnTheScreen();
    expect(screen.getByText('Could not load this')).toBeOnTheScreen();
  });

  it('mounts only the visible rows of 5,000', async () => {
    const entries = Array.from({ length: 5000 }, (_, index) => buildScanEntry({ id: `${index}` }));

    await openHistory(await createHistoryRig(entries));

    expect(screen.getAllByText('Boiler room').length).toBeLessThan(50);
  });
});
