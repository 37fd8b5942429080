import {MAX_RULES_PER_ASSET, type AlertRule} from 'domain/alerts/rule';
import type {AlertRuleSettings} from 'domain/alerts/types';
import type {Asset} from 'domain/assets/types';
import type {alertRuleCommands} from 'domain/commands/alerts';
import {CommandError} from 'domain/commands/commandError';
import {createAssetChange, writeAssetChange} from 'functions/src/assets/assetUpdate';
import {readAsset} from 'functions/src/assets/readAsset';
import type {CommandHandlers} from 'functions/src/commands/handler';
import {readRequired} from 'functions/src/commands/readRequired';
import {runSiteChange} from 'functions/src/sites/runSiteChange';

import {deleteRule, saveRule} from './assetRules';
import {getAlertRuleCollection} from './collections';
import {previewAlertRule} from './previewAlertRule';

function assertCanAddRule(asset: Asset): void {
  if (asset.monitoring.rules.length >= MAX_RULES_PER_ASSET) {
    throw new CommandError(
      'resource-exhausted',
      `An asset can have ${MAX_RULES_PER_ASSET} rules. Delete one that you no longer need.`,
    );
  }
}

function assertCanChangeRule(rule: AlertRule, asset: Asset, {metric, operator}: AlertRuleSettings): void {
  if (rule.assetId !== asset.id) {
    throw new CommandError('failed-precondition', 'This rule belongs to another asset.');
  }
  if (rule.builtInKind !== null && (rule.metric !== metric || rule.operator !== operator)) {
    throw new CommandError(
      'failed-precondition',
      'A built-in rule keeps what it watches. Add a new rule instead.',
    );
  }
}

export const alertRuleCommandHandlers: CommandHandlers<typeof alertRuleCommands> = {
  saveAlertRule: (context, {ruleId, assetId, ...settings}) =>
    runSiteChange(context, async transaction => {
      const rules = getAlertRuleCollection(context.firestore, context.orgId);
      const asset = await readAsset(context, transaction, assetId);
      const storedRule = (await transaction.get(rules.doc(ruleId))).data();
      if (storedRule === undefined) {
        assertCanAddRule(asset);
      } else {
        assertCanChangeRule(storedRule, asset, settings);
      }
      const change = createAssetChange(asset);
      const identity = storedRule ?? {id: ruleId, builtInKind: null, createdAt: context.clock.now()};
      saveRule({context, transaction, change}, identity, settings);
      writeAssetChange(context, transaction, change);
      return asset.siteId;
    }),

  deleteAlertRule: (context, {ruleId}) =>
    runSiteChange(context, async transaction => {
      const rules = getAlertRuleCollection(context.firestore, context.orgId);
      const rule = await readRequired(transaction, rules.doc(ruleId), 'This rule has been deleted already.');
      if (rule.builtInKind !== null) {
        throw new CommandError(
          'failed-precondition',
          'A built-in rule can be switched off, but not deleted.',
        );
      }
      const change = createAssetChange(await readAsset(context, transaction, rule.assetId));
      deleteRule({context, transaction, change}, ruleId);
      writeAssetChange(context, transaction, change);
      return rule.siteId;
    }),

  previewAlertRule,
};
