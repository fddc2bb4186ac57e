import type { SimulatedCamera } from '@/dev/ar/SimulatedCamera';
import { clampNumber } from '@/utils/numbers';

const TURN_STEP_DEGREES = 3;
const MAX_PITCH_DEGREES = 85;
const TURNS_BY_KEY: Partial<Record<string, [yawSteps: number, pitchSteps: number]>> = {
  ArrowLeft: [1, 0],
  ArrowRight: [-1, 0],
  ArrowUp: [0, 1],
  ArrowDown: [0, -1],
};

const FIRST_POINTER_ID = 1000;
const INITIAL_POINTER_RADIUS = 50;
const DRAG_POINTS_PER_RADIAN = 80;
const DRAG_POINTS_PER_DOUBLING = 100;

export function enableCameraKeys(camera: SimulatedCamera): void {
  window.addEventListener('keydown', ({ key, target }) => {
    const turn = TURNS_BY_KEY[key];
    if (turn === undefined || target instanceof HTMLInputElement) return;
    const pitchDegrees = camera.orientation.pitchDegrees + turn[1] * TURN_STEP_DEGREES;
    camera.orientation = {
      yawDegrees: camera.orientation.yawDegrees + turn[0] * TURN_STEP_DEGREES,
      pitchDegrees: clampNumber(pitchDegrees, -MAX_PITCH_DEGREES, MAX_PITCH_DEGREES),
    };
  });
}

/** Replaces a mouse drag with two touch pointers on opposite sides of its start point. */
function beginTwoPointerGesture(startEvent: PointerEvent, parent: Element): void {
  // Gesture Handler captures each pointer on its target, which throws for a synthetic pointer.
  const target = Object.assign(document.createElement('span'), {
    setPointerCapture: () => {},
    releasePointerCapture: () => {},
  });
  parent.append(target);

  function dispatchPointers(mouseEvent: PointerEvent): void {
    mouseEvent.stopPropagation();
    mouseEvent.preventDefault();
    const dragX = mouseEvent.clientX - startEvent.clientX;
    const angle = startEvent.shiftKey ? -dragX / DRAG_POINTS_PER_RADIAN : 0;
    const scale = startEvent.altKey ? 2 ** (dragX / DRAG_POINTS_PER_DOUBLING) : 1;
    [-1, 1].forEach((sign, pointerIndex) => {
      const radius = sign * scale * INITIAL_POINTER_RADIUS;
      target.dispatchEvent(
        new PointerEvent(mouseEvent.type, {
          bubbles: true,
          pointerType: 'touch',
          pointerId: FIRST_POINTER_ID + pointerIndex,
          clientX: startEvent.clientX + radius * Math.cos(angle),
          clientY: startEvent.clientY + radius * Math.sin(angle),
        }),
      );
    });
  }

  function handleMouseEvent(event: PointerEvent): void {
    if (event.pointerType !== 'mouse') return;
    dispatchPointers(event);
    if (event.type !== 'pointerup') return;
    window.removeEventListener('pointermove', handleMouseEvent, true);
    window.removeEventListener('pointerup', handleMouseEvent, true);
    target.remove();
  }

  dispatchPointers(startEvent);
  window.addEventListener('pointermove', handleMouseEvent, true);
  window.addEventListener('pointerup', handleMouseEvent, true);
}

/** A horizontal mouse drag twists while Shift is held, and pinches while Alt is held. */
export function enableMouseGestures(): void {
  function handlePointerDown(event: PointerEvent): void {
    const hasModifier = event.shiftKey || event.altKey;
    if (event.pointerType === 'mouse' && hasModifier && event.target instanceof Element) {
      beginTwoPointerGesture(event, event.target);
    }
  }
  window.addEventListener('pointerdown', handlePointerDown, true);
}
