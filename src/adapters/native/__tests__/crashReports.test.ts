import { loadReactNative } from './loadReactNative';

const API_KEY = '0123456789abcdef0123456789abcdef';

/** Runs the adapter on Bugsnag's real JavaScript client, over a mocked native module. */
function createRig(apiKey: string) {
  const native = {
    configure: jest.fn(() => ({ apiKey, autoDetectErrors: false, enabledBreadcrumbTypes: [] })),
    dispatch: jest.fn((_payload) => true),
    getPayloadInfo: () => ({ app: {}, breadcrumbs: [], device: {}, threads: [] }),
    leaveBreadcrumb: jest.fn(),
    resumeSessionOnStartup: jest.fn(),
  };
  loadReactNative('android', { BugsnagReactNative: native });
  const crashReports = require('../crashReports').createNativeCrashReports(apiKey);

  async function sendReport(error: unknown) {
    crashReports.reportError(error);
    await jest.advanceTimersByTimeAsync(10);
    return native.dispatch.mock.lastCall?.[0];
  }

  return { native, sendReport };
}

beforeAll(() => {
  // Bugsnag starts synchronously only in the new architecture, and logs that it has.
  globalThis.RN$Bridgeless = true;
  jest.spyOn(console, 'debug').mockImplementation();
});

it('leaves Bugsnag off without a key', async () => {
  const { native, sendReport } = createRig('');

  await sendReport(new Error('Failed'));

  expect(native.configure).not.toHaveBeenCalled();
});

it.each([
  ['Cannot play https://host/media/1?token=abc', 'Cannot play https://host/media/1[redacted]'],
  ['Bad token eyJhbGciOi.eyJzdWIi.c2ln', 'Bad token [redacted]'],
  ['Bad region 51.50735, -0.12776', 'Bad region [redacted], [redacted]'],
])('redacts "%s"', async (message, expectedMessage) => {
  const report = await createRig(API_KEY).sendReport(new Error(message));

  expect(report.errors[0].errorMessage).toBe(expectedMessage);
});

it('drops a cause that is not an Error', async () => {
  const error = new Error('Failed', { cause: { description: 'Forced door' } });

  const report = await createRig(API_KEY).sendReport(error);

  expect(JSON.stringify(report)).not.toContain('Forced door');
});

it('keeps request and log breadcrumbs from the native client', () => {
  const { native } = createRig(API_KEY);
  const Bugsnag = require('@bugsnag/react-native');

  for (const type of ['request', 'log', 'state']) {
    Bugsnag.leaveBreadcrumb('Message', {}, type);
  }

  expect(native.leaveBreadcrumb.mock.calls.map(([{ type }]) => type)).toEqual(['state']);
});
