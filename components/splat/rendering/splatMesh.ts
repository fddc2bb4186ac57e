import {
  DynamicDrawUsage,
  ExternalTexture,
  Float32BufferAttribute,
  GLSL3,
  InstancedBufferAttribute,
  InstancedBufferGeometry,
  Matrix4,
  Mesh,
  RawShaderMaterial,
  type Vector2,
  Vector4,
} from 'three';

import { CROP_RADIUS_RATIO } from '@/config/splatViewer';
import { getBoundsCenter, getBoundsRadius } from '@/services/splat/splatBounds';
import type { SplatScene } from '@/types/splat';

import { SPLAT_FRAGMENT_SHADER, SPLAT_VERTEX_SHADER } from './splatShaders';

export type SplatMesh = Mesh<InstancedBufferGeometry, RawShaderMaterial>;

const QUAD_CORNERS = [-1, -1, 0, 1, -1, 0, 1, 1, 0, -1, 1, 0];
const QUAD_INDICES = [0, 1, 2, 0, 2, 3];

/** Draws nothing until `instanceCount` is raised, which the first sorted order does. */
export function createSplatMesh(
  scene: SplatScene,
  rowTexture: WebGLTexture,
  viewportSize: Vector2,
): SplatMesh {
  const order = new InstancedBufferAttribute(new Uint32Array(scene.splatCount), 1);
  const geometry = new InstancedBufferGeometry();
  geometry.setIndex(QUAD_INDICES);
  geometry.setAttribute('position', new Float32BufferAttribute(QUAD_CORNERS, 3));
  geometry.setAttribute('splatIndex', order.setUsage(DynamicDrawUsage));
  geometry.instanceCount = 0;

  const cropRadius = CROP_RADIUS_RATIO * getBoundsRadius(scene.subjectBounds);
  const material = new RawShaderMaterial({
    glslVersion: GLSL3,
    vertexShader: SPLAT_VERTEX_SHADER,
    fragmentShader: SPLAT_FRAGMENT_SHADER,
    uniforms: {
      rowTexture: { value: new ExternalTexture(rowTexture) },
      hasLogarithmicScales: { value: scene.scaleEncoding === 'logarithmic' ? 1 : 0 },
      clipMatrix: { value: new Matrix4() },
      viewportSize: { value: viewportSize },
      cropSphere: { value: new Vector4(...getBoundsCenter(scene.subjectBounds), cropRadius) },
      isCropped: { value: 0 },
    },
    transparent: true,
    premultipliedAlpha: true,
    depthTest: false,
  });
  return new Mesh(geometry, material);
}
