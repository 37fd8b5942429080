import {HttpsError, type CallableRequest} from 'firebase-functions/https';

import {CommandError, type CommandErrorDetails} from 'domain/commands/commandError';
import type {ServerContext} from 'functions/src/context';
import {getIpAddress} from 'functions/src/ipAddress';

import {dispatchCommand, type Caller} from './dispatchCommand';

function getCaller({auth, rawRequest}: CallableRequest): Caller {
  return {
    ipAddress: getIpAddress(rawRequest),
    account: auth
      ? {
          userId: auth.uid,
          email: auth.token.email?.toLowerCase() ?? null,
          isEmailVerified: auth.token.email_verified === true,
          authTimeSec: auth.token.auth_time,
        }
      : null,
  };
}

export async function handleCommandCall(context: ServerContext, request: CallableRequest): Promise<unknown> {
  try {
    return await dispatchCommand(context, getCaller(request), request.data);
  } catch (error) {
    if (error instanceof CommandError) {
      const details: CommandErrorDetails = {userMessage: error.message, field: error.field};
      throw new HttpsError(error.code, error.message, details);
    }
    throw error;
  }
}
