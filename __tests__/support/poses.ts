import type { FakeArEngine } from '@/dev/FakeArEngine';
import { createPose, invertPose, multiplyPoses } from '@/utils/pose';

/** Matches an array whose numbers equal `expectedValues` to five decimal places. */
export function matchNumbers(expectedValues: number[]): unknown[] {
  return expectedValues.map((value) => expect.closeTo(value, 5));
}

/** Each item's rendered pose relative to the room, which no change of world space affects. */
export function getPosesInRoom(arEngine: FakeArEngine): number[][] {
  return arEngine.getItems().map(({ transform, heightOffset, rotationY }) => {
    const worldPose = multiplyPoses(transform, createPose([0, heightOffset, 0], rotationY));
    return multiplyPoses(invertPose(arEngine.camera.roomPose), worldPose);
  });
}
