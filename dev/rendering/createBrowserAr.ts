import type { StopRecording } from '@/dev/ar/arMedia';
import { FakeArEngine } from '@/dev/FakeArEngine';
import type { FakeFileStore } from '@/dev/FakeFileStore';
import type { PhotoOptions } from '@/types/arEngine';
import type { PlatformServices } from '@/types/platformServices';

import { ArViewport } from './ArViewport';
import { createCanvasContext, encodeCanvas } from './canvas';
import { createArView } from './createArView';
import { getFrameState } from './frameState';
import { RoomRenderer } from './RoomRenderer';

const PHOTO_PIXEL_RATIO = 2;
const VIDEO_FRAME_INTERVAL_MS = 200;

export interface BrowserAr {
  arEngine: FakeArEngine;
  arViewport: ArViewport;
  ArView: PlatformServices['ArView'];
}

/** Records the canvas, calling `drawFrame` for each video frame. */
function recordCanvas(canvas: HTMLCanvasElement, drawFrame: () => void): StopRecording {
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/mp4' });
  const started = new Promise((resolve) => recorder.addEventListener('start', resolve));
  const video = new Promise<Blob>((resolve) =>
    recorder.addEventListener('dataavailable', (event) => resolve(event.data)),
  );
  recorder.start();
  drawFrame();
  const timerId = setInterval(drawFrame, VIDEO_FRAME_INTERVAL_MS);

  return async () => {
    // A recorder that stops before it has encoded a frame produces an empty file.
    await started;
    clearInterval(timerId);
    recorder.stop();
    return new Uint8Array(await (await video).arrayBuffer());
  };
}

/** A FakeArEngine whose view, photos and videos are drawn with three.js. */
export function createBrowserAr(fileStore: FakeFileStore): BrowserAr {
  let renderer: RoomRenderer | undefined;
  const getRenderer = (): RoomRenderer => (renderer ??= new RoomRenderer(fileStore));
  const arEngine = new FakeArEngine(fileStore, {
    loadModelBounds: async (modelUri) =>
      (await getRenderer().prepareModel(modelUri)).size.toArray(),
    encodePhoto,
    startRecording,
  });
  // The camera can turn here, so the room's geometry alone decides a hit test.
  arEngine.setScenario({ hitRectangle: { left: 0, top: 0, right: 1, bottom: 1 } });

  async function encodePhoto({
    maxDimensionPixels = Infinity,
    overlayUri,
  }: PhotoOptions): Promise<Uint8Array> {
    const { width, height } = arEngine.camera.viewSize;
    const pixelRatio = Math.min(PHOTO_PIXEL_RATIO, maxDimensionPixels / Math.max(width, height));
    const context = createCanvasContext(width * pixelRatio, height * pixelRatio);
    const { canvas } = context;
    getRenderer().renderFrame(getFrameState(arEngine, false), context, 'final');
    if (overlayUri !== undefined) {
      const overlay = new Blob([(await fileStore.readFile(overlayUri)).slice()]);
      context.drawImage(await createImageBitmap(overlay), 0, 0, canvas.width, canvas.height);
    }
    return encodeCanvas(canvas, 'jpeg');
  }

  function startRecording(): StopRecording {
    const { width, height } = arEngine.camera.viewSize;
    // Video encoders require even dimensions.
    const context = createCanvasContext(width - (width % 2), height - (height % 2));
    let drawnSignature = '';
    return recordCanvas(context.canvas, () => {
      const frame = getFrameState(arEngine, false);
      const signature = JSON.stringify(frame);
      // The stream gets a frame only after a draw call, and a copy is cheaper than a render.
      if (signature === drawnSignature) context.drawImage(context.canvas, 0, 0);
      else getRenderer().renderFrame(frame, context, 'draft');
      drawnSignature = signature;
    });
  }

  const arViewport = new ArViewport(arEngine, getRenderer);
  return { arEngine, arViewport, ArView: createArView(arViewport) };
}
