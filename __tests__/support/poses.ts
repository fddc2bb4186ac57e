import { getPoseInRoom } from '@/dev/ar/SimulatedScene';
import type { FakeArEngine } from '@/dev/FakeArEngine';

/** Matches an array whose numbers equal `expectedValues` to five decimal places. */
export function matchNumbers(expectedValues: number[]): unknown[] {
  return expectedValues.map((value) => expect.closeTo(value, 5));
}

export function getPosesInRoom(arEngine: FakeArEngine): number[][] {
  return arEngine.getItems().map((item) => getPoseInRoom(item, arEngine.camera.roomPose));
}
