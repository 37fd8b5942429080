import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {LocationFix} from 'domain/visits/locationFix';
import type {Visit} from 'domain/visits/types';
import {Card, DataBoundary, Notice, SectionLabel, Skeleton, Text} from 'src/components/common';
import {VISIT_MAP_HEIGHT, VisitMap} from 'src/components/visits/VisitMap';
import {useRoute} from 'src/hooks/useVisits';
import {useTrackerState} from 'src/hooks/useVisitTracker';
import {SPACING} from 'src/theme';

import {describeLastPoint} from '../detailViewModel';

function RouteMap({visit, route}: {visit: Visit; route: LocationFix[]}): ReactElement {
  if (route.length === 0) {
    return <Notice tone="neutral" icon="location-off" message="There are no positions for this visit." />;
  }
  // Without a check-out, the last position is where to start looking for the user.
  const lastPoint = visit.state === 'completed' ? null : route[route.length - 1];
  return (
    <Card padding="none">
      <VisitMap geofence={visit.geofence} route={route} currentPosition={lastPoint} />
      {lastPoint && (
        <Text variant="caption" color="secondary" selectable style={styles.caption}>
          {describeLastPoint(visit, lastPoint)}
        </Text>
      )}
    </Card>
  );
}

function ServerRoute({visit}: {visit: Visit}): ReactElement {
  return (
    <DataBoundary source={useRoute(visit.id)} skeleton={<Skeleton height={VISIT_MAP_HEIGHT} />} isCompact>
      {route => <RouteMap visit={visit} route={route} />}
    </DataBoundary>
  );
}

/** For the visit's user and managers. The phone's own route includes the points that are not sent yet. */
export function RouteSection({visit}: {visit: Visit}): ReactElement {
  const localRoute = useTrackerState(state => state.routes[visit.id]);
  return (
    <>
      <SectionLabel>Route</SectionLabel>
      {localRoute ? <RouteMap visit={visit} route={localRoute} /> : <ServerRoute visit={visit} />}
    </>
  );
}

const styles = StyleSheet.create({caption: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md}});
