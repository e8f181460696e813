import { screen } from '@testing-library/react-native';

import { openIncident } from '../../../../../dev/testing/incidents';
import { performAction, pressControl } from '../../../../../dev/testing/renderApp';

const PDF_ROUTE = 'GET /incidents/{incident_id}/pdf';
const PDF = Uint8Array.from(Buffer.from('%PDF'));

async function openIncidentWithPdf() {
  const rig = await openIncident();
  rig.server.setHandler(PDF_ROUTE, () => PDF.buffer);
  return rig;
}

describe('SharePdfButton', () => {
  it("shares the server's PDF under a readable name", async () => {
    const rig = await openIncidentWithPdf();
    const sharePdf = jest.spyOn(rig.phone.sharing, 'sharePdf');

    await pressControl('Share incident');

    expect(sharePdf).toHaveBeenCalledWith(PDF, 'incident-1042.pdf');
  });

  it('is busy while the server renders', async () => {
    const rig = await openIncidentWithPdf();
    rig.server.setFault('hang', PDF_ROUTE);

    await pressControl('Share incident');

    expect(screen.getByLabelText('Preparing the PDF')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share incident' })).toBeNull();
  });

  it('can be pressed again after a timeout', async () => {
    const rig = await openIncidentWithPdf();
    rig.server.setFault('hang', PDF_ROUTE);
    await pressControl('Share incident');
    await performAction(() => rig.server.setFault(undefined), 90_000);

    await pressControl('Share incident');

    expect(rig.phone.sharing.sharedItems).toEqual(['incident-1042.pdf']);
  });

  it('does not share a Wi-Fi login page', async () => {
    const rig = await openIncidentWithPdf();
    rig.server.setFault('loginPage', PDF_ROUTE);

    await pressControl('Share incident');

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(rig.phone.sharing.sharedItems).toEqual([]);
  });

  it('says so when the share sheet fails', async () => {
    const rig = await openIncidentWithPdf();
    jest.spyOn(rig.phone.sharing, 'sharePdf').mockRejectedValue(new Error('No space left'));

    await pressControl('Share incident');

    expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
  });
});
