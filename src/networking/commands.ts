import {httpsCallableFromURL} from 'firebase/functions';

import type {CommandInput, CommandName, CommandResult} from 'domain/commands';
import type {CommandRequest} from 'domain/commands/definition';

import type {Backend} from './backend';
import {toAppError} from './errors';

const COMMAND_TIMEOUT_MS = 30_000;

export interface CommandCall<Name extends CommandName> extends CommandRequest {
  name: Name;
  input: CommandInput<Name>;
}

/** Rejects with an `AppError`. */
export async function sendCommand<Name extends CommandName>(
  {functions, functionsUrl}: Backend,
  call: CommandCall<Name>,
): Promise<CommandResult<Name>> {
  const runCommand = httpsCallableFromURL<CommandRequest, CommandResult<Name>>(
    functions,
    `${functionsUrl}/runCommand`,
    {
      timeout: COMMAND_TIMEOUT_MS,
    },
  );
  try {
    return (await runCommand(call)).data;
  } catch (error) {
    throw toAppError(error);
  }
}
