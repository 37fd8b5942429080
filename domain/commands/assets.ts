import {object} from 'yup';

import {assetSettingsSchema} from 'domain/assets/schemas';
import {createLineSchema, MAX_NAME_LENGTH} from 'domain/fieldSchemas';
import {MANAGER_ROLES} from 'domain/members/types';

import {defineCommand, documentIdSchema} from './definition';

const assetInputSchema = assetSettingsSchema.shape({assetId: documentIdSchema});

/** The notebook edits these fields too, so an update that leaves one out keeps its stored value. */
const notebookFieldSchema = createLineSchema(MAX_NAME_LENGTH).optional();

export const assetCommands = {
  createAsset: defineCommand()(MANAGER_ROLES, assetInputSchema.shape({siteId: documentIdSchema})),
  updateAsset: defineCommand()(
    MANAGER_ROLES,
    assetInputSchema.shape({serial: notebookFieldSchema, firmware: notebookFieldSchema}),
  ),
  deleteAsset: defineCommand()(MANAGER_ROLES, object({assetId: documentIdSchema})),
};
