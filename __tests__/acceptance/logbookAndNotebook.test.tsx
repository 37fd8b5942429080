import {screen} from '@testing-library/react-native';

import {fillField, pressButton, pressTab} from '__tests__/support/interactions';
import {addEntry, openActiveVisit} from '__tests__/support/logbookFlow';
import {openNotebook, setUpNotebookSite} from '__tests__/support/notebookFlow';

it('acceptance 8: an entry with 2 photos made in airplane mode syncs, and its media is marked uploaded', async () => {
  const {app, server, listEntries, waitForUploads} = await openActiveVisit();
  await app.setOnline(false);

  await addEntry('Replaced the fuse', 2);
  await screen.findByText('Waiting for signal');
  expect(await listEntries()).toEqual([]);
  await app.setOnline(true);

  await screen.findByText('Synced');
  expect(await listEntries()).toMatchObject([{text: 'Replaced the fuse'}]);
  for (const {storageKey, sizeBytes} of await waitForUploads(2)) {
    expect(await server.context.mediaStore.getInfo(storageKey)).toEqual({
      contentType: 'image/jpeg',
      sizeBytes,
    });
  }
});

it('acceptance 9: changing firmware from 1.2 to 1.3 puts a snapshot with 1.2 in History', async () => {
  const {openApp, engineer} = await setUpNotebookSite();
  await openApp('engineer');
  await openNotebook();

  await pressButton('Edit firmware');
  await fillField('Firmware', '1.3');
  await pressButton('Save');
  await screen.findByText('1.3');
  await pressTab('History');

  await screen.findByText('Firmware changed');
  expect(screen.getByText('1.2')).toBeTruthy();
  expect(screen.getByText('1.3')).toBeTruthy();
  expect(screen.getByText(`${engineer.displayName} · 16 Jun 2026, 13:00`)).toBeTruthy();
});
