import {randomUUID} from 'node:crypto';

import {buildImportKey} from 'domain/imports/keys';
import {DETECTED_SETTINGS, type ColumnSettings} from 'domain/imports/types';
import type {Reading} from 'domain/readings/metrics';
import {getImportCollection} from 'functions/src/imports/collections';

import type {StressHarness} from './harness';
import {buildCommandRequest, buildUploadRequest, type HttpRequest} from './requests';
import type {StressSite} from './site';

const ENERGY_COLUMN: ColumnSettings = {name: 'energy', metric: 'energy_kwh', unit: 'kWh', kind: 'interval'};

export function formatEnergyFile(intervals: readonly Reading[]): string {
  return ['time,energy', ...intervals.map(({ts, value}) => `${new Date(ts).toISOString()},${value}`)].join(
    '\n',
  );
}

/** Returns the requests that import `csv` into the site's first asset. */
export function buildImportRequests(
  site: StressSite,
  csv: string,
): Record<'upload' | 'review' | 'start', HttpRequest> {
  const importId = randomUUID();
  const key = buildImportKey({orgId: site.orgId, userId: site.manager.userId, id: importId});
  const settings = {...DETECTED_SETTINGS, decimalMark: '.', timeMark: 'start', columns: [ENERGY_COLUMN]};
  const input = {importId, assetId: site.assetIds[0], fileName: 'history.csv', settings};
  return {
    upload: buildUploadRequest(site, key, Buffer.from(csv)),
    review: buildCommandRequest(site, 'reviewImport', input),
    start: buildCommandRequest(site, 'startImport', input),
  };
}

/** Returns each import's failure reason, or else its state. */
export async function listImportOutcomes({context}: StressHarness, {orgId}: StressSite): Promise<string[]> {
  const {docs} = await getImportCollection(context.firestore, orgId).get();
  return docs.map(snapshot => snapshot.data().failureReason ?? snapshot.data().state);
}
