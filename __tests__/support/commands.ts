import {randomUUID} from 'node:crypto';

import type {CommandName, CommandResult} from 'domain/commands';
import type {Member} from 'domain/members/types';
import {SECOND_MS} from 'domain/time';
import {dispatchCommand} from 'functions/src/commands/dispatchCommand';
import type {CallerAccount} from 'functions/src/commands/handler';
import type {ServerContext} from 'functions/src/context';

interface CommandOptions {
  commandId?: string;
  orgId?: string | null;
  account?: Partial<CallerAccount>;
  ipAddress?: string;
}

/** Runs a command in this process as `caller`; null is a signed-out caller. */
export async function runCommand<Name extends CommandName>(
  context: ServerContext,
  caller: (Pick<Member, 'userId' | 'email'> & {orgId?: string}) | null,
  name: Name,
  input: unknown,
  {
    commandId = randomUUID(),
    orgId = caller?.orgId ?? null,
    account,
    ipAddress = '127.0.0.1',
  }: CommandOptions = {},
) {
  const callerAccount = caller && {
    userId: caller.userId,
    email: caller.email,
    isEmailVerified: true,
    // The Auth emulator records revocations by the system clock, not by the test's.
    authTimeSec: Math.floor(Date.now() / SECOND_MS),
    ...account,
  };
  const result = await dispatchCommand(
    context,
    {account: callerAccount, ipAddress},
    {name, commandId, orgId, input},
  );
  return result as CommandResult<Name>;
}
