import type { AxiosInstance } from 'axios';
import type { Adapters } from '@/adapters';

import { findDeletedAccounts } from '@/data/deletionRequests';

import { AccountStorage, listStoredUserIds } from './AccountStorage';

/** The accounts with data on this phone that the server has deleted. None while it is unreachable. */
export async function listDeletedAccounts(
  adapters: Adapters,
  publicClient: AxiosInstance,
): Promise<string[]> {
  const userIds = await listStoredUserIds(adapters.storage);
  return userIds.length > 0 ? findDeletedAccounts(publicClient, userIds).catch(() => []) : [];
}

export async function eraseAccountData(adapters: Adapters, userId: string): Promise<void> {
  // The files go first: the stored keys are what brings a failed attempt back.
  await adapters.mediaCapture.files.deletePath(userId);
  await new AccountStorage(adapters.storage, userId, () => undefined).removeValuesByPrefix('');
}
