import type { UseMutationResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { useMutation } from '@tanstack/react-query';

import { useAccount } from './contexts';

export type ApiMutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables>;

/**
 * Stays pending until the queries under `staleTopics` are refetched, so lists show the change.
 * `onAccepted` runs before that refetch, which can unmount a screen whose record was deleted.
 */
export function useApiMutation<Result, Variables = void>(
  sendRequest: (client: AxiosInstance, variables: Variables) => Promise<Result>,
  staleTopics: string[],
  onAccepted?: () => void,
): ApiMutation<Result, Variables> {
  const { apiClient, queryClient } = useAccount();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(apiClient, variables),
    async onSuccess() {
      onAccepted?.();
      await Promise.all(
        staleTopics.map((topic) => queryClient.invalidateQueries({ queryKey: [topic] })),
      );
    },
  });
}
