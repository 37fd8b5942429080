import {string, type InferType, type Schema} from 'yup';

import type {Role} from 'domain/members/types';

/** Who may run a command: anyone, any signed-in user, or the members who have one of these roles. */
export type CommandAccess = 'public' | 'signedIn' | readonly Role[];

export interface CommandDefinition<Access extends CommandAccess, InputSchema extends Schema, Result> {
  access: Access;
  schema: InputSchema;
  /** Carries the type of the reply; it has no value at run time. */
  result?: Result;
}

export type AnyCommandDefinition = CommandDefinition<CommandAccess, Schema, unknown>;
export type InputOf<Definition extends AnyCommandDefinition> = InferType<Definition['schema']>;
export type ResultOf<Definition extends AnyCommandDefinition> = Required<Definition>['result'];

/** Usage: `defineCommand<{keyId: string}>()(MANAGER_ROLES, schema)`. The first call names the reply's type. */
export function defineCommand<Result = null>() {
  return <const Access extends CommandAccess, InputSchema extends Schema>(
    access: Access,
    schema: InputSchema,
  ): CommandDefinition<Access, InputSchema, Result> => ({access, schema});
}

/** An id that is safe as one segment of a document path. */
export const documentIdSchema = string()
  .required()
  .matches(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/, 'This reference is not valid.');

/** The argument of the callable function `runCommand`. */
export interface CommandRequest {
  name: string;
  /** Made by the client and repeated on a retry, so that the command takes effect once. */
  commandId: string;
  /** Null for a command whose access is not a list of roles. */
  orgId: string | null;
  input: unknown;
}
