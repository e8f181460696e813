import { screen } from '@testing-library/react-native';

import { performAction, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createDraft, getDrafts, submitDraft } from '../../../../dev/testing/reports';
import { createSignedInRig } from '../../../../dev/testing/TestRig';

async function openDrafts() {
  const rig = await createSignedInRig();
  await createDraft(rig);
  await renderApp(rig);
  await pressControl(/^1 draft report/);
  return rig;
}

describe('Drafts screen', () => {
  it('reopens a draft with its fields', async () => {
    await openDrafts();

    await pressControl(/^Broken lock/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Broken lock');
    expect(screen.getByRole('radio', { name: 'Damage' })).toBeChecked();
  });

  it('deletes a draft after a confirmation', async () => {
    await openDrafts();

    await pressControl('Delete Broken lock');
    await pressControl('Delete draft');

    expect(screen.getByText('No drafts')).toBeOnTheScreen();
  });

  it('keeps the draft when the confirmation is declined', async () => {
    const rig = await openDrafts();

    await pressControl('Delete Broken lock');
    await pressControl('Keep draft');

    expect(getDrafts(rig)).toHaveLength(1);
  });

  it('does not list a submitted report that is waiting for a network', async () => {
    const rig = await openDrafts();
    await performAction(() => rig.phone.device.setOnline(false));
    await pressControl(/^Broken lock/);

    await pressControl('Submit report');

    expect(screen.getByText('No drafts')).toBeOnTheScreen();
  });

  it('leads from Home to the reason for a refusal', async () => {
    const rig = await createSignedInRig();
    rig.server.setFault({ errorCode: 'not_found', status: 404 }, 'POST /incidents');
    await submitDraft(rig, await createDraft(rig));
    await renderApp(rig);

    await pressControl(/^1 report not accepted/);
    await pressControl(/^Broken lock/);

    expect(screen.getByText(/not accepted.*not assigned to this site/)).toBeOnTheScreen();
  });
});
