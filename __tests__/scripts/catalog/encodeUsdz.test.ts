import { readFileSync } from 'node:fs';

import { assembleModel } from '@/scripts/catalog/assembleModel';
import { getAssetPaths } from '@/scripts/catalog/assetPaths';
import { createBox } from '@/scripts/catalog/geometry';
import { BRASS } from '@/scripts/catalog/materials';
import { TOY_ROBOT } from '@/scripts/catalog/models/figures/toyRobot';
import type { Material } from '@/scripts/catalog/types';
import { encodeUsdz } from '@/scripts/catalog/usd/encodeUsdz';

import { readPoints, readRootLayer } from './readUsdz';

const TEXTURED_MATERIAL: Material = {
  name: 'Gradient',
  color: { sizePixels: [8, 8], getPixel: (u, v) => [255 * u, 255 * v, 0] },
  roughness: 1,
  tileSizeMeters: 1,
};

const createCube = () => createBox(BRASS, [1, 1, 1]);

describe('encodeUsdz', () => {
  afterEach(() => jest.useRealTimers());

  it('reproduces the committed bytes of TOY_ROBOT', () => {
    const expectedBytes = readFileSync(getAssetPaths(TOY_ROBOT.slug).modelPath);

    expect(expectedBytes.equals(encodeUsdz(assembleModel(TOY_ROBOT)))).toBe(true);
  });

  it('encodes a textured model to the same bytes at any system time', () => {
    const model = assembleModel({ createParts: () => createBox(TEXTURED_MATERIAL, [1, 1, 1]) });
    const expectedBytes = encodeUsdz(model);

    jest.useFakeTimers({ now: new Date('2040-06-01') });

    expect(encodeUsdz(model)).toEqual(expectedBytes);
  });

  it('welds duplicate vertices', () => {
    const points = readPoints(
      readRootLayer(encodeUsdz(assembleModel({ createParts: createCube }))),
    );

    // Six faces of 4x4 vertices that share their borders.
    expect(points).toHaveLength(56);
  });

  it('rejects a part without a joint in a rigged model', () => {
    const model = assembleModel({ createParts: createCube, rig: TOY_ROBOT.rig });

    expect(() => encodeUsdz(model)).toThrow('jointName undefined is not in rig.joints');
  });
});
