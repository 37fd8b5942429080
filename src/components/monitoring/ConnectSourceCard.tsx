import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Card, EmptyState} from 'src/components/common';
import {useIsManager} from 'src/hooks/useIsManager';

interface ConnectSourceCardProps {
  siteId: string;
  /** Given when the readings must carry this asset's own data source ID. */
  asset?: {id: string; sourceId: string};
}

/** Says how to get the first reading in, or who can. */
export function ConnectSourceCard({siteId, asset}: ConnectSourceCardProps): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const common = {icon: 'sensors', title: 'No readings yet', isCompact: true} as const;
  if (!isManager) {
    return (
      <Card>
        <EmptyState {...common} message="Live values appear here once a manager connects a data source." />
      </Card>
    );
  }
  const sourceName = asset ? ` for “${asset.sourceId}”` : '';
  return (
    <Card>
      {asset?.sourceId === '' ? (
        <EmptyState
          {...common}
          message="Give this asset the ID that its logger sends, or add components that have one."
          action={{
            label: 'Set a data source ID',
            onPress: () => navigation.navigate('AssetEdit', {siteId, assetId: asset.id}),
          }}
        />
      ) : (
        <EmptyState
          {...common}
          message={`Point your logger or inverter at Fieldwatt. Readings${sourceName} appear here as soon as they arrive.`}
          action={{
            label: 'Connect a data source',
            onPress: () => navigation.navigate('DataSources', {siteId}),
          }}
        />
      )}
    </Card>
  );
}
