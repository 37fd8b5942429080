import type {CollectionReference, Firestore} from 'firebase-admin/firestore';

import type {DateRange} from 'domain/energy/periods';
import {aggregateTotals, type TotalField, type Totals} from 'domain/rollups/totals';
import type {IsoDate} from 'domain/time';
import {getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {readDayTotals} from 'functions/src/readings/readTotals';
import type {SiteAddress} from 'functions/src/sites/siteAddress';

import {getReportRef} from './collections';

/** Expected energy is left out, because a recalibration changes it without any new reading. */
const MEASURED_FIELDS: TotalField[] = [
  'generationKwh',
  'consumptionKwh',
  'importKwh',
  'exportKwh',
  'chargeKwh',
  'dischargeKwh',
  'coveredHours',
  'nominalKwh',
];

/** `sites/{siteId}/reportBases/{reportId}`: the site's totals as a report that is up to date states them. */
interface ReportBasis extends DateRange {
  fingerprint: string;
}

export function getReportBasisCollection(
  firestore: Firestore,
  {orgId, siteId}: SiteAddress,
): CollectionReference<ReportBasis> {
  return getSiteCollection(firestore, orgId)
    .doc(siteId)
    .collection('reportBases') as CollectionReference<ReportBasis>;
}

export function getFingerprint(totals: Totals): string {
  return MEASURED_FIELDS.map(field => totals[field]?.toFixed(2)).join();
}

/** Marks the ready reports whose totals have changed, among those that end on or after the local `firstDate`. */
export async function markOutdatedReports(
  {firestore}: ServerContext,
  site: SiteAddress,
  firstDate: IsoDate,
): Promise<void> {
  const {docs} = await getReportBasisCollection(firestore, site).where('lastDate', '>=', firstDate).get();
  for (const snapshot of docs) {
    const [basisRef, basis] = [snapshot.ref, snapshot.data()];
    const days = await readDayTotals(firestore, {...site, assetId: null}, basis);
    if (getFingerprint(aggregateTotals(days)) === basis.fingerprint) {
      continue;
    }
    const reportRef = getReportRef(firestore, {orgId: site.orgId, reportId: basisRef.id});
    await firestore.runTransaction(async transaction => {
      const report = (await transaction.get(reportRef)).data();
      const isBasisCurrent = (await transaction.get(basisRef)).get('fingerprint') === basis.fingerprint;
      // A queued report is checked again when it becomes ready.
      if (!isBasisCurrent || report?.state === 'queued') {
        return;
      }
      transaction.delete(basisRef);
      if (report) {
        transaction.update(reportRef, {isOutdated: true});
      }
    });
  }
}
