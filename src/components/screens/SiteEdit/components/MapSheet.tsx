import {useState, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import type {Coordinates} from 'domain/sites/types';
import {BottomSheet, Button, Card, Text} from 'src/components/common';
import {useDevice} from 'src/device';

const MAP_HEIGHT_RATIO = 0.5;

interface MapSheetProps {
  initialPosition: Coordinates | null;
  geofenceRadiusM: number;
  onConfirm: (position: Coordinates) => void;
  onClose: () => void;
}

export function MapSheet({
  initialPosition,
  geofenceRadiusM,
  onConfirm,
  onClose,
}: MapSheetProps): ReactElement {
  const {views} = useDevice();
  const {height} = useWindowDimensions();
  const [position, setPosition] = useState(initialPosition);
  return (
    <BottomSheet
      isVisible
      title="Where is the site?"
      onClose={onClose}
      // The header does not scroll, so every drag reaches the map.
      header={
        <Card padding="none" style={{height: height * MAP_HEIGHT_RATIO}}>
          <views.SiteMap
            center={position}
            geofenceRadiusM={geofenceRadiusM}
            isInteractive
            onPressPosition={setPosition}
          />
        </Card>
      }
      footer={
        <Button
          label="Use this position"
          isDisabled={position === null}
          onPress={() => {
            if (position) {
              onConfirm(position);
            }
            onClose();
          }}
        />
      }>
      <Text variant="bodySmall" color="secondary" align="center">
        Zoom in and tap the middle of the site.
      </Text>
    </BottomSheet>
  );
}
