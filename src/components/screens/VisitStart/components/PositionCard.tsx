import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {LocationFix} from 'domain/visits/locationFix';
import type {Geofence} from 'domain/visits/types';
import {Card, EmptyState, ListRow, PermissionDeniedState, Skeleton} from 'src/components/common';
import {VISIT_MAP_HEIGHT, VisitMap} from 'src/components/visits/VisitMap';
import type {PermissionStatus} from 'src/device/permissions';
import {SPACING} from 'src/theme';

import {describePosition} from '../viewModel';

interface PositionCardProps {
  permissionStatus: PermissionStatus | undefined;
  geofence: Geofence;
  fix: LocationFix | null;
}

export function PositionCard({permissionStatus, geofence, fix}: PositionCardProps): ReactElement {
  if (permissionStatus === undefined) {
    return <Skeleton height={VISIT_MAP_HEIGHT + 70} />;
  }
  if (permissionStatus === 'undetermined') {
    return (
      <Card>
        <EmptyState
          icon="share-location"
          title="Location, only during a visit"
          message="From check-in to check-out, Fieldwatt records your route, also with the screen locked. It proves that you were here and checks you out when you leave. Only you and your managers see it."
          isCompact
        />
      </Card>
    );
  }
  if (permissionStatus === 'denied') {
    return (
      <Card>
        <PermissionDeniedState
          icon="location-off"
          title="Location is off"
          message="Checking in by QR code or proximity needs your precise location. Without it, the visit is marked unverified and has no route."
          isCompact
        />
      </Card>
    );
  }
  const {icon, tone, title, detail} = describePosition(geofence, fix);
  return (
    <Card padding="none">
      <VisitMap geofence={geofence} currentPosition={fix} />
      <View style={styles.status}>
        <ListRow icon={icon} tone={tone} title={title} subtitle={detail} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({status: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs}});
