import {useState, type ReactElement} from 'react';

import {Button, DataBoundary, Screen} from 'src/components/common';
import {HistorySection} from 'src/components/history/HistorySection';
import {useSiteAssets} from 'src/hooks/useAssets';
import {useIngestKeys} from 'src/hooks/useIngestKeys';
import {useOfflineReason} from 'src/hooks/useOfflineReason';
import {useSite} from 'src/hooks/useSites';
import type {RootScreenProps} from 'src/routes/types';

import {ChannelsSection} from './components/ChannelsSection';
import {CreateKeySheet} from './components/CreateKeySheet';
import {KeysSection} from './components/KeysSection';
import {LoggersSection} from './components/LoggersSection';
import {NewKeyScreen} from './components/NewKeyScreen';
import {RejectionsSection} from './components/RejectionsSection';
import {SourceIdsSection} from './components/SourceIdsSection';
import {listSourceAssets, type NewKey} from './viewModel';

export function DataSourcesScreen({route}: RootScreenProps<'DataSources'>): ReactElement {
  const {siteId} = route.params;
  const site = useSite(siteId);
  const keys = useIngestKeys(siteId);
  const assets = useSiteAssets(siteId);
  const offlineReason = useOfflineReason();
  const [isCreating, setIsCreating] = useState(false);
  // The key exists only in this state: it is never cached, and the server keeps only its hash.
  const [newKey, setNewKey] = useState<NewKey | null>(null);
  const sourceIds = listSourceAssets(assets.data ?? []).map(({sourceId}) => sourceId);

  if (newKey) {
    return (
      <NewKeyScreen
        newKey={newKey}
        siteName={site.data?.name}
        sourceIds={sourceIds}
        onClose={() => setNewKey(null)}
      />
    );
  }
  return (
    <Screen
      title="Data sources"
      subtitle={site.data?.name}
      footer={
        site.data && (
          <Button
            label="Create a key"
            icon="add"
            disabledReason={offlineReason}
            onPress={() => setIsCreating(true)}
          />
        )
      }>
      <DataBoundary source={site} missing={{message: 'This site has been deleted.'}}>
        {({utcOffsets}) => (
          <>
            <KeysSection keys={keys} utcOffsets={utcOffsets} />
            <RejectionsSection siteId={siteId} keys={keys.data ?? []} utcOffsets={utcOffsets} />
            {keys.data?.[0] && (
              <>
                <ChannelsSection siteId={siteId} />
                <LoggersSection readingsUrl={keys.data[0].readingsUrl} keyText={null} sourceIds={sourceIds} />
              </>
            )}
            <SourceIdsSection siteId={siteId} assets={assets} utcOffsets={utcOffsets} />
            <HistorySection siteId={siteId} />
          </>
        )}
      </DataBoundary>
      {isCreating && (
        <CreateKeySheet
          siteId={siteId}
          defaultName={`Logger ${(keys.data?.length ?? 0) + 1}`}
          onCreate={setNewKey}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
