import { screen } from '@testing-library/react-native';

import {
  buildAttachment,
  buildIncident,
  openIncident,
  pushIncidentChange,
  serveIncident,
} from '../../../../dev/testing/incidents';
import { performAction, pressControl } from '../../../../dev/testing/renderApp';

function getOutputs(rig) {
  return [...rig.phone.mediaPlayback.outputs];
}

describe.each(['audio', 'video'])('%s player', (kind) => {
  const refreshedIncident = buildIncident({
    attachments: [buildAttachment(kind, { url: '/refreshed' })],
  });

  async function startPlayback() {
    const rig = await openIncident({ attachments: [buildAttachment(kind)] });
    await pressControl(`Play ${kind}`);
    await performAction(() => getOutputs(rig)[0].onProgress(8));
    return rig;
  }

  it('loads nothing until it is played', async () => {
    const rig = await openIncident({ attachments: [buildAttachment(kind)] });

    expect(getOutputs(rig)).toEqual([]);
  });

  it('shows the position', async () => {
    await startPlayback();

    expect(screen.getByText('0:08 / 0:20')).toBeOnTheScreen();
  });

  it('keeps its URL when a refetch changes it', async () => {
    const rig = await startPlayback();
    serveIncident(rig, refreshedIncident);

    await pushIncidentChange(rig);

    expect(getOutputs(rig)).toMatchObject([
      { isPlaying: true, uri: `https://api.test/attachments/${kind}/content?token=first` },
    ]);
  });

  it('resumes from the newest URL after a failure', async () => {
    const rig = await startPlayback();
    serveIncident(rig, refreshedIncident);
    await pushIncidentChange(rig);
    await performAction(() => getOutputs(rig)[0].onError());

    await pressControl(`Play ${kind}`);

    expect(getOutputs(rig)).toMatchObject([
      { seekRequest: { positionS: 8 }, uri: 'https://api.test/refreshed' },
    ]);
  });

  it('pauses when an alarm takes the audio focus', async () => {
    const rig = await startPlayback();

    await performAction(() => rig.account.audioFocus.acquireFocus('alarm', jest.fn()));

    expect(getOutputs(rig)).toMatchObject([{ isPlaying: false }]);
  });

  it('does not start during an alarm', async () => {
    const rig = await openIncident({ attachments: [buildAttachment(kind)] });
    rig.account.audioFocus.acquireFocus('alarm', jest.fn());

    await pressControl(`Play ${kind}`);

    expect(getOutputs(rig)).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent(/during an alarm/);
  });

  it('releases its file when the screen closes', async () => {
    const rig = await startPlayback();

    await pressControl('Back');

    expect(getOutputs(rig)).toEqual([]);
  });
});
