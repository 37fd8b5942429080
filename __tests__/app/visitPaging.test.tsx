import {pressButton, pressTab} from '__tests__/support/interactions';
import {scrollToListEnd, waitForListItems} from '__tests__/support/lists';
import {setUpNotebookSite} from '__tests__/support/notebookFlow';
import {createTestVisit} from '__tests__/support/visits';
import {FIXED_START_TIME} from 'dev/clockState';
import {DAY_MS, MINUTE_MS} from 'domain/time';
import {HISTORY_PAGE_SIZE} from 'src/hooks/useAssetHistory';
import {PAGE_SIZE} from 'src/hooks/usePaging';

/** Stores a completed visit to Roof for each of the last `visitCount` days. `visitIds` is newest first. */
async function createPastVisits(visitCount: number) {
  const notebookSite = await setUpNotebookSite();
  const {server, site, asset, engineer} = notebookSite;
  const visits = await Promise.all(
    Array.from({length: visitCount}, (_, index) => {
      const checkInAt = FIXED_START_TIME - (index + 1) * DAY_MS;
      return createTestVisit(server.context, site, engineer, {
        checkInAt,
        state: 'completed',
        checkOutAt: checkInAt + MINUTE_MS,
        checkOutReason: 'manual',
        reportedCheckOut: {ts: checkInAt + MINUTE_MS, reason: 'manual'},
        reviewDueAt: null,
        assetIds: [asset.id],
        assetNames: [asset.name],
      });
    }),
  );
  return {...notebookSite, visitIds: visits.map(({id}) => id)};
}

async function waitForListIds(itemCount: number) {
  return (await waitForListItems(itemCount)).map(({id}) => id);
}

it('adds the next page of visits at the end of the Visits tab', async () => {
  const {openApp, visitIds} = await createPastVisits(PAGE_SIZE + 3);
  await openApp('manager');
  await pressTab('Visits');
  await waitForListItems(PAGE_SIZE);

  scrollToListEnd();

  expect(await waitForListIds(visitIds.length)).toEqual(visitIds);
});

it('adds the next page of visits at the end of a site’s visit history', async () => {
  const {openApp, visitIds} = await createPastVisits(PAGE_SIZE + 3);
  await openApp('viewer');
  await pressButton(/^Test Site/);
  await pressButton(/^See all/);
  await waitForListItems(PAGE_SIZE);

  scrollToListEnd();

  expect(await waitForListIds(visitIds.length)).toEqual(visitIds);
});

it('adds the next page at the end of an asset’s History, with edits and visits in one order', async () => {
  const {openApp, editAsManager, visitIds} = await createPastVisits(HISTORY_PAGE_SIZE + 3);
  await editAsManager({section: 'wiring', body: 'Way 4'});
  await openApp('engineer');
  await pressButton(/^Test Site/);
  await pressButton(/^Roof,/);
  await pressTab('History');
  await waitForListItems(HISTORY_PAGE_SIZE);

  scrollToListEnd();

  expect(await waitForListItems(visitIds.length + 1)).toMatchObject([
    {kind: 'snapshot'},
    ...visitIds.map(id => ({kind: 'visit', id})),
  ]);
});
