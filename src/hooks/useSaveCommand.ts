import type {CommandInput, CommandName} from 'domain/commands';
import {toAppError} from 'src/networking/errors';

import {useCommand} from './useCommand';

interface SaveCommandOptions<Name> {
  createName: Name;
  updateName: Name;
  /** The field that the create command's refusal names when the document exists. */
  idField: string;
  isStored: boolean;
}

/**
 * Returns a function that creates or updates a document. A create command whose reply was lost has stored
 * the document, so when the server refuses the id of a later, edited attempt, that is sent as an update.
 */
export function useSaveCommand<Name extends CommandName>({
  createName,
  updateName,
  idField,
  isStored,
}: SaveCommandOptions<Name>): (input: CommandInput<Name>) => Promise<unknown> {
  const createCommand = useCommand(createName);
  const updateCommand = useCommand(updateName);
  return async input => {
    try {
      return await (isStored ? updateCommand.mutateAsync(input) : createCommand.mutateAsync(input));
    } catch (error) {
      if (isStored || toAppError(error).field !== idField) {
        throw error;
      }
      return updateCommand.mutateAsync(input);
    }
  };
}
