import {parse} from 'csv-parse/sync';

import {importFile, readEnergyByDate} from '__tests__/support/imports';
import {createMonitoredSite, SITE_ID} from '__tests__/support/monitoredSite';
import {listReadings, rollUp} from '__tests__/support/rollups';

/** The clocks go forward on 29 March. */
const DATES = {firstDate: '2026-03-28', lastDate: '2026-03-30'};
const BEFORE_GAP = {start: '2026-03-27T12:07Z', end: '2026-03-28T20:07Z', stepMin: 20};
const AFTER_GAP = {start: '2026-03-29T09:07Z', end: '2026-03-31T12:07Z', stepMin: 20};
const GRID = {type: 'meter', meterRole: 'grid'};

async function exportText(site, input) {
  const {url} = await site.run('exportReadings', {
    siteId: SITE_ID,
    assetId: null,
    content: 'daily',
    ...DATES,
    ...input,
  });
  const key = new URL(url).pathname.split('/files/')[1];
  return (await site.context.mediaStore.read(key)).toString();
}

/** A counter and a signed power, each with a gap over midnight, and readings on both sides of the period. */
async function createSiteWithReadings(roofSettings = {}) {
  const site = await createMonitoredSite({roof: roofSettings, grid: GRID});
  await rollUp(
    site,
    listReadings('roof', 'energy_kwh', BEFORE_GAP, index => 9000 + index * 0.3),
    listReadings('roof', 'energy_kwh', AFTER_GAP, index => 9070 + index * 0.2),
    ...[BEFORE_GAP, AFTER_GAP].map(range =>
      listReadings('grid', 'power_kw', range, index => (index % 7) - 3),
    ),
  );
  return site;
}

async function readPeriodEnergy(site) {
  const totals = [
    await readEnergyByDate(site, 'roof'),
    await readEnergyByDate(site, 'grid'),
    await readEnergyByDate(site, 'grid', 'reverseKwh'),
  ];
  return totals.map(days =>
    Object.entries(days).filter(([date]) => date >= DATES.firstDate && date <= DATES.lastDate),
  );
}

it.each(['daily', 'readings'])('imports a site’s %s export again to the same totals', async content => {
  const site = await createSiteWithReadings();
  const lines = [await exportText(site, {content})];
  const copy = await createMonitoredSite({roof: {}, grid: GRID});
  const imports = [await importFile(copy, 'roof', lines), await importFile(copy, 'grid', lines)];
  const expectedTotals = await readPeriodEnergy(site);
  expect(expectedTotals.flat()).toHaveLength(9);
  expect(await readPeriodEnergy(copy)).toEqual(expectedTotals);
  expect(imports.map(({summary}) => summary.rejectedRows)).toEqual([[], []]);
});

it('writes one asset’s readings with the site’s offset', async () => {
  const site = await createSiteWithReadings();
  const rows = parse(await exportText(site, {assetId: 'grid', content: 'readings'}), {
    bom: true,
    columns: true,
  });
  expect(rows.at(-1)).toMatchObject({timestamp: '2026-03-30T23:47:00+01:00', asset: 'grid'});
});

it.each([
  ['=1+1', "'=1+1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['Roof;-2, "east"', `Roof;'-2, "east"`],
])('keeps the name %s from running as a formula', async (name, expectedCell) => {
  const site = await createSiteWithReadings({name});
  const rows = parse(await exportText(site, {assetId: 'roof'}), {bom: true, columns: true});
  expect(rows[0].asset).toBe(expectedCell);
});

it('refuses a period without readings', async () => {
  const site = await createMonitoredSite({roof: {}});
  await expect(exportText(site, {content: 'readings'})).rejects.toThrow('no readings in this period');
});
