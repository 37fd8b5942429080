import {GrpcStatus, type DocumentReference} from 'firebase-admin/firestore';

import type {Media} from 'domain/logbook/types';
import {FIELD_ROLES, ROLES} from 'domain/members/types';
import {HttpError} from 'functions/src/ingest/httpError';
import type {MediaArea, MediaRequest} from 'functions/src/media/mediaArea';
import {getVisitCollection} from 'functions/src/visits/collections';

import {getMediaCollection} from './collections';
import {detectContentType} from './contentTypes';

/** Returns the media record that the key names, or refuses unless the visit is the caller's. */
async function getOwnMediaRef({
  context,
  member,
  orgId,
  segments,
}: MediaRequest): Promise<DocumentReference<Media>> {
  const [visitId, mediaId] = segments;
  const visit = (await getVisitCollection(context.firestore, orgId).doc(visitId).get()).data();
  if (segments.length !== 2 || visit?.userId !== member.userId) {
    throw new HttpError(403, 'Only the person who made the visit can change its photos and videos.');
  }
  return getMediaCollection(context.firestore, orgId, visitId).doc(mediaId);
}

/** An upload that overlapped the removal may have stored the file after it. */
async function refuseRemovedMedia({context, key}: MediaRequest): Promise<never> {
  await context.mediaStore.remove(key);
  throw new HttpError(404, 'This file is no longer part of a logbook entry.');
}

async function putMedia(request: MediaRequest, bytes: Buffer): Promise<void> {
  const mediaRef = await getOwnMediaRef(request);
  const media = (await mediaRef.get()).data();
  if (media === undefined) {
    return refuseRemovedMedia(request);
  }
  // A repeat changes nothing, so that a stored photo cannot be swapped for another.
  if (media.uploaded) {
    return;
  }
  const contentType = detectContentType(bytes, media.kind);
  if (contentType === null) {
    throw new HttpError(415, `This file isn’t a ${media.kind} in a format that Fieldwatt can show.`);
  }
  if (bytes.length !== media.sizeBytes) {
    throw new HttpError(400, 'The file didn’t arrive whole. Try again.');
  }
  await request.context.mediaStore.put(request.key, {contentType, bytes});
  await mediaRef
    .update({uploaded: true})
    .catch(error =>
      error.code === GrpcStatus.NOT_FOUND ? refuseRemovedMedia(request) : Promise.reject(error),
    );
}

/** The record goes last, so that an interrupted removal leaves no file that nothing refers to. */
async function removeMedia(request: MediaRequest): Promise<void> {
  const mediaRef = await getOwnMediaRef(request);
  await request.context.mediaStore.remove(request.key);
  await mediaRef.delete();
}

/** Keys are `logbook/{orgId}/{visitId}/{mediaId}`. */
export const logbookArea: MediaArea = {
  readRoles: ROLES,
  writer: {roles: FIELD_ROLES, put: putMedia, remove: removeMedia},
};
