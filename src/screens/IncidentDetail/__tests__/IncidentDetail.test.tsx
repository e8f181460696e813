import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAttachment,
  buildIncident,
  openIncident,
  pushIncidentChange,
  serveIncident,
} from '../../../../dev/testing/incidents';
import {
  fillField,
  performAction,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { createUploadingRig } from '../../../../dev/testing/reports';
import { buildScanEntry } from '../../../../dev/testing/summary';

const STATUS_ROUTE = 'POST /incidents/{incident_id}/status';

describe('Incident detail', () => {
  it('names the files that are pending', async () => {
    await openIncident({
      attachments: [
        buildAttachment('audio'),
        buildAttachment('video', { uploadState: 'pending', url: null }),
      ],
    });

    expect(screen.getByText('Media pending: video')).toBeOnTheScreen();
  });

  it('says why a file failed', async () => {
    await openIncident({
      attachments: [
        buildAttachment('video', { failureCode: 'video_too_long', uploadState: 'failed' }),
      ],
    });

    expect(screen.getByText('Upload of video failed. Video max 60 s')).toBeOnTheScreen();
  });

  it('offers to load a photo again when it fails', async () => {
    await openIncident({ attachments: [buildAttachment('photo')] });
    await performAction(() => fireEvent(screen.getByLabelText('photo'), 'error'));

    await pressControl('Retry loading photo');

    expect(screen.getByRole('button', { name: 'View photo' })).toBeOnTheScreen();
  });

  it('hides a loaded incident once access to it is lost', async () => {
    const rig = await openIncident();
    rig.server.setFault({ errorCode: 'not_found', status: 404 }, 'GET /incidents/{incident_id}');

    await pushIncidentChange(rig);

    expect(screen.getByText('Not available')).toBeOnTheScreen();
  });
});

describe("the guard's view", () => {
  /** The phone holds the report's video, and has failed to upload it so far. */
  async function openOwnIncident(otherAttachments = []) {
    const { draft, rig } = await createUploadingRig(500);
    const [{ id }] = rig.account.queues.uploads.getItems();
    const video = buildAttachment('video', { id, uploadState: 'pending', url: null });
    const incident = buildIncident({ attachments: [video, ...otherAttachments], id: draft.id });
    serveIncident(rig, incident);
    rig.server.setHandler('GET /history', () => ({
      items: [{ ...buildScanEntry(), id: incident.id, incident, kind: 'incident' }],
      nextCursor: null,
    }));
    await renderApp(rig);
    await pressControl(/History/, 'tab');
    await pressControl(/Broken lock/);
  }

  it('shows a queued file as an upload, not as pending media', async () => {
    await openOwnIncident();

    expect(screen.getByText('1 file to upload')).toBeOnTheScreen();
    expect(screen.queryByText(/^Media pending:/)).toBeNull();
  });

  it('names a pending file that this phone does not hold', async () => {
    await openOwnIncident([buildAttachment('audio', { uploadState: 'pending', url: null })]);

    expect(screen.getByText('Media pending: audio')).toBeOnTheScreen();
  });

  it('has no status control', async () => {
    await openOwnIncident();

    expect(screen.getByText('Incident 1042')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start review' })).toBeNull();
  });
});

describe('status controls', () => {
  it('does not close without a note', async () => {
    const rig = await openIncident({ status: 'under_review' });
    await pressControl('Close with a note');

    await pressControl('Close incident');

    expect(screen.getByText('Say how this was resolved')).toBeOnTheScreen();
    expect(rig.server.getRequests(STATUS_ROUTE)).toEqual([]);
  });

  it('keeps the note when closing fails', async () => {
    const rig = await openIncident({ status: 'under_review' });
    rig.server.setFault(500, STATUS_ROUTE);
    await pressControl('Close with a note');
    await fillField('Closing note', 'Lock replaced');

    await pressControl('Close incident');

    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
    expect(screen.getByLabelText('Closing note')).toHaveDisplayValue('Lock replaced');
  });

  it("follows another admin's change", async () => {
    const rig = await openIncident();
    serveIncident(rig, buildIncident({ status: 'under_review' }));

    await pushIncidentChange(rig);

    expect(screen.getByRole('button', { name: 'Close with a note' })).toBeOnTheScreen();
  });
});
