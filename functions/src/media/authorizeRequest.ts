import type {Request} from 'express';

import {parseMediaKey} from 'domain/media/keys';
import type {Role} from 'domain/members/types';
import {getMemberCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {HttpError} from 'functions/src/ingest/httpError';

import {MEDIA_AREAS} from './areas';
import type {MediaArea, MediaRequest} from './mediaArea';

const INVALID_TOKEN_CODES: unknown[] = ['auth/argument-error', 'auth/id-token-expired'];

export function getRequestKey(request: Request): string {
  return (request.params.key as string[]).join('/');
}

async function verifyUser({auth}: ServerContext, request: Request): Promise<string> {
  const idToken = request.get('authorization')?.replace(/^Bearer /, '') ?? '';
  try {
    return (await auth.verifyIdToken(idToken)).uid;
  } catch (error) {
    throw INVALID_TOKEN_CODES.includes((error as {code?: unknown}).code)
      ? new HttpError(401, 'Your session has ended. Sign in again.')
      : error;
  }
}

/** Refuses unless the caller has one of the roles that `selectRoles` returns, in the key's organisation. */
export async function authorizeRequest(
  context: ServerContext,
  request: Request,
  selectRoles: (area: MediaArea) => readonly Role[] | undefined,
): Promise<{area: MediaArea; mediaRequest: MediaRequest}> {
  const userId = await verifyUser(context, request);
  const key = getRequestKey(request);
  const address = parseMediaKey(key);
  const area = address && MEDIA_AREAS.get(address.area);
  if (!address || !area) {
    throw new HttpError(404, 'There is no such file.');
  }
  const member = (await getMemberCollection(context.firestore, address.orgId).doc(userId).get()).data();
  if (!member || !selectRoles(area)?.includes(member.role)) {
    throw new HttpError(403, 'You don’t have access to this file.');
  }
  return {area, mediaRequest: {...address, context, member, key}};
}
