import {useMemo, useState, type ReactElement} from 'react';

import {findTypedAsset, indexAssets} from 'domain/energy/flowTree';
import {getAllDates, type PeriodEnergy} from 'domain/energy/periods';
import {
  DataBoundary,
  EmptyState,
  Notice,
  SectionLabel,
  SegmentedControl,
  Skeleton,
  SkeletonCard,
} from 'src/components/common';
import {AssetTabScreen, useAssetScope} from 'src/components/screens/AssetDetail/AssetTabScreen';
import {useDataTime} from 'src/hooks/useDataTime';
import {useAssetEnergy} from 'src/hooks/usePeriodEnergy';
import {ASSET_APPEARANCE, SIZES} from 'src/theme';

import {CalibrationSection} from './components/CalibrationSection';
import {TrendCard} from './components/TrendCard';
import {buildDegradation} from './degradationViewModel';
import {CONDITION_PERIODS, listIndicatorCards, type ConditionPeriod} from './viewModel';

const PERIOD_OPTIONS = (Object.keys(CONDITION_PERIODS) as ConditionPeriod[]).map(value => ({
  value,
  label: CONDITION_PERIODS[value].label,
}));

const SKELETON = (
  <>
    <Skeleton height={SIZES.control} radius="full" />
    <SkeletonCard height={310} />
    <SkeletonCard height={310} />
  </>
);

function ConditionCards({history: {days, lastDate: today}}: {history: PeriodEnergy}): ReactElement {
  const {
    site: {utcOffsets},
    asset,
    siteAssets,
  } = useAssetScope();
  const [period, setPeriod] = useState<ConditionPeriod>('month');
  const cards = useMemo(
    () => listIndicatorCards(days, period, today, utcOffsets),
    [days, period, today, utcOffsets],
  );
  const degradation = useMemo(
    () => buildDegradation(asset, days, today, utcOffsets),
    [asset, days, today, utcOffsets],
  );
  const {tone} = ASSET_APPEARANCE[(findTypedAsset(asset, indexAssets(siteAssets)) ?? asset).type];

  if (cards.length === 0) {
    return (
      <EmptyState
        icon="monitor-heart"
        title="No condition data yet"
        message="Trends appear here once this asset reports temperature, efficiency or state of charge, or its output can be compared with a weather sensor or a similar asset."
      />
    );
  }
  return (
    <>
      <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      {cards.map(card => (
        <TrendCard key={card.heading} card={card} tone={tone} utcOffsets={utcOffsets} />
      ))}
      {degradation && (
        <>
          <SectionLabel>Over its lifetime</SectionLabel>
          <TrendCard card={degradation.card} tone={tone} utcOffsets={utcOffsets}>
            {degradation.comparison && (
              <Notice
                tone={degradation.comparison.isWarning ? 'warning' : 'neutral'}
                message={degradation.comparison.message}
              />
            )}
          </TrendCard>
        </>
      )}
    </>
  );
}

export function AssetConditionScreen(): ReactElement {
  const {site, asset, source} = useAssetScope();
  const {now} = useDataTime(source);
  const history = useAssetEnergy(asset, site, getAllDates(site.utcOffsets, now));
  return (
    <AssetTabScreen
      hasConnectionNotice={false}
      onRefresh={history.refresh}
      isRefreshing={history.isLoading && history.data !== undefined}>
      <DataBoundary source={history} skeleton={SKELETON}>
        {data => <ConditionCards history={data} />}
      </DataBoundary>
      <CalibrationSection now={now} />
    </AssetTabScreen>
  );
}
