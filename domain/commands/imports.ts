import {object, string} from 'yup';

import {dateRangeSchema, importSettingsSchema} from 'domain/imports/schemas';
import {EXPORT_CONTENTS, type ImportReview} from 'domain/imports/types';
import {MANAGER_ROLES, ROLES} from 'domain/members/types';

import {defineCommand, documentIdSchema} from './definition';

export const MAX_FILE_NAME_LENGTH = 200;

/** The caller has uploaded the file under `buildImportKey` with this `importId`. */
const uploadSchema = object({
  importId: documentIdSchema,
  assetId: documentIdSchema,
  settings: importSettingsSchema,
});

export const importCommands = {
  reviewImport: defineCommand<ImportReview>()(MANAGER_ROLES, uploadSchema),
  startImport: defineCommand()(
    MANAGER_ROLES,
    uploadSchema.shape({fileName: string().required().max(MAX_FILE_NAME_LENGTH)}),
  ),
  deleteReadings: defineCommand()(
    MANAGER_ROLES,
    dateRangeSchema.shape({assetId: documentIdSchema.required('Choose an asset.')}),
  ),
  /** A null `assetId` exports the whole site. The reply's `url` works for 15 minutes. */
  exportReadings: defineCommand<{url: string; fileName: string}>()(
    ROLES,
    dateRangeSchema.shape({
      siteId: documentIdSchema,
      assetId: documentIdSchema.nullable(),
      content: string().required().oneOf(EXPORT_CONTENTS),
    }),
  ),
};
