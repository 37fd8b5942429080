import path from 'node:path';
import {parseArgs} from 'node:util';

import {runManagerCommand} from 'dev/demo/runCommand';
import {sendReadings} from 'dev/demo/sendReadings';
import {DEMO_ORGANISATION} from 'dev/demo/testLogins';
import {readDevEnvironment} from 'dev/environment';
import {connectDevServices, type DevServices} from 'dev/functions/devServices';
import {runScript} from 'dev/runner/runScript';
import {
  findSeriesDescription,
  readSeriesRows,
  toModelAsset,
  toReadings,
  type SeriesDescription,
  type SeriesRow,
} from 'dev/seriesFile';
import {DEFAULT_ASSET_SETTINGS} from 'domain/assets/schemas';
import {DEFAULT_OFFLINE_TIMEOUT_MIN} from 'domain/assets/types';
import {DEFAULT_SITE_SETTINGS} from 'domain/sites/schemas';
import {DAY_MS, getUtcDate, MINUTE_MS, type EpochMs} from 'domain/time';
import {getSiteCollection} from 'functions/src/collections';

const SOURCE_ID = 'replay';
const USAGE = `Usage: npm run replay -- FILE.csv [--type solar|wind|hydro --capacity-kw N --lat N --lng N]
The options are required unless a series.json in the file's directory, or the one above, describes the file.`;

type ReplayDescription = Omit<SeriesDescription, 'file' | 'timezone'>;

function parseCommandLine(): {csvPath: string; description: ReplayDescription} {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {
      type: {type: 'string'},
      'capacity-kw': {type: 'string'},
      lat: {type: 'string'},
      lng: {type: 'string'},
    },
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the project's root, and names the caller's directory in INIT_CWD.
  const csvPath = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  const {type, 'capacity-kw': capacityKw, lat, lng} = values;
  const description =
    type && capacityKw && lat && lng
      ? {
          type: type as SeriesDescription['type'],
          capacity_kw: Number(capacityKw),
          lat: Number(lat),
          lng: Number(lng),
        }
      : findSeriesDescription(csvPath);
  if (description === undefined) {
    throw new Error(USAGE);
  }
  return {csvPath, description};
}

/** Returns the least number of whole days that moves the last row to `now` or later. */
function getShiftDayCount(rows: SeriesRow[], now: EpochMs): number {
  return Math.ceil((now - rows[rows.length - 1].ts) / DAY_MS);
}

async function createSiteWithAsset(
  services: DevServices,
  siteId: string,
  name: string,
  description: ReplayDescription,
  intervalMin: number,
): Promise<void> {
  const orgId = DEMO_ORGANISATION.id;
  const {lat, lng} = description;
  const {timezone} = await runManagerCommand(services, orgId, 'suggestTimezone', {lat, lng});
  await runManagerCommand(services, orgId, 'createSite', {
    ...DEFAULT_SITE_SETTINGS,
    siteId,
    name,
    lat,
    lng,
    timezone,
  });
  await runManagerCommand(services, orgId, 'createAsset', {
    ...DEFAULT_ASSET_SETTINGS,
    assetId: siteId,
    siteId,
    name,
    sourceId: SOURCE_ID,
    ...toModelAsset(description),
    offlineTimeoutMin: Math.max(DEFAULT_OFFLINE_TIMEOUT_MIN, 4 * intervalMin),
  });
}

runScript(async () => {
  const {csvPath, description} = parseCommandLine();
  const services = connectDevServices(readDevEnvironment());
  const fileRows = readSeriesRows(csvPath);
  const now = services.clock.now();
  const shiftDayCount = getShiftDayCount(fileRows, now);
  const rows = fileRows
    .map(row => ({...row, ts: row.ts + shiftDayCount * DAY_MS}))
    .filter(({ts}) => ts <= now);

  const name = path.parse(csvPath).name.replace(/[^A-Za-z0-9]+/g, ' ');
  // The id holds the shift, so that a replay on another day does not mix with this one.
  const siteId = `replay-${name.replaceAll(' ', '-')}-${shiftDayCount}`;
  await services.runDueTasks().catch(() => {
    throw new Error('The dev services do not answer. Start them with npm run dev.');
  });
  if (!(await getSiteCollection(services.context.firestore, DEMO_ORGANISATION.id).doc(siteId).get()).exists) {
    await createSiteWithAsset(
      services,
      siteId,
      name,
      description,
      Math.round((rows[1].ts - rows[0].ts) / MINUTE_MS),
    );
  }

  const {acceptedCount, rejectedReadings} = await sendReadings(
    services,
    DEMO_ORGANISATION.id,
    siteId,
    rows.flatMap(row => toReadings(SOURCE_ID, row)),
  );
  await services.runDueTasks();
  console.log(
    `Site "${name}": ${getUtcDate(rows[0].ts)} to ${getUtcDate(now)}, shifted by ${shiftDayCount} days.`,
  );
  console.log(`${acceptedCount} readings accepted, ${rejectedReadings.length} rejected.`);
  for (const {index, reason} of rejectedReadings.slice(0, 3)) {
    console.log(`  Reading ${index}: ${reason}`);
  }
});
