import { strToU8, zipSync } from 'fflate';

const CUBE_LAYER = `#usda 1.0
(
    defaultPrim = "Cube"
    metersPerUnit = 1
    upAxis = "Y"
)

def Cube "Cube"
{
    double size = 0.3
}
`;

/** A minimal USDZ file. */
export function createCubeUsdz(): Uint8Array {
  return zipSync({ 'cube.usda': strToU8(CUBE_LAYER) }, { level: 0 });
}
