import {object, string} from 'yup';

import {MANAGER_ROLES} from 'domain/members/types';

import {defineCommand, documentIdSchema} from './definition';

const NAME_MESSAGE = 'Enter a name of 1 to 80 characters.';

export const ingestKeyCommands = {
  /** The reply is the only place where the key ever appears. */
  createIngestKey: defineCommand<{key: string; readingsUrl: string}>()(
    MANAGER_ROLES,
    object({
      id: documentIdSchema,
      siteId: documentIdSchema,
      name: string().trim().required(NAME_MESSAGE).max(80, NAME_MESSAGE),
    }),
  ),
  revokeIngestKey: defineCommand()(MANAGER_ROLES, object({keyId: documentIdSchema})),
};
