import { createNotifeeRig } from './notifeeRig';

const LINK = { recordId: 'sos-1', topic: 'sos' };
const ALARM = { body: 'Harbor Gate', id: 'sos-1', kind: 'alarm', link: LINK, title: 'SOS' };
const ALERT = { body: 'Battery at 15%', id: 'alert-1', kind: 'alert', title: 'Low battery' };
/** notifee's EventType.DISMISSED is 0, and EventType.PRESS is 1. */
const PRESS_EVENT = { detail: { notification: { data: LINK } }, type: 1 };

describe('on Android', () => {
  it('puts an alarm on a silent channel of high importance', async () => {
    const { adapter, native } = createNotifeeRig('android');

    await adapter.showNotification(ALARM);

    const [channel] = native.createChannel.mock.lastCall;
    expect(channel).toMatchObject({ id: 'alarm', importance: 4 });
    expect(channel.sound).toBeUndefined();
  });

  it('opens the app full screen for an alarm', async () => {
    const { adapter, getLastDisplayed } = createNotifeeRig('android');

    await adapter.showNotification(ALARM);

    expect(getLastDisplayed().android.fullScreenAction.launchActivity).toBe('default');
  });

  it('gives an alert a sound', async () => {
    const { adapter, native } = createNotifeeRig('android');

    await adapter.showNotification(ALERT);

    expect(native.createChannel.mock.lastCall[0]).toMatchObject({ id: 'alert', sound: 'default' });
  });

  it("shows a user's angle brackets as text", async () => {
    const { adapter, getLastDisplayed } = createNotifeeRig('android');

    await adapter.showNotification({ ...ALERT, body: 'Gate <b> & dock' });

    expect(getLastDisplayed().body).toBe('Gate &lt;b> &amp; dock');
  });

  it('shows a notification with an empty body', async () => {
    const { adapter, getLastDisplayed } = createNotifeeRig('android');

    await adapter.showNotification({ ...ALERT, body: '' });

    expect(getLastDisplayed().id).toBe(ALERT.id);
  });

  it('shows over the lock screen until the last alarm is cancelled', async () => {
    const { adapter, deviceWake } = createNotifeeRig('android');

    await adapter.showNotification(ALARM);
    await adapter.showNotification({ ...ALARM, id: 'sos-2' });
    await adapter.cancelNotification('sos-1');
    await adapter.cancelNotification('sos-2');

    expect(deviceWake.setShownOverLockScreen.mock.calls.flat()).toEqual([true, true, true, false]);
  });

  it('stays behind the lock screen for an alert', async () => {
    const { adapter, deviceWake } = createNotifeeRig('android');

    await adapter.showNotification(ALERT);

    expect(deviceWake.setShownOverLockScreen).not.toHaveBeenCalledWith(true);
  });

  it('cancels only the alarms that an earlier process left', async () => {
    const { native } = createNotifeeRig('android', {
      getDisplayedNotifications: async () => [
        { id: 'old-sos', notification: { android: { channelId: 'alarm' } } },
        { id: 'old-alert', notification: { android: { channelId: 'alert' } } },
      ],
    });

    await jest.advanceTimersByTimeAsync(0);

    expect(native.cancelAllNotificationsWithIds.mock.calls.map(([ids]) => ids)).toEqual([
      ['old-sos'],
    ]);
  });
});

describe('on iOS', () => {
  it('shows an alarm as time sensitive and silent', async () => {
    const { adapter, getLastDisplayed } = createNotifeeRig('ios');

    await adapter.showNotification(ALARM);

    expect(getLastDisplayed().ios.interruptionLevel).toBe('timeSensitive');
    expect(getLastDisplayed().ios.sound).toBeUndefined();
  });

  it('shows no ongoing notification', async () => {
    const { adapter, native } = createNotifeeRig('ios');

    await adapter.setOngoingNotification({ body: 'Site', title: 'On shift', usesLocation: true });

    expect(native.displayNotification).not.toHaveBeenCalled();
  });

  it('delays a cancel until the previous display has finished', async () => {
    const { adapter, native } = createNotifeeRig('ios');
    native.displayNotification.mockReturnValue(new Promise(() => undefined));

    void adapter.showNotification(ALARM);
    void adapter.cancelNotification(ALARM.id);
    await jest.advanceTimersByTimeAsync(0);

    expect(native.cancelNotification).not.toHaveBeenCalled();
  });

  it('reports a failure instead of rejecting', async () => {
    const { adapter, native, onError } = createNotifeeRig('ios');
    const error = new Error('Not authorized');
    native.displayNotification.mockRejectedValue(error);

    await adapter.showNotification(ALERT);

    expect(onError).toHaveBeenCalledWith(error);
  });
});

describe('presses', () => {
  const listener = jest.fn();
  afterEach(() => listener.mockClear());

  it('reports the link of a notification pressed in the foreground', async () => {
    const { adapter, emitForegroundEvent, getLastDisplayed } = createNotifeeRig('android');
    adapter.subscribeToPresses(listener);
    await adapter.showNotification(ALARM);

    emitForegroundEvent({ ...PRESS_EVENT, detail: { notification: getLastDisplayed() } });

    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  it('reports a background press once, to the first later listener', async () => {
    const { adapter, runHeadlessTask } = createNotifeeRig('android');
    await runHeadlessTask('notification-event', PRESS_EVENT);

    adapter.subscribeToPresses(listener)();
    adapter.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  it('reports the press that launched the app', async () => {
    const { adapter } = createNotifeeRig('android', {
      getInitialNotification: async () => ({
        ...PRESS_EVENT.detail,
        pressAction: { id: 'default' },
      }),
    });

    adapter.subscribeToPresses(listener);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  it('ignores a replayed launch intent', async () => {
    const { adapter } = createNotifeeRig('android', {
      getInitialNotification: async () => PRESS_EVENT.detail,
    });

    adapter.subscribeToPresses(listener);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores a dismissal', () => {
    const { adapter, emitForegroundEvent } = createNotifeeRig('android');
    adapter.subscribeToPresses(listener);

    emitForegroundEvent({ ...PRESS_EVENT, type: 0 });

    expect(listener).not.toHaveBeenCalled();
  });
});
