import {useState, type ReactElement} from 'react';

import type {Site} from 'domain/sites/types';
import type {EpochMs} from 'domain/time';
import {SectionLabel, SegmentedControl} from 'src/components/common';
import {EnergyStats} from 'src/components/monitoring/EnergyStats';
import {useSiteEnergy} from 'src/hooks/usePeriodEnergy';

import {ENERGY_PERIOD_OPTIONS, getEnergyDates, type EnergyPeriod} from '../energyPeriods';
import {buildSiteStats} from '../viewModel';
import {EnergyChartCard} from './EnergyChartCard';

export function EnergySection({site, now}: {site: Site; now: EpochMs}): ReactElement {
  const [period, setPeriod] = useState<EnergyPeriod>('24h');
  const energy = useSiteEnergy(site, getEnergyDates(period, site.utcOffsets, now));
  return (
    <>
      <SectionLabel>Energy</SectionLabel>
      <SegmentedControl label="Period" options={ENERGY_PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      {period !== '24h' && energy.data && (
        <EnergyChartCard key={period} period={period} energy={energy.data} />
      )}
      <EnergyStats source={energy} buildStats={({days}) => buildSiteStats(site, days)} />
    </>
  );
}
