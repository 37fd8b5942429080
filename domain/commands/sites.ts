import {object} from 'yup';

import {MANAGER_ROLES} from 'domain/members/types';
import {coordinatesSchema, siteSettingsSchema} from 'domain/sites/schemas';
import type {TimezoneOption} from 'domain/sites/types';

import {defineCommand, documentIdSchema} from './definition';

const siteInputSchema = siteSettingsSchema.shape({siteId: documentIdSchema});

export const siteCommands = {
  createSite: defineCommand()(MANAGER_ROLES, siteInputSchema),
  updateSite: defineCommand()(MANAGER_ROLES, siteInputSchema),
  deleteSite: defineCommand()(MANAGER_ROLES, object({siteId: documentIdSchema})),
  suggestTimezone: defineCommand<{timezone: string}>()(MANAGER_ROLES, coordinatesSchema),
  listTimezones: defineCommand<{timezones: TimezoneOption[]}>()(MANAGER_ROLES, object({})),
};
