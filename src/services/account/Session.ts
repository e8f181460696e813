import type { AxiosInstance } from 'axios';
import type { TokenSource } from '@/data/apiClient';
import type { TokenPair } from '@/data/auth';
import type { Role } from '@/data/types';

import { jwtDecode } from 'jwt-decode';

import { ApiError } from '@/data/ApiError';
import { refreshSession } from '@/data/auth';
import { Emitter } from '@/utils/Emitter';

/** What the keychain holds. `tokens` is null after the server rejected a refresh. */
export interface Credentials {
  role: Role;
  tokens: null | TokenPair;
  userId: string;
}

export function buildCredentials(tokens: TokenPair): Credentials {
  const claims = jwtDecode<{ role: Role; sub: string }>(tokens.accessToken);
  return { role: claims.role, tokens, userId: claims.sub };
}

/** One user's tokens. Only a rejected refresh ends the session; a timeout never does. */
export class Session implements TokenSource {
  readonly changes = new Emitter<[Credentials]>();
  private pendingRefresh: null | Promise<void> = null;

  constructor(
    private readonly publicClient: AxiosInstance,
    public credentials: Credentials,
  ) {}

  getAccessToken(): null | string {
    return this.credentials.tokens?.accessToken ?? null;
  }

  async refreshAccessToken(rejectedToken: string): Promise<void> {
    const { tokens } = this.credentials;
    if (tokens?.accessToken === rejectedToken) {
      this.pendingRefresh ??= this.requestTokens(tokens).finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }
  }

  setTokens(tokens: null | TokenPair): void {
    this.credentials = { ...this.credentials, tokens };
    this.changes.emit(this.credentials);
  }

  private async requestTokens(tokens: TokenPair): Promise<void> {
    const newTokens = await refreshSession(this.publicClient, tokens.refreshToken).catch(
      (error) => {
        if (error instanceof ApiError && error.status === 401) {
          return null;
        }
        throw error;
      },
    );
    // The user may have signed out, or in again, during the request.
    if (this.credentials.tokens === tokens) {
      this.setTokens(newTokens);
    }
  }
}
