import {number, object, string, type ObjectSchema, type StringSchema} from 'yup';

import {documentIdSchema} from 'domain/commands/definition';
import {createLineSchema, longTextSchema, MAX_NAME_LENGTH} from 'domain/fieldSchemas';

import {isAssetField, isFixedSection} from './notes';
import {NOTE_SECTIONS, type NotebookEdit, type NoteSection} from './types';

export function getBodySchema(section: NoteSection): StringSchema<string> {
  return isAssetField(section) ? createLineSchema(MAX_NAME_LENGTH) : longTextSchema;
}

export const notebookEditSchema: ObjectSchema<NotebookEdit> = object({
  assetId: documentIdSchema,
  section: string().required().oneOf(NOTE_SECTIONS),
  noteId: documentIdSchema
    .nullable()
    .when('section', ([section], field) =>
      isFixedSection(section) ? field.transform(() => null) : field.nonNullable(),
    ),
  body: string()
    .defined()
    .when('section', ([section]) => getBodySchema(section)),
  baseBody: longTextSchema,
  editedAt: number().required().integer().positive(),
});
