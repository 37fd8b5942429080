import {useState} from 'react';

import {findMediaRefusal, MAX_VIDEO_DURATION_SEC} from 'domain/logbook/media';
import {useDevice} from 'src/device';
import type {CapturedMedia} from 'src/device/camera';
import {useOrganisation} from 'src/hooks/useOrganisation';
import {usePermission} from 'src/hooks/usePermission';
import {createMediaCopy, type MediaCopy} from 'src/sync/logbook/mediaFiles';

export type CaptureSource = 'photo' | 'video' | 'library';

interface Capture {
  captureMedia(source: CaptureSource): Promise<void>;
  isCapturing: boolean;
  isCameraDenied: boolean;
  /** Why the latest capture added nothing, or not everything. */
  errorMessage: string | null;
}

/** Takes or picks up to `maxCount` files, and hands the app's copy of each accepted one to `onCopy`. */
export function useCapture(maxCount: number, onCopy: (copy: MediaCopy) => void): Capture {
  const {camera, files} = useDevice();
  const {userId} = useOrganisation().member;
  const permission = usePermission('camera');
  const [isCapturing, setIsCapturing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function openSource(source: CaptureSource): Promise<CapturedMedia[]> {
    if (source === 'library') {
      return camera.pickFromLibrary(maxCount);
    }
    if ((await permission.request()) !== 'granted') {
      return [];
    }
    const media = await (source === 'photo'
      ? camera.takePhoto()
      : camera.recordVideo(MAX_VIDEO_DURATION_SEC));
    return media === null ? [] : [media];
  }

  async function acceptMedia(media: CapturedMedia): Promise<void> {
    const refusal = findMediaRefusal(media);
    if (refusal !== null) {
      setErrorMessage(refusal);
      return files.remove(media.uri);
    }
    await createMediaCopy(files, userId, media).then(onCopy, () =>
      setErrorMessage(`That ${media.kind} couldn’t be saved. Free some space on your phone and try again.`),
    );
  }

  async function captureMedia(source: CaptureSource): Promise<void> {
    setErrorMessage(null);
    setIsCapturing(true);
    try {
      for (const media of await openSource(source)) {
        await acceptMedia(media);
      }
    } catch {
      setErrorMessage(`The ${source === 'library' ? 'library' : 'camera'} didn’t open. Try again.`);
    }
    setIsCapturing(false);
  }

  return {captureMedia, isCapturing, isCameraDenied: permission.status === 'denied', errorMessage};
}
