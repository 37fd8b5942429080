import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';

import type {Camera, CapturedMedia} from 'src/device/camera';

import {moveToCache} from './files';

const MAX_PHOTO_SIDE_PX = 2048;

const OPTIONS: Omit<OptionsCommon, 'mediaType'> = {
  maxWidth: MAX_PHOTO_SIDE_PX,
  maxHeight: MAX_PHOTO_SIDE_PX,
  quality: 0.8,
  // 60 s fit into 20 MB only below 2.67 Mbit/s. Android has no setting between `low` and `high`.
  videoQuality: Platform.OS === 'ios' ? 'medium' : 'low',
  // JPEG and H.264 in MP4, which the other platform can show, in place of HEIC and HEVC.
  assetRepresentationMode: 'compatible',
  formatAsMp4: true,
};

async function toCapturedMedia({uri, fileName, type, duration}: Asset): Promise<CapturedMedia> {
  if (uri === undefined || fileName === undefined || type === undefined) {
    throw new Error('The image picker returned an asset without uri, fileName or type');
  }
  const isVideo = type.startsWith('video/');
  return {
    ...(await moveToCache(uri)),
    name: fileName,
    // iOS reports the unregistered type `image/jpg`.
    contentType: type === 'image/jpg' ? 'image/jpeg' : type,
    kind: isVideo ? 'video' : 'photo',
    // A recording that stops at the limit is a few frames longer than it.
    durationSec: isVideo ? Math.round(duration ?? 0) : null,
  };
}

async function readResponse(response: ImagePickerResponse): Promise<CapturedMedia[]> {
  if (response.errorCode !== undefined) {
    throw new Error(`The image picker failed with ${response.errorCode}: ${response.errorMessage}`);
  }
  return Promise.all((response.assets ?? []).map(toCapturedMedia));
}

export const camera: Camera = {
  async takePhoto() {
    const response = await launchCamera({...OPTIONS, mediaType: 'photo'});
    return (await readResponse(response))[0] ?? null;
  },
  async recordVideo(maxDurationSec) {
    const response = await launchCamera({...OPTIONS, mediaType: 'video', durationLimit: maxDurationSec});
    return (await readResponse(response))[0] ?? null;
  },
  async pickFromLibrary(maxCount) {
    const response = await launchImageLibrary({...OPTIONS, mediaType: 'mixed', selectionLimit: maxCount});
    // Android's picker enforces `selectionLimit` only from Android 13.
    return (await readResponse(response)).slice(0, maxCount);
  },
};
