import {object, string} from 'yup';

import {MAX_RESOLUTION_NOTE_LENGTH} from 'domain/alerts/alert';
import type {RulePreview} from 'domain/alerts/previewRule';
import {alertRuleSettingsSchema} from 'domain/alerts/schemas';
import {FIELD_ROLES, MANAGER_ROLES} from 'domain/members/types';

import {defineCommand, documentIdSchema} from './definition';

export const alertRuleCommands = {
  /** Creates the rule `ruleId` on the asset, or changes it. */
  saveAlertRule: defineCommand()(
    MANAGER_ROLES,
    alertRuleSettingsSchema.shape({ruleId: documentIdSchema, assetId: documentIdSchema}),
  ),
  deleteAlertRule: defineCommand()(MANAGER_ROLES, object({ruleId: documentIdSchema})),
  previewAlertRule: defineCommand<RulePreview>()(
    MANAGER_ROLES,
    alertRuleSettingsSchema.omit(['severity', 'enabled']).shape({assetId: documentIdSchema}),
  ),
};

export const alertCommands = {
  acknowledgeAlert: defineCommand()(FIELD_ROLES, object({alertId: documentIdSchema})),
  resolveAlert: defineCommand()(
    FIELD_ROLES,
    object({
      alertId: documentIdSchema,
      note: string()
        .trim()
        .max(MAX_RESOLUTION_NOTE_LENGTH, `Shorten the note to ${MAX_RESOLUTION_NOTE_LENGTH} characters.`)
        .default(''),
    }),
  ),
};
