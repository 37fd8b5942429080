import lookUpTimezone from '@photostructure/tz-lookup';

import type {siteCommands} from 'domain/commands/sites';
import type {CommandHandlers} from 'functions/src/commands/handler';

export const siteCommandHandlers: CommandHandlers<typeof siteCommands> = {
  suggestTimezone: async (_context, {lat, lng}) => ({timezone: lookUpTimezone(lat, lng)}),
};
