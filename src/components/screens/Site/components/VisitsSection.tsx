import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Card, DataBoundary, EmptyState, SectionLabel} from 'src/components/common';
import {VisitRow} from 'src/components/visits/VisitRow';
import {useLatestVisits} from 'src/hooks/useVisits';

const SHOWN_VISIT_COUNT = 3;

export function VisitsSection({siteId}: {siteId: string}): ReactElement {
  const navigation = useNavigation();
  const source = useLatestVisits({siteId}, SHOWN_VISIT_COUNT + 1);
  const hasMore = (source.data?.length ?? 0) > SHOWN_VISIT_COUNT;
  return (
    <>
      <SectionLabel
        action={
          hasMore ? {label: 'See all', onPress: () => navigation.navigate('SiteVisits', {siteId})} : undefined
        }>
        Visit history
      </SectionLabel>
      <DataBoundary source={source} isCompact>
        {visits =>
          visits.length === 0 ? (
            <Card>
              <EmptyState
                icon="engineering"
                tone="neutral"
                title="No visits yet"
                message="Each check-in builds this site’s service history."
                isCompact
              />
            </Card>
          ) : (
            visits.slice(0, SHOWN_VISIT_COUNT).map(visit => <VisitRow key={visit.id} visit={visit} />)
          )
        }
      </DataBoundary>
    </>
  );
}
