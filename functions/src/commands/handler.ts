import type {Transaction} from 'firebase-admin/firestore';

import type {AnyCommandDefinition, CommandAccess, InputOf, ResultOf} from 'domain/commands/definition';
import type {Member} from 'domain/members/types';
import type {ServerContext} from 'functions/src/context';

export interface CallerAccount {
  userId: string;
  email: string | null;
  isEmailVerified: boolean;
  /** When the user last proved their identity, in seconds since the epoch by Firebase Auth's clock. */
  authTimeSec: number;
}

export interface PublicCommandContext extends ServerContext {
  commandId: string;
  ipAddress: string;
  /**
   * Runs `apply` in a transaction that also stores its result under the command's id. A repeat of the
   * command returns that result without calling `apply`, so the result must hold no secret.
   */
  runOnce<Result>(apply: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

export interface SignedInCommandContext extends PublicCommandContext {
  account: CallerAccount;
}

export interface MemberCommandContext extends SignedInCommandContext {
  orgId: string;
  member: Member;
}

type ContextFor<Access extends CommandAccess> = Access extends 'public'
  ? PublicCommandContext
  : Access extends 'signedIn'
    ? SignedInCommandContext
    : MemberCommandContext;

/** The handlers for a group of command definitions. Access and input are checked before a handler runs. */
export type CommandHandlers<Definitions extends Record<string, AnyCommandDefinition>> = {
  [Name in keyof Definitions]: (
    context: ContextFor<Definitions[Name]['access']>,
    input: InputOf<Definitions[Name]>,
  ) => Promise<ResultOf<Definitions[Name]>>;
};
