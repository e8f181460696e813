import type { AxiosInstance } from 'axios';
import type { operations } from './generated/schema';
import type { PagedQueryDefinition } from './pagination';
import type { QueryDefinition } from './queries';
import type { Schemas } from './types';

import { definePagedQuery } from './pagination';

export type ManagedUser = Schemas['UserResponse'];
export type UserDetail = Schemas['UserDetailResponse'];
export type Invitation = Schemas['InvitationResponse'];
export type UserFilter = operations['list_users']['parameters']['query'];

export function defineUsersQuery(
  client: AxiosInstance,
  filter: UserFilter,
): PagedQueryDefinition<ManagedUser> {
  return definePagedQuery(client, ['account', 'users'], '/users', filter);
}

export async function inviteUser(
  client: AxiosInstance,
  body: Schemas['UserInvite'],
): Promise<Invitation> {
  return (await client.post('/users', body)).data;
}

export async function updateUser(
  client: AxiosInstance,
  userId: string,
  body: Schemas['UserUpdate'],
): Promise<ManagedUser> {
  return (await client.patch(`/users/${userId}`, body)).data;
}

export function defineUserQuery(
  client: AxiosInstance,
  userId: string,
): QueryDefinition<UserDetail> {
  return {
    queryFn: async () => (await client.get(`/users/${userId}`)).data,
    queryKey: ['account', 'user', userId],
    // The confirmation of a deactivation depends on the guard's shift and uploads right now.
    staleTime: 0,
  };
}

export async function resendInvitation(client: AxiosInstance, userId: string): Promise<Invitation> {
  return (await client.post(`/users/${userId}/invitation`)).data;
}

export async function revokeInvitation(client: AxiosInstance, userId: string): Promise<void> {
  await client.delete(`/users/${userId}/invitation`);
}
