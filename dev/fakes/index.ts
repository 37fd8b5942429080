import type {Coordinates} from 'domain/sites/types';
import type {Device} from 'src/device';
import type {Clock} from 'src/device/clock';

import {createFakeAppearance, type FakeAppearance} from './appearance';
import {createFakeCamera, type FakeCamera, type MediaSource} from './camera';
import {createFakeClock, type FakeClock} from './clock';
import {createFakeConnectivity, type FakeConnectivity} from './connectivity';
import {createFakeDocumentPicker, type FakeDocumentPicker} from './documentPicker';
import {createFakeFileSystem, type FakeFileSystem, type FileContent} from './files';
import type {FileStore} from './fileStore';
import {createFakeLocation, type FakeLocation} from './location';
import {createFakeNotifications, type FakeNotifications} from './notifications';
import {createFakePermissions, type FakePermissions, type PermissionStatuses} from './permissions';
import {createFakeSharing, type FakeSharing} from './sharing';
import {createFakeSingleSignOn, type FakeSingleSignOn} from './singleSignOn';
import {createFakeSecureStorage, createFakeStorage, type BackingStore} from './storage';
import {createFakeViews} from './views';

const DEFAULT_START_TIME = Date.parse('2026-06-15T12:00:00Z');

export interface FakeDeviceOptions<DeviceClock extends Clock = FakeClock> {
  clock?: DeviceClock;
  /** Backs both storages; in memory by default. */
  backingStore?: BackingStore;
  fileStore?: FileStore;
  isOnline?: boolean;
  /** Each is granted by default. */
  permissions?: Partial<PermissionStatuses>;
  position?: Coordinates;
  mediaSource?: MediaSource;
  promptForFile?: () => Promise<FileContent | null>;
  /** The account at the identity provider. Without it, the deployment has no single sign-on. */
  singleSignOnEmail?: string;
}

export interface FakeDevice<DeviceClock extends Clock = FakeClock> extends Device {
  appearance: FakeAppearance;
  camera: FakeCamera;
  clock: DeviceClock;
  connectivity: FakeConnectivity;
  documentPicker: FakeDocumentPicker;
  files: FakeFileSystem;
  location: FakeLocation;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  sharing: FakeSharing;
  singleSignOn: FakeSingleSignOn | null;
}

export function createFakeDevice<DeviceClock extends Clock = FakeClock>(
  options?: FakeDeviceOptions<DeviceClock>,
): FakeDevice<DeviceClock>;
export function createFakeDevice(options: FakeDeviceOptions<Clock> = {}): FakeDevice<Clock> {
  const {clock = createFakeClock(DEFAULT_START_TIME), backingStore, singleSignOnEmail} = options;
  const connectivity = createFakeConnectivity(options.isOnline);
  const permissions = createFakePermissions(options.permissions);
  const files = createFakeFileSystem(connectivity, options.fileStore);
  const camera = createFakeCamera(files, permissions, options.mediaSource);
  return {
    appearance: createFakeAppearance(),
    camera,
    clock,
    connectivity,
    documentPicker: createFakeDocumentPicker(files, options.promptForFile),
    files,
    location: createFakeLocation(clock, permissions, options.position),
    notifications: createFakeNotifications(clock, permissions),
    permissions,
    secureStorage: createFakeSecureStorage(backingStore),
    sharing: createFakeSharing(files),
    singleSignOn: singleSignOnEmail === undefined ? null : createFakeSingleSignOn(singleSignOnEmail),
    storage: createFakeStorage(backingStore),
    views: createFakeViews(camera),
  };
}
