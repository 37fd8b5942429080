import type {ReactElement} from 'react';

import type {Site} from 'domain/sites/types';
import {Card, DataBoundary, EmptyState, SectionLabel} from 'src/components/common';
import {AssetList} from 'src/components/monitoring/AssetList';
import {buildAssetRows} from 'src/components/monitoring/assetRowViewModel';
import {useSiteAssets} from 'src/hooks/useAssets';
import {useDataTime} from 'src/hooks/useDataTime';
import {useIsManager} from 'src/hooks/useIsManager';

import {selectListedAssets} from '../viewModel';

export function AssetsSection({site}: {site: Site}): ReactElement {
  const assets = useSiteAssets(site.id);
  const time = useDataTime(assets);
  const emptyMessage = useIsManager()
    ? 'Add the panels, turbines, batteries and meters that are on this site.'
    : 'Assets appear here as soon as a manager adds them.';
  return (
    <>
      <SectionLabel>Assets</SectionLabel>
      <DataBoundary source={assets} isCompact>
        {data =>
          data.length === 0 ? (
            <Card>
              <EmptyState icon="solar-power" title="No assets yet" message={emptyMessage} isCompact />
            </Card>
          ) : (
            <AssetList
              siteId={site.id}
              rows={buildAssetRows(selectListedAssets(data), data, site.utcOffsets, time)}
            />
          )
        }
      </DataBoundary>
    </>
  );
}
