import fc from 'fast-check';

import { alignItems, getBottomCenter } from '@/services/layout/alignment';
import { createItem } from '@/services/layout/itemEdits';
import type { Vector3 } from '@/types/geometry';
import type { PlacedItem } from '@/types/space';
import { createPose, getDistance, getPosition, invertPose, multiplyPoses } from '@/utils/pose';
import { matchNumbers } from '../../support/poses';

const coordinate = fc
  .integer({ min: -20_000, max: 20_000 })
  .map((millimeters) => millimeters / 1000);
const angle = fc.integer({ min: -720, max: 720 }).map((degrees) => (degrees * Math.PI) / 180);
const position: fc.Arbitrary<Vector3> = fc.tuple(coordinate, coordinate, coordinate);
const layout = fc.array(
  fc.tuple(position, angle).map((pose) => createItem('item', 'model', createPose(...pose))),
  { minLength: 2, maxLength: 6 },
);
const anyAlignment = fc.record({ pivot: position, position, rotationY: angle });

function getPairDistances(items: PlacedItem[]): number[] {
  const positions = items.map((item) => getPosition(item.transform));
  return positions.flatMap((first) => positions.map((second) => getDistance(first, second)));
}

function getRelativePose([first, second]: PlacedItem[]): number[] {
  return multiplyPoses(invertPose(first.transform), second.transform);
}

describe('alignItems', () => {
  it('preserves the distance between every two items', () => {
    fc.assert(
      fc.property(layout, anyAlignment, (items, alignment) => {
        const distances = getPairDistances(alignItems(items, alignment));
        expect(distances).toEqual(matchNumbers(getPairDistances(items)));
      }),
    );
  });

  it('preserves how items face each other', () => {
    fc.assert(
      fc.property(layout, anyAlignment, (items, alignment) => {
        const relativePose = getRelativePose(alignItems(items, alignment));
        expect(relativePose).toEqual(matchNumbers(getRelativePose(items)));
      }),
    );
  });

  it('turns the items around the pivot and moves the pivot to the position', () => {
    const item = createItem('item', 'model', createPose([3, 0.7, 1]));
    const [{ transform }] = alignItems([item], {
      pivot: [2, 0, 1],
      position: [10, -1, 10],
      rotationY: Math.PI / 2,
    });
    expect(transform).toEqual(matchNumbers(createPose([10, -0.3, 9], Math.PI / 2)));
  });
});

describe('getBottomCenter', () => {
  it('is horizontally centered and as low as the lowest point', () => {
    const points: Vector3[] = [
      [0, 0.7, 0],
      [1, -1, 0],
      [4, 0, -2],
    ];
    expect(getBottomCenter(points)).toEqual([2, -1, -1]);
  });
});
