import { unzipSync } from 'fflate';

import type { Vector3 } from '@/types/geometry';

export function readRootLayer(usdz: Uint8Array): string {
  return Buffer.from(unzipSync(usdz)['model.usda']).toString();
}

/** Returns the points of all meshes in a generated USDA layer. */
export function readPoints(layer: string): Vector3[] {
  return [...layer.matchAll(/point3f\[\] points = (.*)/g)].flatMap(([, tuples]) =>
    JSON.parse(tuples.replaceAll('(', '[').replaceAll(')', ']')),
  );
}
