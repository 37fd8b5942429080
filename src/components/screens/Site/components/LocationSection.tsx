import {useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {Site} from 'domain/sites/types';
import {Card, SectionLabel} from 'src/components/common';
import {useDevice} from 'src/device';

export function LocationSection({site: {name, lat, lng, geofenceRadiusM}}: {site: Site}): ReactElement {
  const {SiteMap} = useDevice().views;
  const center = useMemo(() => ({lat, lng}), [lat, lng]);
  return (
    <>
      <SectionLabel>Location</SectionLabel>
      <Card padding="none" accessibilityLabel={`Map of ${name}`} style={styles.map}>
        <SiteMap center={center} geofenceRadiusM={geofenceRadiusM} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({map: {height: 160}});
