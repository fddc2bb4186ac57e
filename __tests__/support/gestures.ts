import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { performAction } from './userActions';

/** Sends `start` as the gesture begins and activates, and then each of `updates`. */
export function performGesture(
  testId: string,
  start: object,
  updates: object[] = [],
): Promise<void> {
  return performAction(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE },
      ...updates.map((update) => ({ ...update, state: State.ACTIVE })),
      { state: State.END },
    ]),
  );
}

/** Unlike fireGestureHandler, this renders after each event and leaves the gesture active. */
export async function startGesture(testId: string, start: object) {
  const { handlerTag } = getByGestureTestId(testId);
  const emitEvent = (eventName: string, event: object) =>
    performAction(() => DeviceEventEmitter.emit(eventName, { ...start, handlerTag, ...event }));
  const changeState = (oldState: State, state: State) =>
    emitEvent('onGestureHandlerStateChange', { oldState, state });

  await changeState(State.UNDETERMINED, State.BEGAN);
  await changeState(State.BEGAN, State.ACTIVE);
  return {
    updateGesture: (update: object) =>
      emitEvent('onGestureHandlerEvent', { ...update, state: State.ACTIVE }),
    endGesture: (state: State = State.END) => changeState(State.ACTIVE, state),
  };
}
