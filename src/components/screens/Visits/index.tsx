import {useState, type ReactElement} from 'react';

import {ChipRow, DataBoundary, EmptyState, IconButton, Screen, SkeletonList} from 'src/components/common';
import {VisitList} from 'src/components/visits/VisitList';
import {useIsManager} from 'src/hooks/useIsManager';
import {useOrganisation} from 'src/hooks/useOrganisation';
import {useOrganisationActiveVisits, usePagedVisits} from 'src/hooks/useVisits';

import {SitePicker} from './SitePicker';

const FILTER_OPTIONS = [
  {value: false, label: 'Everyone'},
  {value: true, label: 'Mine'},
];

export function VisitsScreen(): ReactElement {
  const {userId, organisationName} = useOrganisation().member;
  const [isOwnOnly, setIsOwnOnly] = useState(!useIsManager());
  const [isPickingSite, setIsPickingSite] = useState(false);
  const source = usePagedVisits(isOwnOnly ? {userId} : {});
  // An active visit can be older than the first page.
  const activeVisits = useOrganisationActiveVisits().filter(
    visit => (!isOwnOnly || visit.userId === userId) && !source.data?.some(({id}) => id === visit.id),
  );
  const pickSite = (): void => setIsPickingSite(true);

  return (
    <Screen
      isRoot
      title="Visits"
      subtitle={organisationName}
      isScrollable={false}
      actions={<IconButton icon="add" label="Start a visit" onPress={pickSite} />}>
      <ChipRow options={FILTER_OPTIONS} value={isOwnOnly} onChange={setIsOwnOnly} />
      <DataBoundary source={source} skeleton={<SkeletonList hasBadge />}>
        {visits =>
          visits.length === 0 ? (
            <EmptyState
              icon="engineering"
              title={isOwnOnly ? 'You haven’t made a visit yet' : 'No visits yet'}
              message="Check in when you reach a site. The times, route and work done are kept here."
              action={{label: 'Choose a site', icon: 'place', onPress: pickSite}}
            />
          ) : (
            <VisitList visits={[...visits, ...activeVisits]} showsSite onEndReached={source.loadMore} />
          )
        }
      </DataBoundary>
      {isPickingSite && <SitePicker onClose={() => setIsPickingSite(false)} />}
    </Screen>
  );
}
