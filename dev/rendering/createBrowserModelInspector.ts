import { PerspectiveCamera, Scene, Vector3 } from 'three';

import type { FakeFileStore } from '@/dev/FakeFileStore';
import type { ModelInspector } from '@/types/modelInspector';

import { createCanvasContext, encodeCanvas, renderScene } from './canvas';
import { createLights } from './lights';
import { loadUsdzModel, type LoadedModel } from './loadUsdzModel';

const THUMBNAIL_SIZE_PIXELS = 512;

/** Scales the model to a diagonal of 1 m, which the camera frames in a three-quarter view. */
function renderThumbnail({ root, size }: LoadedModel): Uint8Array {
  root.scale.setScalar(1 / size.length());
  root.position.y = -size.y / size.length() / 2;
  const camera = new PerspectiveCamera(20, 1, 1, 5);
  camera.position.set(1.6, 0.95, 2.5);
  camera.lookAt(new Vector3());

  const context = createCanvasContext(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS);
  renderScene(new Scene().add(createLights(), root), camera, context, 'final');
  return encodeCanvas(context.canvas, 'png');
}

export function createBrowserModelInspector(fileStore: FakeFileStore): ModelInspector {
  return {
    isSupported: true,
    async inspectModel(modelUri) {
      const { size, timeline } = await loadUsdzModel(fileStore, modelUri);
      return {
        boundsMeters: size.toArray(),
        timelines:
          timeline.duration > 0 ? [{ name: null, durationSeconds: timeline.duration }] : [],
      };
    },
    async writeThumbnail(modelUri, outputUri) {
      await fileStore.writeFile(
        outputUri,
        renderThumbnail(await loadUsdzModel(fileStore, modelUri)),
      );
    },
  };
}
