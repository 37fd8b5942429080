import {useEffect, useEffectEvent, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Circle, Marker, Polyline, type LatLng} from 'react-native-maps';

import type {Coordinates} from 'domain/sites/types';
import {getMapViewport} from 'src/device/mapViewport';
import type {SiteMapProps} from 'src/device/views';
import {createThemedStyles, useTheme} from 'src/theme';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};

function toLatLng({lat, lng}: Coordinates): LatLng {
  return {latitude: lat, longitude: lng};
}

export function SiteMap(props: SiteMapProps): ReactElement {
  const {
    center,
    geofenceRadiusM,
    route = [],
    currentPosition,
    isInteractive = false,
    onPressPosition,
  } = props;
  const {mode, tones} = useTheme();
  const styles = useStyles();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasUserMoved, setHasUserMoved] = useState(false);
  const viewport = getMapViewport(props);
  const {latitude, longitude, latitudeDelta, longitudeDelta} = viewport;

  useEffect(() => {
    if (isReady && !hasUserMoved) {
      mapRef.current?.animateToRegion({latitude, longitude, latitudeDelta, longitudeDelta});
    }
  }, [isReady, hasUserMoved, latitude, longitude, latitudeDelta, longitudeDelta]);

  // Once the user has moved the map, it keeps their zoom and follows only the pin.
  const followPin = useEffectEvent(() => {
    if (hasUserMoved && center !== null) {
      mapRef.current?.animateCamera({center: toLatLng(center)});
    }
  });
  useEffect(() => followPin(), [center?.lat, center?.lng]);

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents={isInteractive || onPressPosition ? 'auto' : 'none'}>
      <MapView
        // Android reads the colour scheme only when it creates the map.
        key={mode}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={mode}
        initialRegion={viewport}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        onMapReady={() => setIsReady(true)}
        onTouchMove={() => setHasUserMoved(isInteractive)}
        onPress={({nativeEvent: {coordinate}}) =>
          onPressPosition?.({lat: coordinate.latitude, lng: coordinate.longitude})
        }>
        {center && (
          <Circle
            center={toLatLng(center)}
            radius={geofenceRadiusM}
            fillColor={tones.accent.tint}
            strokeColor={tones.accent.text}
            strokeWidth={1}
            lineDashPattern={[5, 4]}
          />
        )}
        {center && <Marker coordinate={toLatLng(center)} pinColor={tones.accent.fill} />}
        {route.length > 1 && (
          <Polyline coordinates={route.map(toLatLng)} strokeColor={tones.accent.text} strokeWidth={4} />
        )}
        {currentPosition && (
          <Marker coordinate={toLatLng(currentPosition)} anchor={CENTER_ANCHOR} zIndex={1}>
            <View style={styles.currentPosition} />
          </Marker>
        )}
      </MapView>
    </View>
  );
}

const useStyles = createThemedStyles(({tones, text}) => ({
  currentPosition: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: text.onSummary,
    backgroundColor: tones.info.fill,
  },
}));
