import { WebGLRenderer, type Camera, type Scene } from 'three';

const JPEG_QUALITY = 0.9;
/** Used instead of multisampling, which a context cannot turn off for drafts. */
const SUPERSAMPLING_FACTOR = 1.5;

export type RenderQuality = 'draft' | 'final';

let sharedRenderer: WebGLRenderer | undefined;

/** Created on first use, because software WebGL is slow to start. */
function getRenderer(): WebGLRenderer {
  if (sharedRenderer === undefined) {
    sharedRenderer = new WebGLRenderer({ alpha: true });
    sharedRenderer.shadowMap.enabled = true;
  }
  return sharedRenderer;
}

export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  // This option selects the CPU rasterizer, which is much faster than an emulated GPU.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null) throw new Error(`getContext('2d') failed for a ${width}x${height} canvas`);
  return context;
}

/** A draft has no antialiasing. */
export function renderScene(
  scene: Scene,
  camera: Camera,
  target: CanvasRenderingContext2D,
  quality: RenderQuality,
): void {
  const renderer = getRenderer();
  const factor = quality === 'final' ? SUPERSAMPLING_FACTOR : 1;
  const width = Math.round(target.canvas.width * factor);
  const height = Math.round(target.canvas.height * factor);
  if (renderer.domElement.width !== width || renderer.domElement.height !== height) {
    renderer.setSize(width, height, false);
  }
  renderer.render(scene, camera);
  target.drawImage(renderer.domElement, 0, 0, target.canvas.width, target.canvas.height);
}

/** Reads the canvas synchronously, so a WebGL frame needs no preserved drawing buffer. */
export function encodeCanvas(canvas: HTMLCanvasElement, format: 'jpeg' | 'png'): Uint8Array {
  const [, base64] = canvas.toDataURL(`image/${format}`, JPEG_QUALITY).split(',');
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
