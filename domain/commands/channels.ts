import {object, string} from 'yup';

import {channelMappingSchema} from 'domain/channels/schemas';
import {MANAGER_ROLES} from 'domain/members/types';

import {defineCommand, documentIdSchema} from './definition';

const channelFields = {siteId: documentIdSchema, channelId: string().required()};

export const channelCommands = {
  /** An asset takes a metric from one channel: another that had it loses its mapping. */
  mapChannel: defineCommand()(MANAGER_ROLES, channelMappingSchema.shape(channelFields)),
  unmapChannel: defineCommand()(MANAGER_ROLES, object(channelFields)),
};
