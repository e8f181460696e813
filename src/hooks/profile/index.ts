import type { UseQueryResult } from '@tanstack/react-query';
import type { Profile } from '@/data/profile';
import type { Schemas } from '@/data/types';
import type { ApiMutation } from '@/hooks/account/useApiMutation';

import { useQuery } from '@tanstack/react-query';

import { defineProfileQuery, updateProfile } from '@/data/profile';
import { useAccount } from '@/hooks/account/contexts';
import { useApiMutation } from '@/hooks/account/useApiMutation';

export function useProfileQuery(): UseQueryResult<Profile> {
  return useQuery(defineProfileQuery(useAccount().apiClient));
}

export function useSaveProfile(): ApiMutation<Profile, Schemas['ProfileUpdate']> {
  return useApiMutation(updateProfile, ['account', 'site']);
}
