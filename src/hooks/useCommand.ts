import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useContext, useRef} from 'react';

import type {CommandInput, CommandName, CommandResult} from 'domain/commands';
import {useDevice} from 'src/device';
import {useBackend} from 'src/networking/backend';
import {sendCommand} from 'src/networking/commands';
import {AppError} from 'src/utils/appError';
import {createId} from 'src/utils/ids';

import {useIsAuthReachable} from './useIsAuthReachable';
import {OrganisationContext} from './useOrganisation';

/**
 * Runs a server command in the open organisation, if there is one. Trying the same input again after a
 * failure reuses the command id, so a command whose reply was lost takes effect once.
 */
export function useCommand<Name extends CommandName>(
  name: Name,
): UseMutationResult<CommandResult<Name>, AppError, CommandInput<Name>> {
  const backend = useBackend();
  const orgId = useContext(OrganisationContext)?.member.orgId ?? null;
  const {connectivity} = useDevice();
  const isAuthReachable = useIsAuthReachable();
  const unconfirmedCall = useRef<{inputJson: string; commandId: string} | null>(null);

  return useMutation({
    // Offline, the command fails at once; the default would hold it back until the phone reconnects.
    networkMode: 'always',
    async mutationFn(input) {
      if (!connectivity.isOnline()) {
        throw new AppError('offline');
      }
      if (!isAuthReachable) {
        throw new AppError('unavailable', 'Changes are paused until the sign-in service can be reached.');
      }
      const inputJson = JSON.stringify(input);
      if (unconfirmedCall.current?.inputJson !== inputJson) {
        unconfirmedCall.current = {inputJson, commandId: createId()};
      }
      const result = await sendCommand(backend, {
        name,
        orgId,
        input,
        commandId: unconfirmedCall.current.commandId,
      });
      unconfirmedCall.current = null;
      return result;
    },
  });
}
