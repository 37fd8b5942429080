import type {DateRange} from 'domain/energy/periods';
import {COUNTER_METRICS} from 'domain/readings/metrics';
import type {Site} from 'domain/sites/types';
import type {ServerContext} from 'functions/src/context';
import {getAssetOwner} from 'functions/src/readings/readDays';
import {readDayTotals} from 'functions/src/readings/readTotals';
import {refreshSiteRollups} from 'functions/src/rollups/runRollups';

import {CsvWriter} from './csvWriter';
import {findDirection, type ExportSource} from './exportSources';

/** Writes a row for each asset and day, after those of the site itself if `includesSite`. */
export async function writeDailyTotals(
  context: ServerContext,
  site: Site,
  sources: readonly ExportSource[],
  dates: DateRange,
  includesSite: boolean,
): Promise<CsvWriter> {
  const address = {orgId: site.orgId, siteId: site.id};
  await refreshSiteRollups(context, address);
  const energyNames = [...COUNTER_METRICS, 'consumption_kwh'].map(name => `${name} (per day)`);
  const writer = new CsvWriter(['date', 'asset', ...energyNames, 'covered_hours']);
  if (includesSite) {
    const days = await readDayTotals(context.firestore, {...address, assetId: null}, dates);
    const label = `${site.name} (whole site)`;
    writer.addRows(
      days.map(day => [
        day.date,
        label,
        day.generationKwh,
        day.importKwh,
        day.exportKwh,
        day.consumptionKwh,
        day.coveredHours,
      ]),
    );
  }
  for (const source of sources) {
    const days = await readDayTotals(context.firestore, getAssetOwner(source.asset), dates);
    const directions = COUNTER_METRICS.map(metric => findDirection(source, metric));
    writer.addRows(
      days.map(day => [
        day.date,
        source.label,
        ...directions.map(direction => direction && day[`${direction}Kwh`]),
        day.consumptionKwh,
        day.coveredHours,
      ]),
    );
  }
  return writer;
}
