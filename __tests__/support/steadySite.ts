import {createMonitoredSite, toReadings} from '__tests__/support/monitoredSite';
import {readTotalsByDate} from '__tests__/support/rollups';
import {unpackMetric} from 'domain/readings/readingDay';
import {getUtcDate, MINUTE_MS} from 'domain/time';
import {getReadingDayCollection} from 'functions/src/readings/collections';
import {refreshSiteRollups} from 'functions/src/rollups/runRollups';

const HISTORY_MIN = 24 * 60;
const VALUES = {power_kw: 3, expected_power_kw: 4};

/** Assets that have reported each minute since yesterday and been rolled up, so that each has a saved tail. */
export async function createSteadySite(assets = {roof: {}}) {
  const site = await createMonitoredSite(assets);
  const {context, clock, address} = site;
  const listMinutes = (minuteCount, values) =>
    Array.from({length: minuteCount}, (_, index) =>
      toReadings(
        Object.fromEntries(Object.keys(assets).map(id => [id, values])),
        clock.now() - (minuteCount - 1 - index) * MINUTE_MS,
      ),
    ).flat();
  await site.ingest(listMinutes(HISTORY_MIN, VALUES));
  await refreshSiteRollups(context, address);
  const getTodayRef = assetId =>
    getReadingDayCollection(context.firestore, {...address, assetId}).doc(getUtcDate(clock.now()));

  return {
    ...site,
    getTodayRef,
    /** Advances the clock by `minuteCount`, and sends a sample of each asset and minute in one request. */
    sendMinutes(minuteCount = 1, values = VALUES) {
      site.advanceMin(minuteCount);
      return site.ingest(listMinutes(minuteCount, values));
    },
    /** Returns the time of the newest power sample in the document of today, which leaves out the tail. */
    getLastSavedTime: async assetId =>
      unpackMetric([(await getTodayRef(assetId).get()).data()], 'power_kw').times.at(-1),
    /** Returns the larger difference between the live and the rolled-up figure, of today's energy and loss. */
    async getRollupDifferenceKwh(assetId = 'roof') {
      const {energyToday} = await site.getAsset(assetId);
      await refreshSiteRollups(context, address);
      const totals = (await readTotalsByDate(site, assetId))[energyToday.date];
      return Math.max(
        ...['forwardKwh', 'lostKwh'].map(field => Math.abs(energyToday[field] - totals[field])),
      );
    },
  };
}
