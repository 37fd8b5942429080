import type {ReactElement} from 'react';

import {DataBoundary, Screen, SkeletonList} from 'src/components/common';
import {VisitList} from 'src/components/visits/VisitList';
import {useSite} from 'src/hooks/useSites';
import {usePagedVisits} from 'src/hooks/useVisits';
import type {RootScreenProps} from 'src/routes/types';

export function SiteVisitsScreen({route}: RootScreenProps<'SiteVisits'>): ReactElement {
  const {siteId} = route.params;
  const source = usePagedVisits({siteId});
  return (
    <Screen title="Visit history" subtitle={useSite(siteId).data?.name} isScrollable={false}>
      <DataBoundary source={source} skeleton={<SkeletonList hasBadge />}>
        {visits => <VisitList visits={visits} onEndReached={source.loadMore} />}
      </DataBoundary>
    </Screen>
  );
}
