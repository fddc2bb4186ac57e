import { AppState } from 'react-native';

import { createNativeDevice } from '@/native/device';

function createDevice(measurementSystem: string | null = 'metric') {
  return createNativeDevice({
    constants: { expoConfig: null },
    crypto: { getRandomBytes: jest.fn() },
    localization: { getLocales: () => [{ measurementSystem }] },
  });
}

test.each([
  ['us', 'imperial'],
  ['uk', 'metric'],
  ['metric', 'metric'],
  [null, 'metric'],
])('maps the measurement system %p to %p units', (measurementSystem, expectedUnits) => {
  expect(createDevice(measurementSystem).regionUnits).toBe(expectedUnits);
});

test('does not report a system prompt as the background', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  createDevice().addForegroundListener(listener);
  const [, emitAppState] = addEventListener.mock.lastCall;

  for (const state of ['inactive', 'background', 'active']) emitAppState(state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
