import {createContext, useContext} from 'react';

import type {SystemAppearance} from './appearance';
import type {Camera} from './camera';
import type {Clock} from './clock';
import type {Connectivity} from './connectivity';
import type {DocumentPicker, FileSystem} from './files';
import type {LocationService} from './location';
import type {LocalNotifications} from './notifications';
import type {Permissions} from './permissions';
import type {Sharing} from './sharing';
import type {SingleSignOn} from './singleSignOn';
import type {KeyValueStorage, SecureStorage} from './storage';
import type {DeviceViews} from './views';

/** Everything the app asks of the phone. The entry point hands in the implementation. */
export interface Device {
  appearance: SystemAppearance;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  documentPicker: DocumentPicker;
  files: FileSystem;
  location: LocationService;
  notifications: LocalNotifications;
  permissions: Permissions;
  secureStorage: SecureStorage;
  sharing: Sharing;
  /** Null when the deployment has no identity provider. */
  singleSignOn: SingleSignOn | null;
  storage: KeyValueStorage;
  views: DeviceViews;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (device === null) {
    throw new Error('useDevice requires a DeviceContext provider');
  }
  return device;
}
