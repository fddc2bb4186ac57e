import { createRay } from '@/dev/ar/rays';
import { createGrab, getDraggedPosition } from '@/services/ar/dragGeometry';
import type { Vector3 } from '@/types/geometry';
import { matchNumbers } from '../../support/poses';

const CAMERA_POSITION: Vector3 = [0, 1.5, 0];
const ITEM_POSITION: Vector3 = [0, 0, -2];

/** Drags from the ray through `startTarget` to the ray through `endTarget`. */
function dragItem(startTarget: Vector3, endTarget: Vector3): Vector3 {
  const grab = createGrab(createRay(CAMERA_POSITION, startTarget), ITEM_POSITION)!;
  return getDraggedPosition(grab, createRay(CAMERA_POSITION, endTarget))!;
}

it('keeps the offset between the touch and the item', () => {
  expect(dragItem([0.3, 0, -1.8], [1.3, 0, -2.3])).toEqual(matchNumbers([1, 0, -2.5]));
});

it('keeps a point high on the item under the touch', () => {
  expect(dragItem([0, 1, -2], [0.5, 1, -2.2])).toEqual(matchNumbers([0.5, 0, -2.2]));
});

it('moves an item that is touched above the horizon', () => {
  expect(dragItem([0, 1.8, -2], [2, 1.8, 0])).toEqual(matchNumbers([2, 0, 0]));
});

it('limits the distance when the touch reaches the horizon', () => {
  const [, , z] = dragItem(ITEM_POSITION, [0, 1.5, -2]);
  expect(z).toBeCloseTo(-15, 0);
});
