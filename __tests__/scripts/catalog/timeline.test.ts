import { TOY_ROBOT_RIG } from '@/scripts/catalog/models/figures/toyRobotRig';
import { WOODEN_DOG_RIG } from '@/scripts/catalog/models/figures/woodenDogRig';
import type { ClipDefinition, Pose } from '@/scripts/catalog/types';
import { createTimeline } from '@/scripts/catalog/usd/timeline';

const RAISED_POSE: Pose = { Arm: { rotation: [0, 0, 90] } };
const LOWERED_POSE: Pose = { Arm: { rotation: [0, 0, -90] } };
const CLIPS: ClipDefinition[] = [
  { name: 'Raise', durationSeconds: 1, getPose: () => RAISED_POSE },
  { name: 'Lower', durationSeconds: 2, getPose: () => LOWERED_POSE },
];

function flattenPose(pose: Pose): number[] {
  return Object.values(pose).flatMap((joint) => [
    ...(joint?.position ?? []),
    ...(joint?.rotation ?? []),
  ]);
}

describe('createTimeline', () => {
  it('returns consecutive clip ranges on the main timeline', () => {
    expect(createTimeline(CLIPS).clips).toEqual([
      { name: 'Raise', timelineName: null, startSeconds: 0, endSeconds: 1 },
      { name: 'Lower', timelineName: null, startSeconds: 1.12, endSeconds: 3.12 },
    ]);
  });

  it('inserts two hold frames between clips', () => {
    expect(createTimeline(CLIPS).poses.slice(26, 28)).toEqual([RAISED_POSE, LOWERED_POSE]);
  });
});

describe.each([
  ['TOY_ROBOT_RIG', TOY_ROBOT_RIG],
  ['WOODEN_DOG_RIG', WOODEN_DOG_RIG],
])('%s', (_, rig) => {
  it.each(rig.clips)('ends the clip $name in its start pose', ({ getPose }) => {
    const expectedValues = flattenPose(getPose(0)).map((value) => expect.closeTo(value, 5));

    expect(flattenPose(getPose(1))).toEqual(expectedValues);
  });
});
