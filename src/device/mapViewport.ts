import type {Coordinates} from 'domain/sites/types';

import type {SiteMapProps} from './views';

const METRES_PER_DEGREE = 111_195;
const MARGIN_RATIO = 1.2;

/** Metres east and north of an origin. */
export interface MapOffset {
  eastM: number;
  northM: number;
}

/** The area that a map must show, in the shape of a react-native-maps region. */
export interface MapViewport {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

const WORLD_VIEWPORT: MapViewport = {latitude: 20, longitude: 0, latitudeDelta: 120, longitudeDelta: 120};

function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

function getMetresPerLongitudeDegree({lat}: Coordinates): number {
  return METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** An equirectangular projection, which is accurate over the extent of a site. */
export function toMapOffset(origin: Coordinates, position: Coordinates): MapOffset {
  return {
    eastM: wrapLongitude(position.lng - origin.lng) * getMetresPerLongitudeDegree(origin),
    northM: (position.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

export function offsetPosition(origin: Coordinates, {eastM, northM}: MapOffset): Coordinates {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lng: wrapLongitude(origin.lng + eastM / getMetresPerLongitudeDegree(origin)),
  };
}

/** Fits the geofence, the route and the current position, with a margin. */
export function getMapViewport({
  center,
  geofenceRadiusM,
  route = [],
  currentPosition,
}: SiteMapProps): MapViewport {
  if (center === null) {
    return WORLD_VIEWPORT;
  }
  let [westM, eastM, southM, northM] = [-geofenceRadiusM, geofenceRadiusM, -geofenceRadiusM, geofenceRadiusM];
  for (const position of currentPosition ? [...route, currentPosition] : route) {
    const offset = toMapOffset(center, position);
    westM = Math.min(westM, offset.eastM);
    eastM = Math.max(eastM, offset.eastM);
    southM = Math.min(southM, offset.northM);
    northM = Math.max(northM, offset.northM);
  }
  const middle = offsetPosition(center, {eastM: (westM + eastM) / 2, northM: (southM + northM) / 2});
  return {
    latitude: middle.lat,
    longitude: middle.lng,
    // Apple Maps throws on a span that is larger than the globe.
    latitudeDelta: Math.min(180, (MARGIN_RATIO * (northM - southM)) / METRES_PER_DEGREE),
    longitudeDelta: Math.min(360, (MARGIN_RATIO * (eastM - westM)) / getMetresPerLongitudeDegree(center)),
  };
}
