import {createFakeStorage} from 'dev/fakes/storage';
import {DocumentCache} from 'src/store/documentCache';

const NORTH = {id: 'north', name: 'North'};
const SOUTH = {id: 'south', name: 'South'};

function setUpCache() {
  const storage = createFakeStorage();
  const cache = new DocumentCache(storage, 'user-1', 'org-1');
  cache.writeList('sites', 'all', {data: [NORTH, SOUTH], updatedAt: 1000});
  return {storage, cache};
}

it('returns a list in order, with its time, to a new instance', () => {
  const {storage} = setUpCache();

  expect(new DocumentCache(storage, 'user-1', 'org-1').readList('sites', 'all')).toEqual({
    data: [NORTH, SOUTH],
    updatedAt: 1000,
  });
});

it('distinguishes an empty list from one that was never written', () => {
  const {cache} = setUpCache();
  cache.writeList('assets', 'north', {data: [], updatedAt: 1000});

  expect(cache.readList('assets', 'north')?.data).toEqual([]);
  expect(cache.readList('assets', 'south')).toBeUndefined();
});

it("serves a list's member as a document", () => {
  expect(setUpCache().cache.readDocument('sites', 'south')).toEqual({data: SOUTH, updatedAt: 1000});
});

it('drops a removed document from its list', () => {
  const {cache} = setUpCache();

  cache.writeDocument('sites', 'north', null, 2000);

  expect(cache.readList('sites', 'all')?.data).toEqual([SOUTH]);
});

it('writes only the changed document and the time of a live update', () => {
  const {storage, cache} = setUpCache();
  const setSpy = jest.spyOn(storage, 'set');
  const updatedList = {data: [NORTH, {...SOUTH, name: 'Renamed'}], updatedAt: 2000};

  cache.writeList('sites', 'all', updatedList, [NORTH, SOUTH]);

  expect(setSpy).toHaveBeenCalledTimes(2);
  expect(cache.readList('sites', 'all')).toEqual(updatedList);
});

it('stores a new order of unchanged documents', () => {
  const {cache} = setUpCache();

  cache.writeList('sites', 'all', {data: [SOUTH, NORTH], updatedAt: 2000}, [NORTH, SOUTH]);

  expect(cache.readList('sites', 'all')?.data).toEqual([SOUTH, NORTH]);
});

it.each([
  ['user-2', 'org-1'],
  ['user-1', 'org-2'],
])('shows nothing to %s in %s', (userId, orgId) => {
  expect(new DocumentCache(setUpCache().storage, userId, orgId).readList('sites', 'all')).toBeUndefined();
});

it('clears only its own organisation', () => {
  const {storage, cache} = setUpCache();
  const otherCache = new DocumentCache(storage, 'user-1', 'org-10');
  otherCache.writeDocument('sites', 'north', NORTH, 1000);

  cache.clear();

  expect(storage.getAllKeys()).toHaveLength(1);
  expect(otherCache.readDocument('sites', 'north')?.data).toEqual(NORTH);
});
