import {FIELD_ROLES} from 'domain/members/types';
import {notebookEditSchema} from 'domain/notebooks/schemas';

import {defineCommand} from './definition';

export const notebookCommands = {
  /** An empty body clears a fixed field, and deletes a free note. */
  editNotebook: defineCommand()(FIELD_ROLES, notebookEditSchema),
};
