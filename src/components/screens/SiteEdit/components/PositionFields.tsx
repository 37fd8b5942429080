import {useState, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {siteSettingsSchema} from 'domain/sites/schemas';
import {DEFAULT_GEOFENCE_RADIUS_M, type Coordinates} from 'domain/sites/types';
import {Button, Card, FieldFrame, Notice, NumberField, Row, Stack} from 'src/components/common';
import {useDevice} from 'src/device';

import {useCurrentPosition, type LocateStatus} from '../useCurrentPosition';
import {roundCoordinate, toPosition, type SiteFormHandle} from '../viewModel';
import {MapSheet} from './MapSheet';

const LOCATE_MESSAGES: Partial<Record<LocateStatus, string>> = {
  denied: 'Allow location access to put the pin where you are, or use the map.',
  unavailable: 'Your location can’t be found. Try again outdoors, or use the map.',
  approximate: 'Your location is only approximate. Check the pin on the map.',
};

export function PositionFields({form}: {form: SiteFormHandle}): ReactElement {
  const {control, setValue} = form;
  const {permissions, views} = useDevice();
  const [isMapVisible, setIsMapVisible] = useState(false);
  const [lat, lng, enteredRadiusM] = useWatch({control, name: ['lat', 'lng', 'geofenceRadiusM']});
  const position = toPosition(lat, lng);
  const isRadiusValid = siteSettingsSchema
    .pick(['geofenceRadiusM'])
    .isValidSync({geofenceRadiusM: enteredRadiusM});
  const radiusM = isRadiusValid ? enteredRadiusM : DEFAULT_GEOFENCE_RADIUS_M;

  function setPosition(coordinates: Coordinates): void {
    for (const name of ['lat', 'lng'] as const) {
      setValue(name, roundCoordinate(coordinates[name]), {shouldDirty: true, shouldValidate: true});
    }
  }

  function openMap(): void {
    setIsMapVisible(true);
  }

  const {status, requestPosition} = useCurrentPosition(setPosition);
  const message = LOCATE_MESSAGES[status];
  return (
    <>
      <FieldFrame label="Position">
        <Stack>
          {position && (
            <Card padding="none" accessibilityLabel="Move the pin" onPress={openMap}>
              <View style={styles.map}>
                <views.SiteMap center={position} geofenceRadiusM={radiusM} />
              </View>
            </Card>
          )}
          <Row wraps>
            <Button
              label="I’m here"
              accessibilityLabel="I’m here: use my location"
              icon="my-location"
              variant="secondary"
              isCompact
              isFlexible
              isBusy={status === 'locating'}
              onPress={requestPosition}
            />
            <Button label="Use map" icon="map" variant="secondary" isCompact isFlexible onPress={openMap} />
          </Row>
        </Stack>
      </FieldFrame>
      {message && (
        <Notice
          tone="warning"
          icon="location-off"
          message={message}
          action={
            status === 'denied'
              ? {label: 'Open settings', onPress: () => permissions.openSettings()}
              : undefined
          }
        />
      )}
      <Row align="flex-start">
        <NumberField control={control} name="lat" label="Latitude" unit="°" allowsNegative isFlexible />
        <NumberField control={control} name="lng" label="Longitude" unit="°" allowsNegative isFlexible />
      </Row>
      {isMapVisible && (
        <MapSheet
          initialPosition={position}
          geofenceRadiusM={radiusM}
          onConfirm={setPosition}
          onClose={() => setIsMapVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({map: {height: 150, pointerEvents: 'none'}});
