import {useEffect, useMemo, useRef} from 'react';

import type {Asset} from 'domain/assets/types';
import {summarisePeriod, type DateRange, type LiveDayTotals, type PeriodEnergy} from 'domain/energy/periods';
import type {SeriesOwner} from 'domain/readings/readingDay';
import {unpackDayTotals, YEAR_LAYOUT} from 'domain/rollups/rollupDocument';
import type {Site} from 'domain/sites/types';
import type {UtcOffsets} from 'domain/time';
import {createSeriesReader} from 'src/networking/readings';

import {useCachedQuery, type QueryData} from './useCachedQuery';
import {useOrganisation} from './useOrganisation';

function usePeriodEnergy(
  owner: Pick<SeriesOwner, 'siteId' | 'assetId'>,
  liveDay: LiveDayTotals | null,
  {firstDate, lastDate}: DateRange,
  utcOffsets: UtcOffsets,
): QueryData<PeriodEnergy> {
  const {backend} = useOrganisation();
  const [firstId, lastId] = [firstDate, lastDate].map(date => date.slice(0, YEAR_LAYOUT.idLength));
  const stored = useCachedQuery({
    collection: 'dayTotals',
    id: `${owner.assetId ?? owner.siteId}/${firstId}-${lastId}`,
    load: async () => unpackDayTotals(await createSeriesReader(backend, owner).readYears({firstId, lastId})),
  });

  // When the live values move on to a new day, the previous day must come from its rollup.
  const {refresh} = stored;
  const liveDate = liveDay?.date;
  const previousLiveDate = useRef(liveDate);
  useEffect(() => {
    if (previousLiveDate.current !== liveDate) {
      previousLiveDate.current = liveDate;
      refresh();
    }
  }, [liveDate, refresh]);

  return useMemo(() => {
    const {data: days, updatedAt: readAt, isPlaceholder} = stored;
    // The days of other years would give a total that is too low.
    const isAvailable = days !== undefined && readAt !== undefined && !isPlaceholder;
    // The live day needs no rollup, so it is shown at once and offline.
    const isLiveDayOnly = firstDate === lastDate && firstDate === liveDay?.date;
    const rollups = isAvailable ? {days, readAt} : {days: [], readAt: 0};
    const data =
      isAvailable || isLiveDayOnly
        ? summarisePeriod(rollups, liveDay, {firstDate, lastDate}, utcOffsets)
        : undefined;
    return {...stored, data, isPlaceholder: false};
  }, [stored, liveDay, firstDate, lastDate, utcOffsets]);
}

/** Reads one document for each calendar year of `dates`. Today's energy follows the live `asset`. */
export function useAssetEnergy(
  asset: Asset,
  site: Pick<Site, 'utcOffsets'>,
  dates: DateRange,
): QueryData<PeriodEnergy> {
  return usePeriodEnergy(
    {siteId: asset.siteId, assetId: asset.id},
    asset.energyToday,
    dates,
    site.utcOffsets,
  );
}

export function useSiteEnergy(site: Site, dates: DateRange): QueryData<PeriodEnergy> {
  return usePeriodEnergy({siteId: site.id, assetId: null}, site.summary.energyToday, dates, site.utcOffsets);
}
