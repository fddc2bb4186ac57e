import {
  addFlip,
  addRotation,
  createOrientationMatrix,
  getOrientedSize,
  UPRIGHT_ORIENTATION,
} from '@/services/splat/splatOrientation';
import type { Vector3 } from '@/types/geometry';
import type { SplatOrientation } from '@/types/model';
import type { Bounds } from '@/types/splat';
import { createPose, getPosition, multiplyPoses } from '@/utils/pose';
import { matchNumbers } from '../../support/poses';

const BOUNDS: Bounds = { min: [-1, -2, -3], max: [1, 2, 3] };

function orientPoint(point: Vector3, orientation: SplatOrientation): Vector3 {
  return getPosition(
    multiplyPoses(createOrientationMatrix(BOUNDS, orientation), createPose(point)),
  );
}

test("points a file's -Y up when upright", () => {
  expect(orientPoint([0, -1, 0], UPRIGHT_ORIENTATION)).toEqual(matchNumbers([0, 1, 0]));
});

test("points a file's +Z up after one flip", () => {
  expect(orientPoint([0, 0, 1], addFlip(UPRIGHT_ORIENTATION))).toEqual(matchNumbers([0, 1, 0]));
});

test('rotates a flipped scene about the vertical axis', () => {
  const orientation = addRotation(addFlip(UPRIGHT_ORIENTATION));

  expect(getOrientedSize(BOUNDS, orientation)).toEqual(matchNumbers([4, 6, 2]));
});

test('wraps both counts after four quarter turns', () => {
  expect(addRotation(addFlip({ flipCount: 3, rotationCount: 3 }))).toEqual(UPRIGHT_ORIENTATION);
});
