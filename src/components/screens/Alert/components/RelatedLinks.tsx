import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {Alert} from 'domain/alerts/alert';
import type {Asset} from 'domain/assets/types';
import {Card, ListRow} from 'src/components/common';
import {useHasFieldRole} from 'src/hooks/useHasFieldRole';
import {ASSET_APPEARANCE} from 'src/theme';

interface RelatedLinksProps {
  alert: Alert;
  asset: Asset | null;
  responsibleComponent: Asset | null;
}

export function RelatedLinks({alert, asset, responsibleComponent}: RelatedLinksProps): ReactElement {
  const navigation = useNavigation();
  const hasFieldRole = useHasFieldRole();
  const {id: alertId, siteId, visitId, supersededBy} = alert;
  const isDegradation = alert.kind === 'degradation';
  return (
    <Card padding="rows">
      {supersededBy !== undefined && (
        <ListRow
          icon="warning-amber"
          tone="warning"
          title="The alert that replaced this one"
          onPress={() => navigation.dispatch(StackActions.push('Alert', {alertId: supersededBy}))}
        />
      )}
      {responsibleComponent && (
        <ListRow
          icon="memory"
          tone="warning"
          title={responsibleComponent.name}
          subtitle="Most of the shortfall"
          onPress={() => navigation.navigate('AssetDetail', {siteId, assetId: responsibleComponent.id})}
        />
      )}
      {asset && (
        <ListRow
          {...ASSET_APPEARANCE[asset.type]}
          title={asset.name}
          subtitle={isDegradation ? 'See the trend behind this alert' : 'Live power, condition and notebook'}
          onPress={() =>
            navigation.navigate('AssetDetail', {
              siteId,
              assetId: asset.id,
              screen: isDegradation ? 'Condition' : 'Live',
            })
          }
        />
      )}
      {asset && alert.ruleId !== null && (
        <ListRow
          icon="tune"
          title="Alert rules"
          onPress={() => navigation.navigate('AlertRules', {assetId: asset.id})}
        />
      )}
      {visitId !== null && (
        <ListRow
          icon="engineering"
          title="The visit"
          subtitle={alert.visitUser?.displayName}
          onPress={() => navigation.navigate('Visit', {visitId})}
        />
      )}
      <ListRow icon="place" title={alert.siteName} onPress={() => navigation.navigate('Site', {siteId})} />
      {hasFieldRole && asset && alert.state === 'open' && (
        <ListRow
          icon="engineering"
          tone="accent"
          title="Start a visit for this alert"
          onPress={() => navigation.navigate('VisitStart', {siteId, alertId})}
        />
      )}
    </Card>
  );
}
