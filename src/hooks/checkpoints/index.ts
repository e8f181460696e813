import type { UseQueryResult } from '@tanstack/react-query';
import type { Checkpoint } from '@/data/checkpoints';
import type { Schemas } from '@/data/types';
import type { ApiMutation } from '@/hooks/account/useApiMutation';

import { useQuery } from '@tanstack/react-query';

import {
  createCheckpoint,
  defineCheckpointsQuery,
  deleteCheckpoint,
  replaceCheckpointCode,
  updateCheckpoint,
} from '@/data/checkpoints';
import { useAccount } from '@/hooks/account/contexts';
import { useApiMutation } from '@/hooks/account/useApiMutation';
import { useNewRecordId } from '@/hooks/account/useNewRecordId';

export function useCheckpointsQuery(siteId: string): UseQueryResult<Checkpoint[]> {
  return useQuery(defineCheckpointsQuery(useAccount().apiClient, siteId));
}

/** Updates the checkpoint, or creates one when `checkpointId` is undefined. */
export function useSaveCheckpoint(
  siteId: string,
  checkpointId?: string,
): ApiMutation<Checkpoint, Schemas['CheckpointUpdate'] & { name: string }> {
  const id = useNewRecordId();
  return useApiMutation(
    (client, body) =>
      checkpointId
        ? updateCheckpoint(client, checkpointId, body)
        : createCheckpoint(client, siteId, { ...body, id }),
    ['site'],
  );
}

export function useReplaceCheckpointCode(): ApiMutation<Checkpoint, string> {
  return useApiMutation(replaceCheckpointCode, ['site']);
}

export function useDeleteCheckpoint(onDeleted: () => void): ApiMutation<void, string> {
  return useApiMutation(deleteCheckpoint, ['site'], onDeleted);
}
