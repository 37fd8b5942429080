import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Camera, CapturedMedia} from 'src/device/camera';

import type {FakeFileSystem, FileContent} from './files';
import {decodeBase64} from './fileStore';
import type {FakePermissions} from './permissions';

const VIDEO_DURATION_SEC = 4;

/** What the camera sees. */
export interface MediaSource {
  createPhoto(): Promise<FileContent>;
  createVideo(durationSec: number): Promise<FileContent>;
}

/** `sizeBytes` pads the file with zeros. */
export type CaptureOutcome = 'cancel' | {sizeBytes?: number; durationSec?: number};

interface CameraState {
  /** False makes capturing and scanning fail, as on a phone with no usable camera. */
  isAvailable: boolean;
  /** Applies to the next capture or library choice only. */
  nextOutcome: CaptureOutcome;
  /** What the user chooses from the library. */
  librarySelection: CapturedMedia['kind'][];
}

export interface FakeCamera extends Camera {
  state: StoreApi<CameraState>;
  /** Holds a QR code in front of the camera: each mounted scanner reports it. */
  showQrCode(text: string): void;
  shownQrCode: StoreApi<{text: string | null}>;
}

/** A one-pixel JPEG and the file type box of an MP4: enough for a server that checks signatures. */
const MINIMAL_MEDIA_SOURCE: MediaSource = {
  createPhoto: async () => ({
    name: 'photo.jpg',
    contentType: 'image/jpeg',
    bytes: decodeBase64(
      '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI//////////////////////' +
        '//////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAA' +
        'AAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
    ),
  }),
  createVideo: async () => ({
    name: 'video.mp4',
    contentType: 'video/mp4',
    bytes: decodeBase64('AAAAGGZ0eXBtcDQyAAAAAG1wNDJpc29t'),
  }),
};

export function createFakeCamera(
  files: FakeFileSystem,
  permissions: FakePermissions,
  mediaSource = MINIMAL_MEDIA_SOURCE,
): FakeCamera {
  const state = createStore<CameraState>(() => ({
    isAvailable: true,
    nextOutcome: {},
    librarySelection: ['photo', 'photo'],
  }));
  const shownQrCode = createStore<{text: string | null}>(() => ({text: null}));

  async function createMedia(kinds: CapturedMedia['kind'][]): Promise<CapturedMedia[]> {
    const outcome = state.getState().nextOutcome;
    state.setState({nextOutcome: {}});
    if (outcome === 'cancel') {
      return [];
    }
    return Promise.all(
      kinds.map(async kind => {
        const content = await (kind === 'photo'
          ? mediaSource.createPhoto()
          : mediaSource.createVideo(VIDEO_DURATION_SEC));
        const bytes = new Uint8Array(Math.max(content.bytes.length, outcome.sizeBytes ?? 0));
        bytes.set(content.bytes);
        const durationSec = kind === 'photo' ? null : (outcome.durationSec ?? VIDEO_DURATION_SEC);
        return {...(await files.createTemporaryFile({...content, bytes})), kind, durationSec};
      }),
    );
  }

  async function captureMedia(kind: CapturedMedia['kind']): Promise<CapturedMedia | null> {
    permissions.assertGranted('camera');
    if (!state.getState().isAvailable) {
      throw new Error('No camera is available');
    }
    return (await createMedia([kind]))[0] ?? null;
  }

  return {
    state,
    shownQrCode,
    showQrCode: text => shownQrCode.setState({text}),
    takePhoto: () => captureMedia('photo'),
    recordVideo: () => captureMedia('video'),
    pickFromLibrary: maxCount => createMedia(state.getState().librarySelection.slice(0, maxCount)),
  };
}
