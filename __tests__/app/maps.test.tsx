import {act, screen, waitFor} from '@testing-library/react-native';

import {openSiteAsEngineer, startVisit} from '__tests__/support/visitFlow';
import {MINUTE_MS} from 'domain/time';
import {offsetPosition} from 'src/device/mapViewport';

it('pins the site and its geofence on the Site screen', async () => {
  const {site} = await openSiteAsEngineer();

  expect(screen.getByTestId('site-map').props).toMatchObject({
    center: {lat: site.lat, lng: site.lng},
    geofenceRadiusM: site.geofenceRadiusM,
  });
});

it('extends the route of an active visit as the user moves', async () => {
  const {app, site} = await openSiteAsEngineer();
  await startVisit();
  const position = offsetPosition(site, {eastM: 60, northM: 0});

  await act(async () => app.device.location.moveTo(position));
  await app.advanceClock(MINUTE_MS / 2);

  await waitFor(() =>
    expect(screen.getByTestId('site-map').props).toMatchObject({
      route: [{lat: site.lat, lng: site.lng}, position],
      currentPosition: position,
    }),
  );
});
