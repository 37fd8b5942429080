import {createMeteredStorage} from 'dev/benchmark/meteredStorage';
import {VisitStorage} from 'src/sync/visits/visitStorage';

const ROUTE = Array.from({length: 200}, (_, index) => ({ts: 1000 + index, lat: 50, lng: -3, accuracyM: 8}));

function storeRoute() {
  const {storage, countWrittenBytes} = createMeteredStorage();
  const visits = new VisitStorage(storage, 'sam');
  const byteCounts = ROUTE.map((_, index) =>
    countWrittenBytes(() => visits.writeRouteEnd('visit', ROUTE.slice(0, index + 1))),
  );
  return {storage, visits, byteCounts};
}

it('returns a route that was stored point by point', () => {
  expect(storeRoute().visits.readRoute('visit')).toEqual(ROUTE);
});

it('writes no more for a point of a long route than of a short one', () => {
  const {byteCounts} = storeRoute();

  expect(Math.max(...byteCounts)).toBe(Math.max(...byteCounts.slice(0, 20)));
});

it('removes every chunk of a route', () => {
  const {storage, visits} = storeRoute();
  visits.remove('visit');

  expect(storage.getAllKeys()).toEqual([]);
});
