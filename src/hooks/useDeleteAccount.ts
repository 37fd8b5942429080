import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {useDevice} from 'src/device';
import {clearUnsentWork} from 'src/store/localData';
import type {AppError} from 'src/utils/appError';

import {useCommand} from './useCommand';
import {useSignOut} from './useSignOut';

export function useDeleteAccount(userId: string): UseMutationResult<void, AppError, void> {
  const device = useDevice();
  const command = useCommand('deleteAccount');
  const signOut = useSignOut();
  // The steps are not callbacks of the command: losing the memberships unmounts the caller before the reply.
  return useMutation({
    async mutationFn() {
      await command.mutateAsync({});
      await signOut();
      await clearUnsentWork(device, userId);
    },
  });
}
