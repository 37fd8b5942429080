import {useState, type ReactElement} from 'react';

import type {HistoryFilter, HistoryItem} from 'domain/notebooks/history';
import type {UtcOffsets} from 'domain/time';
import {AlertRow} from 'src/components/alerts/AlertRow';
import {ChipRow, DataBoundary, EmptyState, ScreenList, type Option} from 'src/components/common';
import {ServiceRecordCard} from 'src/components/reports/ServiceRecordCard';
import {AssetTabScreen, useAssetScope} from 'src/components/screens/AssetDetail/AssetTabScreen';
import {VisitRow} from 'src/components/visits/VisitRow';
import {useAssetHistory} from 'src/hooks/useAssetHistory';
import {useHasFieldRole} from 'src/hooks/useHasFieldRole';

import {SnapshotCard} from './components/SnapshotCard';

const FILTER_OPTIONS: Option<HistoryFilter>[] = [
  {value: 'all', label: 'All'},
  {value: 'visit', label: 'Visits'},
  {value: 'alert', label: 'Alerts'},
  {value: 'snapshot', label: 'Edits'},
];

const EMPTY_MESSAGES: Record<HistoryFilter, string> = {
  all: 'This asset’s service history builds up here, newest first.',
  visit: 'A visit appears here when its summary names this asset.',
  alert: 'This asset has had no alerts.',
  snapshot: 'Each change to the notebook appears here, with what it replaced.',
};

function HistoryRow({item, utcOffsets}: {item: HistoryItem; utcOffsets: UtcOffsets}): ReactElement {
  switch (item.kind) {
    case 'snapshot':
      // The key keeps a recycled row from showing another snapshot's access details.
      return <SnapshotCard key={item.id} snapshot={item.snapshot} utcOffsets={utcOffsets} />;
    case 'visit':
      return <VisitRow visit={item.visit} />;
    case 'alert':
      return <AlertRow alert={item.alert} utcOffsets={utcOffsets} scope="asset" />;
  }
}

export function AssetHistoryScreen(): ReactElement {
  const {site, asset} = useAssetScope();
  const hasFieldRole = useHasFieldRole();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const source = useAssetHistory(asset.id, filter);
  return (
    <AssetTabScreen hasConnectionNotice={false} isScrollable={false}>
      <ServiceRecordCard assetId={asset.id} />
      <ChipRow
        options={FILTER_OPTIONS.filter(({value}) => hasFieldRole || value !== 'snapshot')}
        value={filter}
        onChange={setFilter}
      />
      <DataBoundary source={source}>
        {items =>
          items.length === 0 ? (
            <EmptyState icon="history" title="Nothing here yet" message={EMPTY_MESSAGES[filter]} />
          ) : (
            <ScreenList
              key={filter}
              data={items}
              keyExtractor={({kind, id}) => `${kind}/${id}`}
              getItemType={({kind}) => kind}
              renderItem={({item}) => <HistoryRow item={item} utcOffsets={site.utcOffsets} />}
              onEndReached={source.loadMore}
            />
          )
        }
      </DataBoundary>
    </AssetTabScreen>
  );
}
