import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Coordinates} from 'domain/sites/types';
import type {Geofence} from 'domain/visits/types';
import {useDevice} from 'src/device';

export const VISIT_MAP_HEIGHT = 200;

interface VisitMapProps {
  geofence: Geofence;
  route?: readonly Coordinates[];
  currentPosition?: Coordinates | null;
}

/** For the top of a Card without padding. */
export const VisitMap = memo(({geofence, route, currentPosition}: VisitMapProps): ReactElement => {
  const {SiteMap} = useDevice().views;
  return (
    <View
      accessible
      role="img"
      aria-label={route ? 'Map of the route' : 'Map of the site'}
      style={styles.map}>
      <SiteMap
        center={geofence}
        geofenceRadiusM={geofence.radiusM}
        route={route}
        currentPosition={currentPosition}
      />
    </View>
  );
});

const styles = StyleSheet.create({map: {height: VISIT_MAP_HEIGHT}});
