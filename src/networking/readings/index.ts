import {
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  type Bytes,
  type Query,
} from 'firebase/firestore';

import type {IdRange, SeriesReader} from 'domain/charts/powerHistory';
import {listMeterReadings, type MeterReading} from 'domain/meters/meterReadings';
import {addUnsavedSamples, type TailOwner} from 'domain/readings/assetTail';
import {joinTail} from 'domain/readings/dayTail';
import {COUNTER_METRICS} from 'domain/readings/metrics';
import type {PackedSamples, ReadingDay, SeriesOwner} from 'domain/readings/readingDay';
import type {PortfolioDay} from 'domain/rollups/portfolio';
import type {RollupDocument} from 'domain/rollups/rollupDocument';
import type {IsoDate} from 'domain/time';
import {toAppError} from 'src/networking/errors';
import {observeQuery, type Observer} from 'src/networking/observe';
import {getOrganisationCollection, type OrganisationBackend} from 'src/networking/paths';
import type {Unsubscribe} from 'src/types/common';

/** Two years of monthly readings. */
const METER_READING_COUNT = 24;

async function fetchDocuments<Document>(documents: Query, {firstId, lastId}: IdRange): Promise<Document[]> {
  try {
    const snapshot = await getDocsFromServer(
      query(documents, where('id', '>=', firstId), where('id', '<=', lastId), orderBy('id')),
    );
    return snapshot.docs.map(document => document.data() as Document);
  } catch (error) {
    throw toAppError(error);
  }
}

function convertBytes(fields: Record<string, Bytes>): Record<string, Uint8Array> {
  return Object.fromEntries(Object.entries(fields).map(([name, bytes]) => [name, bytes.toUint8Array()]));
}

function convertSamples({series, expected}: PackedSamples<Bytes>): PackedSamples {
  return {
    series: convertBytes(series),
    expected: expected && {...expected, power: expected.power.toUint8Array()},
  };
}

function convertDay({tail, ...day}: ReadingDay<Bytes>): ReadingDay {
  return joinTail({...day, ...convertSamples(day), tail: tail && convertSamples(tail)});
}

async function fetchDays(days: Query, ids: IdRange): Promise<ReadingDay[]> {
  return (await fetchDocuments<ReadingDay<Bytes>>(days, ids)).map(convertDay);
}

/** The whole tail counts as unsaved, because the days are read at the same time and may be the older version. */
async function fetchTailOwner(backend: OrganisationBackend, assetId: string): Promise<TailOwner | undefined> {
  try {
    const snapshot = await getDocFromServer(doc(getOrganisationCollection(backend, 'assets'), assetId));
    const asset = snapshot.data() as TailOwner<Bytes> | undefined;
    const {tail} = asset ?? {};
    return (
      asset && {...asset, tail: tail && {...tail, bytes: tail.bytes.toUint8Array(), unsavedFrom: tail.start}}
    );
  } catch (error) {
    throw toAppError(error);
  }
}

async function fetchRollups(rollups: Query, ids: IdRange): Promise<RollupDocument[]> {
  return (await fetchDocuments<RollupDocument<Bytes>>(rollups, ids)).map(rollup => ({
    ...rollup,
    columns: convertBytes(rollup.columns),
  }));
}

export function createSeriesReader(
  backend: OrganisationBackend,
  {siteId, assetId}: Pick<SeriesOwner, 'siteId' | 'assetId'>,
): SeriesReader {
  const ownerPath = assetId === null ? `sites/${siteId}` : `assets/${assetId}`;
  return {
    async readDays(ids, {withTail} = {withTail: false}) {
      const [days, asset] = await Promise.all([
        fetchDays(getOrganisationCollection(backend, ownerPath, 'readingDays'), ids),
        withTail && assetId !== null ? fetchTailOwner(backend, assetId) : undefined,
      ]);
      return asset ? days.map(day => addUnsavedSamples(day, asset)) : days;
    },
    readMonths: ids => fetchRollups(getOrganisationCollection(backend, ownerPath, 'readingMonths'), ids),
    readYears: ids => fetchRollups(getOrganisationCollection(backend, ownerPath, 'readingYears'), ids),
  };
}

export function observePortfolioDays(
  backend: OrganisationBackend,
  firstDate: IsoDate,
  observer: Observer<PortfolioDay[]>,
): Unsubscribe {
  return observeQuery(
    query(getOrganisationCollection(backend, 'portfolioDays'), where('id', '>=', firstDate), orderBy('id')),
    observer,
  );
}

export function observeMeterReadings(
  backend: OrganisationBackend,
  assetId: string,
  observer: Observer<MeterReading[]>,
): Unsubscribe {
  const counterDays = query(
    getOrganisationCollection(backend, 'assets', assetId, 'readingDays'),
    where('energyMetrics', 'array-contains-any', COUNTER_METRICS),
    orderBy('id', 'desc'),
    limit(METER_READING_COUNT),
  );
  return observeQuery<ReadingDay<Bytes>>(counterDays, {
    ...observer,
    onData: days => observer.onData(listMeterReadings(days.map(convertDay).reverse(), METER_READING_COUNT)),
  });
}
