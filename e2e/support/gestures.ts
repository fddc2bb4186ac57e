import type { Page } from '@playwright/test';

import type { ScreenPoint } from '@/types/geometry';

const STEP_COUNT = 20;
const TWIST_RADIUS = 60;
/** Half the distance between the pointers at the wide end of a pinch. */
const MAX_PINCH_RADIUS = 130;

/** Sends real touch input. `getPoints` maps progress from 0 to 1 to each pointer's position. */
async function performTouchGesture(
  page: Page,
  getPoints: (progress: number) => ScreenPoint[],
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= STEP_COUNT; stepIndex++) {
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getPoints(stepIndex / STEP_COUNT).map((point, id) => ({ ...point, id })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

function getOppositePoints(center: ScreenPoint, radius: number, angle: number): ScreenPoint[] {
  return [-radius, radius].map((offset) => ({
    x: center.x + offset * Math.cos(angle),
    y: center.y + offset * Math.sin(angle),
  }));
}

export function performDrag(page: Page, start: ScreenPoint, end: ScreenPoint): Promise<void> {
  return performTouchGesture(page, (progress) => [
    { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress },
  ]);
}

/** Positive `degrees` turn clockwise on the screen. */
export function performTwist(page: Page, center: ScreenPoint, degrees: number): Promise<void> {
  return performTouchGesture(page, (progress) =>
    getOppositePoints(center, TWIST_RADIUS, (progress * degrees * Math.PI) / 180),
  );
}

/** The app sees less than `scale`, because recognizing a pinch consumes its first movement. */
export function performPinch(page: Page, center: ScreenPoint, scale: number): Promise<void> {
  const startRadius = MAX_PINCH_RADIUS / Math.max(scale, 1);
  return performTouchGesture(page, (progress) =>
    getOppositePoints(center, startRadius * scale ** progress, 0),
  );
}
