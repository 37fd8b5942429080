import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';

import type {DocumentData, Precondition, QueryDocumentSnapshot, Timestamp} from 'firebase-admin/firestore';

import type {Alert} from 'domain/alerts/alert';
import {buildAlert, type AlertDraft} from 'domain/alerts/buildAlert';
import {getQualifiedName} from 'domain/assets/qualifiedName';
import type {Asset, AssetLiveState} from 'domain/assets/types';
import type {Site} from 'domain/sites/types';
import {openAlert, resolveAlert, type AlertOutcome} from 'functions/src/alerts/lifecycle';
import {getAssetCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import type {DocumentWriter} from 'functions/src/documentWriter';

const LIVE_FIELDS: readonly (keyof AssetLiveState)[] = [
  'status',
  'lastSeenAt',
  'latestSamples',
  'counterPower',
  'expected',
  'energyToday',
  'unresolvedAlerts',
  'monitoring',
  'tail',
];

/** An asset's next state and the alerts that change with it. They are committed together or not at all. */
export interface AssetChange {
  /** A shallow copy of the stored asset: replace its fields, and do not change their contents. */
  readonly asset: Asset;
  readonly openedAlerts: Alert[];
  readonly resolvedAlerts: {id: string; outcome: AlertOutcome}[];
}

/** A change to an asset that was read outside a transaction. */
export interface AssetUpdate extends AssetChange {
  readonly storedAsset: Asset;
  readonly updateTime: Timestamp;
}

/** What an alert's names are taken from. */
export interface AlertScope {
  site: Site;
  siteAssets: readonly Asset[];
}

export type AssetAlertDraft = Omit<AlertDraft, 'id' | 'orgId' | 'siteId' | 'siteName'>;

export function createAssetChange(asset: Asset): AssetChange {
  return {asset: {...asset}, openedAlerts: [], resolvedAlerts: []};
}

export function toAssetUpdate(storedAsset: Asset, updateTime: Timestamp): AssetUpdate {
  return {asset: {...storedAsset}, openedAlerts: [], resolvedAlerts: [], storedAsset, updateTime};
}

export function createAssetUpdate(snapshot: QueryDocumentSnapshot<Asset>): AssetUpdate {
  return toAssetUpdate(snapshot.data(), snapshot.updateTime);
}

/** Opens an alert on the asset, unless its key has an unresolved one. */
export function addAssetAlert(
  {asset, openedAlerts}: AssetChange,
  {site, siteAssets}: AlertScope,
  draft: AssetAlertDraft,
): void {
  const alert = buildAlert({
    ...draft,
    id: randomUUID(),
    orgId: asset.orgId,
    siteId: site.id,
    siteName: site.name,
    assetId: asset.id,
    assetName: getQualifiedName(asset, siteAssets),
  });
  const {id, key, kind, severity, groupId, startedAt, lostEnergyKwh} = alert;
  if (!asset.unresolvedAlerts.some(unresolvedAlert => unresolvedAlert.key === key)) {
    openedAlerts.push(alert);
    asset.unresolvedAlerts = [
      ...asset.unresolvedAlerts,
      {id, key, kind, severity, groupId, startedAt, lostEnergyKwh},
    ];
  }
}

/** Resolves the asset's unresolved alert of `key`, if there is one. */
export function removeAssetAlert(
  {asset, resolvedAlerts}: AssetChange,
  key: string,
  outcome: AlertOutcome,
): void {
  const alert = asset.unresolvedAlerts.find(unresolvedAlert => unresolvedAlert.key === key);
  if (alert !== undefined) {
    resolvedAlerts.push({id: alert.id, outcome: {lostEnergyKwh: alert.lostEnergyKwh, ...outcome}});
    asset.unresolvedAlerts = asset.unresolvedAlerts.filter(({id}) => id !== alert.id);
  }
}

/** Firestore returns bytes as a `Buffer`, which is never deeply equal to a plain `Uint8Array`. */
function toComparable(asset: Asset): Asset {
  return asset.tail ? {...asset, tail: {...asset.tail, bytes: Buffer.from(asset.tail.bytes)}} : asset;
}

/** It must be exact: a write that changes nothing keeps the asset's update time, and the cache assumes a new one. */
export function hasChanges({asset, storedAsset}: AssetUpdate): boolean {
  return (
    asset.lastSeenAt !== storedAsset.lastSeenAt ||
    !isDeepStrictEqual(toComparable(asset), toComparable(storedAsset))
  );
}

function writeFieldsAndAlerts(
  context: ServerContext,
  writer: DocumentWriter,
  {asset, openedAlerts, resolvedAlerts}: AssetChange,
  fields: DocumentData,
  precondition: Precondition,
): void {
  writer.update(getAssetCollection(context.firestore, asset.orgId).doc(asset.id), fields, precondition);
  for (const alert of openedAlerts) {
    openAlert(context, writer, alert);
  }
  for (const {id, outcome} of resolvedAlerts) {
    resolveAlert(context, writer, {orgId: asset.orgId, id}, outcome);
  }
}

export function writeAssetChange(context: ServerContext, writer: DocumentWriter, change: AssetChange): void {
  const entries = LIVE_FIELDS.map(name => [name, change.asset[name]]).filter(
    ([, value]) => value !== undefined,
  );
  writeFieldsAndAlerts(context, writer, change, Object.fromEntries(entries), {exists: true});
}

/** Maps that always have the same keys, of which a reading changes few. */
const FIXED_MAP_FIELDS: readonly string[] = ['expected', 'energyToday', 'tail'];

/** Returns the replaced values by field path, because the time of a commit grows with its number of values. */
function getReplacedFields({asset, storedAsset}: AssetUpdate): DocumentData {
  // An update needs at least one field.
  const fields: DocumentData = {lastSeenAt: asset.lastSeenAt};
  for (const name of LIVE_FIELDS) {
    const value = (asset as DocumentData)[name];
    const storedValue = (storedAsset as DocumentData)[name];
    if (value && storedValue && FIXED_MAP_FIELDS.includes(name)) {
      for (const key of Object.keys(value).filter(subfield => value[subfield] !== storedValue[subfield])) {
        fields[`${name}.${key}`] = value[key];
      }
    } else if (value !== storedValue) {
      fields[name] = value;
    }
  }
  return fields;
}

/** The commit of `writer` fails if the asset was changed or deleted after it was read. */
export function writeAssetUpdate(context: ServerContext, writer: DocumentWriter, update: AssetUpdate): void {
  writeFieldsAndAlerts(context, writer, update, getReplacedFields(update), {
    lastUpdateTime: update.updateTime,
  });
}
