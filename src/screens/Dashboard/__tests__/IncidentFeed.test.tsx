import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  buildIncident,
  pushIncidentChange,
  serveIncident,
} from '../../../../dev/testing/incidents';
import { performAction, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createSignedInRig } from '../../../../dev/testing/TestRig';

async function openFeed(listIncidents = (_request) => ({ items: [], nextCursor: null })) {
  const rig = await createSignedInRig('admin');
  rig.server.setHandler('GET /incidents', listIncidents);
  await renderApp(rig);
  return rig;
}

function getLatestParams(rig) {
  return rig.server.getRequests('GET /incidents').at(-1).params;
}

describe('IncidentFeed', () => {
  it('opens on the incidents that are not closed', async () => {
    const rig = await openFeed();

    expect(getLatestParams(rig)).toEqual({ cursor: null, status: ['submitted', 'under_review'] });
  });

  it('filters by status', async () => {
    const rig = await openFeed();

    await pressControl('Open');
    await pressControl('Closed', 'radio');

    expect(getLatestParams(rig).status).toEqual(['closed']);
  });

  it.each([
    ['Tonight', { firstNight: '2027-01-08' }],
    ['Last 7 nights', { firstNight: '2027-01-02' }],
    ['One night', { firstNight: '2027-01-07', lastNight: '2027-01-07' }],
  ])('filters by date: %s', async (option, expectedParams) => {
    const rig = await openFeed();

    await pressControl('Any date');
    await pressControl(option, 'radio');

    expect(getLatestParams(rig)).toMatchObject(expectedParams);
  });

  it('shows a new incident when it is pushed', async () => {
    const rig = await openFeed();
    serveIncident(rig, buildIncident());

    await pushIncidentChange(rig);

    expect(screen.getByText('Broken lock on gate 2')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    await openFeed(({ params }) =>
      params.cursor
        ? {
            items: [buildIncident({ id: 'incident-2', title: 'Pallet missing' })],
            nextCursor: null,
          }
        : { items: [buildIncident()], nextCursor: 'page-2' },
    );

    await performAction(() => fireEvent(screen.getByText('Incidents'), 'endReached'));

    expect(screen.getByText('Pallet missing')).toBeOnTheScreen();
  });

  it('refetches the rest of the dashboard on a pull', async () => {
    const rig = await openFeed();
    const requestCount = rig.server.getRequests('GET /sites').length;

    await performAction(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(rig.server.getRequests('GET /sites')).toHaveLength(requestCount + 1);
  });
});
