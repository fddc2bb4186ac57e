import { render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  FLOOR_POINTS,
  performAction,
  placeModel,
  startArSession,
} from '@/__tests__/support/arActions';
import { advanceTime } from '@/__tests__/support/renderApp';
import { App } from '@/app/App';
import { createFakeServices } from '@/dev/createFakeServices';
import { getPosition } from '@/utils/pose';

const FRAME_COUNT = 30;

/** fireGestureHandler sends a whole gesture at once, which would merge the frames into one. */
function emitDragEvent(eventName: string, event: object): Promise<void> {
  const { handlerTag } = getByGestureTestId('scene-drag');
  return performAction(() => DeviceEventEmitter.emit(eventName, { ...event, handlerTag }));
}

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
  const { UNDETERMINED, BEGAN, ACTIVE, END } = State;
  await emitDragEvent('onGestureHandlerStateChange', {
    x,
    y,
    oldState: UNDETERMINED,
    state: BEGAN,
  });
  await emitDragEvent('onGestureHandlerStateChange', { x, y, oldState: BEGAN, state: ACTIVE });
  onRender.mockClear();

  const xPositions = new Set<number>();
  for (let frameIndex = 1; frameIndex <= FRAME_COUNT; frameIndex += 1) {
    await emitDragEvent('onGestureHandlerEvent', { x: x + frameIndex, y, state: ACTIVE });
    xPositions.add(getPosition(services.arEngine.getItems()[0].transform)[0]);
  }
  expect(xPositions.size).toBe(FRAME_COUNT);
  expect(onRender).not.toHaveBeenCalled();

  await emitDragEvent('onGestureHandlerStateChange', { oldState: ACTIVE, state: END });
  expect(onRender).toHaveBeenCalled();
});
