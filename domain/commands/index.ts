import {accountCommands} from './accounts';
import {alertCommands, alertRuleCommands} from './alerts';
import {assetCommands} from './assets';
import {calibrationCommands} from './calibration';
import {channelCommands} from './channels';
import type {InputOf, ResultOf} from './definition';
import {importCommands} from './imports';
import {ingestKeyCommands} from './ingestKeys';
import {memberCommands} from './members';
import {meterCommands} from './meters';
import {notebookCommands} from './notebooks';
import {notificationCommands} from './notifications';
import {publicPageCommands} from './publicPages';
import {reportCommands} from './reports';
import {siteCommands} from './sites';
import {visitCommands} from './visits';

/** Every change to what an organisation shares. Forms and the server validate with the same schemas. */
export const commandDefinitions = {
  ...accountCommands,
  ...alertCommands,
  ...alertRuleCommands,
  ...assetCommands,
  ...calibrationCommands,
  ...channelCommands,
  ...importCommands,
  ...ingestKeyCommands,
  ...memberCommands,
  ...meterCommands,
  ...publicPageCommands,
  ...notebookCommands,
  ...notificationCommands,
  ...reportCommands,
  ...siteCommands,
  ...visitCommands,
};

export type CommandName = keyof typeof commandDefinitions;
export type CommandInput<Name extends CommandName> = InputOf<(typeof commandDefinitions)[Name]>;
export type CommandResult<Name extends CommandName> = ResultOf<(typeof commandDefinitions)[Name]>;
