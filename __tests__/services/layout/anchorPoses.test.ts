import { attachAnchorPoses, restoreItemPoses } from '@/services/layout/anchorPoses';
import { createItem } from '@/services/layout/itemEdits';
import type { Vector3 } from '@/types/geometry';
import { createPose, getPosition } from '@/utils/pose';
import { matchNumbers } from '../../support/poses';

function createStoredItem(
  id: string,
  position: Vector3,
  anchorPosition: Vector3 | null = position,
) {
  const anchorTransform = anchorPosition && createPose(anchorPosition);
  return { ...createItem(id, 'model', createPose(position)), anchorTransform };
}

describe('restoreItemPoses', () => {
  it('keeps the offset of an item that was moved away from its anchor', () => {
    const item = createStoredItem('sofa', [2, 0, 0], [1, 0, 0]);
    const [{ transform }] = restoreItemPoses([item], { sofa: createPose([5, 0, 5], Math.PI / 2) });
    expect(transform).toEqual(matchNumbers(createPose([5, 0, 4], Math.PI / 2)));
  });

  it('moves an item without an anchor with the nearest anchor', () => {
    const items = [
      createStoredItem('sofa', [0, 0, 0]),
      createStoredItem('table', [4, 0, 0]),
      createStoredItem('lamp', [3, 0, 0], null),
    ];
    const restoredAnchors = { sofa: createPose([0, 0, 1]), table: createPose([4, 0, 2]) };
    const lamp = restoreItemPoses(items, restoredAnchors)[2];
    expect(getPosition(lamp.transform)).toEqual(matchNumbers([3, 0, 2]));
  });

  it('keeps the stored transform when no anchor was restored', () => {
    const items = [createStoredItem('sofa', [2, 0, 0])];
    expect(restoreItemPoses(items, {})).toEqual(items);
  });
});

describe('attachAnchorPoses', () => {
  it('stores the pose of the anchor as both transforms', () => {
    const anchorPose = createPose([2.02, 0, 0]);
    const items = attachAnchorPoses([createStoredItem('sofa', [2, 0, 0])], { sofa: anchorPose });
    expect(items).toMatchObject([{ transform: anchorPose, anchorTransform: anchorPose }]);
  });

  it('clears anchorTransform for an item that the world map lacks', () => {
    const items = attachAnchorPoses([createStoredItem('sofa', [2, 0, 0])], {});
    expect(items).toEqual([createStoredItem('sofa', [2, 0, 0], null)]);
  });
});
