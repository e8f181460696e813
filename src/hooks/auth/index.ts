import type { Schemas } from '@/data/types';
import type { ApiMutation } from '@/hooks/account/useApiMutation';

import { useMutation } from '@tanstack/react-query';

import { changePassword, confirmCode, logIn, requestPasswordReset } from '@/data/auth';
import { useAccountManager } from '@/hooks/account/contexts';
import { useApiMutation } from '@/hooks/account/useApiMutation';

export function useSignIn(): ApiMutation<void, Schemas['LoginRequest']> {
  const manager = useAccountManager();
  return useMutation({
    mutationFn: async (body) => manager.signIn(await logIn(manager.publicClient, body)),
  });
}

export function useConfirmCode(): ApiMutation<void, Schemas['PasswordResetConfirmation']> {
  const manager = useAccountManager();
  return useMutation({
    mutationFn: async (body) => manager.signIn(await confirmCode(manager.publicClient, body)),
  });
}

export function useSignOut(): ApiMutation<void> {
  const manager = useAccountManager();
  return useMutation({ mutationFn: () => manager.signOut() });
}

export function useRequestPasswordReset(): ApiMutation<void, string> {
  const { publicClient } = useAccountManager();
  return useMutation({ mutationFn: (email) => requestPasswordReset(publicClient, email) });
}

export function useChangePassword(): ApiMutation<void, Schemas['PasswordChange']> {
  return useApiMutation(changePassword, []);
}
