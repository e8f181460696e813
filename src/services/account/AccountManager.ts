import type { AxiosInstance } from 'axios';
import type { Adapters } from '@/adapters';
import type { TokenPair } from '@/data/auth';
import type { Account } from './Account';
import type { Credentials } from './Session';

import { createApiClient } from '@/data/apiClient';
import { ApiError } from '@/data/ApiError';
import { logOut } from '@/data/auth';
import { selectIsRaisedHere } from '@/store/sos';
import { Emitter } from '@/utils/Emitter';

import { loadAccount } from './Account';
import { eraseAccountData, listDeletedAccounts } from './deletedAccounts';
import { QUERY_KEY_PREFIX } from './queryCache';
import { buildCredentials, Session } from './Session';
import { loadSosOnlyAccount } from './sosOnlyAccount';

const SIGN_OUT_FLUSH_TIMEOUT_MS = 3000;

/** While the keychain is unreadable. With no tokens, an SOS stays queued. */
const UNKNOWN_GUARD: Credentials = { role: 'guard', tokens: null, userId: 'unknown' };

export type AccountStatus =
  | { account: Account; kind: 'open' }
  /** `account` runs only the SOS. It is undefined when the user is known not to be a guard. */
  | { account?: Account; kind: 'failed' }
  | { account?: undefined; kind: 'restoring' | 'signedOut' };

/** Owns the one account that is open on this phone. An entry point creates it, outside React. */
export class AccountManager {
  readonly changes = new Emitter();
  /** For the routes that need no token. */
  readonly publicClient: AxiosInstance;
  private pendingRestore?: Promise<void>;
  /** Kept between attempts to open the account, so that only one holds the refresh token. */
  private session?: Session;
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
    await this.restoreOnce();
    this.startDeletedAccountCleanup();
  }

  /** Rejects with `sos_open` while another user's SOS rings on this phone. */
  async signIn(tokens: TokenPair): Promise<void> {
    const credentials = buildCredentials(tokens);
    if (this.account?.userId === credentials.userId) {
      this.account.session.setTokens(tokens);
    } else {
      await this.requireNoSos(tokens);
      await this.switchAccount(credentials);
    }
    this.startDeletedAccountCleanup();
  }

  /**
   * Ends the shift. What is unsent stays on the phone until its author signs in again. Rejects with
   * `sos_unsent` while an SOS rings on this phone or the SOS queue has an item.
   */
  async signOut(): Promise<void> {
    const { account } = this;
    if (!account) {
      return;
    }
    this.requireSettledSos(account);
    // A scan that waits for a fix would hold back the shift's end.
    account.location.cancelWaits();
    await account.shifts.endShift();
    await account.queues.records.waitUntilIdle(SIGN_OUT_FLUSH_TIMEOUT_MS);
    // The guard may have raised an SOS during the wait.
    this.requireSettledSos(account);
    const { tokens } = account.session.credentials;
    await this.clearSignedInAccount();
    if (tokens) {
      this.revokeTokens(tokens);
    }
  }

  private hasRaisedSos(): boolean {
    const { account } = this.status;
    return account !== undefined && selectIsRaisedHere(account.store.getState());
  }

  /** Closing the open account would silence its SOS and leave it unsent. */
  private async requireNoSos(newTokens: TokenPair): Promise<void> {
    if (this.hasRaisedSos()) {
      // The SOS of a deleted account can never be sent, so it must not block the phone.
      await this.eraseDeletedAccounts();
    }
    if (this.hasRaisedSos()) {
      this.revokeTokens(newTokens);
      throw new ApiError('sos_open', 'The open account has an SOS that was raised on this phone');
    }
  }

  /** An unsent resolution would leave the alert active on the server, and admins' phones ringing. */
  private requireSettledSos({ queues }: Account): void {
    if (this.hasRaisedSos() || queues.sos.itemCount > 0) {
      throw new ApiError('sos_unsent', 'The account has an open SOS or an item in the SOS queue');
    }
  }

  private revokeTokens({ refreshToken }: TokenPair): void {
    // Offline, the token stays valid on the server until it expires, but no phone holds it.
    logOut(this.publicClient, refreshToken).catch(() => undefined);
  }

  /** Stops the open account and sets the status at once, then removes the account's query cache. */
  private async closeAccount(nextKind: 'restoring' | 'signedOut'): Promise<void> {
    const { account } = this.status;
    this.stopSavingCredentials?.();
    this.session = undefined;
    account?.stop();
    account?.session.setTokens(null);
    this.setStatus({ kind: nextKind });
    // An admin's cache holds the QR secrets.
    await account?.storage.removeValuesByPrefix(QUERY_KEY_PREFIX);
  }

  private async clearSignedInAccount(): Promise<void> {
    const { crashReports, secretStorage } = this.adapters;
    await Promise.all([
      this.closeAccount('signedOut'),
      secretStorage.deleteSecret().catch(crashReports.reportError),
    ]);
  }

  /** Phones are shared, so this covers accounts that signed out here, as well as the open one. */
  private async eraseDeletedAccounts(): Promise<void> {
    for (const userId of await listDeletedAccounts(this.adapters, this.publicClient)) {
      if (this.account?.userId === userId) {
        await this.clearSignedInAccount();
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

  /** Concurrent calls share one attempt, since two would start every service twice. */
  private restoreOnce(): Promise<void> {
    this.pendingRestore ??= this.openStoredAccount()
      .catch((error) => this.handleOpenFailure(error))
      .finally(() => {
        this.pendingRestore = undefined;
      });
    return this.pendingRestore;
  }

  private async openStoredAccount(): Promise<void> {
    if (this.account) {
      return;
    }
    if (!this.session) {
      const secret = await this.adapters.secretStorage.readSecret();
      this.session = secret ? this.createSession(JSON.parse(secret)) : undefined;
    }
    this.replaceAccount(
      this.session
        ? { account: await loadAccount(this.adapters, this.session), kind: 'open' }
        : { kind: 'signedOut' },
    );
  }

  private async handleOpenFailure(error: unknown): Promise<void> {
    const { account, kind } = this.status;
    if (kind !== 'failed') {
      this.adapters.crashReports.reportError(error);
    }
    const session =
      this.session ?? account?.session ?? new Session(this.publicClient, UNKNOWN_GUARD);
    if (session.credentials.role !== 'guard') {
      this.replaceAccount({ kind: 'failed' });
    } else if (session !== account?.session) {
      const retryOpening = (): void => void this.restoreOnce();
      const sosOnlyAccount = await loadSosOnlyAccount(this.adapters, session, retryOpening);
      this.replaceAccount({ account: sosOnlyAccount, kind: 'failed' });
    }
  }

  /** Starts the account of `status`, and moves to it the SOS of an SOS-only account. */
  private replaceAccount(status: AccountStatus): void {
    const previousAccount = this.status.account;
    const guardAccount = status.account?.role === 'guard' ? status.account : undefined;
    if (this.hasRaisedSos() && !guardAccount) {
      // Only a guard's account can keep the siren ringing.
      return;
    }
    previousAccount?.stop();
    status.account?.start();
    if (previousAccount) {
      guardAccount?.sos.takeOverFrom(previousAccount.sos);
    }
    this.setStatus(status);
  }

  private async switchAccount(credentials: Credentials): Promise<void> {
    try {
      await this.closeAccount('restoring');
      this.session = this.createSession(credentials);
      await this.saveCredentials(credentials);
      await this.openStoredAccount();
    } catch (error) {
      await this.handleOpenFailure(error);
    }
  }

  private createSession(credentials: Credentials): Session {
    const session = new Session(this.publicClient, credentials);
    this.stopSavingCredentials = session.changes.subscribe((newCredentials) => {
      this.saveCredentials(newCredentials).catch(this.adapters.crashReports.reportError);
      if (!newCredentials.tokens) {
        this.startDeletedAccountCleanup();
      }
    });
    return session;
  }
}
