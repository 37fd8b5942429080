import {useNavigation} from '@react-navigation/native';
import {Fragment, useState, type ReactElement} from 'react';

import type {Asset} from 'domain/assets/types';
import {MINUTE_MS, type UtcOffsets} from 'domain/time';
import {
  Button,
  Card,
  DataBoundary,
  Divider,
  EmptyState,
  ListRow,
  SectionLabel,
  StatusLine,
} from 'src/components/common';
import type {LiveData} from 'src/hooks/useLiveData';
import {useNow} from 'src/hooks/useNow';
import {ASSET_APPEARANCE} from 'src/theme';

import {describeLastReading, listSourceAssets} from '../viewModel';

const INITIAL_ROW_COUNT = 6;
const PAGE_ROW_COUNT = 30;

interface SourceIdsSectionProps {
  siteId: string;
  assets: LiveData<Asset[]>;
  utcOffsets: UtcOffsets;
}

export function SourceIdsSection({siteId, assets, utcOffsets}: SourceIdsSectionProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const sourceAssets = listSourceAssets(assets.data ?? []);
  return (
    <>
      <SectionLabel>Data source IDs</SectionLabel>
      <DataBoundary source={assets} isCompact>
        {() =>
          sourceAssets.length === 0 ? (
            <Card>
              <EmptyState
                icon="sensors"
                tone="info"
                title="Nothing to send to yet"
                message="Readings belong to an asset, so add one first."
                action={{
                  label: 'Add asset',
                  variant: 'secondary',
                  onPress: () => navigation.navigate('AssetEdit', {siteId}),
                }}
                isCompact
              />
            </Card>
          ) : (
            <Card padding="rows">
              {sourceAssets.slice(0, rowCount).map((asset, index) => (
                <Fragment key={asset.id}>
                  {index > 0 && <Divider />}
                  <ListRow
                    {...ASSET_APPEARANCE[asset.type]}
                    title={asset.name}
                    subtitle={
                      <StatusLine
                        status={asset.status === 'offline' ? 'offline' : 'ok'}
                        label={`${asset.sourceId} · ${describeLastReading(asset, utcOffsets, now)}`}
                      />
                    }
                    onPress={() => navigation.navigate('AssetEdit', {siteId, assetId: asset.id})}
                  />
                </Fragment>
              ))}
              {sourceAssets.length > rowCount && (
                <Button
                  label="Show more"
                  variant="text"
                  isCompact
                  onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
                />
              )}
            </Card>
          )
        }
      </DataBoundary>
    </>
  );
}
