import {useCallback, type ReactElement} from 'react';
import {useStore} from 'zustand';

import {NO_MEDIA_FAULTS, type MediaFaults} from 'dev/control/mediaFaults';
import {MAX_VIDEO_DURATION_SEC} from 'domain/logbook/media';
import {MAX_UPLOAD_BYTES} from 'domain/media/keys';
import {SECOND_MS} from 'domain/time';

import {ActionRow, Toggle} from '../controls';
import type {PanelSection, SectionProps} from '../section';
import {usePolledValue} from '../usePolledValue';

const STORAGE_MODES: {label: string; faults: MediaFaults}[] = [
  {label: 'Storage works', faults: NO_MEDIA_FAULTS},
  {label: 'Slow', faults: {isFailing: false, delayMs: 8 * SECOND_MS}},
  {label: 'Refuses', faults: {isFailing: true, delayMs: 0}},
];

const REFUSED_CAPTURES = [
  {label: 'Next video too long', nextOutcome: {durationSec: MAX_VIDEO_DURATION_SEC + 15}},
  {label: 'Next file too large', nextOutcome: {sizeBytes: MAX_UPLOAD_BYTES + 1e6}},
];

function UploadControls({phone, control}: SectionProps): ReactElement {
  const {files, camera} = phone.device;
  const {uploadFailure} = useStore(files.state);
  const currentFaults = usePolledValue(
    useCallback(() => control.sendRequest<MediaFaults>('GET', 'media-faults'), [control]),
    NO_MEDIA_FAULTS,
  );
  return (
    <>
      <Toggle
        label="Uploads fail"
        isOn={uploadFailure !== null}
        onChange={isOn => files.state.setState({uploadFailure: isOn ? 'requestLost' : null})}
      />
      <ActionRow
        actions={STORAGE_MODES.map(({label, faults}) => ({
          label,
          isSelected:
            faults.isFailing === currentFaults.isFailing && faults.delayMs === currentFaults.delayMs,
          run: async () => void (await control.sendRequest('PUT', 'media-faults', faults)),
        }))}
      />
      <ActionRow
        actions={REFUSED_CAPTURES.map(({label, nextOutcome}) => ({
          label,
          run() {
            camera.state.setState({nextOutcome});
            return 'Set. Now add a photo or a video to a logbook entry.';
          },
        }))}
      />
    </>
  );
}

export const section: PanelSection = {
  title: 'Uploads',
  icon: 'cloud_upload',
  Content: UploadControls,
};
