import {runManagerCommand} from 'dev/demo/runCommand';
import {sendReadings} from 'dev/demo/sendReadings';
import type {DemoServices} from 'dev/demo/services';
import {DEMO_VIEWER, EMPTY_MANAGER, EMPTY_ORGANISATION} from 'dev/demo/testLogins';
import {DEFAULT_ASSET_SETTINGS} from 'domain/assets/schemas';
import type {Reading} from 'domain/readings/metrics';
import {DEFAULT_SITE_SETTINGS} from 'domain/sites/schemas';
import {HOUR_MS, MINUTE_MS} from 'domain/time';

import {openAsset, openSite, openTab, pressButton, waitUntilLoaded} from '../navigation';
import type {Scenario} from '../scenario';

const SITE = {siteId: 'barn', name: 'Lower Barn', lat: 50.7, lng: -3.5, timezone: 'Europe/London'};
const SOURCE_ID = 'meter-1';
const INTERVAL_MS = 10 * MINUTE_MS;
/** The roof's output in kW, hour by hour up to now: normal, low, stopped, and normal again. */
const HOURLY_POWER_KW = [7, 4, 4, 0, 7];

/** A roof that sends a counter and no power, on a site without a meter. */
async function seedCounterSite(services: DemoServices): Promise<void> {
  const orgId = EMPTY_ORGANISATION.id;
  await runManagerCommand(services, orgId, 'createSite', {...DEFAULT_SITE_SETTINGS, ...SITE});
  await runManagerCommand(services, orgId, 'createAsset', {
    ...DEFAULT_ASSET_SETTINGS,
    siteId: SITE.siteId,
    assetId: 'roof',
    type: 'solar',
    name: 'Barn roof',
    capacityKw: 10,
    sourceId: SOURCE_ID,
  });
  const readings: Reading[] = [];
  let ts = services.context.clock.now() - HOURLY_POWER_KW.length * HOUR_MS;
  let energyKwh = 900;
  for (const powerKw of HOURLY_POWER_KW) {
    for (const end = ts + HOUR_MS; ts < end;) {
      ts += INTERVAL_MS;
      energyKwh += (powerKw * INTERVAL_MS) / HOUR_MS;
      readings.push(
        {sourceId: SOURCE_ID, ts, metric: 'energy_kwh', value: energyKwh},
        {sourceId: SOURCE_ID, ts, metric: 'expected_power_kw', value: 7},
      );
    }
  }
  await sendReadings(services, orgId, SITE.siteId, readings);
  await services.runDueTasks();
}

export const scenarios: Scenario[] = [
  {
    name: 'counter-generator',
    login: EMPTY_MANAGER,
    async run({page, capture, services}) {
      await seedCounterSite(services);
      await pressButton(page, SITE.name);
      await waitUntilLoaded(page, 'Assets');
      await capture('site--no-meter');
      await openAsset(page, 'Barn roof');
      await capture('asset-live--counter');
      await pressButton(page, 'Back');
      await pressButton(page, 'Back');

      await openTab(page, 'Alerts');
      await page.getByRole('radio', {name: 'Closed'}).click();
      await pressButton(page, 'Producing');
      await waitUntilLoaded(page, 'Replaced by');
      await page.getByText('Alert opened').evaluate(element => element.scrollIntoView());
      await capture('alert--superseded');
      await pressButton(page, 'The alert that replaced');
      await waitUntilLoaded(page, 'Stopped producing');
      await capture('alert--outage');
    },
  },
  {
    name: 'curtailed-week',
    login: DEMO_VIEWER,
    async run({page, capture}) {
      await openSite(page, 'Kilima');
      await openAsset(page, 'Village array');
      await page.getByRole('radio', {name: '7d'}).click();
      await waitUntilLoaded(page, 'Last 7 days');
      await capture('asset-live--curtailed-7d');
    },
  },
];
