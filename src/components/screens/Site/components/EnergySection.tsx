import {useState, type ReactElement} from 'react';

import type {ChartPeriod} from 'domain/charts/powerChart';
import {getRecentDates} from 'domain/energy/periods';
import type {Site} from 'domain/sites/types';
import type {EpochMs} from 'domain/time';
import {SectionLabel, SegmentedControl} from 'src/components/common';
import {EnergyStats} from 'src/components/monitoring/EnergyStats';
import {PERIOD_KEYS, PERIODS} from 'src/components/monitoring/periods';
import {useSiteEnergy} from 'src/hooks/usePeriodEnergy';

import {buildSiteStats} from '../viewModel';

const PERIOD_OPTIONS = PERIOD_KEYS.map(value => ({
  value,
  label: value === '24h' ? 'Today' : `${PERIODS[value].dayCount} days`,
}));

export function EnergySection({site, now}: {site: Site; now: EpochMs}): ReactElement {
  const [period, setPeriod] = useState<ChartPeriod>('24h');
  const energy = useSiteEnergy(site, getRecentDates(site.utcOffsets, now, PERIODS[period].dayCount));
  return (
    <>
      <SectionLabel>Energy</SectionLabel>
      <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      <EnergyStats source={energy} buildStats={({days}) => buildSiteStats(site, days)} />
    </>
  );
}
