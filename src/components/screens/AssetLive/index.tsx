import {useState, type ReactElement} from 'react';

import type {ChartPeriod} from 'domain/charts/powerChart';
import {indexAssets} from 'domain/energy/flowTree';
import {Notice} from 'src/components/common';
import {HistorySection} from 'src/components/history/HistorySection';
import {getAssetState} from 'src/components/monitoring/assetState';
import {ConnectSourceCard} from 'src/components/monitoring/ConnectSourceCard';
import {AssetTabScreen, useAssetScope} from 'src/components/screens/AssetDetail/AssetTabScreen';
import {useDataTime} from 'src/hooks/useDataTime';
import {useHasFieldRole} from 'src/hooks/useHasFieldRole';
import {useIsManager} from 'src/hooks/useIsManager';
import {ASSET_APPEARANCE} from 'src/theme';

import {ComponentsSection} from './components/ComponentsSection';
import {DetailsSection} from './components/DetailsSection';
import {AddReadingButton, ManualMeterSection, ReplaceMeterRow} from './components/MeterSections';
import {PowerCard} from './components/PowerCard';
import {TotalsSection} from './components/TotalsSection';
import {listDetails, listReadings, suggestBetterExpectation} from './viewModel';

export function AssetLiveScreen(): ReactElement {
  const {site, asset, siteAssets, source} = useAssetScope();
  const time = useDataTime(source);
  const [period, setPeriod] = useState<ChartPeriod>('24h');
  const state = getAssetState(asset, indexAssets(siteAssets), time.asOf);
  const isFedByComponents =
    asset.sourceId === '' &&
    siteAssets.some(({parentId, sourceId}) => parentId === asset.id && sourceId !== '');
  const canAddReading = useHasFieldRole() && asset.isReadManually;
  const suggestion = useIsManager() ? suggestBetterExpectation(asset) : null;

  return (
    <AssetTabScreen footer={canAddReading && <AddReadingButton />}>
      {asset.isReadManually ? (
        <ManualMeterSection tone={ASSET_APPEARANCE[state.machineType].tone}>
          <TotalsSection site={site} state={state} period="30d" now={time.now} />
        </ManualMeterSection>
      ) : asset.lastSeenAt === null ? (
        <ConnectSourceCard siteId={site.id} asset={isFedByComponents ? undefined : asset} />
      ) : (
        <>
          <PowerCard site={site} state={state} time={time} period={period} onChangePeriod={setPeriod} />
          <TotalsSection site={site} state={state} period={period} now={time.now} />
          {suggestion !== null && <Notice tone="neutral" icon="tips-and-updates" message={suggestion} />}
        </>
      )}
      <ComponentsSection time={time} />
      <DetailsSection title="Latest readings" details={listReadings(state)} />
      <DetailsSection title="About" details={listDetails(asset)} />
      <ReplaceMeterRow />
      <HistorySection siteId={site.id} assetId={asset.id} />
    </AssetTabScreen>
  );
}
