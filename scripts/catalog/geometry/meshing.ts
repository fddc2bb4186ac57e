import { BufferGeometry, Float32BufferAttribute, Vector3 } from 'three';

import type { Point2 } from '../types';
import { createRange } from './sampling';

/** Rows of equal length. The front face is on the side of (column direction × row direction). */
export interface Grid {
  rows: Vector3[][];
  getUv: (rowIndex: number, columnIndex: number) => Point2;
}

const WELD_STEPS_PER_METER = 1e5;

export function getIndices(geometry: BufferGeometry): number[] {
  if (geometry.index === null) throw new Error('geometry.index is null; parts must be indexed');
  return Array.from(geometry.index.array);
}

export function getPositions(geometry: BufferGeometry): Vector3[] {
  const attribute = geometry.getAttribute('position');
  return createRange(attribute.count).map((index) =>
    new Vector3().fromBufferAttribute(attribute, index),
  );
}

function createVectorAttribute(vectors: Vector3[]): Float32BufferAttribute {
  return new Float32BufferAttribute(
    vectors.flatMap(({ x, y, z }) => [x, y, z]),
    3,
  );
}

/** Sets positions and area-weighted normals. Coincident vertices share a normal to hide seams. */
function setPositions(geometry: BufferGeometry, positions: Vector3[]): BufferGeometry {
  const normalsByPosition = new Map<string, Vector3>();
  const normals = positions.map((position) => {
    const key = position.clone().multiplyScalar(WELD_STEPS_PER_METER).round().toArray().join();
    const normal = normalsByPosition.get(key) ?? new Vector3();
    normalsByPosition.set(key, normal);
    return normal;
  });
  const indices = getIndices(geometry);
  for (let offset = 0; offset < indices.length; offset += 3) {
    const triangle = indices.slice(offset, offset + 3);
    const [first, second, third] = triangle.map((index) => positions[index]);
    const faceNormal = second.clone().sub(first).cross(third.clone().sub(first));
    triangle.forEach((index) => normals[index].add(faceNormal));
  }
  normalsByPosition.forEach((normal) => normal.normalize());
  return geometry
    .setAttribute('position', createVectorAttribute(positions))
    .setAttribute('normal', createVectorAttribute(normals));
}

export function triangulateGrids(grids: Grid[]): BufferGeometry {
  const positions: Vector3[] = [];
  const uvs: number[] = [];
  const indices: number[] = [];
  for (const { rows, getUv } of grids) {
    rows.forEach((row, rowIndex) => {
      row.forEach((position, columnIndex) => {
        const current = positions.length;
        const below = current - row.length;
        positions.push(position);
        uvs.push(...getUv(rowIndex, columnIndex));
        if (rowIndex > 0 && columnIndex > 0) {
          indices.push(below - 1, below, current, below - 1, current, current - 1);
        }
      });
    });
  }
  const geometry = new BufferGeometry().setIndex(indices);
  geometry.setAttribute('uv', new Float32BufferAttribute(uvs, 2));
  return setPositions(geometry, positions);
}

/** Returns the cumulative lengths along the longest of `polylines`. */
function measureLongestPolyline(polylines: Vector3[][]): number[] {
  const lastIndex = polylines[0].length - 1;
  return polylines
    .map((points) => {
      let length = 0;
      return points.map((point, index) => (length += point.distanceTo(points[index - 1] ?? point)));
    })
    .reduce((longest, lengths) => (lengths[lastIndex] > longest[lastIndex] ? lengths : longest));
}

/** Joins cross-sections into a surface. UVs are in meters, with U across the sections. */
export function loftRings(rings: Vector3[][]): BufferGeometry {
  const columns = rings[0].map((_, columnIndex) => rings.map((ring) => ring[columnIndex]));
  const uValues = measureLongestPolyline(columns);
  const vValues = measureLongestPolyline(rings);
  return triangulateGrids([
    { rows: rings, getUv: (rowIndex, columnIndex) => [uValues[rowIndex], vValues[columnIndex]] },
  ]);
}

/** Returns a copy of `geometry` with mapped positions and recomputed normals. */
export function deformGeometry(
  geometry: BufferGeometry,
  mapPosition: (position: Vector3) => Vector3,
): BufferGeometry {
  return setPositions(geometry.clone(), getPositions(geometry).map(mapPosition));
}

/** Returns a copy of `geometry` with the opposite triangle winding and unchanged normals. */
export function reverseWinding(geometry: BufferGeometry): BufferGeometry {
  return geometry.clone().setIndex(getIndices(geometry).reverse());
}
