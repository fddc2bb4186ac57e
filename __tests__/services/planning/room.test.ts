import fc from 'fast-check';

import { findPlanYaw, getScanBounds } from '@/services/planning/planBounds';
import { extractRoom } from '@/services/planning/room';
import type { Surface } from '@/types/space';
import {
  createBoxFootprint,
  createCatalogItem,
  createHorizontalSurface,
  createRoomSurfaces,
  createWallSurface,
} from '../../support/planning';
import { matchNumbers } from '../../support/poses';

const FLOOR = createHorizontalSurface(4, 5);

/** Each wall as [minX, minZ, maxX, maxZ]. */
function getWallExtents(...surfaces: Surface[]): number[][] {
  return extractRoom([FLOOR, ...surfaces], []).walls.map(([[x1, z1], [x2, z2]]) => [
    Math.min(x1, x2),
    Math.min(z1, z2),
    Math.max(x1, x2),
    Math.max(z1, z2),
  ]);
}

describe('walls', () => {
  it('merges nearly collinear fragments onto the longest', () => {
    const fragments = [
      createWallSurface([2.2, 0.05], [3, -0.03]),
      createWallSurface([0, 0], [2, 0]),
    ];

    expect(getWallExtents(...fragments)).toEqual([matchNumbers([0, 0, 3, 0])]);
  });

  it('merges two fragments that a short one connects', () => {
    const fragments = [
      createWallSurface([0, 0], [2, 0]),
      createWallSurface([2.6, 0], [4, 0]),
      createWallSurface([2.1, 0], [2.5, 0]),
    ];

    expect(getWallExtents(...fragments)).toEqual([matchNumbers([0, 0, 4, 0])]);
  });

  it('keeps a doorway open', () => {
    const fragments = [createWallSurface([0, 0], [2, 0]), createWallSurface([2.8, 0], [4, 0])];

    expect(getWallExtents(...fragments)).toHaveLength(2);
  });

  it('extends and cuts walls that nearly meet to their corner', () => {
    const fragments = [createWallSurface([0.2, 0], [4, 0]), createWallSurface([0, -0.1], [0, 3])];

    expect(getWallExtents(...fragments)).toEqual([
      matchNumbers([0, 0, 4, 0]),
      matchNumbers([0, 0, 0, 3]),
    ]);
  });

  it.each<[string, Surface]>([
    ['the front of a sofa', createWallSurface([0, 0], [2, 0], 0.8)],
    ['a narrow fragment', createWallSurface([0, 0], [0.3, 0])],
    ['a plane without a boundary', { alignment: 'vertical', boundary: [] }],
  ])('ignores %s', (_, surface) => {
    expect(getWallExtents(surface)).toEqual([]);
  });
});

describe('floor', () => {
  it('is the lowest large plane, even under a larger one', () => {
    const room = extractRoom(
      [createHorizontalSurface(2, 2, 0.5), createHorizontalSurface(1, 1)],
      [],
    );

    expect(room).toMatchObject({ floorY: 0, floorPlanes: [{ y: 0 }], raisedPlanes: [{ y: 0.5 }] });
  });

  it('is not a small reflection below it', () => {
    const room = extractRoom([FLOOR, createHorizontalSurface(0.5, 0.5, -0.7)], []);

    expect(room).toMatchObject({ floorY: 0, floorPlanes: [{ y: 0 }], raisedPlanes: [] });
  });

  it('is at the lowest item when nothing was scanned', () => {
    const items = [-0.5, -1.2].map((y) => createCatalogItem('Armchair', { y }));

    expect(extractRoom([], items).floorY).toBe(-1.2);
  });
});

describe('plan yaw', () => {
  it('squares a room at any rotation', () => {
    fc.assert(
      fc.property(fc.double({ min: -360, max: 360, noNaN: true }), (yawDegrees) => {
        const room = extractRoom(createRoomSurfaces(4, 5, yawDegrees), []);
        const { width, depth } = getScanBounds(room, findPlanYaw(room, []))!;
        expect([width, depth].sort()).toEqual(matchNumbers([4, 5]));
      }),
    );
  });

  it('is not skewed by one long slanted wall', () => {
    const room = extractRoom([...createRoomSurfaces(4, 5), createWallSurface([0, 0], [6, 2])], []);

    expect(findPlanYaw(room, [])).toBeCloseTo(0);
  });

  it('follows the floor outline without walls', () => {
    const room = extractRoom([createHorizontalSurface(4, 5, 0, 0.3)], []);

    expect(findPlanYaw(room, [createBoxFootprint([1, 1, 1])])).toBeCloseTo(0.3);
  });

  it('follows the widest item without surfaces', () => {
    const footprints = [
      createBoxFootprint([0.5, 1, 0.5], { yawDegrees: 10 }),
      createBoxFootprint([2, 1, 1], { yawDegrees: 120 }),
    ];

    expect(findPlanYaw(extractRoom([], []), footprints)).toBeCloseTo(Math.PI / 6);
  });
});
