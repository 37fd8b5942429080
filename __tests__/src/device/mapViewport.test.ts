import {getMapViewport, offsetPosition} from 'src/device/mapViewport';

const CENTER = {lat: 60, lng: 10};

describe('getMapViewport', () => {
  it('fits the geofence with a 20% margin', () => {
    expect(getMapViewport({center: CENTER, geofenceRadiusM: 1111.95})).toEqual({
      latitude: 60,
      longitude: 10,
      latitudeDelta: expect.closeTo(0.024, 6),
      longitudeDelta: expect.closeTo(0.048, 6),
    });
  });

  it('includes a position outside the geofence', () => {
    const currentPosition = offsetPosition(CENTER, {eastM: 0, northM: 500});
    const {latitude, latitudeDelta} = getMapViewport({center: CENTER, geofenceRadiusM: 150, currentPosition});
    expect(latitude + latitudeDelta / 2).toBeGreaterThan(currentPosition.lat);
  });

  it('stays narrow for a route across the antimeridian', () => {
    const viewport = getMapViewport({
      center: {lat: -16.8, lng: 179.999},
      geofenceRadiusM: 150,
      route: [{lat: -16.8, lng: -179.999}],
    });
    expect(viewport.longitudeDelta).toBeLessThan(0.01);
  });
});
