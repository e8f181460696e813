import type { TransportAdapter } from '@/adapters/transport';
import type { Profile } from '@/data/profile';
import type { Role, Schemas } from '@/data/types';
import type { Account } from '@/services/account/Account';

import { AccountManager } from '@/services/account/AccountManager';

import { FakeApiServer } from '../fakes/apiServer';
import { FakePhone } from '../fakes/FakePhone';
import { FakePushGateway } from '../fakes/pushGateway';
import { buildCheckpoint, buildSite, buildTokens, buildUser, SITE_ID } from './records';

/** Runs timers for `durationMs` of the fake clock, and every promise that is ready. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** The app's real services on a fake phone, against the in-memory API. It renders nothing. */
export class TestRig {
  checkpoints = ['Main gate', 'Car park', 'Roof access'].map((name, index) =>
    buildCheckpoint(index + 1, name),
  );
  manager!: AccountManager;
  /** Replace it before `launchApp` to handle sockets. */
  openSocket: TransportAdapter['openSocket'] = () => ({ close() {}, send() {} });
  readonly phone = new FakePhone();
  readonly push = new FakePushGateway();
  readonly server = new FakeApiServer();
  sites = [buildSite()];
  user: Profile;

  constructor(role: Role = 'guard') {
    this.user = buildUser(role);
    this.server.setHandler('POST /auth/login', () => buildTokens(this.user));
    this.server.setHandler('POST /auth/refresh', () => buildTokens(this.user));
    this.server.setHandler('POST /deleted-accounts/lookup', () => ({ userIds: [] }));
    this.server.setHandler('GET /me', () => this.user);
    this.server.setHandler('GET /sites', () => this.sites);
    this.server.setHandler('GET /sites/{site_id}/checkpoints', () => this.checkpoints);
  }

  get account(): Account {
    return this.manager.account as Account;
  }

  get notificationTitles(): string[] {
    return this.phone.notifications.visibleNotifications.map(({ title }) => title);
  }

  async sendPush(topic: Schemas['PushTopic'], isAlert = true): Promise<void> {
    this.push.send([this.user.id], { isAlert, recordId: 'record-1', topic, type: 'push' });
    await advanceTime();
  }

  /** Starts the app from what the phone has stored. A second call is a kill and a relaunch. */
  async launchApp(): Promise<void> {
    this.manager?.getStatus().account?.stop();
    const transport = {
      apiUrl: 'https://api.test',
      openSocket: this.openSocket,
      sendRequest: this.server.sendRequest,
    };
    this.manager = new AccountManager(this.phone.buildAdapters(transport, () => this.push));
    await this.manager.restore();
    await advanceTime();
  }

  async signIn(user = this.user): Promise<void> {
    this.user = user;
    if (!this.manager) {
      await this.launchApp();
    }
    await this.manager.signIn(buildTokens(user));
    await advanceTime();
  }

  async startShift(): Promise<void> {
    await this.account.shifts.startShift(SITE_ID);
    await advanceTime();
  }
}

export async function createSignedInRig(role: Role = 'guard'): Promise<TestRig> {
  const rig = new TestRig(role);
  await rig.signIn();
  return rig;
}

export async function createOnShiftRig(): Promise<TestRig> {
  const rig = await createSignedInRig();
  await rig.startShift();
  return rig;
}
