import {buildMedia} from 'domain/logbook/media';
import {getEntryStatus} from 'src/components/logbook/viewModel';
import {overlayLogbook} from 'src/sync/logbook/overlayLogbook';

const entry = {id: 'entry', visitId: 'visit', assetId: null, assetName: null, text: 'Fuse', createdAt: 1};
const [firstMedia, secondMedia] = [100, 300].map((sizeBytes, index) =>
  buildMedia('org', entry, index, {kind: 'photo', sizeBytes, durationSec: null}),
);
const EMPTY_LOGBOOK = {visitId: 'visit', entries: [], mediaRecords: []};

function buildItem(sequence: number, scope: string, operation, failureCount = 0) {
  return {
    id: String(sequence),
    orgId: 'org',
    sequence,
    scope,
    operation,
    failureCount,
    createdAt: 1,
    lastFailure: null,
  };
}

const entryItem = buildItem(2, 'visit/visit/entry', {kind: 'logEntry', entry});
const firstUpload = buildItem(3, 'visit/visit/entry/0', {kind: 'mediaUpload', media: firstMedia});
const secondUpload = buildItem(4, 'visit/visit/entry/1', {kind: 'mediaUpload', media: secondMedia});

it('shows a sent entry as synced before the listener reports it', () => {
  expect(overlayLogbook(EMPTY_LOGBOOK, {items: [], sentItems: [entryItem, firstUpload]})).toMatchObject([
    {syncState: 'synced', attachments: [{uploaded: true}]},
  ]);
});

it('offers Retry on an entry that waits for a failed check-in', () => {
  const checkIn = buildItem(1, 'visit/visit', {kind: 'visitCheckIn'}, 4);

  expect(overlayLogbook(EMPTY_LOGBOOK, {items: [checkIn, entryItem], sentItems: []})).toMatchObject([
    {syncState: 'failed', blockingItems: [checkIn]},
  ]);
});

it('reports upload progress by bytes over all of an entry’s files', () => {
  const [result] = overlayLogbook(EMPTY_LOGBOOK, {
    items: [secondUpload],
    sentItems: [entryItem, firstUpload],
  });

  expect(getEntryStatus(result, {itemId: secondUpload.id, sentRatio: 0.5})).toMatchObject({
    badge: {label: 'Uploading 2 of 2'},
    sentRatio: 250 / 400,
  });
});

it('tells a colleague that a file has yet to arrive', () => {
  const logbook = {visitId: 'visit', entries: [entry], mediaRecords: [firstMedia]};

  const [result] = overlayLogbook(logbook, {items: [], sentItems: []});

  expect(getEntryStatus(result, null).badge.label).toBe('1 file to come');
});
