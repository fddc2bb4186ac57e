import { createStore } from 'zustand';

import { startRenderLoop } from '@/services/splat/viewer/renderLoop';
import { createPose } from '@/utils/pose';
import { createGaussianSequence } from '../../../support/splatFiles';
import { createSplatScene } from '../../../support/splatSources';

async function startLoop() {
  jest.useFakeTimers();
  const store = createStore(() => ({ yaw: Math.PI / 2 }));
  const orders: number[][] = [];
  const presentFrame = jest.fn();
  const onError = jest.fn();
  const stopLoop = startRenderLoop({
    scene: await createSplatScene(createGaussianSequence(3)),
    viewSource: {
      subscribe: store.subscribe,
      getView: () => ({
        modelViewMatrix: createPose([0, 0, -10], store.getState().yaw),
        projectionMatrix: createPose([0, 0, 0]),
        isCropped: false,
      }),
    },
    renderer: { setOrder: (order) => orders.push([...order]), presentFrame },
    onError,
  });
  return {
    setYaw: (yaw: number) => store.setState({ yaw }),
    orders,
    presentFrame,
    onError,
    stopLoop,
  };
}

test('sorts again for a view that changed during a sort', async () => {
  const { setYaw, orders } = await startLoop();

  setYaw(1);
  setYaw(-Math.PI / 2);
  await jest.runAllTimersAsync();

  expect(orders).toEqual([
    [2, 1, 0],
    [0, 1, 2],
  ]);
});

test('draws no frame for an equal view', async () => {
  const { setYaw, presentFrame } = await startLoop();
  await jest.runAllTimersAsync();
  presentFrame.mockClear();

  setYaw(Math.PI / 2);
  await jest.runAllTimersAsync();

  expect(presentFrame).not.toHaveBeenCalled();
});

test('draws no frame after it is stopped', async () => {
  const { presentFrame, stopLoop } = await startLoop();

  stopLoop();
  await jest.runAllTimersAsync();

  expect(presentFrame).not.toHaveBeenCalled();
});

test('reports a failed frame once', async () => {
  const { setYaw, presentFrame, onError } = await startLoop();
  presentFrame.mockImplementation(() => {
    throw new Error('GL reported OUT_OF_MEMORY');
  });

  await jest.runAllTimersAsync();
  setYaw(0);
  await jest.runAllTimersAsync();

  expect(onError).toHaveBeenCalledTimes(1);
});
