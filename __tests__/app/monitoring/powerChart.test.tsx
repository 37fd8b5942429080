import {screen} from '@testing-library/react-native';

import {createRoofSite} from '__tests__/support/alertFlow';
import {chooseOption, pressButton} from '__tests__/support/interactions';
import {toReadings} from '__tests__/support/monitoredSite';
import {renderApp} from '__tests__/support/renderApp';
import {DAY_MS, MINUTE_MS} from 'domain/time';
import {refreshSiteRollups} from 'functions/src/rollups/runRollups';

/** Opens the Live tab of an asset that gave 2 kW of an expected 3 today, 5 kW 3 days ago and 8 kW 20 days ago. */
async function openLiveTab() {
  const site = await createRoofSite();
  const listHourOfReadings = (ageDayCount, powerKw) =>
    Array.from({length: 13}, (_, index) =>
      toReadings(
        {roof: {power_kw: powerKw, expected_power_kw: powerKw + 1}},
        site.clock.now() - ageDayCount * DAY_MS - index * 5 * MINUTE_MS,
      ),
    ).flat();
  await site.ingest([...listHourOfReadings(20, 8), ...listHourOfReadings(3, 5), ...listHourOfReadings(0, 2)]);
  await refreshSiteRollups(site.context, site.address);
  await renderApp(site, {user: site.viewer});
  await pressButton(/^Mill Lane/);
  await pressButton(/^Main roof, Solar/);
}

it.each([
  ['24h', /^Power over the last 24 hours\. Highest 2\.0 kW.*xpected/],
  ['7d', /^Power over the last 7 days\. Highest 5\.0 kW.*xpected/],
  ['30d', /^Power over the last 30 days\. Highest 8\.0 kW.*xpected/],
])('charts actual against expected power over %s', async (period, name) => {
  await openLiveTab();

  await chooseOption(period);

  expect(await screen.findByRole('img', {name})).toBeOnTheScreen();
});
