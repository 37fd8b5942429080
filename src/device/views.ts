import type {ComponentType} from 'react';

import type {Coordinates} from 'domain/sites/types';

export interface SiteMapProps {
  /** The site's pin, and the centre of the geofence. Null shows the world, for choosing a position. */
  center: Coordinates | null;
  geofenceRadiusM: number;
  route?: readonly Coordinates[];
  currentPosition?: Coordinates | null;
  /** Allows panning and zooming. Off by default, so that a map does not capture a screen's scrolling. */
  isInteractive?: boolean;
  onPressPosition?: (position: Coordinates) => void;
}

export interface QrScannerProps {
  onScan: (text: string) => void;
  /** Called when the phone has no usable camera. */
  onError: () => void;
}

export interface ViewerProps {
  uri: string;
  onError: () => void;
}

export interface WebPageProps extends ViewerProps {
  onLoad: () => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, in no particular zone. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** The views that are backed by native code. Each fills its parent, except for the modal picker. */
export interface DeviceViews {
  SiteMap: ComponentType<SiteMapProps>;
  QrScanner: ComponentType<QrScannerProps>;
  VideoPlayer: ComponentType<ViewerProps>;
  PdfViewer: ComponentType<ViewerProps>;
  WebPage: ComponentType<WebPageProps>;
  /** Shown for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
