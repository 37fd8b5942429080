import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {useDevice} from 'src/device';
import {useBackend, type Backend} from 'src/networking/backend';
import {AppError} from 'src/utils/appError';

/** Runs a Firebase Auth call as a mutation. Offline it fails at once, not after the SDK's timeout. */
export function useAuthAction<Input = void>(
  runAction: (backend: Backend, input: Input) => Promise<void>,
): UseMutationResult<void, AppError, Input> {
  const backend = useBackend();
  const {connectivity} = useDevice();
  return useMutation({
    mutationFn: input =>
      connectivity.isOnline() ? runAction(backend, input) : Promise.reject(new AppError('offline')),
  });
}
