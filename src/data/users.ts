import type { AxiosInstance } from 'axios';
import type { operations } from './generated/schema';
import type { PagedQueryDefinition } from './pagination';
import type { Schemas } from './types';

import { definePagedQuery } from './pagination';

export type ManagedUser = Schemas['UserResponse'];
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
