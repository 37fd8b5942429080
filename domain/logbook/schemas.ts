import {object, string} from 'yup';

import {longTextSchema} from 'domain/fieldSchemas';

export const logEntrySchema = object({text: longTextSchema, assetId: string().defined().nullable()});
