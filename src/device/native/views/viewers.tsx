import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import Video from 'react-native-video';
import {WebView} from 'react-native-webview';

import type {ViewerProps, WebPageProps} from 'src/device/views';

export function VideoPlayer({uri, onError}: ViewerProps): ReactElement {
  return (
    <Video
      source={{uri}}
      style={styles.viewer}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={onError}
    />
  );
}

export function PdfViewer({uri, onError}: ViewerProps): ReactElement {
  // The library trusts every certificate by default.
  return <Pdf source={{uri}} style={styles.viewer} trustAllCerts={false} fitPolicy={0} onError={onError} />;
}

export function WebPage({uri, onLoad, onError}: WebPageProps): ReactElement {
  return <WebView source={{uri}} style={styles.viewer} incognito onLoad={onLoad} onError={onError} />;
}

const styles = StyleSheet.create({
  viewer: {flex: 1, alignSelf: 'stretch', backgroundColor: 'transparent'},
});
