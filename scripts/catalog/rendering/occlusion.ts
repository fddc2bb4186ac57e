import {
  Box3,
  type Camera,
  FloatType,
  Matrix4,
  type Object3D,
  OrthographicCamera,
  Scene,
  ShaderMaterial,
  Sphere,
  Vector3,
  type WebGLRenderer,
  WebGLRenderTarget,
} from 'three';

import type { Point2 } from '../types';

export const KEY_LIGHT_DIRECTION = new Vector3(-0.48, 0.8, 0.45).normalize();

const DOME_LIGHT_COUNT = 52;
const KEY_LIGHT_COUNT = 32;
const KEY_LIGHT_SPREAD = 0.3;
const OVERHEAD_LIGHT_COUNT = 56;
const OVERHEAD_LIGHT_MIN_Y = 0.5;
const SHADOW_MAP_SIZE = 384;
const NORMAL_BIAS_TEXELS = 1.5;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export interface ShadowMap {
  /** The unit vector toward the light. */
  direction: Vector3;
  /** Maps world space to texel coordinates (x, y) and the distance along `direction` (z). */
  worldToTexel: Matrix4;
  /** Per texel, the distance along `direction` of the surface nearest to the light. */
  distances: Float32Array;
  texelSizeMeters: number;
}

/** Outputs a vertex attribute as RGB. Catalog meshes have no transform, so it is in world space. */
function createAttributeMaterial(attributeName: string): ShaderMaterial {
  return new ShaderMaterial({
    vertexShader: `varying vec3 value;
      void main() {
        value = ${attributeName};
        gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
      }`,
    fragmentShader: 'varying vec3 value; void main() { gl_FragColor = vec4(value, 1.0); }',
  });
}

const POSITION_MATERIAL = createAttributeMaterial('position');
const NORMAL_MATERIAL = createAttributeMaterial('normal');

/** Returns RGBA floats, bottom row first. Alpha is 0 where `object` covers nothing. */
function renderAttribute(
  renderer: WebGLRenderer,
  object: Object3D,
  camera: Camera,
  material: ShaderMaterial,
  [width, height]: Point2,
): Float32Array {
  const scene = new Scene().add(object);
  scene.overrideMaterial = material;
  const target = new WebGLRenderTarget(width, height, { type: FloatType });
  const pixels = new Float32Array(width * height * 4);
  renderer.setRenderTarget(target);
  renderer.render(scene, camera);
  renderer.readRenderTargetPixels(target, 0, 0, width, height, pixels);
  renderer.setRenderTarget(null);
  target.dispose();
  return pixels;
}

/** Returns evenly distributed unit vectors whose y is at least `minY`. */
function sampleDirections(count: number, minY: number): Vector3[] {
  return Array.from({ length: count }, (_, index) => {
    const y = 1 - ((index + 0.5) / count) * (1 - minY);
    return new Vector3().setFromSphericalCoords(1, Math.acos(y), index * GOLDEN_ANGLE);
  });
}

function renderShadowMap(
  renderer: WebGLRenderer,
  model: Object3D,
  { center, radius }: Sphere,
  direction: Vector3,
): ShadowMap {
  const camera = new OrthographicCamera(-radius, radius, radius, -radius, 0, 2 * radius);
  camera.position.copy(center).addScaledVector(direction, radius);
  camera.lookAt(center);
  const positions = renderAttribute(renderer, model, camera, POSITION_MATERIAL, [
    SHADOW_MAP_SIZE,
    SHADOW_MAP_SIZE,
  ]);
  const point = new Vector3();
  const distances = new Float32Array(SHADOW_MAP_SIZE ** 2).fill(-Infinity);
  for (let index = 0; index < distances.length; index++) {
    if (positions[index * 4 + 3] > 0)
      distances[index] = point.fromArray(positions, index * 4).dot(direction);
  }
  const texelSizeMeters = (2 * radius) / SHADOW_MAP_SIZE;
  const worldToTexel = new Matrix4()
    .makeScale(1 / texelSizeMeters, 1 / texelSizeMeters, 1)
    .setPosition(SHADOW_MAP_SIZE / 2, SHADOW_MAP_SIZE / 2, camera.position.dot(direction))
    .multiply(camera.matrixWorldInverse);
  return { direction, worldToTexel, distances, texelSizeMeters };
}

/** Approximates a sky dome and an area key light with many directional lights. */
export function sampleStudioLights(): Vector3[] {
  const keyDirections = sampleDirections(KEY_LIGHT_COUNT, -1).map((offset) =>
    offset.multiplyScalar(KEY_LIGHT_SPREAD).add(KEY_LIGHT_DIRECTION).normalize(),
  );
  return [...sampleDirections(DOME_LIGHT_COUNT, 0), ...keyDirections];
}

/** Approximates an area light above the model, whose shadow stays close to the footprint. */
export function sampleOverheadLights(): Vector3[] {
  return sampleDirections(OVERHEAD_LIGHT_COUNT, OVERHEAD_LIGHT_MIN_Y);
}

export function renderShadowMaps(
  renderer: WebGLRenderer,
  model: Object3D,
  directions: Vector3[],
): ShadowMap[] {
  const sphere = new Box3().setFromObject(model).getBoundingSphere(new Sphere());
  return directions.map((direction) => renderShadowMap(renderer, model, sphere, direction));
}

/** Returns 0 for a lit point; otherwise a value that decays with the distance to the occluder. */
function sampleShadowMap(
  { distances }: ShadowMap,
  { x, y, z }: Vector3,
  falloffMeters: number,
): number {
  if (x < 0 || y < 0 || x >= SHADOW_MAP_SIZE || y >= SHADOW_MAP_SIZE) return 0;
  const occluderDistance = distances[Math.floor(y) * SHADOW_MAP_SIZE + Math.floor(x)] - z;
  return occluderDistance > 0 ? 1 / (1 + (occluderDistance / falloffMeters) ** 2) : 0;
}

/**
 * Returns the blocked fraction of the light on `receiver` per pixel, top row first. Each pixel of
 * a 2x2 block tests a different quarter of `shadowMaps`, so the result must be downsampled.
 */
export function computeOcclusion(
  renderer: WebGLRenderer,
  receiver: Object3D,
  camera: Camera,
  shadowMaps: ShadowMap[],
  size: Point2,
  falloffMeters = Infinity,
): Float32Array {
  const [width, height] = size;
  const positions = renderAttribute(renderer, receiver, camera, POSITION_MATERIAL, size);
  const normals = renderAttribute(renderer, receiver, camera, NORMAL_MATERIAL, size);
  const normal = new Vector3();
  const texel = new Vector3();
  return new Float32Array(width * height).map((_, pixelIndex) => {
    const column = pixelIndex % width;
    const row = height - 1 - Math.floor(pixelIndex / width);
    const offset = (row * width + column) * 4;
    if (positions[offset + 3] === 0) return 0;
    normal.fromArray(normals, offset).normalize();
    let totalWeight = 0;
    let occludedWeight = 0;
    for (let index = (row % 2) * 2 + (column % 2); index < shadowMaps.length; index += 4) {
      const shadowMap = shadowMaps[index];
      const weight = normal.dot(shadowMap.direction);
      if (weight <= 0) continue;
      texel
        .fromArray(positions, offset)
        .addScaledVector(normal, NORMAL_BIAS_TEXELS * shadowMap.texelSizeMeters)
        .applyMatrix4(shadowMap.worldToTexel);
      totalWeight += weight;
      occludedWeight += weight * sampleShadowMap(shadowMap, texel, falloffMeters);
    }
    // The added weight stands for floor bounce, which also lights faces that point down.
    return occludedWeight / (totalWeight + 0.5);
  });
}
