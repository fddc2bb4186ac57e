import { convertStepToHeight, HEIGHT_STEP_COUNT } from '@/services/ar/heightSteps';

it('spans -0.5 m to 2 m', () => {
  expect([0, HEIGHT_STEP_COUNT].map(convertStepToHeight)).toEqual([-0.5, 2]);
});

it('snaps to the surface within 2 cm', () => {
  expect([47, 48, 52, 53].map(convertStepToHeight)).toEqual([-0.03, 0, 0, 0.03]);
});
