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
        await this.startSession(JSON.parse(secret));
      } else {
        this.setStatus({ kind: 'signedOut' });
      }
    } catch (error) {
      this.handleOpenFailure(error);
    }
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

  /** Ends the shift. What is unsent stays on the phone until its author signs in again. */
  async signOut(): Promise<void> {
    const { account } = this;
    if (!account) {
      return;
    }
    // A scan that waits for a fix would hold back the shift's end.
    account.location.cancelWaits();
    await account.shifts.endShift();
    await account.queues.records.waitUntilIdle(SIGN_OUT_FLUSH_TIMEOUT_MS);
    const { tokens } = account.session.credentials;
    await this.clearSignedInAccount();
    if (tokens) {
      this.revokeTokens(tokens);
    }
  }

  private hasRaisedSos(): boolean {
    return this.account !== undefined && selectIsRaisedHere(this.account.store.getState());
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

  private revokeTokens({ refreshToken }: TokenPair): void {
    // Offline, the token stays valid on the server until it expires, but no phone holds it.
    logOut(this.publicClient, refreshToken).catch(() => undefined);
  }

  /** Stops the open account and sets the status at once, then removes the account's query cache. */
  private async closeAccount(nextKind: 'restoring' | 'signedOut'): Promise<void> {
    const { account } = this;
    this.stopSavingCredentials?.();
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

  private handleOpenFailure(error: unknown): void {
    this.adapters.crashReports.reportError(error);
    this.setStatus({ kind: 'failed' });
  }

  private async switchAccount(credentials: Credentials): Promise<void> {
    try {
      await this.closeAccount('restoring');
      await this.saveCredentials(credentials);
      await this.startSession(credentials);
    } catch (error) {
      this.handleOpenFailure(error);
    }
  }

  private async startSession(credentials: Credentials): Promise<void> {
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
