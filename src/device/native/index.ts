import type {Device} from 'src/device';

import {appearance} from './appearance';
import {camera} from './camera';
import {createConnectivity} from './connectivity';
import {documentPicker} from './documentPicker';
import {files} from './files';
import {createLocationService} from './location';
import {createNotifications} from './notifications';
import {createPermissions} from './permissions';
import {sharing} from './sharing';
import {createStorage, secureStorage} from './storage';
import {DateTimePicker} from './views/DateTimePicker';
import {QrScanner} from './views/QrScanner';
import {SiteMap} from './views/SiteMap';
import {PdfViewer, VideoPlayer, WebPage} from './views/viewers';

/** Call once, while the entry point loads: Android starts background tasks without rendering the app. */
export function createNativeDevice({clock, singleSignOn}: Pick<Device, 'clock' | 'singleSignOn'>): Device {
  return {
    appearance,
    camera,
    clock,
    connectivity: createConnectivity(),
    documentPicker,
    files,
    location: createLocationService(clock),
    notifications: createNotifications(clock),
    permissions: createPermissions(createStorage('permission-answers')),
    secureStorage,
    sharing,
    singleSignOn,
    storage: createStorage('app'),
    views: {DateTimePicker, PdfViewer, QrScanner, SiteMap, VideoPlayer, WebPage},
  };
}
