import type { AxiosInstance } from 'axios';
import type { Adapters } from '@/adapters';
import type { TokenPair } from '@/data/auth';
import type { Account } from './Account';
import type { Credentials } from './Session';

import { createApiClient } from '@/data/apiClient';
import { logOut } from '@/data/auth';
import { Emitter } from '@/utils/Emitter';

import { openAccount } from './Account';
import { eraseAccountData, listDeletedAccounts } from './deletedAccounts';
import { QUERY_KEY_PREFIX } from './queryCache';
import { buildCredentials, Session } from './Session';

const SIGN_OUT_FLUSH_TIMEOUT_MS = 3000;

export type AccountStatus =
  { account: Account; kind: 'open' } | { kind: 'failed' | 'restoring' | 'signedOut' };

/** Owns the one account that is open on this phone. An entry point creates it, outside React. */
export class AccountManager {
  readonly changes = new Emitter();
  /** For the routes that need no token. */
  readonly publicClient: AxiosInstance;
  private status: AccountStatus = { kind: 'restoring' };
  private stopSavingCredentials?: () => void;

  constructor(readonly adapters: Adapters) {
    this.publicClient = createApiClient(adapters.transport);
  }

  get account(): Account | undefined {
    return this.status.kind === 'open' ? this.status.account : undefined;
  }

  readonly getStatus = (): AccountStatus => this.status;

  /** Reopens the last account from the keychain. It needs no network. */
  async restore(): Promise<void> {
    // Removes the retry button, since two attempts at once would start every service twice.
    this.setStatus({ kind: 'restoring' });
    try {
      const secret = await this.adapters.secretStorage.readSecret();
      if (secret) {
        await this.switchAccount(JSON.parse(secret));
      } else {
        this.setStatus({ kind: 'signedOut' });
      }
    } catch (error) {
      this.adapters.crashReports.reportError(error);
      this.setStatus({ kind: 'failed' });
    }
    this.startDeletedAccountCleanup();
  }

  async signIn(tokens: TokenPair): Promise<void> {
    const credentials = buildCredentials(tokens);
    if (this.account?.userId === credentials.userId) {
      this.account.session.setTokens(tokens);
    } else {
      await this.saveCredentials(credentials);
      await this.switchAccount(credentials);
    }
    this.startDeletedAccountCleanup();
  }

  /** Ends the shift. What is unsent stays on the phone until its author signs in again. */
  async signOut(): Promise<void> {
    const { account } = this;
    if (!account) {
      return;
    }
    await account.shifts.endShift();
    await account.queues.records.waitUntilIdle(SIGN_OUT_FLUSH_TIMEOUT_MS);
    const refreshToken = account.session.credentials.tokens?.refreshToken;
    await this.forgetAccount(account);
    if (refreshToken) {
      // Offline, the token stays valid on the server until it expires, but no phone holds it.
      logOut(this.publicClient, refreshToken).catch(() => undefined);
    }
  }

  private closeAccount(): void {
    this.stopSavingCredentials?.();
    this.account?.stop();
    this.account?.session.setTokens(null);
  }

  private async forgetAccount(account: Account): Promise<void> {
    this.closeAccount();
    this.setStatus({ kind: 'signedOut' });
    await this.adapters.secretStorage.deleteSecret();
    // An admin's cache holds the QR secrets.
    await account.storage.removeValuesByPrefix(QUERY_KEY_PREFIX);
  }

  /** Phones are shared, so this covers accounts that signed out here, as well as the open one. */
  private async eraseDeletedAccounts(): Promise<void> {
    for (const userId of await listDeletedAccounts(this.adapters, this.publicClient)) {
      if (this.account?.userId === userId) {
        await this.forgetAccount(this.account);
      }
      await eraseAccountData(this.adapters, userId);
    }
  }

  private startDeletedAccountCleanup(): void {
    this.eraseDeletedAccounts().catch(this.adapters.crashReports.reportError);
  }

  private saveCredentials(credentials: Credentials): Promise<void> {
    return this.adapters.secretStorage.writeSecret(JSON.stringify(credentials));
  }

  private setStatus(status: AccountStatus): void {
    this.status = status;
    this.changes.emit();
  }

  private async switchAccount(credentials: Credentials): Promise<void> {
    this.closeAccount();
    const session = new Session(this.publicClient, credentials);
    this.stopSavingCredentials = session.changes.subscribe((newCredentials) => {
      this.saveCredentials(newCredentials).catch(this.adapters.crashReports.reportError);
      if (!newCredentials.tokens) {
        this.startDeletedAccountCleanup();
      }
    });
    this.setStatus({ account: await openAccount(this.adapters, session), kind: 'open' });
  }
}
