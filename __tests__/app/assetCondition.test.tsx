import {screen} from '@testing-library/react-native';

import {resetAppServer} from '__tests__/support/appServer';
import {chooseOption, pressButton, pressTab} from '__tests__/support/interactions';
import {simulateSolarRows, toSourceReadings} from '__tests__/support/modelSeries';
import {createTestOrganisation} from '__tests__/support/organisations';
import {renderApp} from '__tests__/support/renderApp';
import {createTestAsset, createTestSite} from '__tests__/support/sites';
import {DAY_MS} from 'domain/time';
import {calibrateAssetsJob} from 'functions/src/calibration/calibrateAssets';
import {ingestReadings} from 'functions/src/ingest/ingestReadings';
import {refreshSiteRollups} from 'functions/src/rollups/runRollups';

/** Opens the tab of an array that has produced 90% of its nameplate for `dayCount` days. */
async function openConditionTab(role, dayCount) {
  const server = await resetAppServer();
  const {context, clock} = server;
  const members = await createTestOrganisation(context);
  const site = await createTestSite(context, members.orgId);
  const asset = await createTestAsset(context, site);
  const rows = simulateSolarRows({start: clock.now() - dayCount * DAY_MS, dayCount}, () => ({
    powerFactor: 0.9,
  }));
  const address = {orgId: site.orgId, siteId: site.id};
  const readings = toSourceReadings(
    asset.sourceId,
    rows.map(row => ({...row, efficiency_pct: 97})),
  );
  await ingestReadings(context, address, readings, {isImport: true});
  await calibrateAssetsJob.run(context, {...address, assetIds: [asset.id]});
  await refreshSiteRollups(context, address);

  const app = await renderApp(server, {user: members[role]});
  await navigateToTab();
  return app;
}

async function navigateToTab() {
  await pressButton(/^Test Site/);
  await pressButton(/^Inverter 1,/);
  await pressTab(/Condition/);
}

it('shows a viewer the trends of the chosen period, and no reset', async () => {
  await openConditionTab('viewer', 5);

  await chooseOption('Year');

  expect(
    await screen.findByRole('img', {name: /^Performance over the last year.*Latest 100%/}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Average · from 97.0% to 97.0%')).toBeOnTheScreen();
  expect(screen.getByText(/too early for a yearly rate/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Reset calibration'})).toBeNull();
});

it('shows the trends after an offline restart', async () => {
  const app = await openConditionTab('viewer', 5);
  await screen.findByText('Efficiency');

  await app.restart(() => app.setOnline(false));
  await navigateToTab();

  expect(await screen.findByText('Efficiency')).toBeOnTheScreen();
});

it('lets a manager reset the calibration', async () => {
  await openConditionTab('manager', 5);
  await screen.findByText('Calibrated to this asset');

  await pressButton('Reset calibration');
  await pressButton('Reset and learn again');

  expect(await screen.findByText('Learning again')).toBeOnTheScreen();
});

it('says what an asset without readings needs', async () => {
  await openConditionTab('viewer', 0);

  expect(await screen.findByText('No condition data yet')).toBeOnTheScreen();
});
