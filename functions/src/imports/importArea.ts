import {MANAGER_ROLES} from 'domain/members/types';
import {DAY_MS} from 'domain/time';
import {HttpError} from 'functions/src/ingest/httpError';
import type {MediaArea, MediaRequest} from 'functions/src/media/mediaArea';
import {putTemporaryFile} from 'functions/src/media/removeFileJob';

import {getImportCollection} from './collections';

/** An import removes its file when it ends; this is for a review that was abandoned. */
const UPLOAD_RETENTION_MS = DAY_MS;

async function assertWritable({context, member, orgId, segments}: MediaRequest): Promise<void> {
  const [userId, importId] = segments;
  if (segments.length !== 2 || userId !== member.userId) {
    throw new HttpError(403, 'Only the person who chose this file can change it.');
  }
  if ((await getImportCollection(context.firestore, orgId).doc(importId).get()).exists) {
    throw new HttpError(409, 'The import of this file has already started.');
  }
}

/** Keys are `imports/{orgId}/{userId}/{importId}`. Only the server reads the files. */
export const importArea: MediaArea = {
  readRoles: [],
  writer: {
    roles: MANAGER_ROLES,
    async put(request, bytes) {
      const {context, key} = request;
      await assertWritable(request);
      await putTemporaryFile(
        context,
        key,
        {contentType: 'text/csv', bytes},
        context.clock.now() + UPLOAD_RETENTION_MS,
      );
    },
    async remove(request) {
      await assertWritable(request);
      await request.context.mediaStore.remove(request.key);
    },
  },
};
