import {ROLES} from 'domain/members/types';
import {logbookArea} from 'functions/src/logbook/logbookArea';

import type {MediaArea} from './mediaArea';

/** By the first segment of a key. No client can reach a file under any other. */
export const MEDIA_AREAS = new Map<string, MediaArea>([
  ['logbook', logbookArea],
  ['reports', {readRoles: ROLES}],
]);
