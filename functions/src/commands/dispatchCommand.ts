import {mixed, object, string, ValidationError, type Schema} from 'yup';

import {commandDefinitions, type CommandName} from 'domain/commands';
import {CommandError} from 'domain/commands/commandError';
import {documentIdSchema, type AnyCommandDefinition, type CommandAccess} from 'domain/commands/definition';
import {getMemberCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';

import type {CallerAccount, MemberCommandContext, PublicCommandContext} from './handler';
import {commandHandlers} from './handlers';
import {runWithReceipt} from './receipts';

export interface Caller {
  account: CallerAccount | null;
  ipAddress: string;
}

type UntypedHandler = (context: PublicCommandContext, input: unknown) => Promise<unknown>;

const requestSchema = object({
  name: string()
    .required()
    .oneOf(Object.keys(commandDefinitions) as CommandName[], 'Update Fieldwatt to do this.'),
  commandId: documentIdSchema,
  orgId: documentIdSchema.nullable().default(null),
  input: mixed().default({}),
}).required();

function validateInput<Value>(schema: Schema<Value>, value: unknown): Value {
  try {
    return schema.validateSync(value, {stripUnknown: true});
  } catch (error) {
    if (ValidationError.isError(error)) {
      throw new CommandError('invalid-argument', error.message, error.path || null);
    }
    throw error;
  }
}

/** Returns the part of the handler's context that identifies the caller, or throws a refusal. */
async function authorizeCaller(
  {firestore}: ServerContext,
  access: CommandAccess,
  account: CallerAccount | null,
  orgId: string | null,
): Promise<Partial<MemberCommandContext>> {
  if (access === 'public') {
    return {};
  }
  if (account === null) {
    throw new CommandError('unauthenticated', 'Sign in to continue.');
  }
  if (access === 'signedIn') {
    return {account};
  }
  const member = orgId && (await getMemberCollection(firestore, orgId).doc(account.userId).get()).data();
  if (!member || !access.includes(member.role)) {
    throw new CommandError(
      'permission-denied',
      'You have read-only access here. Ask a manager to make this change.',
    );
  }
  return {account, member, orgId: member.orgId};
}

/** Checks access, then input, and runs the command's handler. A refusal is thrown as a `CommandError`. */
export async function dispatchCommand(
  context: ServerContext,
  caller: Caller,
  request: unknown,
): Promise<unknown> {
  const {name, commandId, orgId, input} = validateInput(requestSchema, request);
  const definition: AnyCommandDefinition = commandDefinitions[name];
  const identity = await authorizeCaller(context, definition.access, caller.account, orgId);
  const receiptId = [caller.account?.userId, orgId, name, commandId].join(':');
  const handler = commandHandlers[name] as UntypedHandler;
  return handler(
    {
      ...context,
      ...identity,
      commandId,
      ipAddress: caller.ipAddress,
      runOnce: apply => runWithReceipt(context, receiptId, apply),
    },
    validateInput(definition.schema, input),
  );
}
