import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';

import type { PlanPoint } from '@/types/geometry';
import { getPosition, getYaw } from '@/utils/pose';
import {
  dragPlan,
  getCanvasPoint,
  renderPlan,
  savePlan,
  startPlanDrag,
  tapPlan,
} from '../../support/planActions';
import { createCatalogItem, createRoomSurfaces } from '../../support/planning';
import { matchNumbers } from '../../support/poses';
import { pressButton, queryButton } from '../../support/userActions';

/** 32 points in front of an armchair at the origin, which is 0.8 m deep. */
const ROTATION_HANDLE: PlanPoint = [0, 0.72];

function hasUnsavedEdits(): boolean {
  return queryButton('Save') !== null;
}

async function renderSelectedArmchair(roomYawDegrees = 0) {
  const surfaces = createRoomSurfaces(4, 5, roomYawDegrees);
  const services = await renderPlan([createCatalogItem('Armchair')], { surfaces });
  await tapPlan([0, 0]);
  return services;
}

describe('gestures', () => {
  it('moves an item by the drag offset', async () => {
    const services = await renderPlan([createCatalogItem('Armchair')]);

    await dragPlan([0.2, 0.1], [1.2, -0.4]);

    const [{ transform }] = await savePlan(services);
    expect(getPosition(transform)).toEqual(matchNumbers([1, 0, -0.5]));
  });

  it('moves an item along the walls of a rotated room', async () => {
    const services = await renderSelectedArmchair(30);

    await dragPlan([0, 0], [1, 0]);

    const [{ transform }] = await savePlan(services);
    expect(getPosition(transform)).toEqual(matchNumbers([Math.sqrt(3) / 2, 0, -0.5]));
  });

  it('drops a drag that is cancelled', async () => {
    await renderPlan([createCatalogItem('Armchair')]);

    await (await startPlanDrag([0, 0], [1, 0])).endGesture(State.CANCELLED);

    expect(hasUnsavedEdits()).toBe(false);
  });

  it.each<[string, PlanPoint, number]>([
    ['faces the finger', [0.5, Math.sqrt(3) / 2], Math.PI / 6],
    ['snaps to the walls', [1, 0.05], Math.PI / 2],
  ])('rotates an item by its handle so that it %s', async (_, end, expectedRotation) => {
    const services = await renderSelectedArmchair();

    await dragPlan(ROTATION_HANDLE, end);

    expect((await savePlan(services))[0].rotationY).toBeCloseTo(expectedRotation);
  });

  it('selects the highest item under a tap', async () => {
    const lamp = createCatalogItem('Table lamp', { heightOffset: 0.42 });
    await renderPlan([lamp, createCatalogItem('Coffee table'), createCatalogItem('Wool rug')]);

    await tapPlan([0, 0]);

    expect(screen.getByRole('heading', { name: 'Table lamp' })).toBeOnTheScreen();
  });

  it('moves a rug only once it is selected', async () => {
    await renderPlan([createCatalogItem('Wool rug')]);
    await dragPlan([0, 0], [0.2, 0]);
    expect(hasUnsavedEdits()).toBe(false);

    await tapPlan([0, 0]);
    await dragPlan([0, 0], [0.2, 0]);

    expect(hasUnsavedEdits()).toBe(true);
  });
});

describe('buttons', () => {
  it('adds a model on the floor, square to the walls', async () => {
    const services = await renderPlan([], { surfaces: createRoomSurfaces(4, 5, 30) });

    await pressButton('Add an item');
    await pressButton(/^Armchair,/);

    const [{ transform }] = await savePlan(services);
    expect([...getPosition(transform), getYaw(transform)]).toEqual(
      matchNumbers([0, 0, 0, Math.PI / 6]),
    );
  });

  it('nudges an item that was selected from the list', async () => {
    const items = [-1, 1].map((x) => createCatalogItem('Armchair', { x }));
    const services = await renderPlan(items);

    await pressButton('2 items');
    await pressButton(/^Armchair 2/);
    await pressButton('Nudge');
    await pressButton('Move up');

    const [, { transform }] = await savePlan(services);
    expect(getPosition(transform)).toEqual(matchNumbers([1, 0, -0.05]));
  });

  it('rotates clockwise to a right angle with the walls', async () => {
    const services = await renderSelectedArmchair(10);

    await pressButton('Rotate');

    expect((await savePlan(services))[0].rotationY).toBeCloseTo((-80 * Math.PI) / 180);
  });

  it('duplicates an item', async () => {
    const services = await renderSelectedArmchair();

    await pressButton('Duplicate');

    expect(await savePlan(services)).toHaveLength(2);
  });

  it('deletes an item', async () => {
    const services = await renderSelectedArmchair();

    await pressButton('Delete');

    expect(await savePlan(services)).toEqual([]);
  });

  it('stands a lamp on the table that it overlaps', async () => {
    const services = await renderPlan(
      ['Table lamp', 'Coffee table'].map((name) => createCatalogItem(name)),
    );
    await tapPlan([0, 0]);

    await pressButton('On top');

    expect((await savePlan(services))[0].heightOffset).toBeCloseTo(0.42);
  });

  it('undoes a whole drag in one step', async () => {
    await renderPlan([createCatalogItem('Armchair')]);
    const drag = await startPlanDrag([0, 0], [0.5, 0]);
    await drag.updateGesture(getCanvasPoint([1, 0]));
    await drag.endGesture();

    await pressButton('Undo');

    expect(hasUnsavedEdits()).toBe(false);
  });

  it('redoes an undone edit', async () => {
    const services = await renderSelectedArmchair();
    await pressButton('Delete');
    await pressButton('Undo');

    await pressButton('Redo');

    expect(await savePlan(services)).toEqual([]);
  });
});

describe('a locked item', () => {
  beforeEach(async () => {
    await renderPlan([createCatalogItem('Armchair', { isLocked: true })]);
    await tapPlan([0, 0]);
  });

  it('ignores a drag', async () => {
    await dragPlan([0, 0], [1, 0]);

    expect(hasUnsavedEdits()).toBe(false);
  });

  it('can be rotated only after Unlock', async () => {
    expect(screen.getByRole('button', { name: 'Rotate' })).toBeDisabled();

    await pressButton('Unlock');

    expect(screen.getByRole('button', { name: 'Rotate' })).toBeEnabled();
  });
});

describe('fit warnings', () => {
  const createItems = () => [
    createCatalogItem('Armchair'),
    createCatalogItem('Coffee table', { z: -1.5 }),
  ];

  it('show and announce the clearance of the selected item', async () => {
    await renderPlan(createItems());

    await tapPlan([0, 0]);

    // 1.5 m between centers, less half of each depth: 0.4 m and 0.3 m.
    expect(screen.getByText('80 cm from Coffee table')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '80 cm from Coffee table',
    );
  });

  it('follow a drag before it ends', async () => {
    await renderPlan(createItems());

    await startPlanDrag([0, 0], [2, 0]);

    expect(screen.getByText('Crosses a wall')).toBeOnTheScreen();
  });

  it('do not block an overlapping edit', async () => {
    const services = await renderPlan(createItems());

    await dragPlan([0, 0], [0, -1]);

    expect(screen.getByText('Overlaps Coffee table')).toBeOnTheScreen();
    expect(getPosition((await savePlan(services))[0].transform)).toEqual(matchNumbers([0, 0, -1]));
  });

  it('are counted in the room details', async () => {
    await renderPlan([...createItems(), createCatalogItem('Floor lamp')]);

    expect(screen.getByText('2 items may not fit')).toBeOnTheScreen();
  });
});
