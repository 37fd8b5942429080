import {useCallback, useState, type ReactElement} from 'react';
import {useStore} from 'zustand';

import {calculateDistanceM} from 'domain/visits/geofence';
import {formatDistance} from 'src/components/visits/visitLabels';
import {offsetPosition} from 'src/device/mapViewport';

import {ActionRow, Select, Toggle} from '../controls';
import type {PanelSection, SectionProps} from '../section';
import {usePolledValue} from '../usePolledValue';

const STEP_M = 40;
const AWAY_M = 500;
const INACCURATE_FIX = {offset: {eastM: 2000, northM: 0}, accuracyM: 17_000};

function VisitControls({phone, control}: SectionProps): ReactElement {
  const {camera, location} = phone.device;
  const listSites = useCallback(async () => {
    const userId = phone.backend.auth.currentUser?.uid;
    return userId === undefined ? [] : control.listSites(userId);
  }, [phone, control]);
  const sites = usePolledValue(listSites, []);
  const [siteId, setSiteId] = useState('');
  const {position, accuracyM, isReporting} = useStore(location.state);

  // A restart of the app resets the choice, but not the position.
  const nearestSite = [...sites]
    .sort((first, second) => calculateDistanceM(first, position) - calculateDistanceM(second, position))
    .at(0);
  const site = sites.find(({id}) => id === siteId) ?? nearestSite;
  if (site === undefined) {
    return <p>Sign in, and add a site.</p>;
  }
  const walk = (eastM: number, northM: number): void =>
    location.moveTo(offsetPosition(position, {eastM, northM}));

  return (
    <>
      <Select
        label="Site"
        value={site.id}
        options={sites.map(({id, name}) => ({value: id, label: name}))}
        onChange={setSiteId}
      />
      <ActionRow
        actions={[
          {label: 'Show its QR code', run: () => camera.showQrCode(site.qrCode)},
          {label: 'Go to the site', run: () => location.moveTo({lat: site.lat, lng: site.lng})},
          {
            label: `Go ${AWAY_M} m outside`,
            run: () =>
              location.moveTo(offsetPosition(site, {eastM: site.geofenceRadiusM + AWAY_M, northM: 0})),
          },
          {
            label: 'Inaccurate fix',
            run: () => location.moveTo(offsetPosition(site, INACCURATE_FIX.offset), INACCURATE_FIX.accuracyM),
          },
        ]}
      />
      <ActionRow
        actions={[
          {label: 'Walk north', run: () => walk(0, STEP_M)},
          {label: 'East', run: () => walk(STEP_M, 0)},
          {label: 'South', run: () => walk(0, -STEP_M)},
          {label: 'West', run: () => walk(-STEP_M, 0)},
        ]}
      />
      <Toggle
        label="Stop location fixes"
        isOn={!isReporting}
        onChange={isOn => location.setReporting(!isOn)}
      />
      <p>
        {formatDistance(calculateDistanceM(site, position))} from the site, accurate to{' '}
        {formatDistance(accuracyM)}.
      </p>
    </>
  );
}

export const section: PanelSection = {
  title: 'Position and QR code',
  icon: 'place',
  Content: VisitControls,
};
