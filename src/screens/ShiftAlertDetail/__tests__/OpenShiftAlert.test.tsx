import { screen } from '@testing-library/react-native';

import { buildResponse, createAdminRig } from '../../../../dev/testing/alerts';
import { performAction, renderApp } from '../../../../dev/testing/renderApp';

async function openResponse(fields) {
  const rig = await createAdminRig({ responses: [buildResponse(fields)] });
  await renderApp(rig);
  await performAction(() => rig.phone.notifications.pressLatestNotification());
}

describe("a quick response's position", () => {
  it('shows its age', async () => {
    await openResponse({ positionAt: '2027-01-08T21:53:00Z' });

    expect(screen.getByText('Position taken 7 min ago')).toBeOnTheScreen();
  });

  it('says that its age is unknown when the phone sent none', async () => {
    await openResponse({ positionAt: null });

    expect(screen.getByText('Last known position, age unknown')).toBeOnTheScreen();
  });
});
