import { fireEvent, screen } from '@testing-library/react-native';

import { MAPPED_DELAY_MS, RELOCALIZATION_DELAY_MS } from '@/dev/ar/SimulatedTracking';
import { createFakeServices, type FakeServices } from '@/dev/createFakeServices';
import { DRAFT_DEBOUNCE_MS } from '@/stores/draftScheduler';
import type { ScreenPoint } from '@/types/geometry';
import type { PlacedItem } from '@/types/space';

import { performGesture } from './gestures';
import { seedSpace } from './records';
import { advanceTime, renderApp, restartApp } from './renderApp';
import { startServices } from './storage';
import { pressButton, queryButton } from './userActions';

/** Screen points on the simulated floor. */
export const FLOOR_POINTS: ScreenPoint[] = [
  { x: 200, y: 520 },
  { x: 60, y: 430 },
  { x: 330, y: 640 },
];
export const WALL_POINT: ScreenPoint = { x: 20, y: 120 };

export function tapScene(point: ScreenPoint): Promise<void> {
  return performGesture('scene-tap', point);
}

export function dragScene(start: ScreenPoint, ...path: ScreenPoint[]): Promise<void> {
  return performGesture('scene-drag', start, path);
}

export function pinchScene(...ratios: number[]): Promise<void> {
  const updates = ratios.map((scale) => ({ scale }));
  return performGesture('scene-pinch', { scale: 1 }, updates);
}

/** `angle` is in radians, clockwise on the screen. */
export function twistScene(angle: number): Promise<void> {
  return performGesture('scene-twist', { rotation: 0 }, [{ rotation: angle }]);
}

/** From Home. Returns once the room is mapped. */
export async function startArSession(): Promise<void> {
  await pressButton('New AR session');
  await advanceTime(MAPPED_DELAY_MS);
}

/** From Home. Returns once the room has had the time to relocalize. */
export async function openSpace(name: string): Promise<void> {
  await pressButton(`Open ${name}`);
  await advanceTime(RELOCALIZATION_DELAY_MS);
}

export async function openTray(): Promise<void> {
  if (queryButton('Done')) await pressButton('Done');
  await pressButton('Open Library');
}

export async function pickModel(modelName: string): Promise<void> {
  await openTray();
  await pressButton(new RegExp(`^${modelName},`));
}

/** Leaves the new item selected. */
export async function placeModel(modelName: string, point = FLOOR_POINTS[0]): Promise<void> {
  await pickModel(modelName);
  await tapScene(point);
}

/** Pass 'Save as new' in a session that already has a Space. */
export async function saveSpace(name: string, buttonName = 'Save Space'): Promise<void> {
  await pressButton('Save');
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton(buttonName);
}

export async function updateSpace(): Promise<void> {
  await pressButton('Save');
  await pressButton('Update');
}

export function leaveArSession(): Promise<void> {
  return pressButton('Leave AR');
}

export async function restartAndContinueDraft(services: FakeServices): Promise<void> {
  await advanceTime(DRAFT_DEBOUNCE_MS);
  await restartApp(services);
  await pressButton('Continue');
  await advanceTime(MAPPED_DELAY_MS);
}

/** Launches the app, starts a session and places one item, which stays selected. */
export async function renderSessionWithItem(
  modelName = 'Armchair',
  services = createFakeServices(),
): Promise<FakeServices> {
  await renderApp(services);
  await startArSession();
  await placeModel(modelName);
  return services;
}

/** Launches the app on Home with one stored Space. */
export async function renderAppWithSpace(
  name: string,
  items?: PlacedItem[],
): Promise<FakeServices> {
  const services = createFakeServices();
  await seedSpace(await startServices(services), name, items);
  return renderApp(services);
}
