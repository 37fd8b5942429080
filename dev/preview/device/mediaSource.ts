import type {MediaSource} from 'dev/fakes/camera';
import type {FileContent} from 'dev/fakes/files';
import {SECOND_MS} from 'domain/time';

import {PHOTO_SCENES, SCENE_HEIGHT, SCENE_WIDTH, VIDEO_SCENE} from './scenes';

const FRAME_INTERVAL_MS = 40;
const VIDEO_SCALE = 0.6;

export async function readBlob(name: string, contentType: string, blob: Blob): Promise<FileContent> {
  return {name, contentType, bytes: new Uint8Array(await blob.arrayBuffer())};
}

async function loadScene(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

/** Records a pan across the scene, in real time. */
async function recordVideo(durationSec: number): Promise<FileContent> {
  const scene = await loadScene(VIDEO_SCENE);
  const canvas = document.createElement('canvas');
  canvas.width = SCENE_WIDTH * VIDEO_SCALE;
  canvas.height = SCENE_HEIGHT * VIDEO_SCALE;
  const recorder = new MediaRecorder(canvas.captureStream(), {mimeType: 'video/mp4'});
  const recording = new Promise<Blob>(resolve => (recorder.ondataavailable = ({data}) => resolve(data)));

  recorder.start();
  const startTime = performance.now();
  for (
    let progress = 0;
    progress < 1;
    progress = (performance.now() - startTime) / (durationSec * SECOND_MS)
  ) {
    canvas.getContext('2d')?.drawImage(scene, (canvas.width - SCENE_WIDTH) * progress, -SCENE_HEIGHT / 4);
    await new Promise(resolve => setTimeout(resolve, FRAME_INTERVAL_MS));
  }
  recorder.stop();
  return readBlob('video.mp4', 'video/mp4', await recording);
}

/** Encodes drawn scenes as real JPEG and MP4 files. Successive photos show different scenes. */
export function createDrawnMediaSource(): MediaSource {
  let photoCount = 0;
  return {
    async createPhoto() {
      const scene = await loadScene(PHOTO_SCENES[photoCount++ % PHOTO_SCENES.length]);
      const canvas = new OffscreenCanvas(SCENE_WIDTH, SCENE_HEIGHT);
      canvas.getContext('2d')?.drawImage(scene, 0, 0);
      return readBlob('photo.jpg', 'image/jpeg', await canvas.convertToBlob({type: 'image/jpeg'}));
    },
    createVideo: recordVideo,
  };
}
