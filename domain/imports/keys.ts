import {buildMediaKey} from 'domain/media/keys';

import type {FileImport} from './types';

/** The media key of an uploaded file. Only the manager in it can write it. */
export function buildImportKey({orgId, userId, id}: Pick<FileImport, 'orgId' | 'userId' | 'id'>): string {
  return buildMediaKey({area: 'imports', orgId, segments: [userId, id]});
}
