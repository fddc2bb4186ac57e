/**
 * Orders splats back to front with a bucket sort. Each bucket is a linked list in two typed
 * arrays, which costs an interpreter 8 array accesses a splat where a counting sort costs 10.
 *
 * Buckets are spaced evenly in inverse depth, like a depth buffer: most resolve the subject, and a
 * backdrop at any distance is still ordered.
 */
import type { Matrix4, Vector3 } from '@/types/geometry';
import type { Bounds, SplatScene } from '@/types/splat';

import { getBoundsCenter, getBoundsRadius, getBoundsSize } from './splatBounds';
import type { TimeSlicer } from './timeSlicer';

const NEAREST_BUCKET = 2 ** 16 - 1;
const END_OF_LIST = -1;
const BATCH_SIZE = 3072;

/** Extends the sorted range in front of the percentile bounds, in their radii. */
const NEAR_MARGIN_RATIO = 0.15;

/** The coefficients of the linear function `a * x + b * y + c * z + d`. */
type Plane = [a: number, b: number, c: number, d: number];

export type SortableScene = Pick<SplatScene, 'positions' | 'bounds' | 'subjectBounds'>;

export class DepthSorter {
  private readonly scene: SortableScene;
  private readonly bucketHeads = new Int32Array(NEAREST_BUCKET + 1);
  private readonly nextIndices: Int32Array;
  /** Where collectSplats continues in its next batch. */
  private cursor = { bucket: -1, splatIndex: END_OF_LIST };

  constructor(scene: SortableScene) {
    this.scene = scene;
    this.nextIndices = new Int32Array(scene.positions[0].length);
  }

  /** Fills `order` with every splat index, farthest first. Calls must not overlap. */
  async sortSplats(
    modelViewMatrix: Matrix4,
    order: Uint32Array,
    slicer: TimeSlicer,
  ): Promise<void> {
    const plane = getRelativeDepthPlane(this.scene, modelViewMatrix);
    this.bucketHeads.fill(END_OF_LIST);
    await slicer.runBatches(order.length, BATCH_SIZE, (startIndex, endIndex) =>
      this.distributeSplats(plane, startIndex, endIndex),
    );
    this.cursor = { bucket: -1, splatIndex: END_OF_LIST };
    await slicer.runBatches(order.length, BATCH_SIZE, (startIndex, endIndex) =>
      this.collectSplats(order, startIndex, endIndex),
    );
  }

  private distributeSplats([a, b, c, d]: Plane, startIndex: number, endIndex: number): void {
    const { bucketHeads, nextIndices } = this;
    const [x, y, z] = this.scene.positions;
    for (let index = startIndex; index < endIndex; index += 1) {
      const relativeDepth = a * x[index] + b * y[index] + c * z[index] + d;
      const bucket = relativeDepth > 1 ? (NEAREST_BUCKET / relativeDepth) | 0 : NEAREST_BUCKET;
      nextIndices[index] = bucketHeads[bucket];
      bucketHeads[bucket] = index;
    }
  }

  private collectSplats(order: Uint32Array, startIndex: number, endIndex: number): void {
    const { bucketHeads, nextIndices } = this;
    let { bucket, splatIndex } = this.cursor;
    for (let orderIndex = startIndex; orderIndex < endIndex; orderIndex += 1) {
      while (splatIndex < 0) {
        bucket += 1;
        splatIndex = bucketHeads[bucket];
      }
      order[orderIndex] = splatIndex;
      splatIndex = nextIndices[splatIndex];
    }
    this.cursor = { bucket, splatIndex };
  }
}

/** Depth, rescaled to 1 at the front of the visible scene and about 2 at the subject's center. */
function getRelativeDepthPlane(scene: SortableScene, modelViewMatrix: Matrix4): Plane {
  const [a, b, c, d] = [2, 6, 10, 14].map((index) => -modelViewMatrix[index]);
  const scale = Math.hypot(a, b, c);
  const getDepth = ([x, y, z]: Vector3): number => a * x + b * y + c * z + d;
  const getDepthRadius = (bounds: Bounds): number => {
    const [width, height, length] = getBoundsSize(bounds);
    const extent = Math.abs(a * width) + Math.abs(b * height) + Math.abs(c * length);
    return extent / 2 + NEAR_MARGIN_RATIO * scale * getBoundsRadius(bounds);
  };

  const { bounds, subjectBounds } = scene;
  const nearDepth = Math.max(getDepth(getBoundsCenter(bounds)) - getDepthRadius(bounds), 0);
  const subjectDepth = getDepth(getBoundsCenter(subjectBounds));
  const depthUnit = Math.max(subjectDepth - nearDepth, getDepthRadius(subjectBounds));
  return [a / depthUnit, b / depthUnit, c / depthUnit, 1 + (d - nearDepth) / depthUnit];
}
