import type { AxiosInstance } from 'axios';
import type { Schemas } from './types';

export type TokenPair = Schemas['TokenPair'];

export async function logIn(
  client: AxiosInstance,
  body: Schemas['LoginRequest'],
): Promise<TokenPair> {
  return (await client.post('/auth/login', body)).data;
}

export async function refreshSession(
  client: AxiosInstance,
  refreshToken: string,
): Promise<TokenPair> {
  return (await client.post('/auth/refresh', { refreshToken })).data;
}

export async function logOut(client: AxiosInstance, refreshToken: string): Promise<void> {
  await client.post('/auth/logout', { refreshToken });
}

export async function confirmCode(
  client: AxiosInstance,
  body: Schemas['PasswordResetConfirmation'],
): Promise<TokenPair> {
  return (await client.post('/auth/password-resets/confirm', body)).data;
}

export async function requestPasswordReset(client: AxiosInstance, email: string): Promise<void> {
  await client.post('/auth/password-resets', { email });
}

export async function changePassword(
  client: AxiosInstance,
  body: Schemas['PasswordChange'],
): Promise<void> {
  await client.post('/auth/password', body);
}
