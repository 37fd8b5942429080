import {number, object} from 'yup';

import {FIELD_ROLES, MANAGER_ROLES} from 'domain/members/types';

import {defineCommand, documentIdSchema} from './definition';

export const visitCommands = {
  /** The caller's phone had no fix for the tracking timeout after `lastFixAt`. */
  reportTrackingLost: defineCommand()(
    FIELD_ROLES,
    object({visitId: documentIdSchema, lastFixAt: number().required().integer()}),
  ),
  replaceSiteQrCode: defineCommand()(MANAGER_ROLES, object({siteId: documentIdSchema})),
};
