import type {Firestore, QueryDocumentSnapshot} from 'firebase-admin/firestore';

import type {Asset} from 'domain/assets/types';
import {listContextDates} from 'domain/energy/energyToday';
import {groupBy} from 'domain/groupBy';
import type {ReadingDay, SeriesOwner} from 'domain/readings/readingDay';
import {getRollupRange} from 'domain/rollups/rollupContext';
import type {Site} from 'domain/sites/types';
import type {IsoDate} from 'domain/time';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {getReadingDayCollection} from 'functions/src/readings/collections';
import {getAssetOwner, queryReadingDays, readCounterContext, sortDays} from 'functions/src/readings/readDays';
import type {SiteAddress, SiteGroup} from 'functions/src/sites/siteAddress';
import {getTimezoneOffsets} from 'functions/src/sites/timezones';

export interface RollupSite {
  site: Site;
  assets: Asset[];
  assetSnapshots: QueryDocumentSnapshot<Asset>[];
}

export interface RollupDays {
  daysByAssetId: Map<string, ReadingDay[]>;
  /** The stored days around the written dates, by asset id, or null for the site. */
  snapshotsByOwner: Map<string | null, QueryDocumentSnapshot<ReadingDay>[]>;
}

/** `siteIds` are consecutive in ascending order, so one range holds their assets. Leaves out deleted sites. */
export async function readRollupSites(
  {firestore, clock}: ServerContext,
  {orgId, siteIds}: SiteGroup,
): Promise<RollupSite[]> {
  const [siteSnapshots, {docs}] = await Promise.all([
    firestore.getAll(...siteIds.map(siteId => getSiteCollection(firestore, orgId).doc(siteId))),
    getAssetCollection(firestore, orgId)
      .where('siteId', '>=', siteIds[0])
      .where('siteId', '<=', siteIds[siteIds.length - 1])
      .get(),
  ]);
  const snapshotsBySiteId = groupBy(docs, snapshot => snapshot.get('siteId') as string);
  return siteSnapshots.flatMap(siteSnapshot => {
    const site = siteSnapshot.data() as Site | undefined;
    const assetSnapshots = snapshotsBySiteId.get(siteSnapshot.id) ?? [];
    return site
      ? {
          // The site's own offsets go back only a few years, and imported history may be older.
          site: {...site, utcOffsets: getTimezoneOffsets(site.timezone, clock.now())},
          assets: assetSnapshots.map(snapshot => snapshot.data()),
          assetSnapshots,
        }
      : [];
  });
}

/** Returns null for a deleted site. */
export async function readRollupSite(
  context: ServerContext,
  {orgId, siteId}: SiteAddress,
): Promise<RollupSite | null> {
  return (await readRollupSites(context, {orgId, siteIds: [siteId]}))[0] ?? null;
}

function listOwners({site, assets}: RollupSite): SeriesOwner[] {
  return [{orgId: site.orgId, siteId: site.id, assetId: null}, ...assets.map(getAssetOwner)];
}

/** Returns every UTC date on which the site or one of its assets has a document. */
export async function listStoredDates(firestore: Firestore, rollupSite: RollupSite): Promise<IsoDate[]> {
  const dates = new Set<IsoDate>();
  for (const owner of listOwners(rollupSite)) {
    const {docs} = await getReadingDayCollection(firestore, owner).select().get();
    docs.forEach(({id}) => dates.add(id));
  }
  return [...dates].sort();
}

export async function readRollupDays(
  firestore: Firestore,
  rollupSite: RollupSite,
  writtenDates: readonly IsoDate[],
): Promise<RollupDays> {
  const {site, assets} = rollupSite;
  const range = getRollupRange(site.utcOffsets, writtenDates);
  const dates = listContextDates(range, Infinity);
  const snapshotsByOwner = new Map(
    await Promise.all(
      listOwners(rollupSite).map(async owner => {
        const {docs} = await queryReadingDays(firestore, owner, dates[0], dates[dates.length - 1]).get();
        return [owner.assetId, docs] as const;
      }),
    ),
  );
  const daysByAssetId = new Map(
    await Promise.all(
      assets.map(async asset => {
        const days = snapshotsByOwner.get(asset.id)?.map(snapshot => snapshot.data()) ?? [];
        const counterDays = await readCounterContext(firestore, asset, {days, dates, range});
        return [asset.id, sortDays([...counterDays, ...days])] as const;
      }),
    ),
  );
  return {daysByAssetId, snapshotsByOwner};
}
