import {DEFAULT_ASSET_SETTINGS} from 'domain/assets/schemas';
import type {Metric} from 'domain/readings/metrics';
import {DAY_MS} from 'domain/time';
import {getAssetCollection} from 'functions/src/collections';

import {runManagerCommand} from './runCommand';
import type {DemoServices} from './services';
import {DEMO_ORGANISATION} from './testLogins';

const ORG_ID = DEMO_ORGANISATION.id;
const SITE_ID = 'ashcombe';
const METER_ASSET_ID = 'bike-shed';
/** Weekly, oldest first. */
const METER_READINGS_KWH = [4210.4, 4254.9, 4293.2, 4341.7, 4384.1];
const MAPPED_ENTITIES = [
  {entityId: 'sports_hall_pv_power', assetId: 'sports-roof', metric: 'power_kw', unit: 'kW'},
  {entityId: 'battery_level', assetId: 'school-battery', metric: 'soc_pct', unit: '%'},
] as const;
const OTHER_LINES = [
  'W,domain=sensor,entity_id=kitchen_power value=3180',
  'W,domain=sensor,entity_id=grid_power value=-11740',
  'kWh,domain=sensor,entity_id=grid_energy_import value=48211.6',
  '°C,domain=sensor,entity_id=outdoor_temperature value=17.5',
  '%,domain=sensor,entity_id=library_humidity value=46',
  'ppm,domain=sensor,entity_id=classroom_4_co2 value=820',
  'W,domain=sensor,entity_id=server_room_power value=NaN',
];

async function readLatestValue({context}: DemoServices, assetId: string, metric: Metric): Promise<number> {
  const asset = await getAssetCollection(context.firestore, ORG_ID).doc(assetId).get();
  return asset.data()?.latestSamples[metric]?.value ?? 0;
}

/** One write as Home Assistant sends it. The mapped entities repeat what the simulator has just sent. */
async function seedChannels(services: DemoServices): Promise<void> {
  const keyInput = {id: 'home-assistant', siteId: SITE_ID, name: 'Home Assistant'};
  const {key} = await runManagerCommand(services, ORG_ID, 'createIngestKey', keyInput);
  const mappedLines = await Promise.all(
    MAPPED_ENTITIES.map(
      async ({entityId, assetId, metric, unit}) =>
        `${unit},domain=sensor,entity_id=${entityId} value=${await readLatestValue(services, assetId, metric)}`,
    ),
  );
  const response = await fetch(`${services.context.functionsUrl}/ingest/api/v2/write`, {
    method: 'POST',
    headers: {Authorization: `Token ${key}`},
    body: [...mappedLines, ...OTHER_LINES].join('\n'),
  });
  if (!response.ok) {
    throw new Error(`The InfluxDB route answered status ${response.status}: ${await response.text()}`);
  }
  for (const {entityId, ...mapping} of MAPPED_ENTITIES) {
    await runManagerCommand(services, ORG_ID, 'mapChannel', {
      ...mapping,
      siteId: SITE_ID,
      channelId: `sensor.${entityId} ${mapping.unit}`,
      isInverted: false,
      isSentOnChange: true,
    });
  }
}

async function seedManualMeter(services: DemoServices): Promise<void> {
  await runManagerCommand(services, ORG_ID, 'createAsset', {
    ...DEFAULT_ASSET_SETTINGS,
    assetId: METER_ASSET_ID,
    siteId: SITE_ID,
    type: 'solar',
    name: 'Bike shed panels',
    capacityKw: 1.5,
    sourceId: METER_ASSET_ID,
    isReadManually: true,
  });
  for (const [index, valueKwh] of METER_READINGS_KWH.entries()) {
    const ageDays = (METER_READINGS_KWH.length - 1 - index) * 7 + 1;
    await runManagerCommand(services, ORG_ID, 'saveMeterReading', {
      assetId: METER_ASSET_ID,
      ts: services.context.clock.now() - ageDays * DAY_MS,
      values: {energy_kwh: valueKwh, import_energy_kwh: null, export_energy_kwh: null},
    });
  }
}

/** Gives Ashcombe School a Home Assistant with a few channels, and panels whose meter is read by hand. */
export async function seedLoggers(services: DemoServices): Promise<void> {
  await seedChannels(services);
  await seedManualMeter(services);
}
