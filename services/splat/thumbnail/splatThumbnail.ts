import { mat4, vec3 } from 'gl-matrix';

import { CROP_RADIUS_RATIO, INITIAL_ORBIT_PITCH, INITIAL_ORBIT_YAW } from '@/config/splatViewer';
import type { Matrix4, Vector3 } from '@/types/geometry';
import type { PositionColumns, SplatScene } from '@/types/splat';

import { DepthSorter } from '../depthSorter';
import {
  computeQuantileBounds,
  getBoundsCenter,
  getBoundsRadius,
  getBoundsSize,
} from '../splatBounds';
import { createOrientationMatrix, UPRIGHT_ORIENTATION } from '../splatOrientation';
import { createPositionColumns, truncatePositionColumns } from '../splatScene';
import type { TimeSlicer } from '../timeSlicer';
import { encodePng } from './pngEncoder';
import { rasterizeSplats } from './splatRasterizer';

const THUMBNAIL_SIZE_PIXELS = 384;
/** About one splat a pixel. More would only lengthen the import. */
export const MAX_THUMBNAIL_SPLAT_COUNT = 200_000;

const FRAME_FILL_RATIO = 0.86;
const FRAME_TAIL_FRACTION = 0.002;
const BATCH_SIZE = 4096;

/** Renders the viewer's opening angle on a transparent background. Returns a PNG file's parts. */
export async function renderSplatThumbnail(
  scene: SplatScene,
  slicer: TimeSlicer,
  sizePixels = THUMBNAIL_SIZE_PIXELS,
): Promise<Uint8Array[]> {
  const viewMatrix = createViewMatrix(scene);
  const order = new Uint32Array(scene.splatCount);
  await new DepthSorter(scene).sortSplats(viewMatrix, order, slicer);
  const subject = await cropToSubject(scene, order, viewMatrix, slicer);

  const frame = await computeQuantileBounds(subject.viewPositions, FRAME_TAIL_FRACTION, slicer);
  const [centerX, centerY] = getBoundsCenter(frame);
  const [width, height] = getBoundsSize(frame);
  const pixelsPerUnit = (FRAME_FILL_RATIO * sizePixels) / (Math.max(width, height) || 1);
  const pixelMatrix: Matrix4 = [];
  mat4.fromTranslation(pixelMatrix, [sizePixels / 2, sizePixels / 2, 0]);
  mat4.scale(pixelMatrix, pixelMatrix, [pixelsPerUnit, -pixelsPerUnit, 1]);
  mat4.translate(pixelMatrix, pixelMatrix, [-centerX, -centerY, 0]);
  mat4.multiply(pixelMatrix, pixelMatrix, viewMatrix);

  const pixels = await rasterizeSplats(scene, subject.order, { pixelMatrix, sizePixels }, slicer);
  return encodePng(pixels, sizePixels, slicer);
}

/** From file coordinates to a camera on the crop sphere that faces the subject's center. */
function createViewMatrix({ subjectBounds }: SplatScene): Matrix4 {
  const matrix: Matrix4 = [];
  mat4.fromTranslation(matrix, [0, 0, -CROP_RADIUS_RATIO * getBoundsRadius(subjectBounds)]);
  mat4.rotateX(matrix, matrix, INITIAL_ORBIT_PITCH);
  mat4.rotateY(matrix, matrix, -INITIAL_ORBIT_YAW);
  mat4.multiply(matrix, matrix, createOrientationMatrix(subjectBounds, UPRIGHT_ORIENTATION));
  return matrix;
}

/** Keeps the entries of `order` inside the crop sphere, and transforms their positions. */
async function cropToSubject(
  { positions: [x, y, z], subjectBounds }: SplatScene,
  order: Uint32Array,
  viewMatrix: Matrix4,
  slicer: TimeSlicer,
): Promise<{ order: Uint32Array; viewPositions: PositionColumns }> {
  const center = getBoundsCenter(subjectBounds);
  const squaredRadius = (CROP_RADIUS_RATIO * getBoundsRadius(subjectBounds)) ** 2;
  const croppedOrder = new Uint32Array(order.length);
  const viewPositions = createPositionColumns(order.length);
  let count = 0;
  await slicer.runBatches(order.length, BATCH_SIZE, (startIndex, endIndex) => {
    order.subarray(startIndex, endIndex).forEach((splatIndex) => {
      const position: Vector3 = [x[splatIndex], y[splatIndex], z[splatIndex]];
      if (vec3.squaredDistance(position, center) > squaredRadius) return;
      vec3.transformMat4(position, position, viewMatrix);
      for (let axis = 0; axis < 3; axis += 1) viewPositions[axis][count] = position[axis];
      croppedOrder[count] = splatIndex;
      count += 1;
    });
  });
  return {
    order: croppedOrder.subarray(0, count),
    viewPositions: truncatePositionColumns(viewPositions, count),
  };
}
