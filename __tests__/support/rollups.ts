import {MINUTE_MS} from 'domain/time';
import {readDayTotals} from 'functions/src/readings/readTotals';

/** Returns readings every `stepMin` from the ISO time `start` up to and including `end`. */
export function listReadings(sourceId, metric, {start, end, stepMin = 5}, getValue) {
  const [startTime, endTime] = [Date.parse(start), Date.parse(end)];
  return Array.from({length: (endTime - startTime) / (stepMin * MINUTE_MS) + 1}, (_, index) => ({
    sourceId,
    metric,
    ts: startTime + index * stepMin * MINUTE_MS,
    value: typeof getValue === 'function' ? getValue(index) : getValue,
  }));
}

/** Returns the stored daily totals of an asset of a monitored site, or with null of the site, by date. */
export async function readTotalsByDate(site, assetId) {
  const dates = {firstDate: '2000-01-01', lastDate: '2099-12-31'};
  const days = await readDayTotals(site.context.firestore, {...site.address, assetId}, dates);
  return Object.fromEntries(days.map(({date, ...totals}) => [date, totals]));
}

/** Sends `readings`, which may be lists, to a monitored site in one request and runs the due tasks. */
export async function rollUp(site, ...readings) {
  await site.ingest(readings.flat());
  await site.runDueTasks();
}
