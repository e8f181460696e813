import type { AxiosInstance } from 'axios';
import type { QueryDefinition } from './queries';
import type { Schemas } from './types';

import { PERSISTED } from './queries';

export type Profile = Schemas['UserResponse'];

export function defineProfileQuery(client: AxiosInstance): QueryDefinition<Profile> {
  return {
    ...PERSISTED,
    queryFn: async () => (await client.get('/me')).data,
    queryKey: ['account', 'profile'],
  };
}

export async function updateProfile(
  client: AxiosInstance,
  body: Schemas['ProfileUpdate'],
): Promise<Profile> {
  return (await client.patch('/me', body)).data;
}
