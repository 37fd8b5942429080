import {fireEvent, screen} from '@testing-library/react-native';

import {chooseOption, fillField, pressButton} from '__tests__/support/interactions';
import {addEntry, openActiveVisit, takePhotos} from '__tests__/support/logbookFlow';
import {checkOut} from '__tests__/support/visitFlow';
import {waitUntil} from 'dev/waitUntil';

it.each([
  {outcome: {durationSec: 61}, message: 'That video is 61 seconds long. The limit is 60 seconds.'},
  {outcome: {sizeBytes: 20_000_001}, message: 'That video is 20.1 MB. The limit is 20 MB.'},
])('refuses a video with $outcome, and keeps the text', async ({outcome, message}) => {
  const {app} = await openActiveVisit();
  await pressButton('Add entry');
  await fillField('Entry', 'Fan noise');
  app.device.camera.state.setState({nextOutcome: outcome});

  await pressButton('Record video');

  await screen.findByText(message);
  expect(screen.getByLabelText('Entry').props.value).toBe('Fan noise');
  expect(screen.queryByRole('button', {name: /^Remove video/})).toBeNull();
});

it('offers the settings and the library when the camera is denied', async () => {
  const {app} = await openActiveVisit({device: {permissions: {camera: 'denied'}}});
  await pressButton('Add entry');

  await pressButton('Open settings');
  await pressButton('Choose from library');

  await screen.findByRole('button', {name: 'Remove photo, 2 of 2'});
  expect(screen.getByRole('button', {name: 'Take photo', disabled: true})).toBeTruthy();
  expect(app.device.permissions.state.getState().openSettingsCount).toBe(1);
});

it('refuses an empty entry, and saves it with its asset once it has text', async () => {
  const {asset, listEntries} = await openActiveVisit();
  await pressButton('Add entry');
  await pressButton('Save entry');
  await screen.findByText('Write something, or add a photo or a video.');

  await fillField('Entry', 'No DC voltage');
  await pressButton('Asset');
  await chooseOption(asset.name);
  await pressButton('Save entry');

  await screen.findByText('Synced');
  expect(await listEntries()).toMatchObject([
    {text: 'No DC voltage', assetId: asset.id, assetName: asset.name},
  ]);
});

it('proposes the assets of the logbook in the summary', async () => {
  const {asset, waitForVisit} = await openActiveVisit();
  await pressButton('Add entry');
  await fillField('Entry', 'No DC voltage');
  await pressButton('Asset');
  await chooseOption(asset.name);
  await pressButton('Save entry');

  await checkOut();
  await fillField('Work done', 'Replaced a fuse');
  await pressButton('Save summary');

  expect((await waitForVisit(({workDone}) => workDone !== '')).assetIds).toEqual([asset.id]);
});

it('restores the text and photo of an entry when the app ends before it is saved', async () => {
  const {app, waitForUploads, listEntries} = await openActiveVisit();
  await pressButton('Add entry');
  await fillField('Entry', 'Half written');
  await takePhotos(1);

  await app.restart(() => app.device.files.clearCache());
  await pressButton(/^Visit in progress/);
  await pressButton('Continue');
  await pressButton('Save entry');

  await waitForUploads(1);
  expect(await listEntries()).toMatchObject([{text: 'Half written'}]);
});

it('keeps nothing of a discarded entry', async () => {
  await openActiveVisit();
  await pressButton('Add entry');
  await fillField('Entry', 'Mistake');

  await pressButton('Back');
  await pressButton('Discard');
  await pressButton('Add entry');

  expect((await screen.findByLabelText('Entry')).props.value).toBe('');
});

it('plays an uploaded video from a signed URL once the phone no longer has it', async () => {
  const {app} = await openActiveVisit();
  await pressButton('Add entry');
  await pressButton('Record video');
  await pressButton('Save entry');
  await screen.findByText('Synced');
  await app.device.files.clearCache();

  await pressButton('Video, 1 of 1');

  const response = await fetch((await screen.findByTestId('video-player')).props.uri);
  expect([response.status, response.headers.get('content-type')]).toEqual([200, 'video/mp4']);
});

it('offers to try again when a photo cannot be shown', async () => {
  await openActiveVisit();
  await addEntry('Nameplate', 1);
  await screen.findByText('Synced');
  await pressButton('Photo, 1 of 1');

  fireEvent(await screen.findByLabelText('Photo'), 'error');
  await pressButton('Try again');

  expect(await screen.findByLabelText('Photo')).toBeTruthy();
});

it('removes a photo and its file, and keeps the text', async () => {
  const {server, waitForUploads, listMedia} = await openActiveVisit();
  await addEntry('Wrong picture', 1);
  const [{storageKey}] = await waitForUploads(1);

  await pressButton('Photo, 1 of 1');
  await pressButton('Remove photo');
  await pressButton('Remove for good');

  await waitUntil(async () => (await listMedia()).length === 0);
  expect(await server.context.mediaStore.getInfo(storageKey)).toBeNull();
  expect(await screen.findByText('Wrong picture')).toBeTruthy();
});
