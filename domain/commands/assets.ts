import {object} from 'yup';

import {assetSettingsSchema} from 'domain/assets/schemas';
import {MANAGER_ROLES} from 'domain/members/types';

import {defineCommand, documentIdSchema} from './definition';

const assetInputSchema = assetSettingsSchema.shape({assetId: documentIdSchema});

export const assetCommands = {
  createAsset: defineCommand()(MANAGER_ROLES, assetInputSchema.shape({siteId: documentIdSchema})),
  updateAsset: defineCommand()(MANAGER_ROLES, assetInputSchema),
  deleteAsset: defineCommand()(MANAGER_ROLES, object({assetId: documentIdSchema})),
};
