import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/data/types';
import type { Invitation, ManagedUser, UserDetail, UserFilter } from '@/data/users';
import type { ApiMutation } from '@/hooks/account/useApiMutation';

import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  defineUserQuery,
  defineUsersQuery,
  inviteUser,
  resendInvitation,
  revokeInvitation,
  updateUser,
} from '@/data/users';
import { useAccount } from '@/hooks/account/contexts';
import { useApiMutation } from '@/hooks/account/useApiMutation';
import { useNewRecordId } from '@/hooks/account/useNewRecordId';

export function useUsersQuery(filter: UserFilter = {}): UseInfiniteQueryResult<ManagedUser[]> {
  return useInfiniteQuery({
    ...defineUsersQuery(useAccount().apiClient, filter),
    placeholderData: keepPreviousData,
  });
}

export function useInviteUser(): ApiMutation<Invitation, Schemas['UserInvite']> {
  const id = useNewRecordId();
  return useApiMutation((client, body) => inviteUser(client, { ...body, id }), ['account', 'site']);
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

export function useUserQuery(userId: string): UseQueryResult<UserDetail> {
  return useQuery(defineUserQuery(useAccount().apiClient, userId));
}

export function useResendInvitation(): ApiMutation<Invitation, string> {
  return useApiMutation(resendInvitation, ['account']);
}

export function useRevokeInvitation(onRevoked: () => void): ApiMutation<void, string> {
  return useApiMutation(revokeInvitation, ['account', 'site'], onRevoked);
}
