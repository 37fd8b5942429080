import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {DataBoundary, EmptyState, OptionSheet} from 'src/components/common';
import {listSiteOptions} from 'src/components/monitoring/siteOptions';
import {useIsManager} from 'src/hooks/useIsManager';
import {useSites} from 'src/hooks/useSites';

export function SitePicker({onClose}: {onClose(): void}): ReactElement {
  const navigation = useNavigation();
  const source = useSites();
  const isManager = useIsManager();

  function addSite(): void {
    onClose();
    navigation.navigate('SiteEdit');
  }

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
              message={isManager ? 'Every visit is to a site.' : 'A manager adds sites in Portfolio.'}
              action={isManager ? {label: 'Add a site', icon: 'add', onPress: addSite} : undefined}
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
