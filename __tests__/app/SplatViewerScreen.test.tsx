import { screen } from '@testing-library/react-native';

import { PLANE_DELAY_MS, RELOCALIZATION_DELAY_MS } from '@/dev/ar/SimulatedTracking';
import { createFakeServices, type FakeServices } from '@/dev/createFakeServices';
import { encodeDotSplat } from '@/scripts/splatEncoding';
import { FLOOR_POINTS, WALL_POINT } from '../support/arActions';
import { performGesture } from '../support/gestures';
import { importFiles, openLibrary, pressModelCard } from '../support/libraryActions';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';
import { createGaussian } from '../support/splatFiles';
import { setDiskFull } from '../support/storage';
import { performAction, pressButton, pressControl } from '../support/userActions';

const CORNERS = [
  createGaussian({ position: [0, 0, 0] }),
  createGaussian({ position: [20, 4, 10] }),
];
/** 20 wide, 4 high and 10 deep. Repeating the corners puts the percentiles exactly on them. */
const SCENE_BYTES = encodeDotSplat([...CORNERS, ...CORNERS]);
const FITTED_SIZE = '60 × 30 × 12 cm';

async function importScene(services = createFakeServices(), bytes = SCENE_BYTES) {
  await renderApp(services);
  await openLibrary('Imported');
  await importFiles(services, [{ fileName: 'Courtyard.splat', bytes }]);
  await pressButton('Done');
  return services;
}

async function openViewer(): Promise<void> {
  await pressModelCard('Courtyard');
  await pressButton('View scene');
}

async function renderViewer(services?: FakeServices): Promise<FakeServices> {
  const renderedServices = await importScene(services);
  await openViewer();
  return renderedServices;
}

async function startTabletop(): Promise<void> {
  await pressControl('radio', 'Tabletop AR');
  await advanceTime(PLANE_DELAY_MS);
}

async function placeScene(): Promise<void> {
  await startTabletop();
  await performGesture('splat-tap', FLOOR_POINTS[0]);
}

describe('Immersive', () => {
  test('opens without AR support or camera access', async () => {
    const services = createFakeServices();
    services.arEngine.setScenario({ isSupported: false });
    services.permissions.statuses.camera = 'denied';

    await renderViewer(services);

    expect(screen.getByRole('radio', { name: 'Immersive' })).toBeChecked();
  });

  test('states that it shows the most visible million', async () => {
    const bytes = new Uint8Array(Buffer.alloc(1_000_004 * 32, SCENE_BYTES));
    await importScene(undefined, bytes);

    await openViewer();

    expect(
      screen.getByText('Showing the 1,000,000 most visible of 1,000,004 splats'),
    ).toBeOnTheScreen();
  });

  test('explains a missing cache file', async () => {
    const { fileStore } = await importScene();
    for (const { path } of await fileStore.listFiles('model')) {
      if (!path.endsWith('.splat')) await fileStore.deleteFile(path);
    }

    await openViewer();

    expect(screen.getByText(/stored copy can't be read/)).toBeOnTheScreen();
  });

  test('applies a preset that a full disk cannot store', async () => {
    setDiskFull(await renderViewer(), true);

    await pressControl('radio', 'Room 1:1');

    expect(screen.getByRole('radio', { name: 'Room 1:1' })).toBeChecked();
    expect(screen.getByText("Couldn't remember this for next time")).toBeOnTheScreen();
  });
});

describe('Tabletop AR', () => {
  test('says so on a device without AR', async () => {
    const { arEngine } = await renderViewer();
    arEngine.setScenario({ isSupported: false });

    await startTabletop();

    expect(screen.getByRole('heading', { name: "This device can't run AR" })).toBeOnTheScreen();
  });

  test('shows the camera gate instead of the camera when access is denied', async () => {
    const { permissions } = await renderViewer();
    permissions.statuses.camera = 'denied';

    await startTabletop();

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.queryByTestId('ar-view')).toBeNull();
  });

  test('coaches until a surface is found', async () => {
    await renderViewer();

    await pressControl('radio', 'Tabletop AR');

    expect(screen.getByText('Move slowly to find a surface')).toBeOnTheScreen();
  });

  test('shows a toast for a tap that misses every surface', async () => {
    await renderViewer();
    await startTabletop();

    await performGesture('splat-tap', WALL_POINT);

    expect(screen.getByText('Point at a detected surface')).toBeOnTheScreen();
  });

  test('places the scene at table size from the button, with haptic feedback', async () => {
    const { haptics } = await renderViewer();
    await startTabletop();

    await pressButton('Place scene');

    expect(screen.getByText(FITTED_SIZE)).toBeOnTheScreen();
    expect(haptics.playedKinds).toContain('placement');
  });

  test.each([
    ['radio', 'Tabletop 1:50', '40 × 20 × 8 cm'],
    ['radio', 'Room 1:1', '20 × 10 × 4 m'],
    ['radio', 'Miniature 1:200', '10 × 5 × 2 cm'],
    ['button', 'Flip Y-Z', '60 × 12 × 30 cm'],
    ['button', 'Rotate 90°', '30 × 60 × 12 cm'],
    ['button', 'Smaller', '48 × 24 × 9.6 cm'],
  ])('the %s "%s" gives %s', async (role, label, expectedSize) => {
    await renderViewer();
    await placeScene();

    await pressControl(role, label);

    expect(screen.getByText(expectedSize)).toBeOnTheScreen();
  });

  test('Upright undoes a flip', async () => {
    await renderViewer();
    await placeScene();
    await pressButton('Flip Y-Z');

    await pressButton('Upright');

    expect(screen.getByText(FITTED_SIZE)).toBeOnTheScreen();
  });

  test('clamps a pinch to MAX_SCALE', async () => {
    await renderViewer();
    await placeScene();

    await performGesture('splat-pinch', { scale: 1 }, [{ scale: 40 }]);

    expect(screen.getByText('600 × 300 × 120 cm')).toBeOnTheScreen();
  });

  test('restores the preset and the orientation after a restart', async () => {
    const services = await renderViewer();
    await pressControl('radio', 'Tabletop 1:50');
    await pressButton('Flip Y-Z');

    await restartApp(services);
    await openLibrary('Imported');
    await openViewer();
    await placeScene();

    expect(screen.getByText('40 × 8 × 20 cm')).toBeOnTheScreen();
  });

  test('keeps the placement through an interruption', async () => {
    const { arEngine } = await renderViewer();
    await placeScene();

    await performAction(() => arEngine.setInterrupted(true));
    await performAction(() => arEngine.setInterrupted(false));
    await advanceTime(RELOCALIZATION_DELAY_MS);

    expect(screen.getByText(FITTED_SIZE)).toBeOnTheScreen();
  });

  test('starts a new run after a session failure', async () => {
    const { arEngine } = await renderViewer();
    await placeScene();
    await performAction(() => arEngine.failSession());

    await pressButton('Start over');

    expect(arEngine.sessionState).toBe('running');
  });

  test('stops the session on a switch to Immersive', async () => {
    const { arEngine } = await renderViewer();
    await startTabletop();

    await pressControl('radio', 'Immersive');

    expect(arEngine.sessionState).toBe('stopped');
  });
});
