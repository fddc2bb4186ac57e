import { screen } from '@testing-library/react-native';

import { getPosition } from '@/utils/pose';
import {
  dragScene,
  FLOOR_POINTS,
  pinchScene,
  placeModel,
  renderSessionWithItem,
  startArSession,
  tapScene,
} from '../../support/arActions';
import { getPosesInRoom, matchNumbers } from '../../support/poses';
import { advanceTime, renderApp } from '../../support/renderApp';
import { pressButton, pressControl } from '../../support/userActions';

/** The world origin is the camera, which looks along -Z. */
const FLOOR_Y = -1.45;

describe('Measure', () => {
  async function renderMeasureTool() {
    const services = await renderApp();
    await startArSession();
    await pressButton('Measure');
    return services;
  }

  it('shows the distance between two tapped points', async () => {
    const { camera } = (await renderMeasureTool()).arEngine;

    await tapScene(camera.projectPoint([-0.3, FLOOR_Y, -2]));
    await tapScene(camera.projectPoint([0.6, FLOOR_Y, -3.2]));

    expect(screen.getByText('1.5 m')).toBeOnTheScreen();
  });

  it('follows the reticle until the end point is set', async () => {
    const { camera } = (await renderMeasureTool()).arEngine;
    await tapScene(camera.projectPoint([0, FLOOR_Y, -2]));

    camera.orientation = { ...camera.orientation, pitchDegrees: -45 };
    await advanceTime(100);

    expect(screen.getByText('55 cm')).toBeOnTheScreen();
  });

  it('removes the line when it closes', async () => {
    const { arEngine } = await renderMeasureTool();
    await pressButton('Set start point');
    expect(arEngine.scene.measurementLine).not.toBeNull();

    await pressButton('Done');

    expect(arEngine.scene.measurementLine).toBeNull();
  });
});

describe('fit warning', () => {
  it('names the overlapped item until a drag separates the two', async () => {
    await renderSessionWithItem('Armchair');
    await placeModel('Dining chair', FLOOR_POINTS[0]);
    expect(screen.getByText('Overlaps Armchair')).toBeOnTheScreen();

    // The armchair encloses the dining chair, so the drag grabs the armchair.
    await dragScene(FLOOR_POINTS[0], FLOOR_POINTS[2]);

    expect(screen.getByText(/^\d+ cm from Dining chair$/)).toBeOnTheScreen();
  });

  it('reports a crossed wall without blocking the edit', async () => {
    const { arEngine } = await renderSessionWithItem('Three-seat sofa');

    await pinchScene(3);

    expect(screen.getByText('Crosses a wall')).toBeOnTheScreen();
    expect(arEngine.getItems()).toMatchObject([{ scale: 3 }]);
  });
});

describe('item list', () => {
  it('numbers the items of one model and selects one', async () => {
    const { arEngine } = await renderSessionWithItem();
    await pressButton('Duplicate');
    await pressButton('Done');

    await pressButton('Items');
    await pressControl('radio', /^Armchair 2,/);

    expect(arEngine.scene.selectedItemId).toBe(arEngine.getItems()[1].itemId);
  });

  it('nudges by 5 cm relative to where the camera faces', async () => {
    const { arEngine } = await renderSessionWithItem();
    const [x, y, z] = getPosition(arEngine.getItems()[0].transform);
    const yawDegrees = arEngine.camera.orientation.yawDegrees + 90;
    arEngine.camera.orientation = { yawDegrees, pitchDegrees: -90 };

    await pressButton('Items');
    await pressButton('Move away');
    await pressButton('Move away');
    await pressButton('Move right');

    const position = getPosition(arEngine.getItems()[0].transform);
    expect(position).toEqual(matchNumbers([x - 0.1, y, z - 0.05]));
  });

  it('rotates, scales and raises in steps', async () => {
    const { arEngine } = await renderSessionWithItem();

    await pressButton('Items');
    await pressButton('Turn counterclockwise');
    await pressButton('Larger');
    await pressButton('Raise');

    const [{ rotationY, scale, heightOffset }] = arEngine.getItems();
    expect([rotationY, scale, heightOffset]).toEqual(matchNumbers([Math.PI / 12, 1.1, 0.05]));
  });

  it('locks an item against gestures', async () => {
    const { arEngine } = await renderSessionWithItem();
    const expectedPoses = getPosesInRoom(arEngine);
    await pressButton('Items');
    await pressControl('switch', 'Lock Armchair');

    await dragScene(FLOOR_POINTS[0], FLOOR_POINTS[2]);
    await pinchScene(2);

    expect(screen.getByText('Unlock this item to move it')).toBeOnTheScreen();
    expect(getPosesInRoom(arEngine)).toEqual(expectedPoses);
    expect(arEngine.getItems()).toMatchObject([{ scale: 1 }]);
  });
});
