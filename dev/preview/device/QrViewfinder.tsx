import type {ReactElement} from 'react';
import {ImageBackground, StyleSheet, Text, View} from 'react-native';
import {useStore} from 'zustand';

import type {FakeCamera} from 'dev/fakes/camera';
import {useQrScans} from 'dev/fakes/views';
import {QrCode} from 'src/components/screens/SiteQrCode/QrCode';
import type {QrScannerProps} from 'src/device/views';

import {WALL_SCENE} from './scenes';

/** A sign on a wall. It is out of focus until a code is shown to `camera`. */
export function QrViewfinder({camera, ...props}: QrScannerProps & {camera: FakeCamera}): ReactElement {
  useQrScans(camera, props);
  const {text} = useStore(camera.shownQrCode);
  return (
    <ImageBackground
      testID="qr-scanner"
      source={{uri: WALL_SCENE}}
      style={[StyleSheet.absoluteFill, styles.wall]}>
      <View style={[styles.sign, text === null && styles.unfocused]}>
        <QrCode text={text ?? 'Fieldwatt'} size={136} />
        <Text style={styles.caption}>Scan to check in</Text>
      </View>
    </ImageBackground>
  );
}

const styles = StyleSheet.create({
  wall: {alignItems: 'center', justifyContent: 'center'},
  sign: {
    alignItems: 'center',
    padding: 8,
    borderRadius: 8,
    backgroundColor: 'white',
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.45)',
    transform: [{rotate: '-3deg'}],
  },
  unfocused: {filter: 'blur(1.5px)'},
  caption: {fontFamily: 'Poppins-SemiBold', fontSize: 12, color: 'black'},
});
