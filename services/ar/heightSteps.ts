import { MAX_HEIGHT_OFFSET_METERS, MIN_HEIGHT_OFFSET_METERS } from '@/config/limits';

const STEPS_PER_METER = 100;
/** A thumb cannot hit one step exactly, so this many on either side also mean "on the surface". */
const SURFACE_SNAP_STEP_COUNT = 2;

/** The height slider counts whole centimeters from MIN_HEIGHT_OFFSET_METERS. */
export function convertHeightToStep(heightOffset: number): number {
  return Math.round((heightOffset - MIN_HEIGHT_OFFSET_METERS) * STEPS_PER_METER);
}

export const HEIGHT_STEP_COUNT = convertHeightToStep(MAX_HEIGHT_OFFSET_METERS);

export function convertStepToHeight(stepIndex: number): number {
  const stepsAboveSurface = stepIndex - convertHeightToStep(0);
  if (Math.abs(stepsAboveSurface) <= SURFACE_SNAP_STEP_COUNT) return 0;
  return stepsAboveSurface / STEPS_PER_METER;
}
