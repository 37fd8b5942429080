import type {CommandInput, CommandName} from 'domain/commands';

import type {LogbookOperation} from './logbook/operations';
import type {NotebookOperation} from './notebooks/operations';
import type {VisitOperation} from './visits/operations';

export type CommandOperation = {
  [Name in CommandName]: {kind: 'command'; name: Name; input: CommandInput<Name>};
}[CommandName];

/** What the queue can hold. It is stored as JSON, so a change to a shape needs a migration. */
export type Operation = CommandOperation | LogbookOperation | NotebookOperation | VisitOperation;
