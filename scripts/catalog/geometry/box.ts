import { type BufferGeometry, Float32BufferAttribute, Vector3 } from 'three';

import type { Material, PartTree, Point3, Transform } from '../types';
import { deformGeometry, type Grid, triangulateGrids } from './meshing';
import { sampleInterval } from './sampling';
import { transformParts } from './transforms';

export interface BoxOptions extends Transform {
  /** The edge radius. 0 gives sharp edges and the fewest vertices. */
  radius?: number;
  /** The largest grid spacing on the flat faces, for boxes that are deformed afterwards. */
  gridSpacing?: number;
}

const AXES = [0, 1, 2];

/** Each face covers 45 degrees of an edge; larger radii get more segments. */
function getEdgeSegmentCount(radius: number): number {
  if (radius > 0.06) return 3;
  return radius > 0.011 ? 2 : 1;
}

function sampleAxis(length: number, radius: number, gridSpacing: number): number[] {
  const flatExtent = length / 2 - radius;
  const segmentCount = Math.max(1, Math.round((2 * flatExtent) / gridSpacing));
  const flat = sampleInterval(-flatExtent, flatExtent, segmentCount + 1);
  if (radius === 0) return flat;
  const edge = sampleInterval(0, Math.PI / 4, getEdgeSegmentCount(radius) + 1)
    .slice(1)
    .map((angle) => flatExtent + radius * Math.tan(angle));
  return [...edge.map((value) => -value).reverse(), ...flat, ...edge];
}

/** U follows the longer side of the face, which is the direction of wood grain. */
function createFace(size: Point3, samples: number[][], normalAxis: number, sign: number): Grid {
  const columnAxis = (normalAxis + (sign > 0 ? 1 : 2)) % 3;
  const rowAxis = 3 - normalAxis - columnAxis;
  return {
    rows: samples[rowAxis].map((rowValue) =>
      samples[columnAxis].map((columnValue) =>
        new Vector3()
          .setComponent(normalAxis, (sign * size[normalAxis]) / 2)
          .setComponent(rowAxis, rowValue)
          .setComponent(columnAxis, columnValue),
      ),
    ),
    getUv: (rowIndex, columnIndex) => {
      const rowValue = samples[rowAxis][rowIndex];
      const columnValue = samples[columnAxis][columnIndex];
      return size[rowAxis] > size[columnAxis] ? [rowValue, columnValue] : [columnValue, rowValue];
    },
  };
}

function createBoxGeometry(size: Point3, radius: number, gridSpacing: number): BufferGeometry {
  const samples = size.map((length) => sampleAxis(length, radius, gridSpacing));
  const innerMax = new Vector3(...size).multiplyScalar(0.5).subScalar(radius);
  const innerMin = innerMax.clone().negate();
  const clampToInnerBox = (point: Vector3): Vector3 => point.clone().clamp(innerMin, innerMax);
  const getNormal = (point: Vector3): Vector3 =>
    point.clone().sub(clampToInnerBox(point)).normalize();

  const faces = AXES.flatMap((axis) =>
    [1, -1].map((sign) => ({
      ...createFace(size, samples, axis, sign),
      faceNormal: new Vector3().setComponent(axis, sign),
    })),
  );
  // Analytic normals keep the faces flat up to the start of each edge.
  const normals = faces.flatMap(({ rows, faceNormal }) =>
    rows.flat().flatMap((point) => (radius === 0 ? faceNormal : getNormal(point)).toArray()),
  );
  return deformGeometry(triangulateGrids(faces), (point) =>
    clampToInnerBox(point).addScaledVector(getNormal(point), radius),
  ).setAttribute('normal', new Float32BufferAttribute(normals, 3));
}

/** A box with rounded edges, centered on `position`. */
export function createBox(material: Material, size: Point3, options: BoxOptions = {}): PartTree {
  const radius = Math.min(options.radius ?? 0.004, 0.49 * Math.min(...size));
  const geometry = createBoxGeometry(size, radius, options.gridSpacing ?? Infinity);
  return transformParts(options, { geometry, material });
}
