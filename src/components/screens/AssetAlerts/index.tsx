import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {formatCount} from 'domain/format/numbers';
import {AlertRow} from 'src/components/alerts/AlertRow';
import {Card, DataBoundary, EmptyState, ListRow, ScreenList, SkeletonList} from 'src/components/common';
import {AssetTabScreen, useAssetScope} from 'src/components/screens/AssetDetail/AssetTabScreen';
import {useAssetAlerts} from 'src/hooks/useAlerts';
import {usePaging} from 'src/hooks/usePaging';

export function AssetAlertsScreen(): ReactElement {
  const navigation = useNavigation();
  const {site, asset} = useAssetScope();
  const {maxCount, loadNextPage} = usePaging(asset.id);
  const source = useAssetAlerts(asset.id, maxCount);
  const enabledRuleCount = asset.monitoring.rules.filter(({settings}) => settings.enabled).length;

  return (
    <AssetTabScreen isScrollable={false} hasConnectionNotice={false}>
      <Card padding="rows">
        <ListRow
          icon="tune"
          tone="accent"
          title="Alert rules"
          subtitle={enabledRuleCount > 0 ? `${formatCount(enabledRuleCount, 'rule')} on` : 'No rules on'}
          onPress={() => navigation.navigate('AlertRules', {assetId: asset.id})}
        />
      </Card>
      <DataBoundary skeleton={<SkeletonList rowCount={2} hasBadge />} source={source}>
        {alerts => (
          <ScreenList
            data={[...alerts.filter(alert => !alert.isResolved), ...alerts.filter(alert => alert.isResolved)]}
            keyExtractor={({id}) => id}
            renderItem={({item}) => <AlertRow alert={item} utcOffsets={site.utcOffsets} scope="asset" />}
            ListEmptyComponent={
              <EmptyState
                icon="task-alt"
                title="No alerts"
                message="This asset’s alerts appear here, and stay after they are resolved."
              />
            }
            onEndReached={() => loadNextPage(alerts.length)}
          />
        )}
      </DataBoundary>
    </AssetTabScreen>
  );
}
