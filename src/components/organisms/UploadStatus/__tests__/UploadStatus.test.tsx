import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { AccountContext } from '@/hooks/account/contexts';

import { UploadStatus } from '..';
import { pressControl } from '../../../../../dev/testing/renderApp';
import { createUploadingRig } from '../../../../../dev/testing/reports';

const REFUSAL = { errorCode: 'truncated_file', status: 422 };

async function renderStatus(fault) {
  const { draft, rig } = await createUploadingRig(fault);
  render(
    <AccountContext value={rig.account}>
      <Provider store={rig.account.store}>
        <UploadStatus incidentId={draft.id} />
      </Provider>
    </AccountContext>,
  );
  return rig;
}

describe('UploadStatus', () => {
  it('shows nothing once every file has arrived', async () => {
    await renderStatus(undefined);

    expect(screen.toJSON()).toBeNull();
  });

  it('shows the progress of the file in flight', async () => {
    await renderStatus('hang');

    expect(screen.getByText('0%')).toBeOnTheScreen();
  });

  it('shows why a file was refused', async () => {
    await renderStatus(REFUSAL);

    expect(screen.getByText('The file is incomplete or damaged.')).toBeOnTheScreen();
  });

  it.each([
    ['a server error', 500],
    ['a refusal', REFUSAL],
  ])('uploads at once on Retry after %s', async (_name, fault) => {
    const rig = await renderStatus(fault);
    rig.server.setFault(undefined);

    await pressControl('Retry upload');

    expect(rig.account.queues.uploads.itemCount).toBe(0);
  });
});
