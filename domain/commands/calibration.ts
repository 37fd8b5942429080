import {object} from 'yup';

import {MANAGER_ROLES} from 'domain/members/types';

import {defineCommand, documentIdSchema} from './definition';

export const calibrationCommands = {
  resetCalibration: defineCommand()(MANAGER_ROLES, object({assetId: documentIdSchema})),
};
