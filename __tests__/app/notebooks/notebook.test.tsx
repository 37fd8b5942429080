import {screen} from '@testing-library/react-native';

import {fillField, pressButton, pressTab} from '__tests__/support/interactions';
import {openNotebook, setUpNotebookSite} from '__tests__/support/notebookFlow';
import {startVisit} from '__tests__/support/visitFlow';
import {waitUntil} from 'dev/waitUntil';
import {MINUTE_MS} from 'domain/time';
import {getAssetCollection} from 'functions/src/collections';

function isStored({storage}, text: string) {
  return storage.getAllKeys().some(key => storage.getString(key).includes(text));
}

it('lets an engineer check in and read access notes offline at a site that they never opened', async () => {
  const {openApp, editAsManager} = await setUpNotebookSite();
  await editAsManager({section: 'access', body: 'Gate code 1111'});
  const app = await openApp('engineer');
  await waitUntil(() => isStored(app.device, 'Gate code 1111'));
  await editAsManager({section: 'access', body: 'Gate code 4711'});
  await waitUntil(() => isStored(app.device, 'Gate code 4711'));

  await app.restart(() => app.setOnline(false));
  await pressButton(/^Test Site/);
  await startVisit();
  await pressButton('Notebooks');

  await screen.findByRole('button', {name: 'Show access details'});
  expect(screen.queryByText('Gate code 4711')).toBeNull();
  await pressButton('Show access details');
  expect(await screen.findByText('Gate code 4711')).toBeTruthy();
});

it('gives a viewer no access note, snapshot or edit control', async () => {
  const {openApp, editAsManager} = await setUpNotebookSite();
  await editAsManager({section: 'access', body: 'Gate code 4711'});
  await editAsManager({section: 'wiring', body: 'Way 4'});
  const app = await openApp('viewer');

  await openNotebook();
  await screen.findByText('Way 4');
  expect(screen.queryByRole('button', {name: /^(Edit|Add|Show)/})).toBeNull();
  await pressTab('History');
  await screen.findByText('Nothing here yet');

  expect(isStored(app.device, '4711')).toBe(false);
});

it('shows both values in History when two people edit one field offline', async () => {
  const {openApp, editAsManager} = await setUpNotebookSite();
  const app = await openApp('engineer');
  await openNotebook();
  await screen.findByText('1.2');
  await app.setOnline(false);
  await pressButton('Edit firmware');
  await fillField('Firmware', '1.3');
  await pressButton('Save');
  await screen.findByText('Waiting for signal');

  await editAsManager({section: 'firmware', body: '1.4', baseBody: '1.2'});
  await app.advanceClock(MINUTE_MS);
  await app.setOnline(true);
  await pressTab('History');

  await screen.findByText(/Made without seeing the edit before it/);
  expect(screen.getAllByText(/^1\.\d$/).map(({props}) => props.children)).toEqual([
    '1.4',
    '1.3',
    '1.2',
    '1.4',
  ]);
});

it('adds a quirk and deletes it', async () => {
  const {openApp} = await setUpNotebookSite();
  await openApp('engineer');
  await openNotebook();

  await pressButton('Add quirk');
  await fillField('Quirk', 'The fan **rattles**');
  await pressButton('Save');
  await screen.findByText('The fan rattles');
  await pressButton('Edit quirk');
  await pressButton('Delete quirk');
  await pressButton('Delete');
  await pressTab('History');

  expect(await screen.findByText('Quirk removed')).toBeTruthy();
});

it('keeps a notebook edit that arrives while Asset Edit is open', async () => {
  const {openApp, editAsManager, server, asset} = await setUpNotebookSite();
  await openApp('manager');
  await openNotebook();
  await pressButton('Edit asset');
  await fillField('Name', 'Main roof');

  await editAsManager({section: 'firmware', body: '1.3', baseBody: '1.2'});
  await pressButton('Save asset');

  await screen.findByRole('heading', {name: 'Main roof'});
  const stored = await getAssetCollection(server.context.firestore, asset.orgId).doc(asset.id).get();
  expect(stored.get('firmware')).toBe('1.3');
});

it('shows a firmware change from Asset Edit in History', async () => {
  const {openApp} = await setUpNotebookSite();
  await openApp('manager');
  await openNotebook();

  await pressButton('Edit asset');
  await pressButton(/^Make and model/);
  await fillField('Firmware', '2.0');
  await pressButton('Save asset');
  await pressTab('History');

  await screen.findByText('Firmware changed');
  expect(screen.getAllByText(/^\d\.\d$/).map(({props}) => props.children)).toEqual(['1.2', '2.0']);
});

it('previews a note once it has formatting', async () => {
  const {openApp} = await setUpNotebookSite();
  await openApp('engineer');
  await openNotebook();
  await pressButton('Add wiring');
  await fillField('Wiring', 'Way 4');
  expect(screen.queryByText('How it will look')).toBeNull();

  await fillField('Wiring', 'Board 2, **way 4**');

  expect(await screen.findByText('way 4')).toBeOnTheScreen();
});
