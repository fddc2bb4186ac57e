import { render } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/app/App';
import { createFakeServices } from '@/dev/createFakeServices';
import { getPosition } from '@/utils/pose';
import { FLOOR_POINTS, placeModel, startArSession } from '../../support/arActions';
import { startGesture } from '../../support/gestures';
import { advanceTime } from '../../support/renderApp';

const FRAME_COUNT = 30;

it('moves the item on every frame of a drag without a React commit', async () => {
  const onRender = jest.fn();
  const services = createFakeServices();
  jest.useFakeTimers();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await advanceTime(0);
  await startArSession();
  await placeModel('Armchair');
  const { x, y } = FLOOR_POINTS[0];
  const drag = await startGesture('scene-drag', { x, y });
  onRender.mockClear();

  const xPositions = new Set<number>();
  for (let frameIndex = 1; frameIndex <= FRAME_COUNT; frameIndex += 1) {
    await drag.updateGesture({ x: x + frameIndex, y });
    xPositions.add(getPosition(services.arEngine.getItems()[0].transform)[0]);
  }
  expect(xPositions.size).toBe(FRAME_COUNT);
  expect(onRender).not.toHaveBeenCalled();

  await drag.endGesture();
  expect(onRender).toHaveBeenCalled();
});
