import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {listAncestors} from 'domain/assets/tree';
import {MAX_COMPONENT_DEPTH} from 'domain/assets/types';
import {Card, ListRow, SectionLabel} from 'src/components/common';
import {AssetList} from 'src/components/monitoring/AssetList';
import {buildAssetRows} from 'src/components/monitoring/assetRowViewModel';
import {useAssetScope} from 'src/components/screens/AssetDetail/AssetTabScreen';
import {useIsManager} from 'src/hooks/useIsManager';
import type {DataTime} from 'src/utils/freshness';

export function ComponentsSection({time}: {time: DataTime}): ReactElement | null {
  const navigation = useNavigation();
  const {site, asset, siteAssets} = useAssetScope();
  const canAdd = useIsManager() && listAncestors(asset, siteAssets).length < MAX_COMPONENT_DEPTH;
  const children = siteAssets.filter(({parentId}) => parentId === asset.id);
  const addComponent = (): void => navigation.navigate('AssetEdit', {siteId: site.id, parentId: asset.id});

  if (children.length > 0) {
    return (
      <>
        <SectionLabel action={canAdd ? {label: 'Add component', onPress: addComponent} : undefined}>
          Components
        </SectionLabel>
        <AssetList siteId={site.id} rows={buildAssetRows(children, siteAssets, site.utcOffsets, time)} />
      </>
    );
  }
  return canAdd ? (
    <>
      <SectionLabel>Components</SectionLabel>
      <Card padding="rows">
        <ListRow
          icon="add"
          tone="accent"
          title="Add component"
          subtitle="A part to follow on its own"
          onPress={addComponent}
        />
      </Card>
    </>
  ) : null;
}
