import { clampScale } from '@/services/layout/itemEdits';

/** Fingers change their distance by a few percent as a twist begins. */
const PINCH_DEAD_ZONE_RATIO = 1.1;
const TWIST_DEAD_ZONE_RADIANS = Math.PI / 36;
/** A scale this close to 1 snaps to true size. */
const SNAP_TOLERANCE = 0.06;

/**
 * The first motion to leave its dead zone sets `intent` for the rest of the gesture, so a twist
 * never rescales and a pinch never rotates.
 */
export interface TwoFingerGesture {
  intent: 'undecided' | 'twist' | 'pinch';
  /** Radians since the gesture began, clockwise on the screen. */
  twistAngle: number;
  /** The distance between the fingers, divided by their distance when the gesture began. */
  pinchRatio: number;
}

export type TwoFingerInput = Partial<Omit<TwoFingerGesture, 'intent'>>;

export const INITIAL_TWO_FINGER_GESTURE: TwoFingerGesture = {
  intent: 'undecided',
  twistAngle: 0,
  pinchRatio: 1,
};

export function advanceTwoFingerGesture(
  previousGesture: TwoFingerGesture,
  input: TwoFingerInput,
): TwoFingerGesture {
  const gesture = { ...previousGesture, ...input };
  if (gesture.intent !== 'undecided') return gesture;
  if (Math.abs(gesture.twistAngle) > TWIST_DEAD_ZONE_RADIANS)
    return { ...gesture, intent: 'twist' };
  const isPinch = Math.max(gesture.pinchRatio, 1 / gesture.pinchRatio) > PINCH_DEAD_ZONE_RATIO;
  return isPinch ? { ...gesture, intent: 'pinch' } : gesture;
}

export function getTwistedRotation(initialRotationY: number, gesture: TwoFingerGesture): number {
  return gesture.intent === 'twist' ? initialRotationY - gesture.twistAngle : initialRotationY;
}

export function getPinchedScale(initialScale: number, gesture: TwoFingerGesture): number {
  if (gesture.intent !== 'pinch') return initialScale;
  const scale = clampScale(initialScale * gesture.pinchRatio);
  return Math.abs(scale - 1) <= SNAP_TOLERANCE ? 1 : scale;
}
