// The browser entry point that launchImageRenderer.ts bundles.
import {
  Box3,
  type Camera,
  DirectionalLight,
  MathUtils,
  Mesh,
  NeutralToneMapping,
  type Object3D,
  PlaneGeometry,
  PMREMGenerator,
  Scene,
  Vector3,
  WebGLRenderer,
} from 'three';
import { RoomEnvironment } from 'three/examples/jsm/environments/RoomEnvironment.js';
import { USDLoader } from 'three/examples/jsm/loaders/USDLoader.js';

import { createCanvasContext } from '@/dev/rendering/canvas';
import type { Point2 } from '../types';
import { createThumbnailCamera, createTopViewCamera } from './cameras';
import {
  computeOcclusion,
  KEY_LIGHT_DIRECTION,
  renderShadowMaps,
  sampleOverheadLights,
  sampleStudioLights,
  type ShadowMap,
} from './occlusion';

declare global {
  interface Window {
    renderCatalogImages: typeof renderCatalogImages;
  }
}

const THUMBNAIL_SIZE = 640;
const TOP_VIEW_SIZE = 384;
const SUPERSAMPLING = 2;
const WEBP_QUALITY = 0.88;
const DISPLAY_GAMMA = 2.2;
/** The fraction of light that a fully occluded surface loses. */
const OCCLUSION_STRENGTH = 0.8;
const GROUND_SHADOW_OPACITY = 0.58;
/** The occluder distance that halves the ground shadow, in diagonals of the model's bounds. */
const GROUND_SHADOW_FALLOFF_RATIO = 0.38;
/** The ground shadow fades to zero over this distance from the edges of the image. */
const GROUND_SHADOW_FADE_PIXELS = 60;

const renderer = new WebGLRenderer({ alpha: true, antialias: true });
renderer.toneMapping = NeutralToneMapping;
const studioScene = createStudioScene();

function createStudioScene(): Scene {
  const keyLight = new DirectionalLight('#fffcf7', 1.45);
  keyLight.position.copy(KEY_LIGHT_DIRECTION);
  const scene = new Scene().add(keyLight);
  scene.environment = new PMREMGenerator(renderer).fromScene(
    new RoomEnvironment(),
    0.04,
    0.1,
    100,
    { size: 128 },
  ).texture;
  scene.environmentIntensity = 0.66;
  return scene;
}

async function loadUsdzModel(usdzBase64: string): Promise<Object3D> {
  const bytes = Uint8Array.from(atob(usdzBase64), (character) => character.charCodeAt(0));
  const model = await new Promise<Object3D>((resolve, reject) => {
    new USDLoader().parse(bytes.buffer, '', resolve, reject);
  });
  // The bounds of a skinned mesh depend on the world matrices of its bones.
  model.updateMatrixWorld(true);
  model.traverse((object) => {
    if (object instanceof Mesh && object.material.map) object.material.map.anisotropy = 4;
  });
  return model;
}

function getModelSize(model: Object3D): Vector3 {
  return new Box3().setFromObject(model).getSize(new Vector3());
}

function renderModel(
  model: Object3D,
  camera: Camera,
  shadowMaps: ShadowMap[],
  [width, height]: Point2,
): HTMLCanvasElement {
  const size: Point2 = [width * SUPERSAMPLING, height * SUPERSAMPLING];
  const context = createCanvasContext(...size);
  renderer.setSize(...size);
  renderer.render(studioScene.add(model), camera);
  studioScene.remove(model);
  context.drawImage(renderer.domElement, 0, 0);
  const image = context.getImageData(0, 0, ...size);
  computeOcclusion(renderer, model, camera, shadowMaps, size).forEach((occlusion, pixelIndex) => {
    const brightness = (1 - OCCLUSION_STRENGTH * occlusion) ** (1 / DISPLAY_GAMMA);
    for (let channel = 0; channel < 3; channel++)
      image.data[pixelIndex * 4 + channel] *= brightness;
  });
  context.putImageData(image, 0, 0);
  return context.canvas;
}

function getEdgeFade(coordinate: number): number {
  const edgeDistance = Math.min(coordinate, THUMBNAIL_SIZE - 1 - coordinate);
  return MathUtils.smoothstep(edgeDistance, 6, GROUND_SHADOW_FADE_PIXELS);
}

function renderGroundShadow(model: Object3D, camera: Camera): HTMLCanvasElement {
  const shadowMaps = renderShadowMaps(renderer, model, sampleOverheadLights());
  const size: Point2 = [THUMBNAIL_SIZE, THUMBNAIL_SIZE];
  const ground = new Mesh(new PlaneGeometry(20, 20).rotateX(-Math.PI / 2));
  const image = new ImageData(...size);
  const falloffMeters = GROUND_SHADOW_FALLOFF_RATIO * getModelSize(model).length();
  const occlusions = computeOcclusion(renderer, ground, camera, shadowMaps, size, falloffMeters);
  occlusions.forEach((occlusion, pixelIndex) => {
    const fade =
      getEdgeFade(pixelIndex % THUMBNAIL_SIZE) *
      getEdgeFade(Math.floor(pixelIndex / THUMBNAIL_SIZE));
    // The exponent suppresses the faint outer part of the penumbra.
    image.data[pixelIndex * 4 + 3] = 255 * GROUND_SHADOW_OPACITY * fade * occlusion ** 1.15;
  });
  const context = createCanvasContext(...size);
  context.putImageData(image, 0, 0);
  return context.canvas;
}

function renderThumbnail(model: Object3D, shadowMaps: ShadowMap[]): string {
  const size: Point2 = [THUMBNAIL_SIZE, THUMBNAIL_SIZE];
  const camera = createThumbnailCamera(model);
  const context = createCanvasContext(...size);
  context.filter = 'blur(4px)';
  context.drawImage(renderGroundShadow(model, camera), 0, 0);
  context.filter = 'none';
  context.drawImage(renderModel(model, camera, shadowMaps, size), 0, 0, ...size);
  return context.canvas.toDataURL('image/webp', WEBP_QUALITY);
}

function renderTopView(model: Object3D, shadowMaps: ShadowMap[]): string {
  const bounds = getModelSize(model);
  const pixelsPerMeter = TOP_VIEW_SIZE / Math.max(bounds.x, bounds.z);
  const size: Point2 = [
    Math.round(bounds.x * pixelsPerMeter),
    Math.round(bounds.z * pixelsPerMeter),
  ];
  const context = createCanvasContext(...size);
  context.drawImage(
    renderModel(model, createTopViewCamera(bounds), shadowMaps, size),
    0,
    0,
    ...size,
  );
  return context.canvas.toDataURL('image/webp', WEBP_QUALITY);
}

async function renderCatalogImages(
  usdzBase64: string,
): Promise<{ thumbnailUrl: string; topViewUrl: string }> {
  const model = await loadUsdzModel(usdzBase64);
  const shadowMaps = renderShadowMaps(renderer, model, sampleStudioLights());
  return {
    thumbnailUrl: renderThumbnail(model, shadowMaps),
    topViewUrl: renderTopView(model, shadowMaps),
  };
}

window.renderCatalogImages = renderCatalogImages;
