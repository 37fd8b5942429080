import {ROLES} from 'domain/members/types';
import {importArea} from 'functions/src/imports/importArea';
import {logbookArea} from 'functions/src/logbook/logbookArea';

import type {MediaArea} from './mediaArea';

/** By the first segment of a key. No client can reach a file under any other. */
export const MEDIA_AREAS = new Map<string, MediaArea>([
  ['imports', importArea],
  ['logbook', logbookArea],
  ['reports', {readRoles: ROLES}],
]);
