import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import * as DraftsCardModule from '@/screens/Home/DraftsCard';
import * as sosSteps from '@/utils/sosSteps';

import { buildSite } from '../../../../../dev/testing/records';
import {
  fillField,
  performAction,
  pressControl,
  renderApp,
} from '../../../../../dev/testing/renderApp';
import { SosRoutes } from '../../../../../dev/testing/sos';
import { TestRig } from '../../../../../dev/testing/TestRig';

let rig;
let routes;

beforeEach(() => {
  rig = new TestRig();
  routes = new SosRoutes(rig);
});

afterEach(() => {
  jest.restoreAllMocks();
});

async function openHome() {
  await rig.signIn();
  await renderApp(rig);
}

/** What a screen reader does in place of the hold. */
async function activateControl(name) {
  const control = screen.getByRole('button', { name });
  await performAction(() =>
    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } }),
  );
}

async function raiseSos() {
  await openHome();
  await activateControl('SOS');
}

async function raiseSosWithRevokedSession() {
  await openHome();
  rig.server.setFault(401);
  await activateControl('SOS');
}

function breakRendering(module, functionName) {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(module, functionName).mockImplementation(() => {
    throw new Error('Render failure');
  });
}

describe('after a render crash', () => {
  it('raises an SOS from the failure screen', async () => {
    breakRendering(DraftsCardModule, 'DraftsCard');
    await openHome();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await activateControl('SOS');

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it.each([
    ['a screen', DraftsCardModule, 'DraftsCard'],
    ['the delivery status', sosSteps, 'describeSentSos'],
  ])('ends the SOS when %s has crashed', async (_part, module, functionName) => {
    breakRendering(module, functionName);
    await raiseSos();

    await activateControl("Hold: I'm safe");

    expect(rig.phone.reportedErrors).toEqual([new Error('Render failure')]);
    expect(rig.phone.alarm.isRinging).toBe(false);
  });
});

describe('SOS overlay', () => {
  it('hides an open sheet, which would cover it', async () => {
    await openHome();
    await performAction(() => rig.startShift());
    await pressControl(/Quick response/);

    await performAction(() => rig.account.sos.raiseSos());

    expect(screen.queryByText('Choose what to send', { includeHiddenElements: true })).toBeNull();
  });

  it('says who acknowledged', async () => {
    await raiseSos();

    await performAction(() => routes.pushChange({ ackByName: 'Daniel Reyes' }));

    expect(screen.getByText('Daniel has seen it')).toBeOnTheScreen();
  });

  it('says that the e-mail failed', async () => {
    await raiseSos();

    await performAction(() => routes.pushChange({ emailState: 'failed' }));

    expect(screen.getByText('The e-mail to admins failed')).toBeOnTheScreen();
  });

  it('calls the saved number after a restart with no network', async () => {
    await rig.signIn();
    rig.phone.device.setOnline(false);
    await rig.launchApp();
    await renderApp(rig);
    await activateControl('SOS');

    await pressControl('Call Daniel Reyes');

    expect(rig.phone.device.dialedNumbers).toEqual(['+44 7700 900101']);
  });

  it('calls the admin who acknowledged', async () => {
    const { adminContacts } = buildSite();
    const contact = { id: 'admin-2', name: 'Nora Lind', phone: '555' };
    rig.sites = [buildSite({ adminContacts: [...adminContacts, contact] })];
    await raiseSos();
    await performAction(() => routes.pushChange({ ackBy: contact.id }));

    await pressControl('Call Nora Lind');

    expect(rig.phone.device.dialedNumbers).toEqual(['555']);
  });

  it('shows the number when the call does not start', async () => {
    rig.phone.device.callPhoneNumber = () => Promise.reject(new Error('No dialer'));
    await raiseSos();

    await pressControl('Call Daniel Reyes');

    expect(screen.getByText(/Dial \+44 7700 900101/)).toBeOnTheScreen();
  });

  it("consumes Android's back button", async () => {
    await openHome();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');

    await activateControl('SOS');

    expect(addListener.mock.calls.at(-1)[1]()).toBe(true);
  });

  it("closes after I'm safe", async () => {
    await raiseSos();

    await activateControl("Hold: I'm safe");

    expect(screen.queryByText('SOS active')).toBeNull();
  });

  it("says after I'm safe with no network that admins do not know yet", async () => {
    await raiseSos();
    await performAction(() => rig.phone.device.setOnline(false));

    await activateControl("Hold: I'm safe");

    expect(screen.getByText(/Your admins won't know until you have a signal/)).toBeOnTheScreen();
  });

  it("asks for a sign-in after I'm safe in an expired session", async () => {
    await raiseSosWithRevokedSession();

    await activateControl("Hold: I'm safe");

    expect(screen.getByText(/Sign in to tell your admins/)).toBeOnTheScreen();
  });

  it('keeps ringing on the sign-in screen', async () => {
    await raiseSosWithRevokedSession();

    await pressControl('Sign in again');

    expect(rig.phone.alarm.isRinging).toBe(true);
  });

  it('sends the queued SOS once the guard has signed in again', async () => {
    await raiseSosWithRevokedSession();
    rig.server.setFault(undefined);
    await pressControl('Sign in again');

    await fillField('E-mail', rig.user.email);
    await fillField('Password', 'correct horse battery');
    await pressControl('Sign in');

    expect(screen.getByText('Alert and location sent')).toBeOnTheScreen();
  });

  it('raises an SOS from the sign-in screen of an expired session', async () => {
    await openHome();
    await performAction(() => rig.account.session.setTokens(null));

    await activateControl('SOS');

    expect(screen.getByText('SOS queued, sign in to send it')).toBeOnTheScreen();
  });
});
