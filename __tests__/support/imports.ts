import {randomUUID} from 'node:crypto';

import {buildImportKey} from 'domain/imports/keys';
import {DETECTED_SETTINGS} from 'domain/imports/types';
import {getImportCollection} from 'functions/src/imports/collections';

import {readTotalsByDate} from './rollups';

/** Stores `lines` as the manager's upload, and returns its key and the input of `startImport`. */
export async function uploadFile(site, assetId, lines, settings = {}) {
  const importId = randomUUID();
  const key = buildImportKey({orgId: site.orgId, userId: site.manager.userId, id: importId});
  await site.context.mediaStore.put(key, {contentType: 'text/csv', bytes: Buffer.from(lines.join('\n'))});
  return {
    key,
    input: {importId, assetId, fileName: 'history.csv', settings: {...DETECTED_SETTINGS, ...settings}},
  };
}

export async function readImport(site, importId) {
  return (await getImportCollection(site.context.firestore, site.orgId).doc(importId).get()).data();
}

/** Runs the due jobs, and then the rollups that they call for. */
export async function runJobsAndRollups(site) {
  await site.runDueTasks();
  await site.runDueTasks();
}

/** Imports `lines` into an asset of a monitored site, and returns the import's document. */
export async function importFile(site, assetId, lines, settings = {}) {
  const {input} = await uploadFile(site, assetId, lines, settings);
  await site.run('startImport', input);
  await runJobsAndRollups(site);
  return readImport(site, input.importId);
}

/** Returns one energy field of the stored totals by date, to the watt-hour. */
export async function readEnergyByDate(site, assetId, field = 'forwardKwh') {
  const days = Object.entries(await readTotalsByDate(site, assetId)).filter(([, totals]) => field in totals);
  return Object.fromEntries(days.map(([date, totals]) => [date, Number(totals[field].toFixed(3))]));
}
