import type {ReactElement} from 'react';

import type {ChartPeriod} from 'domain/charts/powerChart';
import {getRecentDates} from 'domain/energy/periods';
import type {Site} from 'domain/sites/types';
import type {EpochMs} from 'domain/time';
import {SectionLabel} from 'src/components/common';
import type {AssetState} from 'src/components/monitoring/assetState';
import {EnergyStats} from 'src/components/monitoring/EnergyStats';
import {PERIODS} from 'src/components/monitoring/periods';
import {useAssetEnergy, useSiteEnergy} from 'src/hooks/usePeriodEnergy';

import {buildAssetStats} from '../statsViewModel';

interface TotalsSectionProps {
  site: Site;
  state: AssetState;
  period: ChartPeriod;
  now: EpochMs;
}

export function TotalsSection({site, state, period, now}: TotalsSectionProps): ReactElement {
  const dates = getRecentDates(site.utcOffsets, now, PERIODS[period].dayCount);
  const energy = useAssetEnergy(state.asset, site, dates);
  const siteEnergy = useSiteEnergy(site, dates);
  return (
    <>
      <SectionLabel>{PERIODS[period].totalsLabel}</SectionLabel>
      <EnergyStats
        source={energy}
        buildStats={({days}) => buildAssetStats({state, site, days, siteDays: siteEnergy.data?.days})}
      />
    </>
  );
}
