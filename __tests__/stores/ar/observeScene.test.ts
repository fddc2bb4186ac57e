import { RELOCALIZATION_DELAY_MS } from '@/dev/ar/SimulatedTracking';
import { createArSession } from '@/stores/ar/createArSession';
import { createPlacedItem, seedSpace } from '../../support/records';
import { startServices } from '../../support/storage';

async function previewScaleOfSecondItem(scale: number) {
  jest.useFakeTimers();
  const services = await startServices();
  const space = await seedSpace(services, 'Den', [createPlacedItem(), createPlacedItem()]);
  const { items, layoutStore, startSession } = createArSession({
    services,
    params: { spaceId: space.id },
    viewSize: services.arEngine.camera.viewSize,
    isMotionReduced: false,
    showToast: jest.fn(),
    requestPro: async () => false,
  });
  startSession();
  await jest.advanceTimersByTimeAsync(RELOCALIZATION_DELAY_MS);
  layoutStore.getState().selectItem(space.items[1].id);
  items.previewAdjustments(space.items[1].id, { scale });
  return { arEngine: services.arEngine, layoutStore, firstItemId: space.items[0].id };
}

it('applies a preview to the selected item and keeps the others', async () => {
  const { arEngine } = await previewScaleOfSecondItem(2);

  expect(arEngine.getItems()).toMatchObject([{ scale: 1 }, { scale: 2 }]);
});

it('reverts a preview when another item is selected', async () => {
  const { arEngine, layoutStore, firstItemId } = await previewScaleOfSecondItem(2);

  layoutStore.getState().selectItem(firstItemId);

  expect(arEngine.getItems()).toMatchObject([{ scale: 1 }, { scale: 1 }]);
});
