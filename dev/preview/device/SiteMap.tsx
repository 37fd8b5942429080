import {useState, type MouseEvent, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {DEFAULT_POSITION} from 'dev/fakes/location';
import type {Coordinates} from 'domain/sites/types';
import {getMapViewport, offsetPosition, toMapOffset} from 'src/device/mapViewport';
import type {SiteMapProps} from 'src/device/views';
import {useTheme} from 'src/theme';

import {MapBackground} from './MapBackground';

const PIN_PATH = 'M0 0C-4-7-12-13-12-22a12 12 0 0 1 24 0C12-13 4-7 0 0z';

/** Draws the real geofence, route and position to scale, over an invented landscape. */
export function SiteMap(props: SiteMapProps): ReactElement {
  const {center, geofenceRadiusM, route = [], currentPosition, onPressPosition} = props;
  const {colors, tones, text} = useTheme();
  const [{width, height}, setSize] = useState({width: 358, height: 200});
  // A pressed position does not recentre the map, so that the pin lands under the pointer.
  const [lastPress, setLastPress] = useState<{position: Coordinates; middle: Coordinates} | null>(null);
  const [isMirrored] = useState(Math.round((center?.lat ?? 0) * 100) % 2 !== 0);

  const viewport = getMapViewport({...props, center: center ?? DEFAULT_POSITION});
  const fittedMiddle = {lat: viewport.latitude, lng: viewport.longitude};
  const isPressedCenter =
    lastPress !== null && center !== null && Math.abs(lastPress.position.lat - center.lat) < 1e-4;
  const middle = isPressedCenter ? lastPress.middle : fittedMiddle;
  const halfExtent = toMapOffset(fittedMiddle, {
    lat: viewport.latitude + viewport.latitudeDelta / 2,
    lng: viewport.longitude + viewport.longitudeDelta / 2,
  });
  const pointsPerMetre = Math.min(width / Math.abs(halfExtent.eastM), height / halfExtent.northM) / 2;

  function projectPosition(position: Coordinates): string {
    const {eastM, northM} = toMapOffset(middle, position);
    return `${eastM * pointsPerMetre},${-northM * pointsPerMetre}`;
  }

  function handleClick({clientX, clientY, currentTarget}: MouseEvent): void {
    const bounds = currentTarget.getBoundingClientRect();
    const position = offsetPosition(middle, {
      eastM: (((clientX - bounds.left) / bounds.width - 0.5) * width) / pointsPerMetre,
      northM: ((0.5 - (clientY - bounds.top) / bounds.height) * height) / pointsPerMetre,
    });
    setLastPress({position, middle});
    onPressPosition?.(position);
  }

  return (
    <View
      testID="site-map"
      style={StyleSheet.absoluteFill}
      onLayout={({nativeEvent: {layout}}) => layout.height > 0 && setSize(layout)}>
      <svg
        width="100%"
        height="100%"
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
        onClick={onPressPosition && handleClick}>
        <MapBackground isMirrored={isMirrored} />
        <g stroke={tones.accent.text} strokeWidth={3.5} strokeLinejoin="round" strokeLinecap="round">
          <polyline points={route.map(projectPosition).join(' ')} fill="none" />
          {route.length > 0 && (
            <circle transform={`translate(${projectPosition(route[0])})`} r={5} fill={colors.card} />
          )}
        </g>
        {center && (
          <g transform={`translate(${projectPosition(center)})`}>
            <circle
              r={geofenceRadiusM * pointsPerMetre}
              fill={tones.accent.fill}
              fillOpacity={0.1}
              stroke={tones.accent.text}
              strokeOpacity={0.6}
              strokeDasharray="5 4"
            />
            <path d={PIN_PATH} fill={tones.accent.fill} stroke={colors.card} strokeWidth={1.5} />
            <circle cy={-22} r={4.5} fill={colors.card} />
          </g>
        )}
        {currentPosition && (
          <g transform={`translate(${projectPosition(currentPosition)})`} fill={tones.info.fill}>
            <circle r={17} opacity={0.25} />
            <circle r={7.5} stroke={text.onSummary} strokeWidth={2.5} />
          </g>
        )}
      </svg>
    </View>
  );
}
