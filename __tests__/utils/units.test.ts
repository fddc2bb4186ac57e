import { formatDimensions, formatLength } from '@/utils/units';

test.each([
  [0.0012, 'metric', '0.12 cm'],
  [0.85, 'metric', '85 cm'],
  [0.999, 'metric', '1 m'],
  [2.4, 'metric', '2.4 m'],
  [-0.5, 'metric', '−50 cm'],
  [-0.00001, 'metric', '0 cm'],
  [0.127, 'imperial', '5 in'],
  [0.8382, 'imperial', '2 ft 9 in'],
  [0.912, 'imperial', '3 ft'],
] as const)('formats %p meters in %s units as %p', (meters, units, expectedText) => {
  expect(formatLength(meters, units)).toBe(expectedText);
});

test.each([
  [[2.1, 0.85, 0.9], 'metric', '210 × 90 × 85 cm'],
  [[2.1, 0.85, 0.9], 'imperial', '83 × 35 × 33 in'],
  [[2, 0, 3], 'metric', '200 × 300 × 0 cm'],
  [[473, 12.34, 0.5], 'metric', '473 × 0.5 × 12.3 m'],
  [[30.48, 3.048, 6.096], 'imperial', '100 × 20 × 10 ft'],
])('formats the bounds %p in %s units as %p', (bounds, units, expectedText) => {
  expect(formatDimensions(bounds, units)).toBe(expectedText);
});
