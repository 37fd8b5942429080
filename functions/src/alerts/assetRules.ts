import {isDeepStrictEqual} from 'node:util';

import type {Transaction} from 'firebase-admin/firestore';

import {BUILT_IN_RULES, listBuiltInRuleKinds, type BuiltInRuleKind} from 'domain/alerts/builtInRules';
import {INITIAL_PROGRESS, type AlertRule} from 'domain/alerts/rule';
import type {AlertRuleSettings} from 'domain/alerts/types';
import type {AssetType} from 'domain/assets/types';
import {removeAssetAlert, type AssetChange} from 'functions/src/assets/assetUpdate';
import type {ServerContext} from 'functions/src/context';

import {getAlertRuleCollection} from './collections';

/** A rule's document and its copy on the asset change only through this module, in one transaction. */
export interface RuleWriter {
  context: ServerContext;
  transaction: Transaction;
  change: AssetChange;
}

export function getBuiltInRuleId(assetId: string, kind: BuiltInRuleKind): string {
  return `${assetId}_${kind}`;
}

function stopMonitoring({context, change}: RuleWriter, ruleId: string): void {
  const {asset} = change;
  asset.monitoring = {
    ...asset.monitoring,
    rules: asset.monitoring.rules.filter(rule => rule.ruleId !== ruleId),
  };
  removeAssetAlert(change, ruleId, {resolution: 'withdrawn', resolvedAt: context.clock.now()});
}

/** Stores a new or changed rule. A change withdraws the rule's alert and restarts its duration. */
export function saveRule(
  writer: RuleWriter,
  identity: Pick<AlertRule, 'id' | 'builtInKind' | 'createdAt'>,
  settings: AlertRuleSettings,
): void {
  const {asset} = writer.change;
  const {id, builtInKind, createdAt} = identity;
  if (isDeepStrictEqual(asset.monitoring.rules.find(({ruleId}) => ruleId === id)?.settings, settings)) {
    return;
  }
  stopMonitoring(writer, id);
  asset.monitoring = {
    ...asset.monitoring,
    rules: [...asset.monitoring.rules, {...INITIAL_PROGRESS, ruleId: id, settings}],
  };
  const {orgId, siteId} = asset;
  const rule: AlertRule = {...settings, id, orgId, siteId, assetId: asset.id, builtInKind, createdAt};
  writer.transaction.set(getAlertRuleCollection(writer.context.firestore, orgId).doc(id), rule);
}

export function deleteRule(writer: RuleWriter, ruleId: string): void {
  stopMonitoring(writer, ruleId);
  const rules = getAlertRuleCollection(writer.context.firestore, writer.change.asset.orgId);
  writer.transaction.delete(rules.doc(ruleId));
}

/** Gives an asset the built-in rules of its type. `previousType` is null for a new asset. */
export function updateBuiltInRules(writer: RuleWriter, previousType: AssetType | null): void {
  const {asset} = writer.change;
  const kinds = listBuiltInRuleKinds(asset.type);
  const previousKinds = previousType === null ? [] : listBuiltInRuleKinds(previousType);
  for (const kind of previousKinds.filter(previousKind => !kinds.includes(previousKind))) {
    deleteRule(writer, getBuiltInRuleId(asset.id, kind));
  }
  for (const builtInKind of kinds.filter(kind => !previousKinds.includes(kind))) {
    const id = getBuiltInRuleId(asset.id, builtInKind);
    saveRule(writer, {id, builtInKind, createdAt: writer.context.clock.now()}, BUILT_IN_RULES[builtInKind]);
  }
}
