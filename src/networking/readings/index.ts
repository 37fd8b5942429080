import {getDocsFromServer, orderBy, query, where, type Bytes, type Query} from 'firebase/firestore';

import type {IdRange, SeriesReader} from 'domain/charts/powerHistory';
import type {ReadingDay, SeriesOwner} from 'domain/readings/readingDay';
import type {PortfolioDay} from 'domain/rollups/portfolio';
import type {RollupDocument} from 'domain/rollups/rollupDocument';
import type {IsoDate} from 'domain/time';
import {toAppError} from 'src/networking/errors';
import {observeQuery, type Observer} from 'src/networking/observe';
import {getOrganisationCollection, type OrganisationBackend} from 'src/networking/paths';
import type {Unsubscribe} from 'src/types/common';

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

async function fetchDays(days: Query, ids: IdRange): Promise<ReadingDay[]> {
  return (await fetchDocuments<ReadingDay<Bytes>>(days, ids)).map(day => ({
    ...day,
    series: convertBytes(day.series),
    expected: day.expected && {...day.expected, power: day.expected.power.toUint8Array()},
  }));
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
    readDays: ids => fetchDays(getOrganisationCollection(backend, ownerPath, 'readingDays'), ids),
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
