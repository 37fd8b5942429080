import {randomUUID} from 'node:crypto';

import {createFleet, createRange} from 'dev/benchmark/fleet';
import {fetchText} from 'dev/benchmark/requests';
import {runMemberCommand} from 'dev/demo/runCommand';
import {getOrigin} from 'dev/endpoints';
import {DEFAULT_ASSET_SETTINGS, MAX_OFFLINE_TIMEOUT_MIN} from 'domain/assets/schemas';
import type {AssetSettings} from 'domain/assets/types';
import type {CommandInput, CommandName, CommandResult} from 'domain/commands';
import type {Member} from 'domain/members/types';
import {DEFAULT_SITE_SETTINGS} from 'domain/sites/schemas';
import {HOUR_MS} from 'domain/time';
import type {SiteAddress} from 'functions/src/sites/siteAddress';

import type {StressHarness} from './harness';

/** The site's zone has no daylight saving time, so the tally finds local days by one addition. */
export const SITE_UTC_OFFSET_MS = 3 * HOUR_MS;
export const SITE_NAME = 'Athi River';
export const OVERHEAT_THRESHOLD_C = 70;
const SITE_SETTINGS = {
  ...DEFAULT_SITE_SETTINGS,
  name: SITE_NAME,
  lat: -1.4,
  lng: 37,
  timezone: 'Africa/Nairobi',
};
const PASSWORD = 'stress-test-password';

export interface StressSite extends SiteAddress {
  /** Each is also the asset's data source ID. */
  assetIds: string[];
  manager: Member;
  idToken: string;
  ingestKey: string;
  /** Runs a command as the manager, in this process. */
  runCommand<Name extends CommandName>(name: Name, input: CommandInput<Name>): Promise<CommandResult<Name>>;
}

async function signIn({context, environment}: StressHarness, {userId, email}: Member): Promise<string> {
  await context.auth.updateUser(userId, {password: PASSWORD});
  const route = 'identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=stress';
  const reply = await fetchText(`${getOrigin(environment, 'auth')}/${route}`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({email, password: PASSWORD, returnSecureToken: true}),
  });
  return JSON.parse(reply).idToken;
}

/** Returns the settings of a 20 kW turbine that counts energy per interval, and stays online when silent. */
export function buildAssetSettings(assetId: string, settings: Partial<AssetSettings> = {}): AssetSettings {
  return {
    ...DEFAULT_ASSET_SETTINGS,
    type: 'wind',
    name: assetId,
    sourceId: assetId,
    capacityKw: 20,
    counterKind: 'interval',
    offlineTimeoutMin: MAX_OFFLINE_TIMEOUT_MIN,
    ...settings,
  };
}

/** Creates an organisation with one site, through the commands. */
export async function createSite(
  harness: StressHarness,
  assetCount: number,
  getSettings: (index: number) => Partial<AssetSettings> = () => ({}),
): Promise<StressSite> {
  const {orgId, manager} = await createFleet(harness.context, {siteCount: 0, assetsPerSite: 0});
  const runCommand: StressSite['runCommand'] = (name, input) =>
    runMemberCommand(harness.context, manager, name, input);
  const siteId = 'stress-site';
  await runCommand('createSite', {...SITE_SETTINGS, siteId});
  const assetIds = createRange(assetCount).map(index => `turbine-${index}`);
  for (const [index, assetId] of assetIds.entries()) {
    await runCommand('createAsset', {...buildAssetSettings(assetId, getSettings(index)), assetId, siteId});
  }
  const {key} = await runCommand('createIngestKey', {id: randomUUID(), siteId, name: 'Stress'});
  return {
    orgId,
    siteId,
    assetIds,
    manager,
    idToken: await signIn(harness, manager),
    ingestKey: key,
    runCommand,
  };
}

/** Gives each asset a critical rule that one reading above `OVERHEAT_THRESHOLD_C` meets. */
export async function addOverheatRules({assetIds, runCommand}: StressSite): Promise<void> {
  for (const assetId of assetIds) {
    await runCommand('saveAlertRule', {
      ruleId: `${assetId}-overheat`,
      assetId,
      metric: 'temp_c',
      operator: 'gt',
      threshold: OVERHEAT_THRESHOLD_C,
      durationMin: 0,
      severity: 'critical',
      enabled: true,
    });
  }
}
