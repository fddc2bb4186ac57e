import { strToU8, zipSync, type ZipOptions } from 'fflate';

import type { Vector3 } from '@/types/geometry';

export function createZipBytes(
  entries: Record<string, Uint8Array | string>,
  level: ZipOptions['level'] = 0,
): Uint8Array {
  const byteEntries = Object.entries(entries).map(([name, content]) => [
    name,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(byteEntries), { level, mtime: '2026-01-01T12:00:00' });
}

/** A text layer that holds one box, standing on the origin. */
export function createBoxLayer([width, height, depth]: Vector3 = [0.5, 0.4, 0.3]): string {
  const points = [0, 1, 2, 3, 4, 5, 6, 7].map(
    (corner) =>
      `(${(corner & 1 ? width : -width) / 2}, ${corner & 2 ? height : 0}, ${(corner & 4 ? depth : -depth) / 2})`,
  );
  return `#usda 1.0
(
    defaultPrim = "Box"
    metersPerUnit = 1
    upAxis = "Y"
)

def Xform "Box"
{
    def Mesh "Body"
    {
        int[] faceVertexCounts = [4, 4, 4, 4, 4, 4]
        int[] faceVertexIndices = [4, 5, 7, 6, 1, 0, 2, 3, 5, 1, 3, 7, 0, 4, 6, 2, 6, 7, 3, 2, 0, 1, 5, 4]
        point3f[] points = [${points.join(', ')}]
        color3f[] primvars:displayColor = [(0.6, 0.35, 0.15)]
        uniform token subdivisionScheme = "none"
    }
}
`;
}

export function createBoxUsdzBytes(sizeMeters?: Vector3): Uint8Array {
  return createZipBytes({ 'box.usda': createBoxLayer(sizeMeters) });
}

/** The header of a binary layer, followed by zeros. */
export function createCrateLayer(byteLength: number, tocOffset: number): Uint8Array {
  const bytes = new Uint8Array(byteLength);
  bytes.set(strToU8('PXR-USDC'));
  new DataView(bytes.buffer).setBigUint64(16, BigInt(tocOffset), true);
  return bytes;
}
