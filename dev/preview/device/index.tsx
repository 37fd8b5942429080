import {createFakeDevice, type FakeDevice, type FakeDeviceOptions} from 'dev/fakes';
import type {FakeClock} from 'dev/fakes/clock';
import type {Clock} from 'src/device/clock';

import {DateTimePicker} from './DateTimePicker';
import {createServerFileStore} from './fileStore';
import {createDrawnMediaSource} from './mediaSource';
import {promptForFile} from './promptForFile';
import {QrViewfinder} from './QrViewfinder';
import {SiteMap} from './SiteMap';
import {PdfViewer, VideoPlayer, WebPage} from './viewers';

/** The fake device with the parts that need a browser. Its storage and files outlast a reload. */
export function createPreviewDevice<DeviceClock extends Clock = FakeClock>(
  options?: FakeDeviceOptions<DeviceClock>,
): FakeDevice<DeviceClock> {
  const device = createFakeDevice({
    backingStore: localStorage,
    fileStore: createServerFileStore(),
    mediaSource: createDrawnMediaSource(),
    promptForFile,
    ...options,
  });

  device.sharing.state.subscribe(({clipboardText}, previous) => {
    if (clipboardText !== null && clipboardText !== previous.clipboardText) {
      // A headless or unfocused browser refuses; the fake has recorded the text regardless.
      navigator.clipboard.writeText(clipboardText).catch(() => {});
    }
  });

  return {
    ...device,
    views: {
      DateTimePicker,
      PdfViewer,
      QrScanner: props => <QrViewfinder camera={device.camera} {...props} />,
      SiteMap,
      VideoPlayer,
      WebPage,
    },
  };
}
