import {
  createPose,
  getPosition,
  getYaw,
  intersectHorizontalPlane,
  invertPose,
  multiplyPoses,
} from '@/utils/pose';

test('reads back the yaw of a pose', () => {
  expect(getYaw(createPose([1, 2, 3], 0.7))).toBeCloseTo(0.7);
});

test('expresses a world position in the space of a rotated pose', () => {
  const worldToLocal = invertPose(createPose([1, 0, 0], Math.PI / 2));

  const position = getPosition(multiplyPoses(worldToLocal, createPose([3, 0, 0])));

  expect(position).toEqual([0, 0, 2].map((value) => expect.closeTo(value)));
});

test('intersects a descending ray with a horizontal plane', () => {
  const position = intersectHorizontalPlane({ origin: [0, 4, 0], direction: [0, -0.6, -0.8] }, 1);

  expect(position).toEqual([0, 1, -4]);
});

test('finds no intersection behind the ray origin', () => {
  expect(intersectHorizontalPlane({ origin: [0, 4, 0], direction: [0, 0.6, -0.8] }, 1)).toBeNull();
});
