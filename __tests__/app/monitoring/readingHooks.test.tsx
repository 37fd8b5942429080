import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook, waitFor} from '@testing-library/react-native';

import {resetAppServer} from '__tests__/support/appServer';
import {registerCleanup} from '__tests__/support/cleanup';
import {createTestOrganisation} from '__tests__/support/organisations';
import {listReadings} from '__tests__/support/rollups';
import {createTestAsset, createTestSite} from '__tests__/support/sites';
import {createTestClient} from '__tests__/support/testClient';
import {loadPowerHistory} from 'domain/charts/powerHistory';
import {getRecentDates} from 'domain/energy/periods';
import {DAY_MS, MINUTE_MS} from 'domain/time';
import {getAssetCollection} from 'functions/src/collections';
import {ingestReadings} from 'functions/src/ingest/ingestReadings';
import {refreshSiteRollups} from 'functions/src/rollups/runRollups';
import {DeviceContext} from 'src/device';
import {useAsset} from 'src/hooks/useAssets';
import {useCachedQuery} from 'src/hooks/useCachedQuery';
import {useConnectionState} from 'src/hooks/useConnectionState';
import {OrganisationContext} from 'src/hooks/useOrganisation';
import {useAssetEnergy} from 'src/hooks/usePeriodEnergy';
import {usePowerChart} from 'src/hooks/usePowerChart';
import {createSeriesReader} from 'src/networking/readings';
import {DocumentCache} from 'src/store/documentCache';

// The last 30 days touch January, February and March.
const NOW = '2026-03-01T12:00Z';

/** An asset that gave 2 kW for 31 days, with one sample of 9 kW on 10 February. */
async function setUp() {
  const server = await resetAppServer({startTime: Date.parse(NOW)});
  const {orgId, viewer} = await createTestOrganisation(server.context);
  const site = await createTestSite(server.context, orgId, {timezone: 'UTC'});
  const {id: assetId} = await createTestAsset(server.context, site);
  const address = {orgId, siteId: site.id};
  const ingest = readings => ingestReadings(server.context, address, readings, {isImport: false});
  const history = listReadings('inv-1', 'power_kw', {start: '2026-01-29T12:00Z', end: NOW, stepMin: 15}, 2);
  await ingest(
    history.map(reading =>
      reading.ts === Date.parse('2026-02-10T12:00Z') ? {...reading, value: 9} : reading,
    ),
  );
  await refreshSiteRollups(server.context, address);
  const readAsset = async () =>
    (await getAssetCollection(server.context.firestore, orgId).doc(assetId).get()).data();
  const asset = await readAsset();

  const {device, backend} = await createTestClient(server, {user: viewer});
  const scope = {
    backend: {...backend, orgId},
    cache: new DocumentCache(device.storage, viewer.userId, orgId),
    member: viewer,
  };
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});

  /** Renders `useResult` with the live asset, as after a cold start. */
  function renderWithAsset(useResult, initialProps?) {
    const queryClient = new QueryClient();
    registerCleanup(() => queryClient.clear());
    const wrapper = ({children}) => (
      <DeviceContext value={device}>
        <OrganisationContext value={scope}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </OrganisationContext>
      </DeviceContext>
    );
    return renderHook(props => useResult(useAsset(asset.id).data ?? asset, props), {wrapper, initialProps});
  }

  async function sendLater(minuteCount, readings) {
    server.clock.advance(minuteCount * MINUTE_MS);
    await act(async () => device.clock.advanceTo(server.clock.now()));
    await ingest(readings);
  }

  return {site, asset, readAsset, device, backend: scope.backend, renderWithAsset, sendLater};
}

async function renderChart({site, renderWithAsset}) {
  const rendered = renderWithAsset(function useChart(asset, period) {
    return usePowerChart(asset, site, period);
  }, '24h');
  await waitFor(() =>
    expect(rendered.result.current).toMatchObject({data: expect.anything(), isLoading: false}),
  );
  return rendered;
}

it('reads at most 4 documents for a 30-day chart', async () => {
  const {site, asset, backend} = await setUp();
  const documents = [];
  const reader = Object.fromEntries(
    Object.entries(createSeriesReader(backend, {siteId: site.id, assetId: asset.id})).map(([name, read]) => [
      name,
      async ids => {
        const result = await read(ids);
        documents.push(...result);
        return result;
      },
    ]),
  );
  const now = Date.parse(NOW);
  const source = {asset, flow: 'generation', utcOffsets: site.utcOffsets};
  const {points} = await loadPowerHistory(reader, source, {start: now - 30 * DAY_MS, end: now}, now);

  expect(documents.map(({id}) => id).sort()).toEqual(['2026-01', '2026-02', '2026-03', '2026-03-01']);
  expect(points).toHaveLength(30 * 24);
});

it('appends a live reading without reading the history again', async () => {
  const fixture = await setUp();
  const {result} = await renderChart(fixture);
  const {updatedAt} = result.current;
  await fixture.sendLater(5, [
    {sourceId: 'inv-1', metric: 'power_kw', ts: Date.parse('2026-03-01T12:05Z'), value: 7},
  ]);

  await waitFor(() => expect(result.current.data.points.at(-1).actualKw).toBe(7));
  expect(result.current).toMatchObject({updatedAt, isLoading: false});
});

it("draws the samples that are still in the asset's tail", async () => {
  const fixture = await setUp();
  const batch = {start: '2026-03-01T12:01Z', end: '2026-03-01T12:03Z', stepMin: 1};
  for (const reading of listReadings('inv-1', 'power_kw', batch, index => 3 + index)) {
    await fixture.sendLater(1, [reading]);
  }
  const {result} = await renderChart(fixture);

  expect(result.current.data.points.slice(-4).map(({actualKw}) => actualKw)).toEqual([2, 3, 4, 5]);
});

it("keeps the asset's tail out of the phone's copy", async () => {
  const {asset, readAsset, renderWithAsset, sendLater} = await setUp();
  await sendLater(5, [
    {sourceId: 'inv-1', metric: 'power_kw', ts: Date.parse('2026-03-01T12:05Z'), value: 2},
  ]);
  const {tail, ...expectedAsset} = await readAsset();
  const {result} = renderWithAsset(() => useAsset(asset.id));

  expect(tail).toBeTruthy();
  await waitFor(() => expect(result.current.data).toStrictEqual(expectedAsset));
});

it('reads the history again after a batch that the listener cannot deliver', async () => {
  const fixture = await setUp();
  const {result} = await renderChart(fixture);
  const batch = {start: '2026-03-01T12:15Z', end: '2026-03-01T13:00Z', stepMin: 15};
  await fixture.sendLater(
    60,
    listReadings('inv-1', 'power_kw', batch, index => 3 + index),
  );

  await waitFor(() =>
    expect(result.current.data.points.slice(-5).map(({actualKw}) => actualKw)).toEqual([2, 3, 4, 5, 6]),
  );
});

it('keeps the old chart while a new range loads, which then has at most 500 points and its peak', async () => {
  const {result, rerender} = await renderChart(await setUp());
  const {points} = result.current.data;
  rerender('30d');
  expect(result.current).toMatchObject({isPlaceholder: true, data: {points}});

  await waitFor(() => expect(result.current).toMatchObject({isPlaceholder: false, data: {peakKw: 9}}));
  expect(result.current.data.points.length).toBeLessThanOrEqual(500);
  expect(result.current.data.points).toContainEqual(expect.objectContaining({actualKw: 3.75}));
});

it('has the last chart after an offline cold start', async () => {
  const fixture = await setUp();
  const {result, unmount} = await renderChart(fixture);
  const {points} = result.current.data;
  unmount();
  fixture.device.connectivity.setOnline(false);

  expect((await renderChart(fixture)).result.current.data.points).toEqual(points);
});

it("adds today's live energy to the rolled-up days", async () => {
  const {site, renderWithAsset, sendLater} = await setUp();
  const dates = getRecentDates(site.utcOffsets, Date.parse(NOW), 7);
  const {result} = renderWithAsset(function useEnergy(asset) {
    return useAssetEnergy(asset, site, dates);
  });
  await waitFor(() =>
    expect(result.current.data).toMatchObject({totals: {forwardKwh: 312}, coverageRatio: 1}),
  );
  await sendLater(15, [
    {sourceId: 'inv-1', metric: 'power_kw', ts: Date.parse('2026-03-01T12:15Z'), value: 2},
  ]);

  await waitFor(() => expect(result.current.data.totals.forwardKwh).toBe(312.5));
});

it('reports a first load that gets no answer as unreachable', async () => {
  const {device, renderWithAsset} = await setUp();
  const query = {collection: 'dayTotals', id: 'stalled', load: () => new Promise(() => {})};
  const {result} = renderWithAsset(() => useConnectionState(useCachedQuery(query).isConnected));

  await act(async () => device.clock.advanceTo(device.clock.now() + MINUTE_MS));

  expect(result.current).toBe('unreachable');
});
