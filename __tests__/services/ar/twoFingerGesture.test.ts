import {
  advanceTwoFingerGesture,
  getPinchedScale,
  getTwistedRotation,
  INITIAL_TWO_FINGER_GESTURE,
  type TwoFingerInput,
} from '@/services/ar/twoFingerGesture';

function applyInputs(inputs: TwoFingerInput[], initialScale = 1) {
  const gesture = inputs.reduce(advanceTwoFingerGesture, INITIAL_TWO_FINGER_GESTURE);
  return {
    scale: getPinchedScale(initialScale, gesture),
    rotationY: getTwistedRotation(0, gesture),
  };
}

it('changes nothing inside both dead zones', () => {
  expect(applyInputs([{ pinchRatio: 1.08, twistAngle: 0.05 }], 2)).toEqual({
    scale: 2,
    rotationY: 0,
  });
});

it('keeps the scale when the fingers spread during a twist', () => {
  const inputs = [{ pinchRatio: 1.05 }, { twistAngle: 0.3 }, { pinchRatio: 1.6 }];
  expect(applyInputs(inputs)).toEqual({ scale: 1, rotationY: -0.3 });
});

it('keeps the rotation when the fingers turn during a pinch', () => {
  expect(applyInputs([{ pinchRatio: 0.5 }, { twistAngle: 0.4 }])).toEqual({
    scale: 0.5,
    rotationY: 0,
  });
});

it.each([
  [0.52, 1],
  [0.48, 1],
  [0.55, 1.1],
  [0.01, 0.1],
  [9, 10],
])('turns a pinchRatio of %d at scale 2 into scale %d', (pinchRatio, expectedScale) => {
  expect(applyInputs([{ pinchRatio }], 2).scale).toBe(expectedScale);
});
