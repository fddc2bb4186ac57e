import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/createFakeServices';
import { convertHeightToStep } from '@/services/ar/heightSteps';
import { getPosition, getYaw, getYawTowards } from '@/utils/pose';
import {
  dragScene,
  FLOOR_POINTS,
  pickModel,
  pinchScene,
  placeModel,
  renderSessionWithItem,
  startArSession,
  tapScene,
  twistScene,
  WALL_POINT,
} from '../../support/arActions';
import { getPosesInRoom, matchNumbers } from '../../support/poses';
import { renderApp, restartApp } from '../../support/renderApp';
import { performAction, pressButton, pressControl, queryButton } from '../../support/userActions';

function fireSliderEvent(eventName: string, heightOffset: number): Promise<void> {
  const slider = screen.getByLabelText(/^Height,/);
  return performAction(() => fireEvent(slider, eventName, convertHeightToStep(heightOffset)));
}

describe('placing', () => {
  it('shows a ghost of the picked model until it is placed', async () => {
    const { arEngine } = await renderApp();
    await startArSession();
    await pickModel('Armchair');
    const { previewModel } = arEngine.scene;

    await pressButton('Place');

    expect(arEngine.getItems()).toMatchObject([{ modelUri: previewModel?.modelUri }]);
    expect(arEngine.scene.previewModel).toBeNull();
  });

  it('shows a toast and places nothing when a tap misses every surface', async () => {
    const { arEngine } = await renderApp();
    await startArSession();
    await pickModel('Armchair');

    await tapScene(WALL_POINT);

    expect(screen.getByText('Point at a detected surface')).toBeOnTheScreen();
    expect(arEngine.getItems()).toEqual([]);
  });

  it('shows the gesture hint for the first item only', async () => {
    const services = await renderSessionWithItem();
    expect(screen.getByText('Drag to move')).toBeOnTheScreen();

    await restartApp(services);
    await startArSession();
    await placeModel('Armchair');

    expect(screen.queryByText('Drag to move')).toBeNull();
  });
});

describe('gestures', () => {
  it('clears the selection on a tap beside the item', async () => {
    const { arEngine } = await renderSessionWithItem();

    await tapScene(WALL_POINT);

    expect(arEngine.scene.selectedItemId).toBeNull();
  });

  it('selects the tapped item', async () => {
    const { arEngine } = await renderSessionWithItem();
    const [{ itemId }] = arEngine.getItems();
    await tapScene(WALL_POINT);

    await tapScene(arEngine.getItemScreenPoint(itemId));

    expect(arEngine.scene.selectedItemId).toBe(itemId);
  });

  it('moves the item and its anchor with a drag', async () => {
    const { arEngine } = await renderSessionWithItem();

    await dragScene(FLOOR_POINTS[0], FLOOR_POINTS[1], FLOOR_POINTS[2]);

    const [{ itemId, transform }] = arEngine.getItems();
    const expectedPosition = arEngine.camera.findSurfacePosition(FLOOR_POINTS[2])!;
    expect(getPosition(transform)).toEqual(matchNumbers(expectedPosition));
    expect(arEngine.scene.anchors.get(itemId)).toEqual(transform);
  });

  it('turns the item clockwise with a clockwise twist', async () => {
    const { arEngine } = await renderSessionWithItem();
    await twistScene(0.5);
    expect(arEngine.getItems()).toMatchObject([{ rotationY: -0.5 }]);
  });

  it('snaps a pinch to 100% with a haptic', async () => {
    const { haptics } = await renderSessionWithItem();
    await pinchScene(2);
    expect(screen.getByText('200%')).toBeOnTheScreen();

    await pinchScene(0.52, 0.51);

    expect(screen.getByText('100%')).toBeOnTheScreen();
    expect(haptics.playedKinds).toEqual(['placement', 'snap']);
  });

  it('undoes and redoes a whole drag in one step', async () => {
    const { arEngine } = await renderSessionWithItem();
    const initialPoses = getPosesInRoom(arEngine);
    await dragScene(FLOOR_POINTS[0], FLOOR_POINTS[1], FLOOR_POINTS[2]);
    const draggedPoses = getPosesInRoom(arEngine);

    await pressButton('Undo');
    expect(getPosesInRoom(arEngine)).toEqual(initialPoses);
    await pressButton('Redo');
    expect(getPosesInRoom(arEngine)).toEqual(draggedPoses);
  });
});

describe('height slider', () => {
  it('previews the height while sliding', async () => {
    const { arEngine } = await renderSessionWithItem();

    await fireSliderEvent('slidingStart', 0);
    await fireSliderEvent('valueChange', 0.4);

    expect(arEngine.getItems()).toMatchObject([{ heightOffset: 0.4 }]);
  });

  it('commits a whole slide as one undo step', async () => {
    const { arEngine } = await renderSessionWithItem();
    await fireSliderEvent('slidingStart', 0);
    await fireSliderEvent('valueChange', 0.4);
    await fireSliderEvent('slidingComplete', 0.8);

    await pressButton('Undo');

    expect(arEngine.getItems()).toMatchObject([{ heightOffset: 0 }]);
  });

  it('commits a change that a screen reader makes without a slide', async () => {
    const { arEngine } = await renderSessionWithItem();

    await fireSliderEvent('valueChange', -0.25);
    await pressButton('Duplicate');

    expect(arEngine.getItems()[1].heightOffset).toBe(-0.25);
  });
});

describe('toolbar', () => {
  it('restores a deleted item on undo', async () => {
    const { arEngine } = await renderSessionWithItem();
    await pinchScene(2);

    await pressButton('Delete');
    expect(arEngine.getItems()).toEqual([]);
    await pressButton('Undo');
    expect(arEngine.getItems()).toMatchObject([{ scale: 2 }]);
  });

  it('resets the scale', async () => {
    const { arEngine } = await renderSessionWithItem();
    await pinchScene(2);
    await pressButton('Reset scale');
    expect(arEngine.getItems()).toMatchObject([{ scale: 1 }]);
  });

  it('applies a size preset', async () => {
    const { arEngine } = await renderSessionWithItem();
    await pressButton('Scene presets');
    await pressControl('radio', 'Tabletop 1:10');
    expect(arEngine.getItems()).toMatchObject([{ scale: 0.1 }]);
  });

  it('turns the item towards the camera with "Face me"', async () => {
    const { arEngine } = await renderSessionWithItem();
    await dragScene(FLOOR_POINTS[0], FLOOR_POINTS[2]);

    await pressButton('Scene presets');
    await pressButton('Face me');

    const [{ transform, rotationY }] = arEngine.getItems();
    const expectedYaw = getYawTowards(getPosition(transform), arEngine.camera.getPosition());
    expect(getYaw(transform) + rotationY).toBeCloseTo(expectedYaw);
  });

  it('offers no Animation for a model without clips', async () => {
    await renderSessionWithItem('Armchair');
    expect(queryButton('Animation')).toBeNull();
  });

  it('shows the size in imperial units', async () => {
    const services = createFakeServices();
    services.device.regionUnits = 'imperial';
    await renderSessionWithItem('Armchair', services);
    expect(screen.getByText(/^\d+ × \d+ × \d+ in$/)).toBeOnTheScreen();
  });
});
