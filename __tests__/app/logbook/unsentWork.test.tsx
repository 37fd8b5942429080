import {act, screen} from '@testing-library/react-native';

import {openSettings, submitPassword} from '__tests__/app/accounts/screenActions';
import {pressButton} from '__tests__/support/interactions';
import {addEntry, openActiveVisit} from '__tests__/support/logbookFlow';
import {TEST_PASSWORD} from '__tests__/support/organisations';
import {getDiskMediaStore} from 'dev/functions/diskMediaStore';
import {waitUntil} from 'dev/waitUntil';
import {SECOND_MS} from 'domain/time';

/** Passes the queue's retry delays on the phone's clock until `text` appears. */
function advanceUntilText(app, text: string | RegExp) {
  return waitUntil(async () => {
    await act(async () => app.device.clock.advance(2 * SECOND_MS));
    return screen.queryByText(text);
  });
}

async function openVisitWithFailedUpload() {
  const flow = await openActiveVisit();
  const store = getDiskMediaStore(flow.server.context);
  store.setFaults({isFailing: true});
  await addEntry('Burnt connector', 1);
  await advanceUntilText(flow.app, 'Retry');
  store.setFaults({});
  return flow;
}

async function returnToSettings() {
  await pressButton('Back');
  await screen.findByRole('heading', {name: 'Test Site'});
  await pressButton('Back');
  await openSettings();
}

it('field case: uploads from the app’s own copy after the temporary file is purged', async () => {
  const {app, waitForUploads} = await openActiveVisit();
  await app.setOnline(false);
  await addEntry('Nameplate', 1);

  await app.restart(() => app.device.files.clearCache());
  await app.setOnline(true);

  expect(await waitForUploads(1)).toMatchObject([{kind: 'photo'}]);
});

it('sends the text of an entry whose upload fails, and the photo after Retry', async () => {
  const {listEntries, listMedia, waitForUploads} = await openVisitWithFailedUpload();
  expect([await listEntries(), await listMedia()]).toMatchObject([
    [{text: 'Burnt connector'}],
    [{uploaded: false}],
  ]);

  await pressButton('Retry');

  await waitForUploads(1);
  await screen.findByText('Synced');
});

it('stores a photo once when the reply to its upload is lost', async () => {
  const {app, listMedia, waitForUploads} = await openActiveVisit();
  app.device.files.state.setState({uploadFailure: 'responseLost'});
  await addEntry('Nameplate', 1);
  await waitForUploads(1);

  app.device.files.state.setState({uploadFailure: null});
  await advanceUntilText(app, 'Synced');

  expect(await listMedia()).toHaveLength(1);
});

it('discards a failed upload after a confirmation, with its record on the server', async () => {
  const {listEntries, listMedia} = await openVisitWithFailedUpload();
  await returnToSettings();

  await pressButton(/^Unsent work/);
  await pressButton('Discard');
  await pressButton('Discard for good');

  await waitUntil(async () => (await listMedia()).length === 0);
  await screen.findByRole('heading', {name: 'Everything is sent'});
  expect(await listEntries()).toHaveLength(1);
});

it('warns before a sign-out, and sends the work only at that user’s next sign-in', async () => {
  const {app, engineer, manager, listEntries, waitForUploads} = await openActiveVisit();
  await app.setOnline(false);
  await addEntry('Made offline', 1);
  await returnToSettings();
  await pressButton('Sign out');
  await screen.findByText(/This phone holds 2 unsent items/);
  await pressButton('Sign out anyway');
  await screen.findByLabelText('E-mail');
  await app.setOnline(true);

  await submitPassword(manager.email, TEST_PASSWORD);
  await openSettings();
  await screen.findByText('Everything is sent');
  expect(await listEntries()).toEqual([]);
  await pressButton('Sign out');
  await submitPassword(engineer.email, TEST_PASSWORD);

  await waitForUploads(1);
  expect(await listEntries()).toMatchObject([{text: 'Made offline'}]);
});
