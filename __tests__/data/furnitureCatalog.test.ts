import { readdirSync, readFileSync, statSync } from 'node:fs';

import { validate as isUuid } from 'uuid';

import { BUILT_IN_FURNITURE } from '@/data/furnitureCatalog';
import manifest from '@/data/furnitureManifest.json';
import { getAssetPaths, MODEL_DIRECTORY } from '@/scripts/catalog/assetPaths';

import { readPoints, readRootLayer } from '../scripts/catalog/readUsdz';

const SIZE_BUDGET_BYTES = 28_000_000;
const BOUNDS_TOLERANCE_METERS = 0.001;

function listAssetPaths(): string[] {
  return readdirSync(MODEL_DIRECTORY)
    .filter((fileName) => !fileName.startsWith('.'))
    .map((fileName) => `${MODEL_DIRECTORY}/${fileName}`);
}

function readModelLayer(slug: string): string {
  return readRootLayer(readFileSync(getAssetPaths(slug).modelPath));
}

function readNumericMetadata(layer: string, key: string): number {
  return Number(layer.match(`${key} = (\\d+)`)?.[1]);
}

describe('BUILT_IN_FURNITURE', () => {
  it.each(['id', 'name'] as const)('has a unique %s per entry', (key) => {
    const values = new Set(BUILT_IN_FURNITURE.map((entry) => entry[key]));

    expect(values.size).toBe(BUILT_IN_FURNITURE.length);
  });

  it('uses UUIDs as ids', () => {
    expect(BUILT_IN_FURNITURE.filter(({ id }) => !isUuid(id))).toEqual([]);
  });

  it.each([
    ['Toy robot', ['Wave', 'Walk', 'Dance']],
    ['Wooden dog', ['Wag', 'Walk', 'Sit', 'Bow']],
  ])('lists the clips of %s', (modelName, expectedClipNames) => {
    const entry = BUILT_IN_FURNITURE.find(({ name }) => name === modelName);

    expect(entry?.clips.map(({ name }) => name)).toEqual(expectedClipNames);
  });
});

describe(MODEL_DIRECTORY, () => {
  it('contains exactly the files of the catalog', () => {
    const expectedPaths = manifest.flatMap(({ slug }) => Object.values(getAssetPaths(slug)));

    expect(listAssetPaths().sort()).toEqual(expectedPaths.sort());
  });

  it('stays under SIZE_BUDGET_BYTES', () => {
    const totalBytes = listAssetPaths().reduce((sum, filePath) => sum + statSync(filePath).size, 0);

    expect(totalBytes).toBeLessThan(SIZE_BUDGET_BYTES);
  });

  it('matches fileSizeBytes of every entry', () => {
    const fileSizes = manifest.map(({ slug }) => statSync(getAssetPaths(slug).modelPath).size);

    expect(fileSizes).toEqual(manifest.map(({ fileSizeBytes }) => fileSizeBytes));
  });

  it.each(manifest)(
    '$slug spans boundsMeters from a bottom-center pivot',
    ({ slug, boundsMeters }) => {
      const [width, height, depth] = boundsMeters;
      const expectedLimits = [-width / 2, width / 2, 0, height, -depth / 2, depth / 2];

      const points = readPoints(readModelLayer(slug));
      const limits = [0, 1, 2].flatMap((axis) => {
        const coordinates = points.map((point) => point[axis]);
        return [Math.min(...coordinates), Math.max(...coordinates)];
      });

      const errors = limits.map((limit, index) => Math.abs(limit - expectedLimits[index]));
      expect(Math.max(...errors)).toBeLessThan(BOUNDS_TOLERANCE_METERS);
    },
  );

  it.each(manifest.filter(({ clips }) => clips.length > 0))(
    '$slug has a timeline that ends with its last clip',
    ({ slug, clips }) => {
      const layer = readModelLayer(slug);
      const durationSeconds =
        readNumericMetadata(layer, 'endTimeCode') /
        readNumericMetadata(layer, 'timeCodesPerSecond');

      expect(clips.at(-1)?.endSeconds).toBe(durationSeconds);
    },
  );
});
