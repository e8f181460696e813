import { screen } from '@testing-library/react-native';

import { buildIncident, serveIncident } from '../../../../../dev/testing/incidents';
import { performAction, pressControl, renderApp } from '../../../../../dev/testing/renderApp';
import { createSignedInRig } from '../../../../../dev/testing/TestRig';

const PDF_ROUTE = 'GET /incidents/{incident_id}/pdf';
const PDF = new Uint8Array([37, 80, 68, 70]);

async function openIncident() {
  const rig = await createSignedInRig('admin');
  serveIncident(rig, buildIncident());
  rig.server.setHandler(PDF_ROUTE, () => PDF.buffer);
  await renderApp(rig);
  await pressControl(/Broken lock on gate 2/);
  return rig;
}

it("shares the server's PDF under a readable name", async () => {
  const rig = await openIncident();
  const sharePdf = jest.spyOn(rig.phone.sharing, 'sharePdf');

  await pressControl('Share incident');

  expect(sharePdf).toHaveBeenCalledWith(PDF, 'incident-1042.pdf');
});

it('is busy while the server renders', async () => {
  const rig = await openIncident();
  rig.server.setFault('hang', PDF_ROUTE);

  await pressControl('Share incident');

  expect(screen.getByLabelText('Preparing the PDF')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share incident' })).toBeNull();
});

it('can be pressed again after a timeout', async () => {
  const rig = await openIncident();
  rig.server.setFault('hang', PDF_ROUTE);
  await pressControl('Share incident');
  await performAction(() => rig.server.setFault(undefined), 90_000);

  await pressControl('Share incident');

  expect(rig.phone.sharing.sharedItems).toEqual(['incident-1042.pdf']);
});

it('does not share a Wi-Fi login page', async () => {
  const rig = await openIncident();
  rig.server.setFault('loginPage', PDF_ROUTE);

  await pressControl('Share incident');

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  expect(rig.phone.sharing.sharedItems).toEqual([]);
});

it('says so when the share sheet fails', async () => {
  const rig = await openIncident();
  jest.spyOn(rig.phone.sharing, 'sharePdf').mockRejectedValue(new Error('No space left'));

  await pressControl('Share incident');

  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
});
