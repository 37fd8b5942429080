import {randomUUID} from 'node:crypto';

import type {CommandInput, CommandName, CommandResult} from 'domain/commands';
import type {Member} from 'domain/members/types';
import {dispatchCommand} from 'functions/src/commands/dispatchCommand';
import {getMemberCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';

import type {DemoServices} from './services';

/** Runs a command through the server's own access and input checks. */
export async function runMemberCommand<Name extends CommandName>(
  context: ServerContext,
  {userId, email, orgId}: Pick<Member, 'userId' | 'email' | 'orgId'>,
  name: Name,
  input: CommandInput<Name>,
): Promise<CommandResult<Name>> {
  const caller = {account: {userId, email, isEmailVerified: true, authTimeSec: 0}, ipAddress: '127.0.0.1'};
  return (await dispatchCommand(context, caller, {
    name,
    commandId: randomUUID(),
    orgId,
    input,
  })) as CommandResult<Name>;
}

export async function runManagerCommand<Name extends CommandName>(
  {context}: DemoServices,
  orgId: string,
  name: Name,
  input: CommandInput<Name>,
): Promise<CommandResult<Name>> {
  const managers = await getMemberCollection(context.firestore, orgId)
    .where('role', '==', 'manager')
    .limit(1)
    .get();
  return runMemberCommand(context, managers.docs[0].data(), name, input);
}
