import type {CollectionReference, Firestore} from 'firebase-admin/firestore';

import type {DateRange} from 'domain/energy/periods';
import type {PeriodTotals} from 'domain/reports/periodFigures';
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

function getFingerprint(totals: Totals): string {
  return MEASURED_FIELDS.map(field => totals[field]?.toFixed(2)).join();
}

export function buildReportBasis({dates, totals}: PeriodTotals): ReportBasis {
  return {...dates, fingerprint: getFingerprint(totals)};
}

/** Marks the report if it is ready and the site's totals differ from its `basis`. */
export async function markReportIfOutdated(
  {firestore}: ServerContext,
  site: SiteAddress,
  reportId: string,
  basis: ReportBasis,
): Promise<void> {
  const days = await readDayTotals(firestore, {...site, assetId: null}, basis);
  if (getFingerprint(aggregateTotals(days)) === basis.fingerprint) {
    return;
  }
  const basisRef = getReportBasisCollection(firestore, site).doc(reportId);
  const reportRef = getReportRef(firestore, {orgId: site.orgId, reportId});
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

/** Marks the ready reports whose totals have changed, among those that end on or after the local `firstDate`. */
export async function markOutdatedReports(
  context: ServerContext,
  site: SiteAddress,
  firstDate: IsoDate,
): Promise<void> {
  const {docs} = await getReportBasisCollection(context.firestore, site)
    .where('lastDate', '>=', firstDate)
    .get();
  for (const snapshot of docs) {
    await markReportIfOutdated(context, site, snapshot.id, snapshot.data());
  }
}
