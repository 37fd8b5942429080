import {doc, setDoc, updateDoc, writeBatch} from 'firebase/firestore';

import {FIXED_START_TIME} from 'dev/clockState';
import {buildMedia, MAX_MEDIA_PER_ENTRY} from 'domain/logbook/media';

import {isAllowed, MEMBERS, ORG_ID, ORG_PATH, setUpRules} from './support/accessRules';

const {describeAccess, getClient, seedDocuments} = setUpRules();

const VISIT_PATH = `${ORG_PATH}/visits/visit`;
const ENTRY_PATH = `${VISIT_PATH}/logEntries/entry`;
const MEDIA_PATH = `${VISIT_PATH}/media/entry_0`;
const entry = {
  id: 'entry',
  visitId: 'visit',
  assetId: null,
  assetName: null,
  text: 'Fuse',
  createdAt: FIXED_START_TIME,
};
const buildPhoto = (index: number) =>
  buildMedia(ORG_ID, entry, index, {kind: 'photo', sizeBytes: 9, durationSec: null});
const media = buildPhoto(0);
const visitDocuments = {[VISIT_PATH]: {userId: 'owner', state: 'completed'}};
const entryDocuments = {...visitDocuments, [ENTRY_PATH]: entry};

const getOwnerRef = (path: string) => doc(getClient('owner'), path);

function writeEntryWithPhotos(photoCount: number) {
  const batch = writeBatch(getClient('owner')).set(getOwnerRef(ENTRY_PATH), entry);
  for (let index = 0; index < photoCount; index++) {
    batch.set(getOwnerRef(`${VISIT_PATH}/media/entry_${index}`), buildPhoto(index));
  }
  return batch.commit();
}

// The update repeats a stored value, as a replay does.
const allowed = {get: MEMBERS, list: MEMBERS, create: ['owner' as const], update: ['owner' as const]};
describeAccess({
  path: ENTRY_PATH,
  data: entry,
  change: {text: entry.text},
  documents: visitDocuments,
  allowed,
});
describeAccess({
  path: MEDIA_PATH,
  data: media,
  change: {uploaded: false},
  documents: entryDocuments,
  allowed,
});

it.each([
  {photoCount: MAX_MEDIA_PER_ENTRY, expected: true},
  {photoCount: MAX_MEDIA_PER_ENTRY + 1, expected: false},
])('answers $expected to an entry with $photoCount files', async ({photoCount, expected}) => {
  await seedDocuments(visitDocuments);

  expect(await isAllowed(writeEntryWithPhotos(photoCount))).toBe(expected);
});

it.each([
  ['an unknown field', {syncState: 'synced'}],
  ['a text over 20,000 characters', {text: 'x'.repeat(20_001)}],
  ['another visit’s id', {visitId: 'other'}],
  ['an asset without a name', {assetId: 'roof'}],
])('denies an entry with %s', async (_name, change) => {
  await seedDocuments(visitDocuments);

  expect(await isAllowed(setDoc(getOwnerRef(ENTRY_PATH), {...entry, ...change}))).toBe(false);
});

it.each([
  ['uploaded set', {uploaded: true}],
  ['the key of another file', {storageKey: 'logbook/other-org/visit/entry_0'}],
  ['a size over 20 MB', {sizeBytes: 20_000_001}],
  ['a duration over 60 s', {kind: 'video', durationSec: 61}],
])('denies a media record with %s', async (_name, change) => {
  await seedDocuments(entryDocuments);

  expect(await isAllowed(setDoc(getOwnerRef(MEDIA_PATH), {...media, ...change}))).toBe(false);
});

it('denies a media record without its entry', async () => {
  await seedDocuments(visitDocuments);

  expect(await isAllowed(setDoc(getOwnerRef(MEDIA_PATH), media))).toBe(false);
});

it.each([
  ['the text of an entry', ENTRY_PATH, {text: 'Changed'}],
  ['uploaded', MEDIA_PATH, {uploaded: true}],
])('denies the owner a change to %s', async (_name, path, change) => {
  await seedDocuments({...entryDocuments, [MEDIA_PATH]: media});

  expect(await isAllowed(updateDoc(getOwnerRef(path), change))).toBe(false);
});
