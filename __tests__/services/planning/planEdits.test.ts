import type { Footprint } from '@/services/planning/footprints';
import { findRestingEdit } from '@/services/planning/planEdits';
import { extractRoom } from '@/services/planning/room';
import { createPose } from '@/utils/pose';
import {
  createBoxFootprint,
  createHorizontalSurface,
  type Placement,
} from '../../support/planning';

/** A real table stands at the origin. */
const ROOM = extractRoom([createHorizontalSurface(6, 6), createHorizontalSurface(1, 1, 0.75)], []);

function createLamp(placement: Placement): Footprint {
  return createBoxFootprint([0.3, 0.5, 0.3], placement);
}

describe('findRestingEdit', () => {
  it('raises an item onto a scanned tabletop', () => {
    expect(findRestingEdit(createLamp({}), [], ROOM)).toEqual({
      direction: 'up',
      changes: { transform: createPose([0, 0.75, 0]), heightOffset: 0 },
    });
  });

  it('lowers an item that has left the tabletop to the floor', () => {
    expect(findRestingEdit(createLamp({ x: 2, y: 0.75 }), [], ROOM)).toEqual({
      direction: 'down',
      changes: { transform: createPose([2, 0, 0]), heightOffset: 0 },
    });
  });

  it('returns null for an item that rests on its support', () => {
    expect(findRestingEdit(createLamp({ y: 0.75 }), [], ROOM)).toBeNull();
  });

  it('does not raise a cabinet onto its lamp', () => {
    const cabinet = createBoxFootprint([1, 1, 1], { x: 2 });

    expect(
      findRestingEdit(cabinet, [cabinet, createLamp({ x: 2, heightOffset: 1 })], ROOM),
    ).toBeNull();
  });
});
