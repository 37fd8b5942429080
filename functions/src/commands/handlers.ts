import type {commandDefinitions} from 'domain/commands';
import {assetCommandHandlers} from 'functions/src/assets/commands';
import {ingestKeyCommandHandlers} from 'functions/src/ingest/keyCommands';
import {siteCommandHandlers} from 'functions/src/sites/commands';

import type {CommandHandlers} from './handler';

export const commandHandlers: CommandHandlers<typeof commandDefinitions> = {
  ...assetCommandHandlers,
  ...ingestKeyCommandHandlers,
  ...siteCommandHandlers,
};
