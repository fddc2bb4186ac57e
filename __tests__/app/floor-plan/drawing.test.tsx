import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { Image } from 'react-native-svg';

import { installFormatV1Fixture } from '../../support/formatV1';
import { startGesture } from '../../support/gestures';
import {
  dragPlan,
  getCanvasPoint,
  getDrawingLabels,
  openPlan,
  renderPlan,
  startPlanDrag,
  tapPlan,
} from '../../support/planActions';
import { createCatalogItem, createRoomSurfaces } from '../../support/planning';
import { createPlacedItem, seedImport } from '../../support/records';
import { renderApp } from '../../support/renderApp';
import { createTestPlatform, startServices } from '../../support/storage';
import { pressButton } from '../../support/userActions';

afterEach(() => jest.restoreAllMocks());

describe('content', () => {
  it('dimensions each wall and the scale bar', async () => {
    await renderPlan([createCatalogItem('Armchair')]);

    expect(getDrawingLabels().sort()).toEqual(['4 m', '4 m', '5 m', '5 m', '50 cm']);
  });

  it('uses the chosen units', async () => {
    const services = await startServices();
    await services.settings.updateSettings({ units: 'imperial' });

    await renderPlan([], { services });

    expect(new Set(getDrawingLabels())).toEqual(new Set(['13 ft 1 in', '16 ft 5 in', '1 ft']));
  });

  it('measures a rotated room along its walls, and qualifies the outlines', async () => {
    await renderPlan([], { surfaces: createRoomSurfaces(4, 5, 30) });

    expect(screen.getByText('4 m × 5 m')).toBeOnTheScreen();
    expect(screen.getByText('Outlines show only what was scanned.')).toBeOnTheScreen();
  });

  it('pictures a built-in model, and labels an imported and a missing one', async () => {
    const services = await startServices();
    const { id: importId } = await seedImport(services, 'Oak stool');
    const otherItems = [importId, randomUUID()].map((modelId) => createPlacedItem({ modelId }));

    await renderPlan([createCatalogItem('Armchair'), ...otherItems], { services });

    expect(screen.UNSAFE_getAllByType(Image)).toHaveLength(1);
    expect(getDrawingLabels()).toEqual(expect.arrayContaining(['Oak stool', 'Missing model']));
  });

  it('offers to add furniture to a Space without items', async () => {
    await renderPlan([]);

    await pressButton('Add furniture');

    expect(await screen.findByRole('button', { name: /^Armchair,/ })).toBeOnTheScreen();
  });

  it('says how to get outlines for a Space without surfaces', async () => {
    await renderPlan([createCatalogItem('Armchair')], { surfaces: [] });

    expect(screen.getByText(/Update this Space in AR/)).toBeOnTheScreen();
  });

  it('opens a Space stored in format 1', async () => {
    const platform = createTestPlatform();
    await installFormatV1Fixture(platform);
    await renderApp(platform);

    await openPlan('Den');

    expect(screen.getByRole('button', { name: '2 items' })).toBeOnTheScreen();
    expect(getDrawingLabels()).toContain('Wind-up bird');
  });

  it('opens without AR support or camera access', async () => {
    const services = await startServices();
    services.arEngine.setScenario({ isSupported: false });
    services.permissions.statuses.camera = 'denied';

    await renderPlan([createCatalogItem('Armchair')], { services });

    expect(screen.getByRole('button', { name: '1 item' })).toBeOnTheScreen();
    expect(services.permissions.requestedKinds).toEqual([]);
  });
});

describe('viewport', () => {
  const isArmchairSelected = () => screen.queryByRole('heading', { name: 'Armchair' }) !== null;

  beforeEach(() => renderPlan([createCatalogItem('Armchair', { x: 1.5 })]));

  it('pans with a drag on the floor', async () => {
    await dragPlan([0, 2], [-2, 1]);

    await tapPlan([-0.5, -1]);
    expect(isArmchairSelected()).toBe(true);
  });

  it('zooms about the focal point of a pinch', async () => {
    const { x: focalX, y: focalY } = getCanvasPoint([2, 1]);
    const pinch = await startGesture('plan-pinch', { scale: 1, focalX, focalY });
    await pinch.updateGesture({ scale: 3 });
    await pinch.endGesture();

    await tapPlan([0.5, -2]);
    expect(isArmchairSelected()).toBe(true);
  });

  it('refines the grid when Zoom in is pressed', async () => {
    await pressButton('Zoom in');

    expect(screen.getByLabelText('Each grid square is 10 cm')).toBeOnTheScreen();
  });

  it('returns to the whole plan', async () => {
    await dragPlan([0, 2], [-2, 1]);

    await pressButton('Show whole plan');

    await tapPlan([1.5, 0]);
    expect(isArmchairSelected()).toBe(true);
  });
});

describe('with 200 items', () => {
  beforeEach(() => {
    const miniatures = Array.from({ length: 199 }, (_, index) =>
      createCatalogItem('Armchair', { x: (index % 20) / 10 - 1, z: -1 - index / 200, scale: 0.1 }),
    );
    return renderPlan([...miniatures, createCatalogItem('Armchair')]);
  });

  it('renders no picture during a pinch', async () => {
    const pinch = await startGesture('plan-pinch', { scale: 1, focalX: 0, focalY: 0 });
    const renderSpy = jest.spyOn(Image.prototype, 'render');

    await pinch.updateGesture({ scale: 2 });

    expect(renderSpy).toHaveBeenCalledTimes(0);
  });

  it('renders no picture for a whole pan', async () => {
    const renderSpy = jest.spyOn(Image.prototype, 'render');

    await dragPlan([0, 2], [1, 2]);

    expect(renderSpy).toHaveBeenCalledTimes(0);
  });

  it('renders one picture for each frame of a drag', async () => {
    const drag = await startPlanDrag([0, 0], [0.5, 0]);
    const renderSpy = jest.spyOn(Image.prototype, 'render');

    await drag.updateGesture(getCanvasPoint([1, 0]));

    expect(renderSpy).toHaveBeenCalledTimes(1);
  });
});
