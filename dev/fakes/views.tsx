import {useEffect, type ComponentType, type ReactElement} from 'react';
import {View} from 'react-native';

import type {DateTimePickerProps, DeviceViews, QrScannerProps} from 'src/device/views';

import type {FakeCamera} from './camera';

/** Renders a host element that keeps its props, so that a test can read them and fire their events. */
function createInspectableView<Props extends object>(testID: string): ComponentType<Props> {
  return (props: Props) => <View testID={testID} {...props} />;
}

/** Reports the codes shown to `camera` while the scanner is mounted. */
export function useQrScans(camera: FakeCamera, {onScan, onError}: QrScannerProps): void {
  useEffect(() => {
    if (!camera.state.getState().isAvailable) {
      onError();
      return;
    }
    return camera.shownQrCode.subscribe(({text}) => text !== null && onScan(text));
  }, [camera, onScan, onError]);
}

export function createFakeViews(camera: FakeCamera): DeviceViews {
  function QrScanner(props: QrScannerProps): ReactElement {
    useQrScans(camera, props);
    return <View testID="qr-scanner" />;
  }
  return {
    SiteMap: createInspectableView('site-map'),
    QrScanner,
    VideoPlayer: createInspectableView('video-player'),
    PdfViewer: createInspectableView('pdf-viewer'),
    WebPage: createInspectableView('web-page'),
    DateTimePicker: createInspectableView<DateTimePickerProps>('date-time-picker'),
  };
}
