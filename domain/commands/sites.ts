import {MANAGER_ROLES} from 'domain/members/types';
import {coordinatesSchema} from 'domain/sites/schemas';

import {defineCommand} from './definition';

export const siteCommands = {
  suggestTimezone: defineCommand<{timezone: string}>()(MANAGER_ROLES, coordinatesSchema),
};
