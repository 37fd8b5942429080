import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {DataBoundary, EmptyState, OptionSheet} from 'src/components/common';
import {listSiteOptions} from 'src/components/monitoring/siteOptions';
import {useSites} from 'src/hooks/useSites';

export function SitePicker({onClose}: {onClose(): void}): ReactElement {
  const navigation = useNavigation();
  const source = useSites();
  return (
    <OptionSheet
      isVisible
      title="Which site are you visiting?"
      options={listSiteOptions(source.data ?? [])}
      placeholder={
        <DataBoundary source={source} isCompact>
          {() => (
            <EmptyState
              icon="place"
              title="No sites yet"
              message="A manager adds sites in Portfolio."
              isCompact
            />
          )}
        </DataBoundary>
      }
      onSelect={siteId => navigation.navigate('VisitStart', {siteId})}
      onClose={onClose}
    />
  );
}
