import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {BottomSheet, DataBoundary, EmptyState, OptionSheet} from 'src/components/common';
import {listSiteOptions} from 'src/components/monitoring/siteOptions';
import {useSites} from 'src/hooks/useSites';

const TITLE = 'Which site are you visiting?';

export function SitePicker({onClose}: {onClose(): void}): ReactElement {
  const navigation = useNavigation();
  const source = useSites();
  if (!source.data?.length) {
    return (
      <BottomSheet isVisible title={TITLE} onClose={onClose}>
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
      </BottomSheet>
    );
  }
  return (
    <OptionSheet
      isVisible
      title={TITLE}
      options={listSiteOptions(source.data)}
      onSelect={siteId => navigation.navigate('VisitStart', {siteId})}
      onClose={onClose}
    />
  );
}
