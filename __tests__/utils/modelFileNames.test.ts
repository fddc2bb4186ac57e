import { getModelFileExtension, getModelName } from '@/utils/modelFileNames';

describe('getModelFileExtension', () => {
  it.each([
    ['Chair.usdz', 'usdz'],
    ['CHAIR.USDZ', 'usdz'],
    ['Garden.compressed.Ply', 'ply'],
    ['Garden.splat', 'splat'],
    ['Chair.usdz.txt', null],
    ['usdz', null],
  ])('maps %p to %p', (fileName, expectedExtension) => {
    expect(getModelFileExtension(fileName)).toBe(expectedExtension);
  });
});

describe('getModelName', () => {
  it.each([
    ['Chair v1.2.USDZ', 'Chair v1.2'],
    ['Garden.compressed.ply', 'Garden'],
  ])('maps %p to %p', (fileName, expectedName) => {
    expect(getModelName(fileName)).toBe(expectedName);
  });
});
