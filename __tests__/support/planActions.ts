import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native-svg';

import type { FakeServices } from '@/dev/createFakeServices';
import { FIT_MARGIN } from '@/stores/floor-plan/viewportActions';
import type { PlanPoint, ScreenPoint } from '@/types/geometry';
import type { PlacedItem, Surface } from '@/types/space';

import { startGesture } from './gestures';
import { createRoomSurfaces } from './planning';
import { seedSpace } from './records';
import { renderApp } from './renderApp';
import { readStoredRecords, startServices, type TestServices } from './storage';
import { pressButton } from './userActions';

const ROOM_WIDTH_METERS = 4;
const ROOM_DEPTH_METERS = 5;
const POINTS_PER_METER = 100;
/** The default room fits it at exactly POINTS_PER_METER. */
const CANVAS_SIZE = {
  width: ROOM_WIDTH_METERS * POINTS_PER_METER + 2 * FIT_MARGIN.x,
  height: ROOM_DEPTH_METERS * POINTS_PER_METER + 2 * FIT_MARGIN.y,
};

/** `[right, down]` is in meters from the center of the canvas, at the initial zoom. */
export function getCanvasPoint([right, down]: PlanPoint): ScreenPoint {
  return {
    x: CANVAS_SIZE.width / 2 + right * POINTS_PER_METER,
    y: CANVAS_SIZE.height / 2 + down * POINTS_PER_METER,
  };
}

export async function layOutCanvas(): Promise<void> {
  const canvas = await screen.findByLabelText('Floor plan');
  fireEvent(canvas, 'layout', { nativeEvent: { layout: CANVAS_SIZE } });
}

/** From Home. */
export async function openPlan(spaceName = 'Den'): Promise<void> {
  await pressButton(`Plan of ${spaceName}`);
  await layOutCanvas();
}

interface PlanOptions {
  spaceName?: string;
  surfaces?: Surface[];
  services?: TestServices;
}

/** Launches the app on the plan of a new Space. The default room is 4 × 5 m around the origin. */
export async function renderPlan(
  items: PlacedItem[],
  options: PlanOptions = {},
): Promise<TestServices> {
  const {
    spaceName = 'Den',
    surfaces = createRoomSurfaces(ROOM_WIDTH_METERS, ROOM_DEPTH_METERS),
    services = await startServices(),
  } = options;
  await seedSpace(services, spaceName, items, surfaces);
  await renderApp(services);
  await openPlan(spaceName);
  return services;
}

export async function tapPlan(point: PlanPoint): Promise<void> {
  await (await startGesture('plan-tap', getCanvasPoint(point))).endGesture();
}

/** Leaves the finger down at `end`. */
export async function startPlanDrag(start: PlanPoint, end: PlanPoint) {
  const gesture = await startGesture('plan-drag', getCanvasPoint(start));
  await gesture.updateGesture(getCanvasPoint(end));
  return gesture;
}

export async function dragPlan(start: PlanPoint, end: PlanPoint): Promise<void> {
  await (await startPlanDrag(start, end)).endGesture();
}

/** Presses Save, and reads the Space's items back from the disk. */
export async function savePlan(services: FakeServices): Promise<PlacedItem[]> {
  await pressButton('Save');
  return (await readStoredRecords(services)).spaces[0].items;
}

/** SVG text is invisible to the text queries. */
export function getDrawingLabels(): string[] {
  return screen.UNSAFE_getAllByType(Text).map(({ props }) => props.children);
}
