import {array, boolean, object, string} from 'yup';

import {MANAGER_ROLES} from 'domain/members/types';
import {PUBLIC_METRICS} from 'domain/publicPages/types';

import {defineCommand, documentIdSchema} from './definition';

const METRICS_MESSAGE = 'Choose at least one thing for visitors to see.';

export const publicPageCommands = {
  savePublicPage: defineCommand<{settingsRevision: number}>()(
    MANAGER_ROLES,
    object({
      siteId: documentIdSchema,
      enabled: boolean().required(),
      metrics: array(string().required().oneOf(PUBLIC_METRICS, 'A public page can’t show this.'))
        .required(METRICS_MESSAGE)
        .min(1, METRICS_MESSAGE),
    }),
  ),
};
