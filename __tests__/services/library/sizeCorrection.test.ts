import {
  getReferenceDimension,
  getSizePlausibility,
  getUnitSuggestions,
  parseUnitScale,
} from '@/services/library/sizeCorrection';
import type { Vector3 } from '@/types/geometry';

describe('getSizePlausibility', () => {
  it.each<[Vector3, string]>([
    [[0.0012, 0.001, 0.001], 'tooSmall'],
    [[0.8, 1.1, 0.7], 'plausible'],
    [[2, 0, 3], 'plausible'],
    [[276, 273, 473], 'tooLarge'],
  ])('classifies %p as %s', (boundsMeters, expectedPlausibility) => {
    expect(getSizePlausibility({ boundsMeters, unitScale: 1 })).toBe(expectedPlausibility);
  });

  it('applies unitScale', () => {
    expect(getSizePlausibility({ boundsMeters: [276, 273, 473], unitScale: 0.01 })).toBe(
      'plausible',
    );
  });
});

describe('getUnitSuggestions', () => {
  it('suggests centimeters first for centimeters that were declared as meters', () => {
    expect(getUnitSuggestions([41, 75, 142])[0]).toEqual({ unit: 'centimeters', unitScale: 0.01 });
  });

  it('suggests meters first for meters that were read as centimeters', () => {
    expect(getUnitSuggestions([0.016, 0, 0.01])[0]).toEqual({ unit: 'meters', unitScale: 100 });
  });

  it('omits units that leave the size implausible', () => {
    const units = getUnitSuggestions([276, 273, 473]).map(({ unit }) => unit);

    expect(units).toEqual(['centimeters', 'millimeters']);
  });
});

describe('getReferenceDimension', () => {
  it.each<[Vector3, string]>([
    [[2.2, 0.8, 0.9], 'height'],
    [[2, 0, 3], 'width'],
    [[2, 0.01, 3], 'width'],
    [[0, 0, 3], 'depth'],
  ])('measures %p by its %s', (boundsMeters, expectedName) => {
    expect(getReferenceDimension(boundsMeters).name).toBe(expectedName);
  });
});

describe('parseUnitScale', () => {
  it('scales the height to the typed length', () => {
    expect(parseUnitScale('85 cm', [100, 170, 90], 'metric')).toEqual({
      unitScale: expect.closeTo(0.005, 9),
    });
  });

  it('scales the width of a model with zero height', () => {
    expect(parseUnitScale('2 m', [0.016, 0, 0.01], 'metric')).toEqual({
      unitScale: expect.closeTo(125, 9),
    });
  });

  it.each([
    ['1.200 mm', 'That makes the model smaller than 0.5 cm. Check the unit.'],
    ['850 m', 'That makes the model larger than 100 m. Check the unit.'],
    ['85', 'Add a unit: mm, cm, m, in or ft.'],
  ])('rejects %p', (text, errorMessage) => {
    expect(parseUnitScale(text, [1, 1, 1], 'metric')).toEqual({ errorMessage });
  });
});
