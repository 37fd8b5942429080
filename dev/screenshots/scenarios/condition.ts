import type {Page} from 'playwright-core';

import {DEMO_MANAGER, DEMO_ORGANISATION, DEMO_VIEWER} from 'dev/demo/testLogins';
import type {DevServices} from 'dev/functions/devServices';
import {groupBy} from 'domain/groupBy';
import {
  createRollupDocument,
  getRollupId,
  replaceRows,
  YEAR_LAYOUT,
  type RollupRow,
} from 'domain/rollups/rollupDocument';
import {DAY_MS, floorTime} from 'domain/time';
import {calibrateAssetsJob} from 'functions/src/calibration/calibrateAssets';
import {getReadingYearCollection} from 'functions/src/readings/collections';

import {openAsset, openSite, pressButton, scrollToHeading, waitUntilLoaded} from '../navigation';
import type {Scenario} from '../scenario';

const AGED_ASSET = {orgId: DEMO_ORGANISATION.id, siteId: 'tabernas', assetId: 'west-field'};
const AGED_DAY_COUNT = 6 * 365;

/** Replaces the asset's daily totals by six years that lose about 2% a year. The demo has only a month. */
async function writeAgedHistory({context: {firestore, clock}}: DevServices): Promise<void> {
  const rows = Array.from({length: AGED_DAY_COUNT}, (_, index): RollupRow => {
    const ageDays = AGED_DAY_COUNT - 1 - index;
    const season = Math.cos((2 * Math.PI * ageDays) / 365);
    const noise = Math.sin(index ** 2);
    const referenceKwh = 2600 + 700 * season;
    const expectedKwh = referenceKwh * (1 - (0.021 * index) / 365 - 0.008 * season);
    const actualKwh = expectedKwh * (1 + 0.03 * noise);
    const meanTempC = 24 + 9 * season + 2 * noise;
    return {
      ts: floorTime(clock.now(), DAY_MS) - ageDays * DAY_MS,
      totals: {
        referenceKwh,
        referenceActualKwh: actualKwh,
        expectedKwh,
        comparedKwh: actualKwh,
        meanTempC,
        minTempC: meanTempC - 12,
        maxTempC: meanTempC + 24,
      },
    };
  });
  for (const [id, yearRows] of groupBy(rows, ({ts}) => getRollupId(YEAR_LAYOUT, ts))) {
    await getReadingYearCollection(firestore, AGED_ASSET)
      .doc(id)
      .set(replaceRows(createRollupDocument(AGED_ASSET, id), YEAR_LAYOUT, yearRows));
  }
}

async function openConditionTab(page: Page, assetName: string, loadedText = 'All time'): Promise<void> {
  await openAsset(page, assetName);
  await page.getByRole('tab', {name: /Condition/}).click();
  await waitUntilLoaded(page, loadedText);
}

export const scenarios: Scenario[] = [
  {
    name: 'asset-condition',
    login: DEMO_VIEWER,
    async run({page, capture}) {
      await openSite(page, 'Ashcombe');
      await openConditionTab(page, 'Main hall roof');
      await capture('asset-condition--solar');
      await scrollToHeading(page, 'Over its lifetime');
      await capture('asset-condition--too-early');
      for (const [assetName, state] of Object.entries({Battery: 'battery', 'Heat pump': 'heat-pump'})) {
        await pressButton(page, 'Back');
        await openConditionTab(page, assetName);
        await capture(`asset-condition--${state}`);
      }
      await pressButton(page, 'Back');
      await openConditionTab(page, 'Grid meter', 'No condition data yet');
      await capture('asset-condition--empty');
    },
  },
  {
    name: 'asset-condition-aged',
    login: DEMO_MANAGER,
    async run({page, capture, services}) {
      const {assetId, ...address} = AGED_ASSET;
      await calibrateAssetsJob.run(services.context, {...address, assetIds: [assetId]});
      await writeAgedHistory(services);
      await openSite(page, 'Tabernas');
      await openConditionTab(page, 'West field');
      await page.getByRole('radio', {name: 'All time'}).click();
      await capture('asset-condition--all-time');
      await scrollToHeading(page, 'Over its lifetime');
      await capture('asset-condition--degradation');
      await pressButton(page, 'Reset calibration');
      await waitUntilLoaded(page, 'What goes');
      await capture('asset-condition--reset');
    },
  },
];
