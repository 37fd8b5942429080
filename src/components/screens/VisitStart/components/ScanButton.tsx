import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Site} from 'domain/sites/types';
import {checkQrCode} from 'domain/visits/checkIn';
import {BottomSheet, Button, EmptyState, Notice} from 'src/components/common';
import {useDevice} from 'src/device';
import {usePermission} from 'src/hooks/usePermission';
import {RADII} from 'src/theme';

import {SCAN_ERRORS} from '../viewModel';

interface ScanProps {
  site: Site;
  onMatch(): void;
}

function Scanner({site, onMatch}: ScanProps): ReactElement {
  const {QrScanner} = useDevice().views;
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const handleError = useCallback(() => setHasCameraFailed(true), []);

  function handleScan(text: string): void {
    const result = checkQrCode(site, text);
    if (result === 'match') {
      onMatch();
    } else {
      setErrorMessage(SCAN_ERRORS[result]);
    }
  }

  if (hasCameraFailed) {
    return (
      <EmptyState
        icon="no-photography"
        tone="warning"
        title="The camera isn’t available"
        message="Close this and check in by proximity instead."
        isCompact
      />
    );
  }
  return (
    <>
      <View style={styles.viewfinder}>
        <QrScanner onScan={handleScan} onError={handleError} />
      </View>
      {errorMessage === null ? (
        <Notice tone="neutral" icon="qr-code-2" message={`Point the camera at the code of ${site.name}.`} />
      ) : (
        <Notice tone="fault" message={errorMessage} />
      )}
    </>
  );
}

/** The main action of a QR check-in, with its scanner. */
export function ScanButton(props: ScanProps): ReactElement {
  const {permissions} = useDevice();
  const camera = usePermission('camera');
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      {camera.status === 'denied' && (
        <Notice
          tone="warning"
          icon="no-photography"
          message="Scanning needs the camera, which is off for Fieldwatt."
          action={{label: 'Open settings', onPress: () => permissions.openSettings()}}
        />
      )}
      <Button
        label="Scan QR code"
        icon="qr-code-scanner"
        isDisabled={camera.status === 'denied'}
        onPress={async () => setIsScanning((await camera.request()) === 'granted')}
      />
      <BottomSheet isVisible={isScanning} title="Scan the site’s code" onClose={() => setIsScanning(false)}>
        <Scanner {...props} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {aspectRatio: 1, overflow: 'hidden', borderRadius: RADII.card},
});
