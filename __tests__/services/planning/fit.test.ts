import fc from 'fast-check';

import { findConflictingFootprints } from '@/services/planning/collisions';
import { checkFit, describeFit, hasConflict } from '@/services/planning/fit';
import { createFootprint, type Footprint } from '@/services/planning/footprints';
import type { Vector3 } from '@/types/geometry';
import { getLength, type Segment } from '@/utils/planPoints';
import { createBoxFootprint, createCatalogFootprint } from '../../support/planning';
import { createPlacedItem } from '../../support/records';

const UNIT_CUBE: Vector3 = [1, 1, 1];
const RUG: Vector3 = [3, 0.01, 2];
/** Along z at x = 2. */
const WALL: Segment = [
  [2, -2],
  [2, 2],
];

function getMessage(target: Footprint, others: Footprint[], walls: Segment[] = []) {
  return describeFit(checkFit(target, [target, ...others], walls), 'metric');
}

function getClearance(target: Footprint, others: Footprint[], walls: Segment[] = []) {
  const { clearance } = checkFit(target, others, walls);
  return clearance && getLength(clearance.gap);
}

describe('clearance', () => {
  const cube = createBoxFootprint(UNIT_CUBE);

  it.each([
    ['facing sides', { x: 1.75 }, 0.75],
    // The corners (0.5, 0.5) and (3.5, 4.5) span a 3-4-5 triangle.
    ['two corners', { x: 4, z: 5 }, 5],
    // A corner of the turned cube reaches half a diagonal from its center.
    ['a corner and a side', { x: 2, yawDegrees: 45 }, 1.5 - Math.SQRT1_2],
    ['a side and an item turned by rotationY', { x: 2, rotationY: Math.PI / 4 }, 0.79289],
    ['a side and an item at twice its size', { x: 2, scale: 2 }, 0.5],
  ])('is measured between %s', (_, placement, expectedMeters) => {
    const other = createBoxFootprint(UNIT_CUBE, placement);

    expect(getClearance(cube, [other])).toBeCloseTo(expectedMeters, 4);
  });

  it('turns footprints counterclockwise seen from above', () => {
    // The beam's +X end points at (1, -1) / √2, straight at the cube's corner (2.5, -2.5).
    const beam = createBoxFootprint([4, 1, 0.2], { yawDegrees: 45 });
    const other = createBoxFootprint(UNIT_CUBE, { x: 3, z: -3 });

    expect(getClearance(beam, [other])).toBeCloseTo(2.5 * Math.SQRT2 - 2, 4);
  });

  it('is measured from a turned item to a wall', () => {
    // The half extent along x is cos 30° + 0.5 sin 30° = 1.11603.
    const sofa = createBoxFootprint([2, 1, 1], { yawDegrees: 30 });

    expect(getClearance(sofa, [], [WALL])).toBeCloseTo(0.88397, 4);
  });

  it('picks the nearest outline, not the nearest center', () => {
    const smallBox = createBoxFootprint([0.2, 1, 0.2], { x: -1.2 });
    const longBox = createBoxFootprint([6, 1, 1], { x: 3.8 });

    expect(getClearance(cube, [smallBox, longBox])).toBeCloseTo(0.3, 4);
  });

  it('equals the smallest of the clearances to each item alone', () => {
    const placement = fc.record({
      x: fc.double({ min: 2.5, max: 6, noNaN: true }),
      z: fc.double({ min: -4, max: 4, noNaN: true }),
      yawDegrees: fc.integer({ min: 0, max: 359 }),
    });
    fc.assert(
      fc.property(fc.array(placement, { minLength: 1 }), (placements) => {
        const others = placements.map((value) => createBoxFootprint([3, 1, 0.4], value));
        const expectedMeters = Math.min(...others.map((other) => getClearance(cube, [other])!));
        expect(getClearance(cube, others)).toBeCloseTo(expectedMeters, 9);
      }),
    );
  });

  it('names the wall when it is nearer than any item', () => {
    const other = createBoxFootprint(UNIT_CUBE, { x: -3 });

    expect(getMessage(cube, [other], [WALL])).toBe('1.5 m from the wall');
  });

  it('is described in imperial units', () => {
    const fit = checkFit(cube, [createBoxFootprint(UNIT_CUBE, { x: 1.762 })], []);

    expect(describeFit(fit, 'imperial')).toBe('2 ft 6 in from Box');
  });

  it('is absent without a neighbor', () => {
    expect(getMessage(cube, [])).toBeNull();
  });
});

describe('overlap', () => {
  const cube = createBoxFootprint(UNIT_CUBE);

  it.each([
    [0.97, 'Overlaps Box'],
    [0.99, 'Right against Box'],
  ])('of cubes whose centers are %f m apart reads "%s"', (x, expectedMessage) => {
    expect(getMessage(cube, [createBoxFootprint(UNIT_CUBE, { x })])).toBe(expectedMessage);
  });

  it('is found between crossed beams, which contain no corner of each other', () => {
    const beam = createBoxFootprint([4, 1, 0.2]);
    const crossBeam = createBoxFootprint([4, 1, 0.2], { yawDegrees: 90 });

    expect(getMessage(beam, [crossBeam])).toBe('Overlaps Box');
  });

  it('is absent between diagonal beams whose axis-aligned bounds intersect', () => {
    // The center lines are √2 / 2 = 0.707 apart, less one beam width.
    const beam = createBoxFootprint([4, 1, 0.2], { yawDegrees: 45 });
    const parallelBeam = createBoxFootprint([4, 1, 0.2], { x: 1, yawDegrees: 45 });

    expect(getMessage(beam, [parallelBeam])).toBe('51 cm from Box');
  });

  it('is found for an item wholly inside another', () => {
    const smallBox = createBoxFootprint([0.1, 0.1, 0.1], { heightOffset: 0.4 });

    expect(getMessage(smallBox, [cube])).toBe('Overlaps Box');
  });

  it('is found between miniatures smaller than the tolerances', () => {
    const size: Vector3 = [0.015, 0.03, 0.015];

    expect(getMessage(createBoxFootprint(size), [createBoxFootprint(size)])).toBe('Overlaps Box');
  });

  it('counts several items', () => {
    const others = [-0.5, 0.5].map((x) => createBoxFootprint(UNIT_CUBE, { x }));

    expect(getMessage(cube, others)).toBe('Overlaps 2 items');
  });

  it.each([
    ['on a higher surface', { y: 1 }],
    ['raised by heightOffset', { heightOffset: 1 }],
    ['raised to within one height step', { heightOffset: 0.96 }],
  ])('is absent for a lamp %s above a cabinet', (_, placement) => {
    expect(getMessage(createBoxFootprint([0.3, 0.5, 0.3], placement), [cube])).toBeNull();
  });

  it('is absent between a sofa and its rug, and neither is a neighbor', () => {
    const sofa = createCatalogFootprint('Three-seat sofa');
    const rug = createCatalogFootprint('Wool rug');

    expect([getMessage(sofa, [rug]), getMessage(rug, [sofa])]).toEqual([null, null]);
  });

  it('ignores a rug beside the item', () => {
    expect(getMessage(cube, [createBoxFootprint(RUG, { x: 2.5 })])).toBeNull();
  });

  it('ignores an item whose model is missing', () => {
    const missing = createFootprint(createPlacedItem(), undefined);

    expect([getMessage(cube, [missing]), getMessage(missing, [cube], [WALL])]).toEqual([
      null,
      null,
    ]);
  });
});

describe('collision shapes of built-in models', () => {
  it.each([
    ['Dining chair', { z: -0.4 }, 'Dining table'],
    ['Dining chair', { z: -0.55 }, 'Round table'],
    ['Desk chair', { z: 0.3, yawDegrees: 180 }, 'Writing desk'],
    ['Desk lamp', { heightOffset: 0.75 }, 'Writing desk'],
    ['Pouf', {}, 'Dining table'],
    ['Coffee table', { x: 0.5, z: 0.8 }, 'Corner sofa'],
    ['Armchair', { x: 0.4 }, 'Arc lamp'],
    ['Floor lamp', { x: 0.65, z: 0.65 }, 'Round table'],
  ])('let a %s at %j share the bounds of a %s', (name, placement, otherName) => {
    const other = createCatalogFootprint(otherName);

    const fit = checkFit(createCatalogFootprint(name, placement), [other], []);

    expect(fit.overlappedFootprints).toEqual([]);
  });

  it.each([
    ['Dining chair', { z: -0.1 }, 'Dining table'],
    ['Pouf', { x: 0.74, z: 0.34 }, 'Dining table'],
    ['Coffee table', { x: -0.5, z: 0.8 }, 'Corner sofa'],
    ['Armchair', { x: -0.6 }, 'Arc lamp'],
  ])('report a %s at %j inside a %s', (name, placement, otherName) => {
    const other = createCatalogFootprint(otherName);

    expect(getMessage(createCatalogFootprint(name, placement), [other])).toBe(
      `Overlaps ${otherName}`,
    );
  });
});

describe('walls', () => {
  it.each([
    [1.56, 'Crosses a wall'],
    [1.54, 'Right against the wall'],
    [1.4, '10 cm from the wall'],
  ])('with a cube at x = %f read "%s"', (x, expectedMessage) => {
    expect(getMessage(createBoxFootprint(UNIT_CUBE, { x }), [], [WALL])).toBe(expectedMessage);
  });

  it('end where the scan ends', () => {
    const cube = createBoxFootprint(UNIT_CUBE, { x: 2, z: 3 });

    expect(getMessage(cube, [], [WALL])).toBe('50 cm from the wall');
  });

  it('are crossed by a rug too', () => {
    expect(getMessage(createBoxFootprint(RUG, { x: 1 }), [], [WALL])).toBe('Crosses a wall');
  });

  it('are reported together with an overlap', () => {
    const [cube, other] = [2, 1.4].map((x) => createBoxFootprint(UNIT_CUBE, { x }));

    expect(getMessage(cube, [other], [WALL])).toBe('Crosses a wall and overlaps Box');
  });
});

it('lists both items of an overlap and each item that crosses a wall', () => {
  const footprints = [-3, -2.5, 2, 0].map((x) => createBoxFootprint(UNIT_CUBE, { x }));

  expect(findConflictingFootprints(footprints, [WALL])).toEqual(footprints.slice(0, 3));
});

it('lists exactly the items whose own fit has a conflict', () => {
  const coordinate = fc.integer({ min: -400, max: 400 }).map((value) => value / 101);
  const placement = fc.record({ x: coordinate, z: coordinate, yawDegrees: fc.nat(359) });
  fc.assert(
    fc.property(fc.array(placement), (placements) => {
      const footprints = placements.map((value) => createBoxFootprint([2, 1, 0.5], value));
      expect(findConflictingFootprints(footprints, [WALL])).toEqual(
        footprints.filter((footprint) => hasConflict(checkFit(footprint, footprints, [WALL]))),
      );
    }),
  );
});
