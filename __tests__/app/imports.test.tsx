import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {waitUntil} from 'dev/waitUntil';
import {getAssetCollection} from 'functions/src/collections';
import {ingestReadings} from 'functions/src/ingest/ingestReadings';
import {resetAppServer} from '__tests__/support/appServer';
import {chooseOption, pressButton} from '__tests__/support/interactions';
import {createTestOrganisation} from '__tests__/support/organisations';
import {renderApp} from '__tests__/support/renderApp';
import {listReadings} from '__tests__/support/rollups';
import {createTestAsset, createTestSite} from '__tests__/support/sites';

/** Opens a site whose asset gave 2 kW for an hour on the day before the clock's. */
async function openSite(role: 'manager' | 'viewer') {
  const server = await resetAppServer();
  const {context} = server;
  const {orgId, ...members} = await createTestOrganisation(context);
  const site = await createTestSite(context, orgId);
  const asset = await createTestAsset(context, site);
  const readings = listReadings(
    asset.sourceId,
    'power_kw',
    {start: '2026-06-15T10:00Z', end: '2026-06-15T11:00Z'},
    2,
  );
  await ingestReadings(context, {orgId, siteId: site.id}, readings, {isImport: true});
  const {device} = await renderApp(server, {user: members[role]});
  await pressButton(/^Test Site/);
  const readAsset = async () =>
    (await getAssetCollection(context.firestore, orgId).doc(asset.id).get()).data();
  return {device, readAsset};
}

async function chooseDate(label: string, date: string) {
  await pressButton(label);
  fireEvent(await screen.findByTestId('date-time-picker'), 'confirm', date);
}

it('asks what a file leaves open, previews it, and lists the rejected line after the import', async () => {
  const {device} = await openSite('manager');
  device.documentPicker.setNextFile(
    'history.csv',
    'Date,Yield\n01/03/2026,12\n02/03/2026,8\n03/03/2026,10\n04/03/2026,broken',
  );
  await pressButton(/Import a file/);
  await pressButton('Choose a CSV file');
  await pressButton('Date format');
  await chooseOption('Day first');
  await pressButton('Measures');
  await chooseOption('Energy');
  await screen.findByText(/doesn’t give the unit/);
  await pressButton('Unit');
  await chooseOption('kWh');
  expect(await screen.findByLabelText('Generated: 30.0 kWh')).toBeTruthy();

  await pressButton('Import');
  await screen.findByText('Import complete');
  expect(screen.getByText('Line 5')).toBeTruthy();
});

describe('on the review of a file', () => {
  /** Returns a function that presses Android's Back button. */
  async function openReview() {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const {device} = await openSite('manager');
    device.documentPicker.setNextFile('history.csv', 'Date,Yield (kWh)\n01/03/2026,12\n02/03/2026,8');
    await pressButton(/Import a file/);
    await pressButton('Choose a CSV file');
    await screen.findByRole('button', {name: 'Date format'});
    const [, handleBackPress] = addEventListener.mock.lastCall;
    addEventListener.mockRestore();
    return () => act(async () => handleBackPress());
  }

  it('returns to the file chooser on Android’s Back', async () => {
    const pressHardwareBack = await openReview();

    await pressHardwareBack();

    expect(await screen.findByRole('button', {name: 'Choose a CSV file'})).toBeOnTheScreen();
  });

  it('asks before Android’s Back discards an answer', async () => {
    const pressHardwareBack = await openReview();
    await pressButton('Date format');
    await chooseOption('Day first');

    await pressHardwareBack();

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('says why Import is disabled while a question is open', async () => {
    await openReview();

    expect(screen.getByText('Confirm the details above first')).toBeOnTheScreen();
  });

  it('returns to the site after the import', async () => {
    await openReview();
    await pressButton('Date format');
    await chooseOption('Day first');
    await pressButton('Import');

    await pressButton('Done');

    expect(await screen.findByRole('button', {name: /Export as CSV/})).toBeOnTheScreen();
  });
});

it('lets a viewer share daily totals, but not import', async () => {
  const {device} = await openSite('viewer');
  await pressButton(/Export as CSV/);
  expect(screen.queryByText('Import a file', {includeHiddenElements: true})).toBeNull();
  await pressButton('Share the file');
  await waitUntil(() => device.sharing.state.getState().sharedFiles.length > 0);
  const [{name, bytes}] = device.sharing.state.getState().sharedFiles;
  expect(name).toBe('Test-Site-daily-totals-2026-05-18-to-2026-06-16.csv');
  expect(Buffer.from(bytes).toString()).toContain('2026-06-15,Test Site (whole site),2,');
});

it('deletes a period after a confirmation', async () => {
  const {readAsset} = await openSite('manager');
  await pressButton(/Delete readings/);
  await chooseDate('First day', '2026-06-15');
  await chooseDate('Last day', '2026-06-15');
  await pressButton('Delete readings');
  await pressButton('Delete for good');
  await waitUntil(async () => (await readAsset()).lastSeenAt === null);
  expect((await readAsset()).latestSamples).toEqual({});
});
