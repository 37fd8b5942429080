import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {
  Button,
  Card,
  DataBoundary,
  Screen,
  SectionLabel,
  Skeleton,
  SkeletonCard,
  Timeline,
} from 'src/components/common';
import {LogbookSection} from 'src/components/logbook/LogbookSection';
import {UnsentCheckInNotice} from 'src/components/visits/UnsentCheckInNotice';
import {useIsManager} from 'src/hooks/useIsManager';
import {useIsVisitOwner} from 'src/hooks/useIsVisitOwner';
import {useVisit} from 'src/hooks/useVisits';

import {buildTimeline} from '../detailViewModel';
import {OverviewSection} from './OverviewSection';
import {RouteSection} from './RouteSection';
import {WorkSection} from './WorkSection';

const SKELETON = (
  <>
    <Skeleton height={84} width="65%" />
    <Skeleton height={92} />
    <SkeletonCard height={200} />
  </>
);

export function VisitDetail({visitId}: {visitId: string}): ReactElement {
  const navigation = useNavigation();
  const source = useVisit(visitId);
  const isManager = useIsManager();
  const isOwner = useIsVisitOwner(source.data);
  const hasSummary = source.data?.summarySavedAt !== null;

  return (
    <Screen
      title="Visit"
      subtitle={source.data?.siteName}
      footer={
        isOwner &&
        source.data?.state !== 'active' && (
          <Button
            label={hasSummary ? 'Edit summary' : 'Add summary'}
            icon="edit-note"
            variant={hasSummary ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate('VisitSummary', {visitId})}
          />
        )
      }>
      <DataBoundary source={source} skeleton={SKELETON} missing={{message: 'This visit can’t be found.'}}>
        {visit => (
          <>
            <UnsentCheckInNotice visit={visit} />
            <OverviewSection visit={visit} />
            {visit.state !== 'active' && <WorkSection visit={visit} />}
            <LogbookSection visit={visit} />
            {visit.isTracked && (isOwner || isManager) && <RouteSection visit={visit} />}
            <SectionLabel>Timeline</SectionLabel>
            <Card>
              <Timeline events={buildTimeline(visit)} />
            </Card>
          </>
        )}
      </DataBoundary>
    </Screen>
  );
}
