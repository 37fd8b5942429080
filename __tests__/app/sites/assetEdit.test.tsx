import {fireEvent, screen} from '@testing-library/react-native';

import {chooseOption, fillField, pressButton} from '__tests__/support/interactions';

import {dropNextReply, openTestSite} from './support';

const ROOF = {id: 'roof', name: 'Main roof', sourceId: 'solar-1'};

async function openNewAsset(assets = []) {
  const {listAssets} = await openTestSite({assets});
  await pressButton('Add asset');
  await fillField('Name', 'New one');
  await fillField('Capacity', '10');
  return {
    async saveAsset() {
      await pressButton('Save asset');
      await screen.findByText('Asset added');
      return (await listAssets()).find(({name}) => name === 'New one');
    },
  };
}

async function openStoredAsset(assets) {
  const scenario = await openTestSite({assets});
  await pressButton(/Main roof/);
  await pressButton('Edit asset');
  await screen.findByDisplayValue('Main roof');
  return scenario;
}

it('suggests a data source ID that the site does not use', async () => {
  const {saveAsset} = await openNewAsset([ROOF]);

  expect(await saveAsset()).toMatchObject({type: 'solar', capacityKw: 10, sourceId: 'solar-2'});
});

it('saves an edit that follows a lost reply', async () => {
  const {saveAsset} = await openNewAsset();
  dropNextReply('createAsset');
  await pressButton('Save asset');
  await screen.findByText(/can’t be reached/);

  await fillField('Capacity', '12');

  expect(await saveAsset()).toMatchObject({capacityKw: 12});
});

it('saves only the fields of the chosen type', async () => {
  const {saveAsset} = await openNewAsset();
  await pressButton('Panels and inverter');
  await fillField('Tilt', '200');
  await chooseOption('Wind');
  await pressButton('Turbine');
  await fillField('Hub height', '80');

  expect(await saveAsset()).toMatchObject({type: 'wind', sourceId: 'wind-1', hubHeightM: 80, tiltDeg: null});
});

it('saves how the asset reports', async () => {
  const {saveAsset} = await openNewAsset();
  await pressButton('How it reports');
  await pressButton('How often it sends');
  await chooseOption('Every hour');
  await pressButton('Its energy reading is');
  await chooseOption('Today’s total');
  fireEvent.press(screen.getByRole('switch', {name: 'Switches off at night'}));

  expect(await saveAsset()).toMatchObject({
    offlineTimeoutMin: 150,
    counterKind: 'daily',
    isNightStandbyEnabled: true,
  });
});

it('saves the chosen parent', async () => {
  const {saveAsset} = await openNewAsset([ROOF]);
  await pressButton('Part of');
  await chooseOption('Main roof');

  expect(await saveAsset()).toMatchObject({parentId: 'roof'});
});

it('refuses a capacity of 0', async () => {
  await openNewAsset();
  await fillField('Capacity', '0');

  await pressButton('Save asset');

  expect(await screen.findByText('Enter a capacity greater than 0.')).toBeOnTheScreen();
});

it('shows the server’s refusal of a used data source ID', async () => {
  await openNewAsset([ROOF]);
  await fillField('Data source ID', 'solar-1');

  await pressButton('Save asset');

  expect(await screen.findByText('Main roof already uses this ID.')).toBeOnTheScreen();
});

it('saves a change to a stored asset', async () => {
  const {listAssets} = await openStoredAsset([{...ROOF, tiltDeg: 30}]);
  await fillField('Capacity', '12.5');

  await pressButton('Save asset');
  await screen.findByText('Asset saved');

  expect(await listAssets()).toMatchObject([{capacityKw: 12.5, tiltDeg: 30}]);
});

it('deletes an asset with its components after confirmation, and returns to the site', async () => {
  const {listAssets} = await openStoredAsset([ROOF, {type: 'component', parentId: 'roof'}]);

  await pressButton('Delete asset');
  await screen.findByText('1 component');
  await pressButton('Delete for good');
  await screen.findByRole('button', {name: 'Add asset'});

  expect(await listAssets()).toEqual([]);
});
