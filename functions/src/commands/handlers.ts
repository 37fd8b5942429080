import type {commandDefinitions} from 'domain/commands';
import {accountCommandHandlers} from 'functions/src/accounts/commands';
import {alertCommandHandlers} from 'functions/src/alerts/alertCommands';
import {alertRuleCommandHandlers} from 'functions/src/alerts/ruleCommands';
import {assetCommandHandlers} from 'functions/src/assets/commands';
import {calibrationCommandHandlers} from 'functions/src/calibration/commands';
import {channelCommandHandlers} from 'functions/src/channels/commands';
import {importCommandHandlers} from 'functions/src/imports/commands';
import {ingestKeyCommandHandlers} from 'functions/src/ingest/keyCommands';
import {memberCommandHandlers} from 'functions/src/members/commands';
import {meterCommandHandlers} from 'functions/src/meters/commands';
import {notebookCommandHandlers} from 'functions/src/notebooks/commands';
import {notificationCommandHandlers} from 'functions/src/notifications/commands';
import {publicPageCommandHandlers} from 'functions/src/publicPages/commands';
import {reportCommandHandlers} from 'functions/src/reports/commands';
import {siteCommandHandlers} from 'functions/src/sites/commands';
import {visitCommandHandlers} from 'functions/src/visits/commands';

import type {CommandHandlers} from './handler';

export const commandHandlers: CommandHandlers<typeof commandDefinitions> = {
  ...accountCommandHandlers,
  ...alertCommandHandlers,
  ...alertRuleCommandHandlers,
  ...assetCommandHandlers,
  ...calibrationCommandHandlers,
  ...channelCommandHandlers,
  ...importCommandHandlers,
  ...ingestKeyCommandHandlers,
  ...memberCommandHandlers,
  ...meterCommandHandlers,
  ...publicPageCommandHandlers,
  ...notebookCommandHandlers,
  ...notificationCommandHandlers,
  ...reportCommandHandlers,
  ...siteCommandHandlers,
  ...visitCommandHandlers,
};
