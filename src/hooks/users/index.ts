import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/data/types';
import type { Invitation, ManagedUser, UserFilter } from '@/data/users';
import type { ApiMutation } from '@/hooks/account/useApiMutation';

import { useInfiniteQuery } from '@tanstack/react-query';

import { defineUsersQuery, inviteUser, updateUser } from '@/data/users';
import { useAccount } from '@/hooks/account/contexts';
import { useApiMutation } from '@/hooks/account/useApiMutation';

export function useUsersQuery(filter: UserFilter = {}): UseInfiniteQueryResult<ManagedUser[]> {
  return useInfiniteQuery(defineUsersQuery(useAccount().apiClient, filter));
}

export function useInviteUser(): ApiMutation<Invitation, Schemas['UserInvite']> {
  return useApiMutation(inviteUser, ['account', 'site']);
}

export function useUpdateUser(): ApiMutation<
  ManagedUser,
  Schemas['UserUpdate'] & { userId: string }
> {
  return useApiMutation(
    (client, { userId, ...body }) => updateUser(client, userId, body),
    ['account', 'site'],
  );
}
