import type { AxiosAdapter, AxiosInstance, AxiosResponse } from 'axios';
import type { TransportAdapter } from '@/adapters/transport';
import type { Schemas } from './types';

import { create } from 'axios';

import { ApiError, UNREACHABLE } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;
export const SERVER_TIME_HEADER = 'x-server-time';

export interface TokenSource {
  /** Null while the account is signed out. */
  getAccessToken(): null | string;
  /** Replaces `rejectedToken`. If the session has ended, it resolves and the token is null. */
  refreshAccessToken(rejectedToken: string): Promise<void>;
}

/** The server read `serverTime` at some point in the last `durationMs`. */
type ServerTimeListener = (serverTime: number, durationMs: number) => void;

interface ClientOptions {
  onServerTime?: ServerTimeListener;
  tokens?: TokenSource;
}

function addTimeReporting(sendRequest: AxiosAdapter, listener?: ServerTimeListener): AxiosAdapter {
  return async (config) => {
    const startTime = Date.now();
    const response = await sendRequest(config);
    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    if (serverTime) {
      listener?.(serverTime, Date.now() - startTime);
    }
    return response;
  };
}

/** Sends the bearer token; after a 401, refreshes it and repeats the request once. */
function addAuthentication(sendRequest: AxiosAdapter, tokens: TokenSource): AxiosAdapter {
  return async (config) => {
    async function sendWithToken(): Promise<[AxiosResponse, string]> {
      const accessToken = tokens.getAccessToken();
      if (!accessToken) {
        throw new ApiError('unauthenticated', 'The account is signed out', 401);
      }
      config.headers.set('Authorization', `Bearer ${accessToken}`);
      return [await sendRequest(config), accessToken];
    }

    const [response, accessToken] = await sendWithToken();
    if (response.status !== 401) {
      return response;
    }
    await tokens.refreshAccessToken(accessToken);
    const [secondResponse] = await sendWithToken();
    return secondResponse;
  };
}

export function createApiClient(
  transport: TransportAdapter,
  { onServerTime, tokens }: ClientOptions = {},
): AxiosInstance {
  const sendRequest = addTimeReporting(transport.sendRequest, onServerTime);
  const client = create({
    adapter: tokens ? addAuthentication(sendRequest, tokens) : sendRequest,
    baseURL: transport.apiUrl,
    // FastAPI reads status=a&status=b, not status[]=a.
    paramsSerializer: { indexes: null },
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  function handleResponse(response: AxiosResponse<Schemas['ErrorResponse']>): AxiosResponse {
    const { data, headers, status } = response;
    const serverTime = Number(headers[SERVER_TIME_HEADER]);
    if (!serverTime && status >= 500) {
      throw new ApiError('internal_error', `The server or its proxy replied ${status}`, status);
    }
    if (!serverTime) {
      throw new ApiError(UNREACHABLE, `Reply ${status} has no ${SERVER_TIME_HEADER} header`);
    }
    if (status >= 400) {
      throw new ApiError(data.errorCode, data.message, status);
    }
    return response;
  }

  client.interceptors.response.use(handleResponse, (error: Error) => {
    throw error instanceof ApiError ? error : new ApiError(UNREACHABLE, error.message);
  });
  return client;
}
