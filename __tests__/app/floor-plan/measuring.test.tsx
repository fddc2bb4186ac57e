import { fireEvent, screen } from '@testing-library/react-native';

import { getDrawingLabels, renderPlan, startPlanDrag, tapPlan } from '../../support/planActions';
import { createCatalogItem } from '../../support/planning';
import { pressButton, pressControl } from '../../support/userActions';

function expectDistance(expectedLabel: string): void {
  expect(screen.getByRole('heading', { name: expectedLabel })).toBeOnTheScreen();
  expect(getDrawingLabels()).toContain(expectedLabel);
}

beforeEach(async () => {
  await renderPlan([createCatalogItem('Coffee table', { z: -2 })]);
  await pressControl('switch', 'Measure');
});

it('measures between two taps', async () => {
  await tapPlan([0, 0]);
  await tapPlan([0.9, 1.2]);

  expectDistance('1.5 m');
});

it('snaps to the edge of an item and to a wall, along an axis', async () => {
  await tapPlan([0, -1.65]);
  await tapPlan([0.1, 2.42]);

  expectDistance('4.2 m');
});

it('updates the distance while an end is dragged', async () => {
  await tapPlan([0, 0]);
  await tapPlan([1, 0]);

  await startPlanDrag([1, 0], [1.35, 0]);

  expectDistance('1.35 m');
});

it('starts a new measurement with a third tap', async () => {
  await tapPlan([0, 0]);
  await tapPlan([1, 0]);

  await tapPlan([-1, 1]);
  await tapPlan([-1, 1.7]);

  expectDistance('70 cm');
});

it('measures with buttons and accessibility actions alone', async () => {
  await pressButton('Set start point');
  fireEvent(screen.getByLabelText('Floor plan'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Pan right' },
  });
  await pressButton('Set end point');

  expectDistance('40 cm');
});

it('removes the line on Done', async () => {
  await tapPlan([0, 0]);
  await tapPlan([1.5, 0]);

  await pressButton('Done');

  expect(getDrawingLabels()).not.toContain('1.5 m');
});
